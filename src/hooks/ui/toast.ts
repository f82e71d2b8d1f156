import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export interface Toast {
  type: "success" | "error";
  message: string;
}

interface ToastState {
  toast: Toast | null;
  /** The number of `ToastSlot`s on the focused screen. */
  slotCount: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, slotCount: 0 }));

function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showSuccessToast(message: string): void {
  showToast({ type: "success", message });
}

export function showErrorToast(message: string): void {
  showToast({ type: "error", message });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function hideSuccessToast(): void {
  if (useToastStore.getState().toast?.type === "success") hideToast();
}

/** Returns the function that unregisters the slot. */
export function registerToastSlot(): () => void {
  useToastStore.setState(({ slotCount }) => ({ slotCount: slotCount + 1 }));
  return () => useToastStore.setState(({ slotCount }) => ({ slotCount: slotCount - 1 }));
}
