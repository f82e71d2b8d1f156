import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { LeafDiagram } from "@/components/ui/Illustration";
import { Photo } from "@/components/ui/Photo";
import { OVERLAY_COLORS } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { LEAF_INDEXES, type LeafIndex } from "@/domain/checkResult";
import { getLeafPhotoPath, getLeafSeverity } from "@/domain/journal";
import type { CheckWithPhotos } from "@/domain/records";
import { usePhotoUri } from "@/hooks/device/usePhotoUri";
import type { PhotoPager } from "@/hooks/journal/usePhotoPager";

interface PhotoPagesProps {
  check: CheckWithPhotos;
  pager: PhotoPager;
}

/** Fills its parent with one page for each leaf. */
export function PhotoPages({ check, pager }: PhotoPagesProps): ReactElement {
  return (
    <GestureDetector gesture={pager.gesture}>
      <View collapsable={false} style={styles.page}>
        {LEAF_INDEXES.map((leafIndex) => (
          <PhotoPage key={leafIndex} check={check} pager={pager} leafIndex={leafIndex} />
        ))}
      </View>
    </GestureDetector>
  );
}

function PhotoPage({
  check,
  pager,
  leafIndex,
}: PhotoPagesProps & { leafIndex: LeafIndex }): ReactElement {
  const { width } = useWindowDimensions();
  const uri = usePhotoUri(getLeafPhotoPath(check, leafIndex));
  const { position, scale, offsetX, offsetY } = pager;
  const pageIndex = leafIndex - 1;
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * width }],
  }));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <Animated.View aria-hidden={pageIndex !== pager.pageIndex} style={[styles.page, pageStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
        <Photo
          uri={uri}
          label={`Photo of leaf ${leafIndex}`}
          contentFit="contain"
          isZoomable
          style={styles.photo}
          placeholder={
            <View style={styles.placeholder}>
              <LeafDiagram severity={getLeafSeverity(check, leafIndex)} height={180} />
              <AppText isCentered style={styles.placeholderText}>
                No photo of this leaf on this phone
              </AppText>
            </View>
          }
        />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  photo: { flex: 1, borderRadius: 0, backgroundColor: OVERLAY_COLORS.background },
  placeholder: { alignItems: "center", gap: SPACING.lg, padding: SPACING.xxl },
  placeholderText: { color: OVERLAY_COLORS.textSecondary },
});
