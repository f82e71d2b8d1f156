import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import type { CheckLocation } from "@/hooks/check/useCheckLocation";

import { PromptLayout } from "./PromptLayout";

interface LocationPromptProps {
  plantName: string;
  location: CheckLocation;
}

export function LocationPrompt({ plantName, location }: LocationPromptProps): ReactElement {
  return (
    <PromptLayout
      header={<NavigationHeader title="New check" subtitle={plantName} />}
      icon="location"
      title="Remember where you checked?"
      message="With your location, your journal shows where each check was made, and you can compare it with signals nearby."
    >
      <Button label="Use my location" onPress={location.allowLocation} />
      <Button label="Not now" variant="secondary" onPress={location.declineLocation} />
    </PromptLayout>
  );
}
