import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { useMemo, useState, type ReactElement } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";

import { Footnote } from "@/components/ui/Footnote";
import { GUTTER, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import type { Area } from "@/domain/cells";
import { listRegionItems, type RegionListItem } from "@/domain/regionListItems";
import type { RegionPeriod } from "@/domain/regionReport";
import { SIGNALS_EXPLANATION } from "@/domain/regionText";
import { useRegions } from "@/hooks/signals/useRegions";
import type { SignalsArea } from "@/hooks/signals/useSignalsArea";

import { RegionCard } from "./RegionCard";
import { RegionListHeader } from "./RegionListHeader";
import { RegionOverview } from "./RegionOverview";
import { RegionPlaceholder } from "./RegionPlaceholder";
import { RegionSheet } from "./RegionSheet";
import { SmallRegionsToggle } from "./SmallRegionsToggle";

interface RegionListProps {
  area: Area;
  signalsArea: SignalsArea;
}

export function RegionList({ area, signalsArea }: RegionListProps): ReactElement {
  const { colors } = useTheme();
  const [period, setPeriod] = useState<RegionPeriod>("30days");
  const [isExpanded, setIsExpanded] = useState(false);
  // The geohash outlives `isVisible`, so the sheet keeps its content while it fades out.
  const [sheet, setSheet] = useState<{ geohash: string; isVisible: boolean } | null>(null);
  const view = useRegions(area, period);
  const { report, frame } = view;
  const items = useMemo(
    () => listRegionItems(report?.regions ?? [], isExpanded),
    [report, isExpanded],
  );
  const openSheet = (geohash: string): void => setSheet({ geohash, isVisible: true });

  const renderItem: ListRenderItem<RegionListItem> = ({ item }) => (
    <View style={styles.row}>
      {item.type === "region" ? (
        <RegionCard
          region={item.region}
          frame={frame}
          isOutlined={report?.outlinedCells.includes(item.region.geohash) ?? false}
          onPress={() => openSheet(item.region.geohash)}
        />
      ) : (
        <SmallRegionsToggle
          regionCount={item.regionCount}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );

  const header = (
    <View style={styles.header}>
      <RegionListHeader view={view} signalsArea={signalsArea} />
      {report ? (
        <RegionOverview
          view={view}
          report={report}
          period={period}
          onPeriodChange={setPeriod}
          onSelect={openSheet}
        />
      ) : (
        <RegionPlaceholder view={view} />
      )}
    </View>
  );

  function refreshLocationAndRegions(): void {
    signalsArea.refreshLocation();
    view.refetchRegions();
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={(item) => (item.type === "region" ? item.region.type : item.type)}
        ListHeaderComponent={header}
        ListFooterComponent={report && <Footnote text={SIGNALS_EXPLANATION} />}
        refreshControl={
          <RefreshControl
            refreshing={view.isRefetching}
            onRefresh={refreshLocationAndRegions}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.card}
          />
        }
        // By default the list would scroll the header away when a notice appears in it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {report && sheet && (
        <RegionSheet
          {...sheet}
          report={report}
          frame={frame}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  header: { gap: 10, paddingBottom: 10 },
  row: { paddingBottom: 10 },
});
