import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";

import { Footnote } from "@/components/ui/Footnote";
import { GUTTER, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import type { Area } from "@/domain/cells";
import { SIGNALS_EXPLANATION } from "@/domain/regionText";
import type { Region } from "@/domain/regions";
import { useRegions } from "@/hooks/signals/useRegions";
import type { SignalsArea } from "@/hooks/signals/useSignalsArea";

import { RegionCard } from "./RegionCard";
import { RegionListHeader } from "./RegionListHeader";
import { RegionPlaceholder } from "./RegionPlaceholder";
import { SharingInvitation } from "./SharingInvitation";

/** The invitation follows this row, because few users reach the end of a city's list. */
const INVITATION_INDEX = 2;

interface RegionListProps {
  area: Area;
  signalsArea: SignalsArea;
}

export function RegionList({ area, signalsArea }: RegionListProps): ReactElement {
  const { colors } = useTheme();
  const view = useRegions(area);
  const { regions, frame } = view;

  const renderRegion: ListRenderItem<Region> = ({ item, index }) => (
    <View style={styles.row}>
      <RegionCard region={item} frame={frame} />
      {index === Math.min(INVITATION_INDEX, regions.length - 1) && <SharingInvitation />}
    </View>
  );

  function refreshAll(): void {
    signalsArea.refreshLocation();
    view.refresh();
  }

  return (
    <FlashList
      data={regions}
      renderItem={renderRegion}
      keyExtractor={({ geohash }) => geohash}
      getItemType={({ type }) => type}
      ListHeaderComponent={<RegionListHeader view={view} signalsArea={signalsArea} />}
      ListEmptyComponent={
        <RegionPlaceholder cause={view.emptyCause} area={area} onRetry={view.refresh} />
      }
      ListFooterComponent={regions.length > 0 ? <Footnote text={SIGNALS_EXPLANATION} /> : null}
      refreshControl={
        <RefreshControl
          refreshing={view.isRefreshing}
          onRefresh={refreshAll}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.card}
        />
      }
      // By default the list would scroll the header away when a notice appears in it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  row: { gap: SPACING.md, paddingBottom: SPACING.md },
});
