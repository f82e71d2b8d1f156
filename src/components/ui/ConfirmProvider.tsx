import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SHADOWS } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { ConfirmContext, type Confirmation } from "@/contexts/ConfirmContext";
import { useThemedStyles } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { ModalBackdrop } from "./ModalBackdrop";

interface DialogState extends Confirmation {
  /** The content stays in the state after closing, so that it can fade out. */
  isVisible: boolean;
  resolve: (isConfirmed: boolean) => void;
  onDismiss?: () => void;
}

/** Renders the app's only confirmation dialog, which `useConfirm` opens. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialog, setDialog] = useState<DialogState | null>(null);

  const requestConfirmation = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) => setDialog({ ...confirmation, isVisible: true, resolve })),
    [],
  );

  // A request that is replaced before its answer counts as declined, so no caller waits forever.
  const resolveRequest = dialog?.resolve;
  useEffect(() => () => resolveRequest?.(false), [resolveRequest]);

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {dialog && (
        <ConfirmDialog
          dialog={dialog}
          onAnswer={(isConfirmed, onDismiss) => {
            setDialog({ ...dialog, isVisible: false, onDismiss });
            dialog.resolve(isConfirmed);
          }}
        />
      )}
    </ConfirmContext>
  );
}

interface ConfirmDialogProps {
  dialog: DialogState;
  onAnswer: (isConfirmed: boolean, onDismiss?: () => void) => void;
}

function ConfirmDialog({ dialog, onAnswer }: ConfirmDialogProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { alternative } = dialog;
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ModalBackdrop
      isVisible={dialog.isVisible}
      onClose={() => onAnswer(false)}
      onDismiss={dialog.onDismiss}
      style={[styles.backdrop, { paddingVertical: Math.max(top, bottom, SPACING.xxl) }]}
    >
      <View style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText variant="heading" role="heading">
            {dialog.title}
          </AppText>
          <AppText color="textSecondary" style={styles.message}>
            {dialog.message}
          </AppText>
          <Button
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? "danger" : "primary"}
            onPress={() => onAnswer(true)}
          />
          {alternative && (
            <Button
              label={alternative.label}
              variant="secondary"
              onPress={() => onAnswer(false, alternative.onPress)}
            />
          )}
          <Button
            label={dialog.cancelLabel ?? "Cancel"}
            variant={alternative ? "text" : "secondary"}
            onPress={() => onAnswer(false)}
          />
        </ScrollView>
      </View>
    </ModalBackdrop>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: { alignItems: "center", justifyContent: "center", paddingHorizontal: SPACING.xl },
    dialog: {
      flexShrink: 1,
      width: "100%",
      maxWidth: 380,
      borderRadius: RADII.summary,
      backgroundColor: colors.card,
      boxShadow: SHADOWS.floating,
    },
    content: { gap: SPACING.sm, padding: SPACING.xxl },
    message: { marginBottom: SPACING.md },
  });
