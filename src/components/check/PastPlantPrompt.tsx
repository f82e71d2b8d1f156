import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { formatPlantLabel, type NamedPlant } from "@/domain/plantLabel";
import { usePressGuard } from "@/hooks/ui/usePressGuard";

import { PromptLayout } from "./PromptLayout";

interface PastPlantPromptProps {
  plant: NamedPlant;
  onSkip: () => void;
  onContinue: () => void;
}

/** Sync archived the plant during its visit, and saving the check would undo that. */
export function PastPlantPrompt({ plant, onSkip, onContinue }: PastPlantPromptProps): ReactElement {
  usePressGuard("pastPlant");
  return (
    <PromptLayout
      header={<NavigationHeader title="New check" leadingButton="close" />}
      icon="archive"
      title="This is now a past plant"
      message={`${formatPlantLabel(plant)} was moved to past plants on another phone. Saving a check moves it back to your garden.`}
    >
      <Button label="Continue round" onPress={onSkip} />
      <Button label="Check it anyway" variant="secondary" onPress={onContinue} />
    </PromptLayout>
  );
}
