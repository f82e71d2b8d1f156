import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/contexts/ThemeContext";
import type { Symptom } from "@/domain/symptoms";

import { SymptomDrawing } from "./SymptomDrawing";

export function SymptomTile({ symptom, size }: { symptom: Symptom; size: number }): ReactElement {
  const backgroundColor = useTheme().colors.primaryContainer;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <SymptomDrawing symptom={symptom} size={size * 0.8} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
