import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useThemedStyles } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface Segment<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers, to include what `leading` shows. */
  accessibilityLabel?: string;
  leading?: ReactElement;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label, accessibilityLabel = label, leading }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {leading}
              <AppText variant="captionStrong" color={isSelected ? "text" : "textSecondary"}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      borderRadius: RADII.summary,
      backgroundColor: colors.neutralContainer,
    },
    target: { flex: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
    segment: {
      flexGrow: 1,
      flexDirection: "row",
      flexWrap: "wrap",
      alignContent: "center",
      alignItems: "center",
      justifyContent: "center",
      columnGap: 6,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.summary - 3,
    },
    selectedSegment: { backgroundColor: colors.card },
  });
