import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { RADII, SPACING } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { FONT_FAMILIES, MAX_FONT_SCALE } from "@/constants/typography";
import { useTheme, useThemedStyles } from "@/contexts/ThemeContext";

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      <Icon name="search" color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label="Search plants"
        placeholder="Name, place or note"
        value={query}
        onChangeText={onChange}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={styles.input}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADII.pill,
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.card,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      outlineStyle: "solid",
      outlineWidth: 0,
      color: colors.text,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: 16,
    },
  });
