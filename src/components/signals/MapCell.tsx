import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SeverityBar } from "@/components/ui/SeverityBar";
import { Touchable } from "@/components/ui/Touchable";
import type { Theme } from "@/constants/theme";
import { useTheme, useThemedStyles } from "@/contexts/ThemeContext";
import {
  describeRegion,
  formatCompactTotal,
  formatRegionTotal,
  type ReferenceFrame,
} from "@/domain/regionText";
import { calculateMedianSeverity, type CountedRegion, type Region } from "@/domain/regions";

/** A cell cannot grow with the text size. The list repeats its content at full size. */
const MAX_CELL_FONT_SCALE = 1.4;

export function EmptyCell(): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.tile} />;
}

function CountedTile({ region }: { region: CountedRegion }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { text, container } = useTheme().severityColors[calculateMedianSeverity(region)];
  return (
    <View style={[styles.tile, { backgroundColor: container }]}>
      <AppText variant="label" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={{ color: text }}>
        {formatCompactTotal(region.total)}
      </AppText>
      <View style={styles.bar}>
        <SeverityBar counts={region.counts} height={4} />
      </View>
    </View>
  );
}

interface RegionCellProps {
  region: Region;
  frame: ReferenceFrame;
  onPress: () => void;
}

export function RegionCell({ region, frame, onPress }: RegionCellProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable aria-label={describeRegion(region, frame)} onPress={onPress} style={styles.cell}>
      {region.type === "counted" && <CountedTile region={region} />}
      {region.type === "empty" && <EmptyCell />}
      {region.type === "small" && (
        <View style={[styles.tile, styles.smallTile]}>
          <AppText
            variant="micro"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.smallText}
          >
            {formatRegionTotal(region).replace(" ", "\n")}
          </AppText>
        </View>
      )}
      {region.direction === null && <View style={styles.centerOutline} />}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    cell: { flex: 1 },
    tile: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      gap: 2,
      margin: 2,
      borderRadius: 10,
      backgroundColor: colors.background,
    },
    bar: { width: "62%" },
    smallTile: { backgroundColor: colors.neutralContainer },
    smallText: { fontSize: 11, lineHeight: 13, letterSpacing: -0.2 },
    centerOutline: {
      ...StyleSheet.absoluteFill,
      borderRadius: 12,
      borderWidth: 2.5,
      borderColor: colors.text,
    },
  });
