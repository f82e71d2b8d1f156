import type { MaterialTopTabBarProps } from "@react-navigation/material-top-tabs";
import type { ReactElement } from "react";
import { Animated, StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useThemedStyles } from "@/contexts/ThemeContext";

/** The indicator follows `position`, which the pager drives during a swipe. */
export function PlantTabBar({
  state,
  descriptors,
  navigation,
  position,
}: MaterialTopTabBarProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const tabWidth = useWindowDimensions().width / state.routes.length;
  const translateX = position.interpolate({ inputRange: [0, 1], outputRange: [0, tabWidth] });
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map(({ key, name }, index) => {
        const title = descriptors[key]?.options.title ?? name;
        const isFocused = index === state.index;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={title}
            aria-selected={isFocused}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <AppText
              variant="label"
              color={isFocused ? "primary" : "textSecondary"}
              numberOfLines={1}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
      <Animated.View style={[styles.indicator, { width: tabWidth, transform: [{ translateX }] }]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    tab: {
      flex: 1,
      minHeight: 48,
      alignItems: "center",
      justifyContent: "center",
      paddingVertical: SPACING.sm,
    },
    indicator: { position: "absolute", bottom: -1, height: 3, backgroundColor: colors.primary },
  });
