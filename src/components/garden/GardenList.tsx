import { useIsFocused, useNavigation, useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CardSegment } from "@/components/ui/CardSegment";
import { GUTTER } from "@/constants/layout";
import type { GardenItem } from "@/domain/gardenSections";
import type { GardenPlant } from "@/domain/records";
import { useGardenView, type GardenRequest } from "@/hooks/garden/useGardenView";

import { GardenHeader } from "./GardenHeader";
import { GardenSectionHeader } from "./GardenSectionHeader";
import { NoMatch } from "./NoMatch";
import { PlantRow } from "./PlantRow";

interface GardenListProps {
  plants: GardenPlant[];
  request: GardenRequest | undefined;
}

export function GardenList({ plants, request }: GardenListProps): ReactElement {
  const view = useGardenView(plants, request);
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<GardenItem>>(null);
  useScrollToTop(listRef);

  const { items, scrollTarget } = view;
  const targetIndex = items.findIndex(({ key }) => key === scrollTarget?.plantId);
  const isTargetReady =
    useIsFocused() &&
    scrollTarget !== null &&
    (scrollTarget.plantId === undefined || targetIndex >= 0);
  const scrollToTarget = useEffectEvent(() => {
    if (targetIndex < 0) listRef.current?.scrollToTop();
    else void listRef.current?.scrollToIndex({ index: targetIndex, viewPosition: 0.5 });
    view.clearScrollTarget();
  });
  useEffect(() => {
    if (isTargetReady) scrollToTarget();
  }, [isTargetReady]);

  function checkPlace(locationLabel: string | null): void {
    const listedPlants = items.flatMap((item) => (item.type === "plant" ? item.plant : []));
    const plant = listedPlants.find((candidate) => candidate.locationLabel === locationLabel);
    if (plant) navigation.navigate("Check", { plantId: plant.id });
  }

  const renderItem: ListRenderItem<GardenItem> = ({ item }) =>
    item.type === "header" ? (
      <GardenSectionHeader header={item} onCheckPlace={checkPlace} />
    ) : (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <PlantRow
          plant={item.plant}
          noteExcerpt={item.noteExcerpt}
          showsPlace={!item.isInPlace && view.selectedPlace === null}
        />
      </CardSegment>
    );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={<GardenHeader plants={plants} view={view} />}
      ListEmptyComponent={<NoMatch view={view} />}
      // By default the list would scroll after a row that sorting has moved.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER } });
