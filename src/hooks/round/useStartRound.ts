import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";

import { useConfirm } from "@/contexts/ConfirmContext";
import { useServices } from "@/contexts/ServicesContext";
import { useToday } from "@/contexts/TodayContext";
import type { Plant } from "@/domain/records";
import { findUnfinishedRound } from "@/domain/round";
import { formatRoundName, formatRoundProgress } from "@/domain/roundText";

import { invalidateResources } from "../app/journalQueries";
import { useExclusiveMutation } from "../app/useExclusiveMutation";

interface NewRound {
  /** In the order of their visits; see `listRoundPlants`. */
  plants: readonly Plant[];
  /** Names the round, unless it is null. */
  locationLabel: string | null;
}

/** Returns the function that starts a round. One plant gets a single check, and none gets nothing. */
export function useStartRound(): (round: NewRound) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirm();
  const services = useServices();
  const today = useToday();

  /** Reads the database, because a press can come before the garden's queries have loaded. */
  async function confirmReplacement(): Promise<boolean> {
    const storedRound = await services.rounds.getRound();
    if (storedRound === null) return true;
    const round = findUnfinishedRound(storedRound, await services.plants.listGardenPlants(), today);
    if (round === null || round.progress.pendingPlantIds.length === 0) return true;
    return requestConfirmation({
      title: "Start a new round?",
      message: `${formatRoundName(round.locationLabel)} is unfinished, with ${formatRoundProgress(round.progress)}. A new round ends it. Its checks stay in your journal.`,
      confirmLabel: "Start new round",
    });
  }

  const { mutate } = useExclusiveMutation({
    mutationKey: ["startRound"],
    mutationFn: async ({ plants, locationLabel }: NewRound) => {
      if (!(await confirmReplacement())) return;
      await services.rounds.startRound(
        plants.map(({ id }) => id),
        locationLabel,
      );
      invalidateResources(queryClient, "round");
      // Not in a callback of `mutate`: the resume row can have replaced the pressed button by now.
      navigation.navigate("Round");
    },
    meta: { failureMessage: "Couldn't start the round." },
  });

  return (round) => {
    const [firstPlant, secondPlant] = round.plants;
    if (secondPlant !== undefined) mutate(round);
    else if (firstPlant !== undefined) navigation.navigate("Check", { plantId: firstPlant.id });
  };
}
