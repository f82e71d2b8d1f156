import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { SeverityMark } from "@/components/ui/SeverityMark";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { SMALL_GROUP_TEXT } from "@/domain/regionText";
import { SEVERITIES, SEVERITY_LABELS } from "@/domain/severity";
import { createHatchPath } from "@/domain/shapePaths";

const SWATCH_SIZE = { width: 11, height: 11 };

function KeyEntry({ label, swatch }: { label: string; swatch: ReactElement }): ReactElement {
  return (
    <View style={styles.entry}>
      {swatch}
      <AppText variant="micro" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

/** `hasOutside` adds the colour of what lies beyond the response. */
export function MapKey({ hasOutside }: { hasOutside: boolean }): ReactElement {
  const { colors } = useTheme();
  const hatchSwatch = (
    <Svg {...SWATCH_SIZE}>
      <Path
        d={createHatchPath({ x: 0, y: 0, ...SWATCH_SIZE }, 4.4)}
        stroke={colors.textSecondary}
      />
    </Svg>
  );
  const outsideSwatch = (
    <View
      style={[styles.swatch, { backgroundColor: colors.mapOutside, borderColor: colors.mapHatch }]}
    />
  );
  return (
    <View aria-hidden style={styles.key}>
      {SEVERITIES.map((severity) => (
        <KeyEntry
          key={severity}
          label={SEVERITY_LABELS[severity]}
          swatch={<SeverityMark severity={severity} size={10} />}
        />
      ))}
      <KeyEntry label={SMALL_GROUP_TEXT} swatch={hatchSwatch} />
      {hasOutside && <KeyEntry label="not looked up" swatch={outsideSwatch} />}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 10,
    rowGap: SPACING.xs,
    marginBottom: SPACING.md,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  swatch: { ...SWATCH_SIZE, borderRadius: 3, borderWidth: 1 },
});
