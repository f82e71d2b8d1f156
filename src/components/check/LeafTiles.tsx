import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { PressableCard } from "@/components/ui/Card";
import { LeafDiagram } from "@/components/ui/Illustration";
import { Photo } from "@/components/ui/Photo";
import { SeverityBadge } from "@/components/ui/SeverityBadge";
import { SPACING } from "@/constants/layout";
import type { LeafIndex } from "@/domain/checkResult";
import { SEVERITY_LABELS } from "@/domain/severity";
import type { LeafTile } from "@/hooks/journal/useLeafTiles";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

interface LeafTilesProps {
  leaves: LeafTile[];
  /** Starts each tile's accessible name, as in "Change leaf 2, Treat". */
  actionLabel: string;
  onSelect: (leafIndex: LeafIndex) => void;
}

/** Three tiles side by side, or three rows where the badges would not fit. */
export function LeafTiles({ leaves, actionLabel, onSelect }: LeafTilesProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  const isStacked = isCompact && fontScale > 1;
  return (
    <View style={[styles.tiles, !isStacked && styles.row]}>
      {leaves.map(({ leafIndex, severity, photoUri }) => (
        <PressableCard
          key={leafIndex}
          label={`${actionLabel} leaf ${leafIndex}, ${SEVERITY_LABELS[severity]}`}
          onPress={() => onSelect(leafIndex)}
          style={isStacked ? styles.stackedTile : styles.tile}
        >
          <Photo
            uri={photoUri}
            recyclingKey={`leaf${leafIndex}`}
            placeholder={<LeafDiagram severity={severity} height={64} />}
            style={isStacked ? styles.stackedPhoto : styles.photo}
          />
          <View style={isStacked ? styles.stackedCaption : styles.caption}>
            <AppText variant="caption" color="textSecondary">
              Leaf {leafIndex}
            </AppText>
            <SeverityBadge severity={severity} isDense={isCompact && !isStacked} />
          </View>
        </PressableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
  row: { flexDirection: "row" },
  tile: { flex: 1, gap: 6, padding: 6, paddingBottom: 10 },
  photo: { aspectRatio: 1 },
  caption: { alignItems: "center", gap: SPACING.xs, marginHorizontal: -6 },
  stackedTile: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: 6 },
  stackedPhoto: { width: 88, height: 88 },
  stackedCaption: { flex: 1, alignItems: "flex-start", gap: SPACING.xs },
});
