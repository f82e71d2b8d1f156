import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { LeafDiagram } from "@/components/ui/Illustration";
import { SeverityBadge } from "@/components/ui/SeverityBadge";
import { OVERLAY_COLORS } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import type { LeafIndex } from "@/domain/checkResult";
import { getLeafPhotoPath, getLeafSeverity } from "@/domain/journal";
import type { CheckWithPhotos } from "@/domain/records";

import { ZoomablePhoto } from "./ZoomablePhoto";

interface PhotoPageProps {
  check: CheckWithPhotos;
  leafIndex: LeafIndex;
  onZoomChange: (isZoomed: boolean) => void;
}

export function PhotoPage({ check, leafIndex, onZoomChange }: PhotoPageProps): ReactElement {
  const severity = getLeafSeverity(check, leafIndex);
  return (
    <View style={styles.page}>
      <ZoomablePhoto
        path={getLeafPhotoPath(check, leafIndex)}
        label={`Photo of leaf ${leafIndex}`}
        onZoomChange={onZoomChange}
        placeholder={
          <View style={styles.placeholder}>
            <LeafDiagram severity={severity} height={180} />
            <AppText isCentered style={styles.placeholderText}>
              No photo of this leaf on this phone
            </AppText>
          </View>
        }
      />
      <View style={styles.badge}>
        <SeverityBadge severity={severity} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  badge: { position: "absolute", top: SPACING.sm, alignSelf: "center", pointerEvents: "none" },
  placeholder: { alignItems: "center", gap: SPACING.lg, padding: SPACING.xxl },
  placeholderText: { color: OVERLAY_COLORS.textSecondary },
});
