import { useState, type ReactElement } from "react";

import { PlantCaption } from "@/components/check/PlantCaption";
import { NoteForm } from "@/components/journal/NoteForm";
import { checkNoteSchema, MAX_LENGTHS } from "@/domain/validation";
import { usePlant } from "@/hooks/garden/plantQueries";
import { useCheckDetail, useSaveCheckNote } from "@/hooks/journal/checkQueries";
import { useEditForm } from "@/hooks/ui/useEditForm";
import type { RootScreenProps } from "@/navigation/paramLists";

/** Opens from the check detail, which has loaded the check. */
export function CheckNoteFormScreen({ route }: RootScreenProps<"CheckNoteForm">): ReactElement {
  const { checkId } = route.params;
  const check = useCheckDetail(checkId).data?.check;
  const plant = usePlant(check?.plantId).data;
  const [initialText] = useState(check?.note ?? "");
  const editForm = useEditForm({ text: initialText }, useSaveCheckNote(checkId, initialText));

  return (
    <NoteForm
      editForm={editForm}
      schema={checkNoteSchema}
      title="Edit note"
      subtitle={plant ? <PlantCaption plant={plant} /> : undefined}
      label="Field note"
      placeholder="What did you notice?"
      characterLimit={MAX_LENGTHS.checkNote}
      deletedNoun={check ? undefined : "check"}
    />
  );
}
