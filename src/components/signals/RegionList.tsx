import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { RefreshControl, StyleSheet, useWindowDimensions, View } from "react-native";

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
import { SharingConsentSheet } from "./SharingConsentSheet";
import { SharingInvitation } from "./SharingInvitation";

/** The invitation follows this row, because few users reach the end of a city's list. */
const INVITATION_INDEX = 2;
/** FlashList does not stretch its empty component, which needs a height to centre itself in. */
const PLACEHOLDER_HEIGHT_RATIO = 0.62;

interface RegionListProps {
  area: Area;
  signalsArea: SignalsArea;
}

export function RegionList({ area, signalsArea }: RegionListProps): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const view = useRegions(area);
  const { regions, frame } = view;
  // The sheet is outside the list, where a live update could recycle its row while it is open.
  const [isConsentVisible, setIsConsentVisible] = useState(false);
  const invitation = <SharingInvitation onPress={() => setIsConsentVisible(true)} />;

  const renderRegion: ListRenderItem<Region> = ({ item, index }) => (
    <View style={styles.row}>
      <RegionCard region={item} frame={frame} />
      {index === Math.min(INVITATION_INDEX, regions.length - 1) && invitation}
    </View>
  );

  function refreshLocationAndRegions(): void {
    signalsArea.refreshLocation();
    view.refetchRegions();
  }

  return (
    <>
      <FlashList
        data={regions}
        renderItem={renderRegion}
        keyExtractor={({ geohash }) => geohash}
        getItemType={({ type }) => type}
        ListHeaderComponent={<RegionListHeader view={view} signalsArea={signalsArea} />}
        ListEmptyComponent={
          <View
            style={
              view.emptyCause !== "loading" && { minHeight: PLACEHOLDER_HEIGHT_RATIO * height }
            }
          >
            <RegionPlaceholder
              cause={view.emptyCause}
              area={area}
              onRetry={view.refetchRegions}
              invitation={invitation}
            />
          </View>
        }
        ListFooterComponent={regions.length > 0 ? <Footnote text={SIGNALS_EXPLANATION} /> : null}
        refreshControl={
          <RefreshControl
            refreshing={view.isRefreshing}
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
      <SharingConsentSheet
        isVisible={isConsentVisible}
        onClose={() => setIsConsentVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  row: { gap: SPACING.md, paddingBottom: SPACING.md },
});
