import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { GUTTER } from "@/constants/layout";
import type { GardenPlant } from "@/domain/records";
import { useGardenView } from "@/hooks/garden/useGardenView";

import { ADD_BUTTON_SIZE, AddPlantButton } from "./AddPlantButton";
import { GardenHeader } from "./GardenHeader";
import { NoMatch } from "./NoMatch";
import { PlantRow } from "./PlantRow";

const renderPlant: ListRenderItem<GardenPlant> = ({ item }) => <PlantRow plant={item} />;

export function GardenList({ plants }: { plants: GardenPlant[] }): ReactElement {
  const view = useGardenView(plants);
  return (
    <>
      <FlashList
        data={view.visiblePlants}
        renderItem={renderPlant}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<GardenHeader plantCount={plants.length} view={view} />}
        ListEmptyComponent={<NoMatch view={view} />}
        // By default the list would scroll after a row that sorting has moved.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {view.query === null && <AddPlantButton />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: ADD_BUTTON_SIZE + GUTTER },
});
