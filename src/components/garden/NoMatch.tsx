import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import type { GardenView } from "@/hooks/garden/useGardenView";

export function NoMatch({ view }: { view: GardenView }): ReactElement {
  const isSearching = Boolean(view.query?.trim());
  return (
    <EmptyState
      illustration={<LeafEmblem icon={isSearching ? "search" : "checkmark"} size={112} />}
      title={isSearching ? "No match" : "Nothing is due"}
      message={
        isSearching
          ? "No plant here has that name, species or place."
          : "Plants show up here when it's time for their next check."
      }
    >
      <Button label="Show all plants" variant="secondary" onPress={view.showAllPlants} />
    </EmptyState>
  );
}
