import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import type { NamedPlant } from "@/domain/plantLabel";
import type { LocationAccess } from "@/hooks/check/useLocationAccess";

import { PlantCaption } from "./PlantCaption";
import { PromptLayout } from "./PromptLayout";

interface LocationPromptProps {
  plant: NamedPlant;
  location: LocationAccess;
}

export function LocationPrompt({ plant, location }: LocationPromptProps): ReactElement {
  return (
    <PromptLayout
      header={
        <NavigationHeader
          title="New check"
          leadingButton="close"
          subtitle={<PlantCaption plant={plant} />}
        />
      }
      icon="location"
      title="Remember where you checked?"
      message="With your location, your journal shows where each check was made, and you can compare it with signals nearby."
    >
      <Button label="Use my location" onPress={location.allowLocation} />
      <Button label="Not now" variant="secondary" onPress={location.declineLocation} />
    </PromptLayout>
  );
}
