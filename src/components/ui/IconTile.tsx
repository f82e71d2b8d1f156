import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/contexts/ThemeContext";

import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  name: IconName;
  isError?: boolean;
}

export function IconTile({ name, isError = false }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isError ? colors.errorContainer : colors.primaryContainer;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={name} color={isError ? colors.error : colors.onPrimaryContainer} size={19} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: 12, alignItems: "center", justifyContent: "center" },
});
