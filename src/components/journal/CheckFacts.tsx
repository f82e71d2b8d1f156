import type { ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { describeCheckLocation, getCheckLocation } from "@/domain/checkLocationText";
import { FUTURE_DATE_LABEL } from "@/domain/futureDates";
import type { Check } from "@/domain/records";
import { useDistanceUnit } from "@/hooks/device/useDistanceUnit";
import { useIsDatedInFuture } from "@/hooks/journal/useIsDatedInFuture";
import { useNearestTown } from "@/hooks/towns/townQueries";

import { SyncRow } from "./SyncRow";

function LocationRow({ check }: { check: Check }): ReactElement {
  const location = getCheckLocation(check);
  const town = useNearestTown(location?.coordinates ?? null).data;
  const unit = useDistanceUnit();
  if (location === null) return <ListRow icon="location-outline" title="No location" />;
  return <ListRow icon="location-outline" {...describeCheckLocation(location, town?.name, unit)} />;
}

export function CheckFacts({ check }: { check: Check }): ReactElement {
  const isDatedInFuture = useIsDatedInFuture(check.checkedAt);
  return (
    <ListGroup>
      {isDatedInFuture && (
        <ListRow
          icon="time-outline"
          title={FUTURE_DATE_LABEL}
          subtitle="A clock was wrong when it was saved, or is wrong now"
          isError
        />
      )}
      <LocationRow check={check} />
      <SyncRow kind="check" record={check} />
    </ListGroup>
  );
}
