import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useDeferredValue, useMemo, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CardSegment } from "@/components/ui/CardSegment";
import { GUTTER } from "@/constants/layout";
import { useToday } from "@/contexts/TodayContext";
import type { GardenItem } from "@/domain/gardenSections";
import type { GardenPlant } from "@/domain/records";
import { listRoundPlants } from "@/domain/round";
import { useGardenView, type GardenRequest } from "@/hooks/garden/useGardenView";
import { useScrollToRequest } from "@/hooks/garden/useScrollToRequest";
import { useStartRound } from "@/hooks/round/useStartRound";

import { GardenHeader } from "./GardenHeader";
import { GardenSectionHeader } from "./GardenSectionHeader";
import { NoMatch } from "./NoMatch";
import { PlantRow } from "./PlantRow";

type ListItem = GardenItem | { type: "empty"; key: string };

// A FlashList that becomes empty while its screen is hidden keeps row heights of 0, and stays blank.
const EMPTY_ITEMS: ListItem[] = [{ type: "empty", key: "empty" }];

interface GardenListProps {
  plants: GardenPlant[];
  request: GardenRequest | undefined;
}

function PlantList({ plants, request }: GardenListProps): ReactElement {
  const view = useGardenView(plants, request);
  const today = useToday();
  const startRound = useStartRound();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  useScrollToRequest(listRef, view);
  const { items } = view;

  function startLocationRound(locationLabel: string | null): void {
    const listedPlants = items.flatMap((item) => (item.type === "plant" ? item.plant : []));
    const filter = { type: "location", label: locationLabel ?? "" } as const;
    startRound({ plants: listRoundPlants(listedPlants, filter, today), locationLabel });
  }

  const renderItem: ListRenderItem<ListItem> = ({ item }) => {
    switch (item.type) {
      case "empty":
        return <NoMatch view={view} />;
      case "header":
        return <GardenSectionHeader header={item} onCheckAll={startLocationRound} />;
      case "plant":
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <PlantRow
              plant={item.plant}
              noteExcerpt={item.noteExcerpt}
              showsLocationLabel={!item.hasLocationHeader && view.selectedLocationLabel === null}
            />
          </CardSegment>
        );
    }
  };

  return (
    <FlashList
      ref={listRef}
      data={items.length > 0 ? items : EMPTY_ITEMS}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={<GardenHeader plants={plants} view={view} />}
      // By default the list would scroll after a row that sorting has moved.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

/** Every save changes `plants`, mostly behind another screen, whose render must not wait for this. */
export function GardenList({ plants, request }: GardenListProps): ReactElement {
  const deferredPlants = useDeferredValue(plants);
  // Not `memo`: inside it, React 19.2 keeps the first closure of a `useEffectEvent`.
  return useMemo(
    () => <PlantList plants={deferredPlants} request={request} />,
    [deferredPlants, request],
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER } });
