import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TabView } from "react-native-tab-view";

import { IconButton } from "@/components/ui/IconButton";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { OVERLAY_COLORS } from "@/constants/colors";
import { GUTTER, SPACING } from "@/constants/layout";
import { useToday } from "@/contexts/TodayContext";
import { LEAF_INDEXES, type LeafIndex } from "@/domain/checkResult";
import { formatDayAndTime } from "@/domain/dates";
import type { CheckWithPhotos } from "@/domain/records";
import { capitalizeText } from "@/domain/text";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { PhotoPage } from "./PhotoPage";

const ROUTES = LEAF_INDEXES.map((leafIndex) => ({ key: `leaf${leafIndex}`, leafIndex }));

interface PhotoViewerProps {
  check: CheckWithPhotos;
  initialLeafIndex: LeafIndex;
}

export function PhotoViewer({ check, initialLeafIndex }: PhotoViewerProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const today = useToday();
  const [pageIndex, setPageIndex] = useState(initialLeafIndex - 1);
  // Each page keeps its zoom. A drag on a zoomed page moves its photo, not the pager.
  const [zoomedPages, setZoomedPages] = useState<Record<number, boolean>>({});
  const title = `Leaf ${pageIndex + 1} of ${ROUTES.length}`;
  useAnnouncement(title, { isSilentOnMount: true });
  const pagerButtonStyle = [styles.pagerButton, { bottom: bottom + GUTTER + SPACING.xs }];

  return (
    <View style={[styles.viewer, { paddingTop: top }]}>
      <StatusBar style="light" />
      <NavigationHeader
        title={title}
        subtitle={capitalizeText(formatDayAndTime(check.checkedAt, today))}
        leadingButton="close"
        variant="overlay"
      />
      <TabView
        navigationState={{ index: pageIndex, routes: ROUTES }}
        onIndexChange={setPageIndex}
        initialLayout={{ width }}
        swipeEnabled={!zoomedPages[pageIndex]}
        renderTabBar={() => null}
        renderScene={({ route: { leafIndex } }) => (
          <PhotoPage
            check={check}
            leafIndex={leafIndex}
            onZoomChange={(isZoomed) =>
              setZoomedPages((pages) => ({ ...pages, [leafIndex - 1]: isZoomed }))
            }
          />
        )}
      />
      <View style={[pagerButtonStyle, { left: GUTTER }]}>
        <IconButton
          icon="chevron-back"
          label="Previous leaf"
          variant="overlay"
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </View>
      <View style={[pagerButtonStyle, { right: GUTTER }]}>
        <IconButton
          icon="chevron-forward"
          label="Next leaf"
          variant="overlay"
          isDisabled={pageIndex === ROUTES.length - 1}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: OVERLAY_COLORS.background },
  pagerButton: { position: "absolute" },
});
