import { useIsFocused } from "@react-navigation/native";

import { useIsInForeground } from "../device/useDeviceState";

/** A tab stays mounted while another one is open, and while the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  return isFocused && isInForeground;
}
