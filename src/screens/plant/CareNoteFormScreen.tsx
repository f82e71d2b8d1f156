import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CareKindPicker } from "@/components/journal/CareKindPicker";
import { DayPicker } from "@/components/journal/DayPicker";
import { NoteForm } from "@/components/journal/NoteForm";
import { SwitchRow } from "@/components/settings/SwitchRow";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListRow";
import { TextField } from "@/components/ui/TextField";
import { SPACING } from "@/constants/layout";
import { formatCount } from "@/domain/text";
import { MAX_LENGTHS } from "@/domain/validation";
import { useCareNoteForm } from "@/hooks/journal/useCareNoteForm";
import type { RootScreenProps } from "@/navigation/paramLists";

export function CareNoteFormScreen({ route }: RootScreenProps<"CareNoteForm">): ReactElement {
  const { plantId, careNote } = route.params;
  const { form, plant, addToAll, isSaving, submitForm, deleteCareNote } = useCareNoteForm(
    plantId,
    careNote,
  );
  const { kind, day } = form.values;

  return (
    <NoteForm
      title={careNote ? "Edit note" : "New note"}
      plant={plant}
      deletedNoun={plant === null ? "plant" : undefined}
      isSaving={isSaving}
      onSave={submitForm}
    >
      <View style={styles.fields}>
        <CareKindPicker value={kind} onChange={(value) => form.setValue("kind", value)} />
        <TextField
          {...form.getFieldProps("text")}
          label="Note"
          isOptional={kind !== null}
          placeholder="What you used, and how much"
          characterLimit={MAX_LENGTHS.careNote}
          multiline
          style={styles.input}
        />
        <DayPicker value={day} onChange={(value) => form.setValue("day", value)} />
      </View>
      {addToAll && (
        <ListGroup>
          <SwitchRow
            icon="albums-outline"
            title={`Add to all of ${addToAll.locationLabel}`}
            subtitle={formatCount(addToAll.plantCount, "plant")}
            isOn={addToAll.isOn}
            onChange={addToAll.setIsOn}
          />
        </ListGroup>
      )}
      {deleteCareNote && (
        <Button
          label="Delete note"
          icon="trash-outline"
          variant="dangerText"
          onPress={deleteCareNote}
          style={styles.deleteButton}
        />
      )}
    </NoteForm>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
  input: { minHeight: 120 },
  deleteButton: { marginTop: "auto" },
});
