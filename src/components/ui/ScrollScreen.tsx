import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, SPACING } from "@/constants/layout";

import { Footer } from "./Footer";
import { Screen } from "./Screen";

/** Keeps an error message or a row of suggestions visible below the focused field. */
const SPACE_BELOW_FIELD = 64;

interface ScrollScreenProps {
  /** Stays fixed above the content. */
  header?: ReactNode;
  /** Stays fixed below the content, and rises with the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose content scrolls and keeps the focused field above the keyboard and footer. */
export function ScrollScreen({ header, footer, children }: ScrollScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SPACING.lg + (footer ? 0 : bottom);
  // The keyboard covers the part of the footer that clears the home bar.
  const raisedFooterHeight = footer ? footerHeight - bottom : 0;
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={raisedFooterHeight + SPACE_BELOW_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
