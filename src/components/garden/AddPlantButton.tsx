import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { SHADOWS } from "@/constants/colors";
import { GUTTER, RADII } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

export const ADD_BUTTON_SIZE = 58;

export function AddPlantButton({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label="Add plant"
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <Icon name="add" color={colors.onPrimary} size={30} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: GUTTER,
    bottom: GUTTER,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
