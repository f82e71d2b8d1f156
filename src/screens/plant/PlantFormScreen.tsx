import type { ReactElement } from "react";

import { CoverPhotoField } from "@/components/plant/CoverPhotoField";
import { PlantCountField } from "@/components/plant/PlantCountField";
import { PlantRemoval } from "@/components/plant/PlantRemoval";
import { PlantTextFields } from "@/components/plant/PlantTextFields";
import { Button } from "@/components/ui/Button";
import { ErrorCard } from "@/components/ui/ErrorCard";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { usePlantForm } from "@/hooks/garden/usePlantForm";
import type { RootScreenProps } from "@/navigation/paramLists";

export function PlantFormScreen({ route }: RootScreenProps<"PlantForm">): ReactElement {
  const { params = {} } = route;
  const { form, plant, newNames, photo, isSaving, submitForm, deletePlant } = usePlantForm(params);
  const isNew = params.plantId === undefined;
  const isDeleted = !isNew && plant === null;

  return (
    <ScrollScreen
      header={<NavigationHeader title={isNew ? "New plant" : "Edit plant"} leadingButton="close" />}
      footer={
        <Button
          label={isDeleted ? "Add as a new plant" : "Save"}
          isLoading={isSaving}
          isDisabled={photo.isLoading}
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
        <CoverPhotoField photo={photo} />
      )}
      <PlantTextFields form={form} isNameFocused={isNew} />
      {isNew && <PlantCountField {...form.getFieldProps("count")} names={newNames} />}
      {plant && <PlantRemoval plant={plant} onArchive={submitForm} onDelete={deletePlant} />}
    </ScrollScreen>
  );
}
