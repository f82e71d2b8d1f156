import type { ReactElement } from "react";

import { LocationCard } from "@/components/signals/LocationCard";
import { RegionList } from "@/components/signals/RegionList";
import { RegionSkeleton } from "@/components/signals/RegionPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { TitleHeader } from "@/components/ui/TitleHeader";
import { useSignalsArea } from "@/hooks/signals/useSignalsArea";

export function SignalsScreen(): ReactElement {
  const signalsArea = useSignalsArea();
  const { area, isLoading } = signalsArea;

  if (area !== null) {
    return (
      <Screen>
        <RegionList key={area.geohash} area={area} signalsArea={signalsArea} />
      </Screen>
    );
  }
  return (
    <ScrollScreen>
      <TitleHeader title="Regional signals" subtitle="Anonymous checks from the last 30 days" />
      {isLoading ? (
        <RegionSkeleton />
      ) : (
        <LocationCard
          status={signalsArea.locationStatus}
          onLocate={() => void signalsArea.selectDeviceArea()}
          onOpenSettings={signalsArea.openSettings}
        />
      )}
    </ScrollScreen>
  );
}
