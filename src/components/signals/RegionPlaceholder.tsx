import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import { Skeleton } from "@/components/ui/Skeleton";
import { getNeighborPrefixes, type Area } from "@/domain/cells";
import type { EmptyCause } from "@/hooks/signals/useRegions";

export function RegionSkeleton(): ReactElement {
  return <Skeleton label="Loading signals" heights={[64, 290, 100, 100]} />;
}

interface RegionPlaceholderProps {
  cause: EmptyCause;
  area: Area;
  onRetry: () => void;
  invitation: ReactElement;
}

export function RegionPlaceholder({
  cause,
  area,
  onRetry,
  invitation,
}: RegionPlaceholderProps): ReactElement {
  const areaName = area.source === "device" ? "your area" : area.geohash;
  const preposition = getNeighborPrefixes(area.geohash).length > 1 ? "in or around" : "in";
  switch (cause) {
    case "loading":
      return <RegionSkeleton />;
    case "error":
      return (
        <ErrorState
          title="Couldn't load signals"
          message="Your own checks are safe. Try again shortly."
          onRetry={onRetry}
        />
      );
    case "offline":
      return (
        <EmptyState
          illustration={<LeafEmblem icon="cloud-offline" size={140} />}
          title="No saved signals"
          message={`Signals for ${areaName} will load as soon as you are back online.`}
        />
      );
    case "noSignals":
      return (
        <>
          <EmptyState
            illustration={<LeafEmblem icon="radio" size={140} />}
            title="No signals nearby"
            message={`Nobody ${preposition} ${areaName} has shared a check in the last 30 days. That doesn't mean that every plant there is well.`}
          />
          {invitation}
        </>
      );
  }
}
