import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { GUTTER, SPACING } from "@/constants/layout";

import { Chip } from "./Chip";

interface ChipRowProps {
  label: string;
  chips: { key: string; label: string; isSelected: boolean; onPress: () => void }[];
}

/** One line of chips that scrolls from edge to edge, and keeps the selected one in view. */
export function ChipRow({ label, chips }: ChipRowProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const [centersByKey, setCentersByKey] = useState<Record<string, number>>({});
  const selectedChip = chips.find(({ isSelected }) => isSelected);
  const selectedCenter = selectedChip && centersByKey[selectedChip.key];
  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedCenter - width / 2, 0) });
  }, [selectedCenter, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {chips.map(({ key, ...chipProps }) => (
        <View
          key={key}
          onLayout={({ nativeEvent: { layout } }) =>
            setCentersByKey((centers) => ({ ...centers, [key]: layout.x + layout.width / 2 }))
          }
        >
          <Chip {...chipProps} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
