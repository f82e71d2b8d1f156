import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";

import { useConfirm } from "@/contexts/ConfirmContext";
import { useServices } from "@/contexts/ServicesContext";
import type { Plant } from "@/domain/records";
import { formatRoundName, formatRoundProgress } from "@/domain/roundText";

import { useUnfinishedRound } from "./roundQueries";
import { invalidateResources } from "../app/journalQueries";
import { useExclusiveMutation } from "../app/useExclusiveMutation";

interface NewRound {
  /** In the order of their visits; see `listRoundPlants`. */
  plants: readonly Plant[];
  /** The place that names the round, or null for a round of the due plants. */
  locationLabel: string | null;
}

/** Returns the function that starts a round. One plant gets a single check, and none gets nothing. */
export function useStartRound(): (round: NewRound) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirm();
  const { rounds } = useServices();
  const unfinishedRound = useUnfinishedRound(null);
  const { mutate } = useExclusiveMutation({
    mutationKey: ["startRound"],
    mutationFn: ({ plants, locationLabel }: NewRound) =>
      rounds.startRound(
        plants.map(({ id }) => id),
        locationLabel,
      ),
    onSuccess: () => invalidateResources(queryClient, "round"),
    meta: { failureMessage: "Couldn't start the round." },
  });

  async function confirmReplacement(): Promise<boolean> {
    if (!unfinishedRound?.progress.pendingPlantIds.length) return true;
    const { locationLabel, progress } = unfinishedRound;
    return requestConfirmation({
      title: "Start a new round?",
      message: `${formatRoundName(locationLabel)} is unfinished, with ${formatRoundProgress(progress)}. A new round ends it. Its checks stay in your journal.`,
      confirmLabel: "Start new round",
    });
  }

  async function startRound(round: NewRound): Promise<void> {
    const [firstPlant, secondPlant] = round.plants;
    if (firstPlant === undefined) return;
    if (secondPlant === undefined) return navigation.navigate("Check", { plantId: firstPlant.id });
    if (await confirmReplacement()) mutate(round, () => navigation.navigate("Round"));
  }

  return (round) => void startRound(round);
}
