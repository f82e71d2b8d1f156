import { useState, type ReactElement } from "react";

import { PlantCaption } from "@/components/check/PlantCaption";
import { NoteForm } from "@/components/journal/NoteForm";
import { Button } from "@/components/ui/Button";
import { careNoteSchema, MAX_LENGTHS } from "@/domain/validation";
import { usePlant } from "@/hooks/garden/plantQueries";
import { useCareNotes, useSaveCareNote } from "@/hooks/journal/careNoteQueries";
import { useDeleteRecord } from "@/hooks/journal/useDeleteRecord";
import { useEditForm } from "@/hooks/ui/useEditForm";
import type { RootScreenProps } from "@/navigation/paramLists";

/** Opens from the care plan, which has loaded the notes. */
export function CareNoteFormScreen({ route }: RootScreenProps<"CareNoteForm">): ReactElement {
  const { plantId, careNoteId } = route.params;
  const plant = usePlant(plantId).data;
  // If sync deletes the note during editing, the text is saved as a new note.
  const careNote = useCareNotes(plantId).data?.find(({ id }) => id === careNoteId);
  const [initialText] = useState(careNote?.text ?? "");
  const saveMutation = useSaveCareNote(plantId, careNote?.id, initialText);
  const editForm = useEditForm({ text: initialText }, saveMutation);
  const deleteCareNote = useDeleteRecord("careNote", editForm.closeForm);

  return (
    <NoteForm
      editForm={editForm}
      schema={careNoteSchema}
      title={careNoteId === undefined ? "New note" : "Edit note"}
      subtitle={plant ? <PlantCaption plant={plant} /> : undefined}
      label="Care note"
      placeholder="Watered, fed, moved, pruned…"
      characterLimit={MAX_LENGTHS.careNote}
      deletedNoun={plant === null ? "plant" : undefined}
    >
      {careNote && (
        <Button
          label="Delete note"
          icon="trash-outline"
          variant="dangerText"
          onPress={() => deleteCareNote(careNote.id)}
        />
      )}
    </NoteForm>
  );
}
