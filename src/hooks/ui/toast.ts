import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const ERROR_VISIBILITY_MS = 6000;

export function showSuccessToast(message: string): void {
  Toast.show({ type: "success", text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  Toast.show({ type: "error", text1: message, visibilityTime: ERROR_VISIBILITY_MS });
  AccessibilityInfo.announceForAccessibility(message);
}
