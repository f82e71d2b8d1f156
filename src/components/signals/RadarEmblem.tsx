import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { LeafDiagram } from "@/components/ui/Illustration";
import { useTheme } from "@/contexts/ThemeContext";
import { Severity } from "@/domain/severity";

const RING_RADII = [72, 52, 32];
const DOTS = [
  { cx: 20, cy: 49, severity: Severity.Healthy },
  { cx: 122, cy: 41, severity: Severity.Treat },
  { cx: 38, cy: 113, severity: Severity.Healthy },
  { cx: 114, cy: 109, severity: Severity.Watch },
];

/** A leaf inside rings, with signals around it. */
export function RadarEmblem({ size }: { size: number }): ReactElement {
  const { colors, severityColors } = useTheme();
  return (
    <View aria-hidden style={styles.emblem}>
      <Svg width={size} height={size} viewBox="0 0 144 144">
        {RING_RADII.map((radius) => (
          <Circle key={radius} cx={72} cy={72} r={radius} fill={colors.primary} opacity={0.1} />
        ))}
        {DOTS.map(({ severity, ...center }) => (
          <Circle
            key={center.cx}
            {...center}
            r={7.5}
            fill={severityColors[severity].fill}
            stroke={colors.card}
            strokeWidth={2}
          />
        ))}
      </Svg>
      <View style={styles.leaf}>
        <LeafDiagram severity={Severity.Healthy} height={size * 0.42} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: "center", justifyContent: "center" },
  leaf: { position: "absolute", transform: [{ rotate: "8deg" }] },
});
