import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { PRIMARY_BUTTON_HEIGHT, RADII, SPACING } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { FONT_FAMILIES, MAX_FONT_SCALE } from "@/constants/typography";
import { useTheme, useThemedStyles } from "@/contexts/ThemeContext";
import { cleanMultilineText, cleanSingleLineText, countCharacters } from "@/domain/text";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const ICON_SIZE = 20;

interface TextFieldProps extends Omit<TextInputProps, "maxLength" | "onFocus" | "value"> {
  label: string;
  value: string;
  isOptional?: boolean;
  /** Shows a counter. Longer input is kept, not cut, and the form's schema refuses it. */
  characterLimit?: number;
  hint?: string;
  error?: string;
  /** Shown inside the input, before its text. */
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  isOptional = false,
  characterLimit,
  hint,
  error,
  icon,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const cleanText = inputProps.multiline ? cleanMultilineText : cleanSingleLineText;
  const characterCount = countCharacters(cleanText(value));
  useAnnouncement(error ?? null);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label">
          {label}
          {isOptional && <AppText color="textSecondary"> optional</AppText>}
        </AppText>
        {characterLimit !== undefined && (isFocused || characterCount > 0) && (
          <AppText
            variant="caption"
            color={characterCount > characterLimit ? "error" : "textSecondary"}
            aria-label={`${characterCount} of ${characterLimit} characters`}
            style={styles.counter}
          >
            {characterCount} / {characterLimit}
          </AppText>
        )}
      </View>
      <View style={styles.inputRow}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            icon && styles.inputWithIcon,
            isFocused && styles.focusedInput,
            error !== undefined && styles.invalidInput,
            style,
          ]}
          {...inputProps}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={colors.textSecondary} size={ICON_SIZE} />
          </View>
        )}
      </View>
      {error !== undefined && (
        <AppText variant="caption" color="error" role="alert">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: SPACING.sm },
    labelRow: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
    counter: { marginLeft: "auto", flexShrink: 0 },
    inputRow: { flexDirection: "row" },
    icon: {
      position: "absolute",
      left: SPACING.lg,
      top: 0,
      bottom: 0,
      justifyContent: "center",
      pointerEvents: "none",
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: PRIMARY_BUTTON_HEIGHT,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADII.input,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.card,
      color: colors.text,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: 16,
    },
    inputWithIcon: { paddingLeft: SPACING.lg + ICON_SIZE + SPACING.sm },
    multilineInput: { minHeight: 96, textAlignVertical: "top" },
    focusedInput: {
      borderColor: colors.primary,
      outlineStyle: "solid",
      outlineWidth: 1,
      outlineColor: colors.primary,
    },
    invalidInput: { borderColor: colors.error, outlineColor: colors.error },
  });
