import { useState } from "react";

import type { GardenPlant } from "@/domain/records";
import {
  calculateRoundProgress,
  reopenSkippedVisits,
  setVisitStatus,
  type Round,
  type RoundProgress,
  type VisitStatus,
} from "@/domain/round";

import { useReopenSkippedVisits, useSkipVisits } from "./roundQueries";

interface RoundState {
  round: Round;
  /** The plant on screen, or null at the end. It stays even if sync deletes it meanwhile. */
  plantId: string | null;
}

interface RoundControl extends Pick<RoundState, "plantId"> {
  progress: RoundProgress;
  /** Call once the check is saved. The save has already stored the visit's status. */
  completeVisit: (plantId: string) => void;
  skipVisit: (plantId: string) => void;
  revisitSkippedPlants: () => void;
}

/** Each function names its plant, so that a repeated or late call cannot reach the next one. */
export function useRoundState(initialRound: Round, plants: readonly GardenPlant[]): RoundControl {
  const skipVisits = useSkipVisits();
  const reopenMutation = useReopenSkippedVisits();

  function createState(round: Round): RoundState {
    return { round, plantId: calculateRoundProgress(round, plants).pendingPlantIds[0] ?? null };
  }

  const [state, setState] = useState(() => createState(initialRound));

  function advanceRound(plantId: string, status: VisitStatus): void {
    setState((current) =>
      current.plantId === plantId
        ? createState(setVisitStatus(current.round, plantId, status))
        : current,
    );
  }

  return {
    plantId: state.plantId,
    progress: calculateRoundProgress(state.round, plants),
    completeVisit: (plantId) => advanceRound(plantId, "checked"),
    skipVisit: (plantId) => {
      skipVisits([plantId]);
      advanceRound(plantId, "skipped");
    },
    revisitSkippedPlants: () =>
      reopenMutation.mutate(undefined, () =>
        setState(({ round }) => createState(reopenSkippedVisits(round))),
      ),
  };
}
