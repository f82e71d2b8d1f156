import type { ReactElement } from "react";

import { ListGroup } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { createGeohashPosition } from "@/domain/areaInput";
import type { Area } from "@/domain/cells";
import { useRecentAreas } from "@/hooks/signals/useRecentAreas";

import { PositionRow, TownRow } from "./AreaRows";

export function RecentAreas({ onSelect }: { onSelect: (area: Area) => void }): ReactElement | null {
  const areas = useRecentAreas();
  if (areas.length === 0) return null;

  function renderArea(area: Area): ReactElement {
    const { geohash, town } = area;
    const rowProps = { icon: "time-outline", onPress: () => onSelect(area) } as const;
    return town ? (
      <TownRow key={geohash} town={town} {...rowProps} />
    ) : (
      <PositionRow key={geohash} position={createGeohashPosition(geohash)} {...rowProps} />
    );
  }

  return (
    <>
      <SectionHeading title="Recent" />
      <ListGroup>{areas.map(renderArea)}</ListGroup>
    </>
  );
}
