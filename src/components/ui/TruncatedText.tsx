import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { preventLineBreaks, splitEnding } from "@/domain/text";

import { AppText } from "./AppText";

const MAX_WRAPPING_LENGTH = 18;

interface TruncatedTextProps extends Pick<
  ComponentProps<typeof AppText>,
  "variant" | "color" | "style"
> {
  text: string;
  role?: "heading";
}

/**
 * Shows a long `text` on one line that keeps its last word, as in "Cherry toma… 12".
 * `ellipsizeMode="middle"` would cut inside that word. A short `text` wraps.
 */
export function TruncatedText({ text, role, ...textProps }: TruncatedTextProps): ReactElement {
  if (text.length <= MAX_WRAPPING_LENGTH)
    return (
      <AppText {...textProps} role={role}>
        {text}
      </AppText>
    );
  const [start, ending] = splitEnding(text);
  return (
    <View accessible={role !== undefined} role={role} aria-label={role && text} style={styles.line}>
      <AppText {...textProps} numberOfLines={1}>
        {start}
      </AppText>
      <AppText {...textProps} numberOfLines={1} style={[textProps.style, styles.ending]}>
        {preventLineBreaks(ending)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexShrink: 1 },
  ending: { flexShrink: 0, maxWidth: "75%" },
});
