import { CommonActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { CheckSteps } from "@/components/check/CheckSteps";
import { DeletedPlantPrompt } from "@/components/check/DeletedPlantPrompt";
import { ResumePrompt } from "@/components/check/ResumePrompt";
import { ErrorState } from "@/components/ui/ErrorState";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import type { CheckDraft } from "@/domain/checkDraft";
import type { GardenPlant } from "@/domain/records";
import { useInitialDraft } from "@/hooks/check/draftQueries";
import { useCheckFlow } from "@/hooks/check/useCheckFlow";
import { usePermission } from "@/hooks/device/usePermission";
import { usePlant } from "@/hooks/garden/plantQueries";
import { usePressGuard } from "@/hooks/ui/usePressGuard";
import type { RootScreenProps } from "@/navigation/paramLists";

export function CheckScreen({ route }: RootScreenProps<"Check">): ReactElement {
  const { plantId, isResuming = false } = route.params;
  const plantQuery = usePlant(plantId);
  const draftQuery = useInitialDraft(plantId);
  const [choice, setChoice] = useState<"resume" | "discard" | null>(isResuming ? "resume" : null);
  // Reading these while the draft loads lets the first step appear in its final state.
  usePermission("cameraPermission");
  usePermission("locationPermission");

  const plant = plantQuery.data;
  const draft = draftQuery.data;
  if (plant === undefined || draft === undefined) {
    const failedQuery = [plantQuery, draftQuery].find((query) => query.isError);
    return (
      <ScrollScreen header={<NavigationHeader title="New check" leadingButton="close" />}>
        {failedQuery && (
          <ErrorState title="Couldn't start the check" onRetry={() => void failedQuery.refetch()} />
        )}
      </ScrollScreen>
    );
  }
  if (plant !== null && draft !== null && choice === null) {
    return (
      <ResumePrompt
        plant={plant}
        draft={draft}
        onResume={() => setChoice("resume")}
        onDiscard={() => setChoice("discard")}
      />
    );
  }
  return (
    <ActiveCheck
      plantId={plantId}
      plant={plant}
      storedDraft={choice === "discard" ? null : draft}
    />
  );
}

interface ActiveCheckProps {
  plantId: string;
  /** Null once sync has deleted the plant. */
  plant: GardenPlant | null;
  /** The draft to resume, or null for a new check. */
  storedDraft: CheckDraft | null;
}

function ActiveCheck({ plantId, plant, storedDraft }: ActiveCheckProps): ReactElement {
  const navigation = useNavigation();
  const flow = useCheckFlow(plantId, storedDraft, plant !== null);
  usePressGuard(plant === null ? "deletedPlant" : null);

  function showJournal(): void {
    const params = { plantId, savedCheckId: flow.store.getState().draft.checkId };
    navigation.dispatch(({ routes, ...stack }) =>
      CommonActions.reset({
        ...stack,
        index: 1,
        routes: [...routes.slice(0, 1), { key: params.savedCheckId, name: "PlantDetail", params }],
      }),
    );
  }

  if (plant === null) return <DeletedPlantPrompt flow={flow} />;
  return (
    <CheckSteps
      flow={flow}
      plant={plant}
      onSaved={showJournal}
      onDiscarded={() => navigation.goBack()}
    />
  );
}
