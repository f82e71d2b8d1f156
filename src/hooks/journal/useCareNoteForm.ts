import { useState } from "react";

import { useToday } from "@/contexts/TodayContext";
import {
  getCareKind,
  getCareNoteErrors,
  getMidday,
  getTypedText,
  listPlantsAtLocation,
  type CareNoteValues,
} from "@/domain/careNotes";
import type { CareNote, Plant } from "@/domain/records";

import { useCareNotes, useSaveCareNote } from "./careNoteQueries";
import { useDeleteRecord } from "./useDeleteRecord";
import { useGardenPlants, usePlant } from "../garden/plantQueries";
import { useEditForm, type EditForm } from "../ui/useEditForm";

interface AddToAll {
  locationLabel: string;
  plantCount: number;
  isOn: boolean;
  setIsOn: (isOn: boolean) => void;
}

interface CareNoteForm extends EditForm<CareNoteValues> {
  /** Null if it has been deleted, and undefined while it loads. */
  plant: Plant | null | undefined;
  /** Null for an edit, and if no other plant has the location label. */
  addToAll: AddToAll | null;
  /** Null unless the note is stored. */
  deleteCareNote: (() => void) | null;
}

/** Edits `initialNote`, or a new note. If sync deletes the note meanwhile, it is saved as new. */
export function useCareNoteForm(plantId: string, initialNote?: CareNote): CareNoteForm {
  const today = useToday();
  const plant = usePlant(plantId).data;
  const plants = useGardenPlants().data ?? [];
  const isNoteDeleted = useCareNotes(plantId).data?.every(({ id }) => id !== initialNote?.id);
  const careNote = isNoteDeleted ? undefined : initialNote;

  const [isOn, setIsOn] = useState(false);
  const locationPlantIds = plant ? listPlantsAtLocation(plants, plant).map(({ id }) => id) : [];
  const addToAll =
    plant?.locationLabel && !initialNote && locationPlantIds.length > 1
      ? { locationLabel: plant.locationLabel, plantCount: locationPlantIds.length, isOn, setIsOn }
      : null;

  const editForm = useEditForm(
    {
      text: initialNote ? getTypedText(initialNote) : "",
      kind: initialNote ? getCareKind(initialNote) : null,
      day: getMidday(initialNote?.performedAt ?? today),
    },
    getCareNoteErrors,
    useSaveCareNote(careNote, addToAll?.isOn ? locationPlantIds : [plantId]),
  );
  const deleteRecord = useDeleteRecord("careNote", editForm.closeForm);

  return {
    ...editForm,
    plant,
    addToAll,
    deleteCareNote: careNote ? () => deleteRecord(careNote.id) : null,
  };
}
