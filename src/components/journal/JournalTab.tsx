import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DraftBanner } from "@/components/check/DraftBanner";
import { OfferSlot } from "@/components/offers/OfferSlot";
import { PastPlantBanner } from "@/components/plant/PastPlantBanner";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorCard } from "@/components/ui/ErrorCard";
import { ErrorState } from "@/components/ui/ErrorState";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import { ListGroup } from "@/components/ui/ListRow";
import { Skeleton } from "@/components/ui/Skeleton";
import { GUTTER, SPACING } from "@/constants/layout";
import { useToday } from "@/contexts/TodayContext";
import { listJournalItems, type JournalItem } from "@/domain/journal";
import type { Plant } from "@/domain/records";
import type { ScrollHandler } from "@/hooks/journal/useCollapsibleHeader";
import { useJournal } from "@/hooks/journal/useJournal";
import { useIsTall } from "@/hooks/ui/useIsTall";

import { JournalRow } from "./JournalRow";
import { LeafHistoryCard } from "./LeafHistoryCard";
import { SyncRow } from "./SyncRow";

const renderItem: ListRenderItem<JournalItem> = ({ item }) => <JournalRow item={item} />;

interface JournalTabProps {
  plant: Plant;
  savedCheckId: string | undefined;
  onScroll: ScrollHandler;
}

export function JournalTab({ plant, savedCheckId, onScroll }: JournalTabProps): ReactElement {
  const isTall = useIsTall();
  const today = useToday();
  const journal = useJournal(plant.id);
  const { entries, leafHistory, status, isRefetchError, refetchJournal } = journal;
  const items = useMemo(() => listJournalItems(entries, today), [entries, today]);
  // In a short window, the chart would push the row of a check that was just saved out of view.
  const isChartCollapsed = savedCheckId !== undefined && !isTall;

  const listRef = useRef<FlashListRef<JournalItem>>(null);
  useEffect(() => {
    if (savedCheckId !== undefined) listRef.current?.scrollToTop();
  }, [savedCheckId]);

  const listHeader = (
    <View style={styles.header}>
      <PastPlantBanner plant={plant} />
      {isRefetchError && (
        <ErrorCard title="Couldn't refresh the journal" onRetry={refetchJournal} />
      )}
      <DraftBanner plantId={plant.id} />
      {savedCheckId !== undefined && <OfferSlot key={savedCheckId} savedCheckId={savedCheckId} />}
      {plant.syncStatus === "failed" && (
        <ListGroup>
          <SyncRow kind="plant" record={plant} title="Plant not synced" />
        </ListGroup>
      )}
      {leafHistory && <LeafHistoryCard history={leafHistory} isCollapsed={isChartCollapsed} />}
    </View>
  );
  const listFooter = (
    <>
      {status === "pending" && <Skeleton label="Loading the journal" heights={[160, 76, 76]} />}
      {status === "error" && !isRefetchError && (
        <ErrorState title="Couldn't load the journal" onRetry={refetchJournal} />
      )}
      {journal.hasNoChecks && (
        <EmptyState
          illustration={<LeafEmblem icon="camera" size={112} />}
          title="No checks yet."
          message="Look at three leaves to start this plant's journal."
        />
      )}
    </>
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      ListHeaderComponent={listHeader}
      ListFooterComponent={listFooter}
      onEndReached={journal.requestNextPage}
      onEndReachedThreshold={2}
      // By default the list would scroll past a new first row, to keep the old one in place.
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={onScroll}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACING.md },
  header: { gap: 10, paddingBottom: 10 },
});
