import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, RADII, SPACING } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useThemedStyles } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { ModalBackdrop } from "./ModalBackdrop";

interface SheetProps {
  title: string;
  subtitle?: string;
  /** A picture before the title. */
  leading?: ReactElement;
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet for explanations and choices. Text input belongs on a screen of its own. */
export function Sheet({
  title,
  subtitle,
  leading,
  isVisible,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ModalBackdrop
      isVisible={isVisible}
      onClose={onClose}
      style={[styles.backdrop, { paddingTop: top + SPACING.sm }]}
    >
      <View style={styles.sheet}>
        <View style={styles.header}>
          {leading}
          <View style={styles.title}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" color="textSecondary">
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + GUTTER }]}>
          {children}
        </ScrollView>
      </View>
    </ModalBackdrop>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: { justifyContent: "flex-end" },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: RADII.summary,
      borderTopRightRadius: RADII.summary,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    header: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.md,
      padding: GUTTER,
      paddingBottom: SPACING.sm,
    },
    title: { flex: 1 },
    content: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
  });
