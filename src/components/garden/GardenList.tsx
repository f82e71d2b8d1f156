import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { GUTTER } from "@/constants/layout";
import type { GardenPlant } from "@/domain/records";
import { useGardenView } from "@/hooks/garden/useGardenView";

import { ADD_BUTTON_SIZE, AddPlantButton } from "./AddPlantButton";
import { GardenHeader } from "./GardenHeader";
import { NoMatch } from "./NoMatch";
import { PlantRow } from "./PlantRow";

const renderPlant: ListRenderItem<GardenPlant> = ({ item }) => <PlantRow plant={item} />;

/** A row is recycled for a plant with the same kind of thumbnail, so no drawing is parsed again. */
function getThumbnailType({ latestPhotoPath, latestCheck }: GardenPlant): string | number {
  return latestPhotoPath === null ? (latestCheck?.status ?? "logo") : "photo";
}

export function GardenList({ plants }: { plants: GardenPlant[] }): ReactElement {
  const navigation = useNavigation();
  const view = useGardenView(plants);
  const listRef = useRef<FlashListRef<GardenPlant>>(null);
  useScrollToTop(listRef);

  function addPlant(): void {
    // The selected chip could hide the new plant.
    view.showAllPlants();
    navigation.navigate("PlantForm");
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={view.visiblePlants}
        renderItem={renderPlant}
        keyExtractor={({ id }) => id}
        getItemType={getThumbnailType}
        ListHeaderComponent={<GardenHeader plantCount={plants.length} view={view} />}
        ListEmptyComponent={<NoMatch view={view} />}
        // By default the list would scroll after a row that sorting has moved.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {view.query === null && <AddPlantButton onPress={addPlant} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: ADD_BUTTON_SIZE + GUTTER },
});
