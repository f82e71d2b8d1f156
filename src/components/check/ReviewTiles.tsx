import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { PressableCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { LeafDiagram } from "@/components/ui/Illustration";
import { Photo } from "@/components/ui/Photo";
import { SeverityBadge } from "@/components/ui/SeverityBadge";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import type { CheckDraft } from "@/domain/checkDraft";
import { LEAF_INDEXES, type LeafIndex } from "@/domain/checkResult";
import { SEVERITY_LABELS, type Severity } from "@/domain/severity";
import { usePhotoUri } from "@/hooks/device/usePhotoUri";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

interface ReviewTilesProps {
  leaves: CheckDraft["leaves"];
  onSelect: (leafIndex: LeafIndex) => void;
}

/** Three tiles side by side, or three rows where the badges would not fit. */
export function ReviewTiles({ leaves, onSelect }: ReviewTilesProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsCompact() && fontScale > 1;
  return (
    <View style={[styles.tiles, !isStacked && styles.row]}>
      {LEAF_INDEXES.map((leafIndex) => {
        const { severity, photoPath } = leaves[leafIndex];
        const props = { leafIndex, photoPath, isStacked, onPress: () => onSelect(leafIndex) };
        return severity !== null && <ReviewTile key={leafIndex} severity={severity} {...props} />;
      })}
    </View>
  );
}

interface ReviewTileProps {
  leafIndex: LeafIndex;
  severity: Severity;
  photoPath: string | null;
  isStacked: boolean;
  onPress: () => void;
}

function ReviewTile({
  leafIndex,
  severity,
  photoPath,
  isStacked,
  onPress,
}: ReviewTileProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const uri = usePhotoUri(photoPath);
  const photoSuffix = uri === null ? ", no photo" : "";
  const label = `Change leaf ${leafIndex}, ${SEVERITY_LABELS[severity]}${photoSuffix}`;
  const photoProps = { uri, recyclingKey: `leaf${leafIndex}` };

  if (isStacked) {
    return (
      <PressableCard label={label} onPress={onPress} style={styles.stackedTile}>
        <Photo
          {...photoProps}
          placeholder={<LeafDiagram severity={severity} height={64} />}
          style={styles.stackedPhoto}
        />
        <View style={styles.stackedText}>
          <AppText variant="caption" color="textSecondary">
            Leaf {leafIndex}
            {uri === null && "\nNo photo"}
          </AppText>
          <SeverityBadge severity={severity} />
        </View>
        <Icon name="create-outline" color={colors.primary} size={24} />
      </PressableCard>
    );
  }
  const placeholder = (
    <View style={styles.placeholder}>
      <LeafDiagram severity={severity} height={isCompact ? 34 : 50} />
      <AppText variant="micro" color="textSecondary">
        No photo
      </AppText>
    </View>
  );
  return (
    <PressableCard label={label} onPress={onPress} style={styles.tile}>
      <Photo
        {...photoProps}
        placeholder={placeholder}
        style={[styles.photo, { backgroundColor: colors.card }]}
      />
      <View style={styles.badge}>
        <SeverityBadge severity={severity} isDense={isCompact} />
      </View>
      <View style={[styles.pencil, { backgroundColor: colors.primaryContainer }]}>
        <Icon name="create-outline" color={colors.onPrimaryContainer} size={15} />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
  row: { flexDirection: "row" },
  tile: { flex: 1, padding: 0, borderRadius: RADII.input },
  photo: { aspectRatio: 1, borderRadius: RADII.input },
  placeholder: { alignItems: "center", gap: 2, paddingBottom: 30 },
  badge: { position: "absolute", left: 0, right: 0, bottom: 6, alignItems: "center" },
  pencil: { position: "absolute", top: 5, right: 5, padding: 4, borderRadius: RADII.pill },
  stackedTile: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: 6,
    paddingRight: SPACING.lg,
  },
  stackedPhoto: { width: 88, height: 88 },
  stackedText: { flex: 1, alignItems: "flex-start", gap: SPACING.xs },
});
