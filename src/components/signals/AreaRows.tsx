import type { ReactElement } from "react";

import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import type { TypedPosition } from "@/domain/areaInput";
import { formatCoordinates } from "@/domain/regionText";
import { formatTownDivision, type Town } from "@/domain/towns";
import { useNearestTown } from "@/hooks/towns/townQueries";

interface AreaRowProps {
  icon: IconName;
  onPress: () => void;
}

export function TownRow({ town, ...rowProps }: AreaRowProps & { town: Town }): ReactElement {
  return <ListRow title={town.name} subtitle={formatTownDivision(town)} {...rowProps} />;
}

/** Says where the position lies, since a mistyped one can be anywhere on Earth. */
export function PositionRow({
  position: { type, coordinates, geohash },
  ...rowProps
}: AreaRowProps & { position: TypedPosition }): ReactElement {
  const town = useNearestTown(coordinates).data;
  const coordinateText = formatCoordinates(coordinates);
  const [title, otherName] =
    type === "geohash"
      ? [`Geohash ${geohash}`, coordinateText]
      : [coordinateText, `Geohash ${geohash}`];

  function getSubtitle(): string {
    if (town) return `Near ${town.name}, ${formatTownDivision(town)}`;
    return town === null ? `No town nearby · ${otherName}` : otherName;
  }

  return <ListRow title={title} subtitle={getSubtitle()} {...rowProps} />;
}
