import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { TitleHeader } from "@/components/ui/TitleHeader";
import type { RegionsView } from "@/hooks/signals/useRegions";
import type { LocationStatus, SignalsArea } from "@/hooks/signals/useSignalsArea";

import { StatusNotice } from "./StatusNotice";

const LOCATION_FAULTS: Partial<Record<LocationStatus, string>> = {
  noFix: "Couldn't find your location.",
  servicesDisabled: "Location is switched off.",
  undetermined: "Location isn't allowed.",
  denied: "Location isn't allowed.",
  blocked: "Location isn't allowed.",
};

interface RegionListHeaderProps {
  view: RegionsView;
  signalsArea: SignalsArea;
}

export function RegionListHeader({ view, signalsArea }: RegionListHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { frame, fault } = view;
  const canReportLocation = frame.area.source === "device" && !signalsArea.isLoading;
  const locationFault = canReportLocation && LOCATION_FAULTS[signalsArea.locationStatus];
  const openAreaPicker = (): void => navigation.navigate("SignalsArea");
  const retryAction = { onPress: view.refetchRegions, isLoading: view.isRefetching };

  return (
    <>
      <TitleHeader
        title="Regional signals"
        subtitle={view.subtitle}
        actions={<IconButton icon="search" label="Choose an area" onPress={openAreaPicker} />}
      />
      {fault === "fetchFailed" && (
        <StatusNotice
          icon="alert-circle-outline"
          text="Couldn't load signals. These are the last saved ones."
          action={{ ...retryAction, label: "Retry" }}
        />
      )}
      {fault === "cacheWriteFailed" && (
        <StatusNotice icon="save-outline" text="Couldn't save these signals for offline use." />
      )}
      {fault === "socketLimit" && (
        <StatusNotice
          icon="pause-circle-outline"
          text="Live updates are paused: your journal has too many connections open."
          action={{ ...retryAction, label: "Refresh" }}
        />
      )}
      {locationFault && (
        <StatusNotice
          icon="location-outline"
          text={`${locationFault} Showing your last area.`}
          action={{ label: "Change", onPress: openAreaPicker }}
        />
      )}
    </>
  );
}
