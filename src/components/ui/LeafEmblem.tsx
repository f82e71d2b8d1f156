import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SHADOWS } from "@/constants/colors";
import { RADII } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useTheme, useThemedStyles } from "@/contexts/ThemeContext";
import { Severity } from "@/domain/severity";

import { Icon, type IconName } from "./Icon";
import { LeafDiagram } from "./Illustration";

interface LeafEmblemProps {
  icon: IconName;
  size?: number;
  severity?: Severity;
}

/** The illustration of empty, permission and error states: a leaf on a disc, with `icon`. */
export function LeafEmblem({
  icon,
  size = 160,
  severity = Severity.Healthy,
}: LeafEmblemProps): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const tileSize = size / 3;
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <View style={styles.leaf}>
        <LeafDiagram severity={severity} height={size * 0.7} />
      </View>
      <View style={[styles.tile, { width: tileSize, height: tileSize, borderRadius: size / 10 }]}>
        <Icon name={icon} color={colors.primary} size={tileSize / 2} />
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    disc: {
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.pill,
      backgroundColor: colors.primaryContainer,
    },
    leaf: { transform: [{ rotate: "12deg" }] },
    tile: {
      position: "absolute",
      right: 0,
      bottom: 0,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: colors.card,
      boxShadow: SHADOWS.card,
    },
  });
