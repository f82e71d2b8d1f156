import type { ReactElement } from "react";

import { ErrorCard } from "@/components/ui/ErrorCard";
import { ListGroup } from "@/components/ui/ListRow";
import { createTownArea, type Area } from "@/domain/cells";
import { useAreaSearch } from "@/hooks/signals/useAreaSearch";

import { PositionRow, TownRow } from "./AreaRows";
import { StatusNotice } from "./StatusNotice";

interface AreaResultsProps {
  text: string;
  onSelect: (area: Area) => void;
}

export function AreaResults({ text, onSelect }: AreaResultsProps): ReactElement {
  const { towns, positions, message, retry } = useAreaSearch(text);
  return (
    <>
      {message !== null && <StatusNotice icon="information-circle-outline" text={message} />}
      {retry && <ErrorCard title="Couldn't search for towns" onRetry={retry} />}
      {towns.length + positions.length > 0 && (
        <ListGroup>
          {towns.map((town) => (
            <TownRow
              key={town.id}
              town={town}
              icon="business-outline"
              onPress={() => onSelect(createTownArea(town))}
            />
          ))}
          {positions.map((position) => (
            <PositionRow
              key={position.type}
              position={position}
              icon={position.type === "geohash" ? "grid-outline" : "locate-outline"}
              onPress={() => onSelect({ source: "typed", geohash: position.geohash })}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
