import type { ReactElement } from "react";

import type { SignalsArea } from "@/hooks/signals/useSignalsArea";

import { AreaField } from "./AreaField";
import { LocationCard } from "./LocationCard";

interface AreaPickerProps {
  signalsArea: SignalsArea;
  onSelect?: () => void;
}

export function AreaPicker({ signalsArea, onSelect }: AreaPickerProps): ReactElement {
  async function selectDeviceArea(): Promise<void> {
    if (await signalsArea.selectDeviceArea()) onSelect?.();
  }

  function selectTypedArea(geohash: string): void {
    signalsArea.selectTypedArea(geohash);
    onSelect?.();
  }

  return (
    <>
      <LocationCard
        status={signalsArea.locationStatus}
        onLocate={() => void selectDeviceArea()}
        onOpenSettings={signalsArea.openSettings}
      />
      <AreaField onSubmit={selectTypedArea} />
    </>
  );
}
