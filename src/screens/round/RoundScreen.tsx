import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";

import { LoadingStep } from "@/components/check/LoadingStep";
import { PlantCheck } from "@/components/check/PlantCheck";
import { RoundSummary } from "@/components/round/RoundSummary";
import { RoundVisitContext, type RoundVisit } from "@/contexts/RoundVisitContext";
import type { GardenPlant } from "@/domain/records";
import { countCompletedVisits, type Round } from "@/domain/round";
import { useInitialDraft } from "@/hooks/check/draftQueries";
import { useGardenPlants } from "@/hooks/garden/plantQueries";
import { useDeleteRound, useInitialRound } from "@/hooks/round/roundQueries";
import { useLocationWatch } from "@/hooks/round/useLocationWatch";
import { useRoundState } from "@/hooks/round/useRoundState";
import { usePressGuard } from "@/hooks/ui/usePressGuard";

export function RoundScreen(): ReactElement {
  const roundQuery = useInitialRound();
  const plantsQuery = useGardenPlants();
  const deleteUnusedRound = useDeleteRound("deleteUnusedRound");
  // A round that is closed at once must not stay on the garden's top card.
  useEffect(() => () => deleteUnusedRound(), [deleteUnusedRound]);

  if (!roundQuery.data || !plantsQuery.data) {
    return <LoadingStep queries={[roundQuery, plantsQuery]} />;
  }
  return <ActiveRound initialRound={roundQuery.data} plants={plantsQuery.data} />;
}

interface ActiveRoundProps {
  initialRound: Round;
  plants: GardenPlant[];
}

function ActiveRound({ initialRound, plants }: ActiveRoundProps): ReactElement {
  const navigation = useNavigation();
  const { locationLabel, startedAt } = initialRound;
  const { plantId, progress, ...round } = useRoundState(initialRound, plants);
  const laterPlantIds = progress.pendingPlantIds.filter((id) => id !== plantId);
  // With its draft read ahead, the next plant follows a save without waiting for SQLite.
  useInitialDraft(laterPlantIds[0]);
  useLocationWatch(plantId !== null);
  usePressGuard(plantId ?? "summary");

  if (plantId === null) {
    return (
      <RoundSummary
        locationLabel={locationLabel}
        progress={progress}
        plants={plants}
        onRevisit={round.revisitSkippedPlants}
      />
    );
  }

  const plantNumber = countCompletedVisits(progress) + 1;
  const visit: RoundVisit = {
    plantNumber,
    plantCount: plantNumber + laterPlantIds.length,
    skipPlant: () => round.skipVisit(plantId),
    leaveRound: () => navigation.dispatch(StackActions.popToTop()),
  };
  return (
    <RoundVisitContext value={visit}>
      <PlantCheck
        key={plantId}
        plantId={plantId}
        shouldResume={(draft) => draft.checkedAt >= startedAt}
        onSaved={() => round.completeVisit(plantId)}
        onDiscarded={visit.skipPlant}
      />
    </RoundVisitContext>
  );
}
