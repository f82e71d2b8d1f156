import { useEffect, useRef, useState, type ReactElement } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from "react-native";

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
  const scrollOffset = useRef(0);
  const [layoutsByKey, setLayoutsByKey] = useState<Record<string, LayoutRectangle>>({});
  const selectedChip = chips.find(({ isSelected }) => isSelected);
  const selectedLayout = selectedChip && layoutsByKey[selectedChip.key];
  useEffect(() => {
    if (selectedLayout === undefined) return;
    // It scrolls no further than needed, so that a tapped chip stays under the finger.
    const minOffset = selectedLayout.x + selectedLayout.width + GUTTER - width;
    const x = Math.min(Math.max(scrollOffset.current, minOffset), selectedLayout.x - GUTTER);
    scrollViewRef.current?.scrollTo({ x });
  }, [selectedLayout, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.x)}
      scrollEventThrottle={16}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {chips.map(({ key, ...chipProps }) => (
        <View
          key={key}
          onLayout={({ nativeEvent: { layout } }) =>
            setLayoutsByKey((layouts) => ({ ...layouts, [key]: layout }))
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
