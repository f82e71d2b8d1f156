import { useServices } from "@/contexts/ServicesContext";
import { parsePlantCount, pickChangedValues, type PlantFormState } from "@/domain/plantForm";
import type { ArchiveReason } from "@/domain/records";

import { usePublishChange } from "../app/journalQueries";
import { useExclusiveMutation, type ExclusiveMutation } from "../app/useExclusiveMutation";
import { showSuccessToast } from "../ui/toast";

interface PlantSubmission {
  values: PlantFormState;
  /** Also makes the edited plant a past plant. */
  archiveReason?: ArchiveReason;
}

/**
 * Updates the fields that differ from `initialValues`, or creates plants if `plantId` is undefined.
 * The result is the id of the plant, or of the first new one.
 */
export function useSavePlant(
  plantId: string | undefined,
  initialValues: PlantFormState,
): ExclusiveMutation<PlantSubmission, string> {
  const { plants } = useServices();
  const publishChange = usePublishChange();

  async function savePlant({ values, archiveReason }: PlantSubmission): Promise<string> {
    const { photoUri: changedUri, count, ...changes } = pickChangedValues(values, initialValues);
    const photoUri = changedUri === "" ? null : changedUri;
    if (plantId === undefined) {
      return plants.createPlant({ ...values, photoUri }, parsePlantCount(values.count) ?? 1);
    }
    await plants.updatePlant(plantId, {
      ...changes,
      photoUri,
      ...(archiveReason && { archiveReason }),
    });
    return plantId;
  }

  return useExclusiveMutation({
    mutationKey: ["savePlant"],
    mutationFn: savePlant,
    onSuccess: (_id, { values, archiveReason }) => {
      publishChange("plants");
      const count = parsePlantCount(values.count) ?? 1;
      if (archiveReason) showSuccessToast("Moved to past plants");
      else if (count > 1) showSuccessToast(`Added ${count} plants to your garden`);
      else if (plantId === undefined) showSuccessToast("Added to your garden");
    },
    meta: { failureMessage: "Couldn't save the plant." },
  });
}
