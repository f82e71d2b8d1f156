import type { ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/ui/ListRow";
import type { Check } from "@/domain/records";

import { SyncRow } from "./SyncRow";

/** Five decimals resolve about a metre. */
const COORDINATE_DECIMAL_COUNT = 5;

function LocationRow({ check: { geohash, lat, lon } }: { check: Check }): ReactElement {
  if (geohash === null || lat === null || lon === null) {
    return <ListRow icon="location-outline" title="No location" />;
  }
  return (
    <ListRow
      icon="location-outline"
      title={`Geohash ${geohash}`}
      subtitle={[lat, lon].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(", ")}
    />
  );
}

export function CheckFacts({ check }: { check: Check }): ReactElement {
  return (
    <ListGroup>
      <LocationRow check={check} />
      <SyncRow kind="check" record={check} />
    </ListGroup>
  );
}
