import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { SeverityBadge } from "@/components/ui/SeverityBadge";
import { OVERLAY_COLORS } from "@/constants/colors";
import { GUTTER, RADII, SPACING } from "@/constants/layout";
import { useToday } from "@/contexts/TodayContext";
import { LEAF_INDEXES, type LeafIndex } from "@/domain/checkResult";
import { formatDayAndTime } from "@/domain/dates";
import { getLeafSeverity } from "@/domain/journal";
import { MAX_SCALE, MIN_SCALE } from "@/domain/photoZoom";
import type { CheckWithPhotos } from "@/domain/records";
import { capitalizeText } from "@/domain/text";
import { usePhotoPager, type PhotoPager } from "@/hooks/journal/usePhotoPager";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { PhotoPages } from "./PhotoPages";

const { control, shade, transparent } = OVERLAY_COLORS;

interface PhotoViewerProps {
  check: CheckWithPhotos;
  initialLeafIndex: LeafIndex;
}

export function PhotoViewer({ check, initialLeafIndex }: PhotoViewerProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const today = useToday();
  const pager = usePhotoPager(LEAF_INDEXES.length, initialLeafIndex - 1);
  const leafIndex = LEAF_INDEXES[pager.pageIndex] ?? initialLeafIndex;
  return (
    <View style={styles.viewer}>
      <StatusBar style="light" />
      <PhotoPages check={check} pager={pager} />
      <LinearGradient
        colors={[shade, control, transparent]}
        locations={[0, 0.75, 1]}
        style={{ paddingTop: top, paddingBottom: SPACING.xxl }}
      >
        <NavigationHeader
          title={`Leaf ${leafIndex} of ${LEAF_INDEXES.length}`}
          subtitle={capitalizeText(formatDayAndTime(check.checkedAt, today))}
          leadingButton="close"
          variant="overlay"
        />
      </LinearGradient>
      <View style={[styles.footer, { marginBottom: bottom + GUTTER }]}>
        <SeverityBadge severity={getLeafSeverity(check, leafIndex)} />
        <PagerControls pager={pager} />
      </View>
    </View>
  );
}

function PagerControls({ pager }: { pager: PhotoPager }): ReactElement {
  const { pageIndex, settledScale, showPage, zoomTo } = pager;
  const scaleText = `${settledScale.toLocaleString(undefined, { maximumFractionDigits: 1 })}×`;
  useAnnouncement(scaleText, { isSilentOnMount: true });
  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-back"
        label="Previous leaf"
        variant="overlay"
        isDisabled={pageIndex === 0}
        onPress={() => showPage(pageIndex - 1)}
      />
      <IconButton
        icon="remove"
        label="Zoom out"
        variant="overlay"
        isDisabled={settledScale === MIN_SCALE}
        onPress={() => zoomTo(settledScale - 1)}
      />
      <AppText variant="label" isCentered style={styles.scale}>
        {scaleText}
      </AppText>
      <IconButton
        icon="add"
        label="Zoom in"
        variant="overlay"
        isDisabled={settledScale === MAX_SCALE}
        onPress={() => zoomTo(settledScale + 1)}
      />
      <IconButton
        icon="chevron-forward"
        label="Next leaf"
        variant="overlay"
        isDisabled={pageIndex === LEAF_INDEXES.length - 1}
        onPress={() => showPage(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, justifyContent: "space-between", backgroundColor: OVERLAY_COLORS.background },
  footer: { alignSelf: "center", alignItems: "center", gap: SPACING.md },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: 6,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: OVERLAY_COLORS.track,
    backgroundColor: control,
  },
  scale: { minWidth: 40, color: OVERLAY_COLORS.text },
});
