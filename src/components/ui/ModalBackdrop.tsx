import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from "react";
import {
  Keyboard,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { useTheme } from "@/contexts/ThemeContext";
import { usePressGuard } from "@/hooks/ui/usePressGuard";

import { PressBlocker } from "./PressBlocker";

interface ModalBackdropProps {
  isVisible: boolean;
  /** Called on Android Back, the VoiceOver escape gesture and a tap outside the content. */
  onClose: () => void;
  /** Called once another modal can be presented. */
  onDismiss?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ModalBackdrop({
  isVisible,
  onClose,
  onDismiss,
  style,
  children,
}: ModalBackdropProps): ReactElement {
  const backgroundColor = useTheme().colors.scrim;
  usePressGuard(isVisible ? "modal" : null);
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);
  // Android has no dismissal event, and needs none: it stacks dialogs.
  const handleHide = useEffectEvent(() => Platform.OS === "android" && onDismiss?.());
  useEffect(() => {
    if (!isVisible) handleHide();
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <View style={[styles.backdrop, { backgroundColor }, style]} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </View>
      <PressBlocker />
    </Modal>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1 } });
