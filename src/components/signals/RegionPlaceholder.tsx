import { useMemo, type ReactElement } from "react";

import { ErrorCard } from "@/components/ui/ErrorCard";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { Skeleton } from "@/components/ui/Skeleton";
import { createBlankMapContent } from "@/domain/mapLayout";
import type { RegionsView } from "@/hooks/signals/useRegions";

import { RegionMap } from "./RegionMap";

export function RegionSkeleton(): ReactElement {
  return <Skeleton label="Loading signals" heights={[44, 372, 96, 96]} />;
}

/** Says why there are no signals to show. The map needs none to show where the area lies. */
export function RegionPlaceholder({ view }: { view: RegionsView }): ReactElement {
  const { emptyCause, frame, areaTown, refetchRegions } = view;
  const content = useMemo(() => createBlankMapContent(frame.area.geohash), [frame.area.geohash]);
  if (emptyCause === "loading") return <RegionSkeleton />;
  return (
    <>
      {emptyCause === "error" ? (
        <ErrorCard
          title="Couldn't load signals"
          message="Trefoil will keep trying."
          onRetry={refetchRegions}
        />
      ) : (
        <ListGroup>
          <ListRow
            icon="cloud-offline-outline"
            title="No saved signals"
            subtitle="Signals for this area will load as soon as you are back online."
          />
        </ListGroup>
      )}
      <RegionMap content={content} areaTown={areaTown} unit={frame.unit} />
    </>
  );
}
