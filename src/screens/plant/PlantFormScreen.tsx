import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { LocationSuggestions } from "@/components/garden/LocationSuggestions";
import { Button } from "@/components/ui/Button";
import { ErrorCard } from "@/components/ui/ErrorCard";
import { FormTextField } from "@/components/ui/FormTextField";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { SPACING } from "@/constants/layout";
import { MAX_LENGTHS, PLANT_FIELD_SCHEMAS } from "@/domain/validation";
import { usePlant } from "@/hooks/garden/plantQueries";
import { usePlantForm } from "@/hooks/garden/usePlantForm";
import type { RootScreenProps } from "@/navigation/paramLists";

export function PlantFormScreen({ route }: RootScreenProps<"PlantForm">): ReactElement {
  const plant = usePlant(route.params?.plantId).data ?? null;
  const isNew = route.params === undefined;
  const isDeleted = !isNew && plant === null;
  const { form, isSaving, submitForm, deletePlant } = usePlantForm(plant, isDeleted);
  const { control, setFocus, setValue } = form;
  const locationLabel = useWatch({ control, name: "locationLabel" });

  return (
    <ScrollScreen
      header={<NavigationHeader title={isNew ? "New plant" : "Edit plant"} leadingButton="close" />}
      footer={
        <Button
          label={isDeleted ? "Add as a new plant" : "Save"}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      {isDeleted ? (
        <ErrorCard
          title="Deleted on another phone"
          message="You can add it again, without its history."
        />
      ) : (
        <View style={styles.thumbnail}>
          <Thumbnail
            path={plant?.latestPhotoPath ?? null}
            severity={plant?.latestCheck?.status ?? null}
            size={104}
          />
        </View>
      )}
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name="name"
          schema={PLANT_FIELD_SCHEMAS.name}
          label="Name"
          placeholder="e.g. Roma tomato"
          characterLimit={MAX_LENGTHS.plantName}
          autoFocus={isNew}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("species")}
        />
        <FormTextField
          control={control}
          name="species"
          schema={PLANT_FIELD_SCHEMAS.species}
          label="Species"
          isOptional
          placeholder="e.g. Solanum lycopersicum"
          characterLimit={MAX_LENGTHS.species}
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("locationLabel")}
        />
        <FormTextField
          control={control}
          name="locationLabel"
          schema={PLANT_FIELD_SCHEMAS.locationLabel}
          label="Where it grows"
          isOptional
          placeholder="e.g. Greenhouse"
          characterLimit={MAX_LENGTHS.locationLabel}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </View>
      <LocationSuggestions
        value={locationLabel}
        onSelect={(label) =>
          setValue("locationLabel", label, { shouldDirty: true, shouldValidate: true })
        }
      />
      {plant && (
        <Button
          label="Delete plant"
          icon="trash-outline"
          variant="dangerText"
          onPress={() => deletePlant(plant)}
          style={styles.deleteButton}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: "center" },
  fields: { gap: SPACING.lg },
  deleteButton: { marginTop: "auto" },
});
