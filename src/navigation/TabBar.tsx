import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ToastSlot } from "@/components/ui/ToastHost";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useTheme, useThemedStyles } from "@/contexts/ThemeContext";

/** Unlike the stock tab bar, this one grows with the system text size. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <>
      <ToastSlot isInset />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map(({ key, name }, index) => {
          const isFocused = index === state.index;
          const color = isFocused ? "onPrimaryContainer" : "textSecondary";

          function selectTab(): void {
            // useScrollToTop listens to this event.
            navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
            navigation.navigate(name);
          }

          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isFocused}
              onPress={selectTab}
              style={styles.tab}
            >
              <View style={[styles.indicator, isFocused && styles.focusedIndicator]}>
                {descriptors[key]?.options.tabBarIcon?.({
                  focused: isFocused,
                  color: colors[color],
                  size: 22,
                })}
              </View>
              <AppText variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: SPACING.sm, paddingBottom: 6 },
    indicator: {
      width: 60,
      height: 30,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.pill,
      backgroundColor: colors.card,
    },
    focusedIndicator: { backgroundColor: colors.primaryContainer },
  });
