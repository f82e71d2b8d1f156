import { TabActions, useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DraftBanner } from "@/components/check/DraftBanner";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import { ListGroup } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Skeleton } from "@/components/ui/Skeleton";
import { GUTTER, SPACING } from "@/constants/layout";
import { useToday } from "@/contexts/TodayContext";
import { formatMonth } from "@/domain/dates";
import { listJournalItems, type JournalItem } from "@/domain/journal";
import type { Plant, Timestamp } from "@/domain/records";
import { capitalizeText } from "@/domain/text";
import type { ScrollHandler } from "@/hooks/journal/useCollapsibleHeader";
import { useJournal } from "@/hooks/journal/useJournal";

import { CheckRow } from "./CheckRow";
import { HealthCard } from "./HealthCard";
import { NextPlantCard } from "./NextPlantCard";
import { SyncRow } from "./SyncRow";

function MonthHeading({ time }: { time: Timestamp }): ReactElement {
  return (
    <View style={styles.monthHeading}>
      <SectionHeading title={capitalizeText(formatMonth(time, useToday()))} />
    </View>
  );
}

const renderItem: ListRenderItem<JournalItem> = ({ item }) =>
  item.type === "month" ? <MonthHeading time={item.time} /> : <CheckRow check={item.check} />;

interface JournalTabProps {
  plant: Plant;
  savedCheckId: string | undefined;
  onScroll: ScrollHandler;
}

export function JournalTab({ plant, savedCheckId, onScroll }: JournalTabProps): ReactElement {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<JournalItem>>(null);
  const { checks, status, requestNextPage, reload } = useJournal(plant.id);
  const items = useMemo(() => listJournalItems(checks), [checks]);

  useEffect(() => {
    if (savedCheckId === undefined) return;
    navigation.dispatch(TabActions.jumpTo("Journal"));
    listRef.current?.scrollToTop({ animated: false });
  }, [navigation, savedCheckId]);

  const listHeader = (
    <View style={styles.header}>
      <DraftBanner plantId={plant.id} />
      {savedCheckId !== undefined && <NextPlantCard plantId={plant.id} />}
      {plant.syncStatus === "failed" && (
        <ListGroup>
          <SyncRow kind="plant" record={plant} title="Plant not synced" />
        </ListGroup>
      )}
      <HealthCard checks={checks} />
    </View>
  );
  const listFooter = (
    <>
      {status === "pending" && <Skeleton label="Loading checks" heights={[160, 76, 76]} />}
      {status === "error" && <ErrorState title="Couldn't load your checks" onRetry={reload} />}
      {status === "success" && checks.length === 0 && (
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
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={listHeader}
      ListFooterComponent={listFooter}
      onEndReached={requestNextPage}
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
  monthHeading: { paddingBottom: SPACING.sm },
});
