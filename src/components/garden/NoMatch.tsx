import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import { Skeleton } from "@/components/ui/Skeleton";
import type { GardenView } from "@/hooks/garden/useGardenView";

/** Says why a garden that has plants shows none. */
export function NoMatch({ view }: { view: GardenView }): ReactElement {
  const navigation = useNavigation();
  const showAllButton = (
    <Button label="Show all plants" variant="secondary" onPress={view.showAllPlants} />
  );

  if (view.query?.trim()) {
    const { isPending, isError } = view.notesQuery;
    if (isPending) return <Skeleton label="Searching your notes" heights={[64]} />;
    return (
      <EmptyState
        illustration={<LeafEmblem icon="search" size={112} />}
        title="No match"
        message={`No plant has that in its name, species${isError ? " or place" : ", place or notes"}.`}
      >
        {showAllButton}
      </EmptyState>
    );
  }
  if (view.filter.type === "due") {
    return (
      <EmptyState
        illustration={<LeafEmblem icon="checkmark" size={112} />}
        title="All caught up"
        message="Plants show up here when it's time for their next check."
      >
        {showAllButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={<LeafEmblem icon="add" size={112} />}
      title="Ready for a new season"
      message="All your plants are in Past plants, with their history."
    >
      <Button label="Add a new plant" icon="add" onPress={() => navigation.navigate("PlantForm")} />
    </EmptyState>
  );
}
