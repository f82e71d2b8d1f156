import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { MIN_TARGET_SIZE, SPACING } from "@/constants/layout";
import { FONT_FAMILIES, MAX_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";
import { parsePlantCount } from "@/domain/plantForm";
import { MAX_NEW_PLANT_COUNT } from "@/domain/plantNumbering";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useFontScale } from "@/hooks/ui/useFontScale";
import type { FieldProps } from "@/hooks/ui/useForm";

interface PlantCountFieldProps extends FieldProps<string> {
  names: string[];
}

/** Returns "Tomato 1 to Tomato 6", or a hint while there is no range to show. */
function formatNameRange(names: string[]): string {
  if (names.length < 2) return "Several get a number each";
  return `${names[0]} ${names.length === 2 ? "and" : "to"} ${names.at(-1)}`
    .replace(/ +/g, " ")
    .trim();
}

export function PlantCountField({
  ref,
  value,
  error,
  onChangeText,
  names,
}: PlantCountFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const fontScale = useFontScale();
  const count = parsePlantCount(value) ?? (Number(value) > 1 ? MAX_NEW_PLANT_COUNT + 1 : 0);
  useAnnouncement(error ?? (count > 1 ? `${count} plants` : null));

  return (
    <Card style={styles.card}>
      <View style={[styles.text, { flexBasis: 110 * fontScale }]}>
        <AppText variant="label">How many?</AppText>
        <AppText
          variant="caption"
          color={error ? "error" : "textSecondary"}
          role={error ? "alert" : undefined}
        >
          {error ?? formatNameRange(names)}
        </AppText>
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label="Fewer plants"
          variant="tonal"
          isDisabled={count <= 1}
          onPress={() => onChangeText(String(count - 1))}
        />
        <TextInput
          ref={ref}
          aria-label="How many?"
          value={value}
          onChangeText={onChangeText}
          inputMode="numeric"
          selectTextOnFocus
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          cursorColor={colors.primary}
          style={[styles.input, { color: colors.text, width: MIN_TARGET_SIZE * fontScale }]}
        />
        <IconButton
          icon="add"
          label="More plants"
          variant="tonal"
          isDisabled={count >= MAX_NEW_PLANT_COUNT}
          onPress={() => onChangeText(String(count + 1))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: 10,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
  stepper: { flexDirection: "row", alignItems: "center" },
  input: {
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    textAlign: "center",
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 17,
  },
});
