import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useArePressesBlocked } from "@/hooks/ui/usePressGuard";

/**
 * Covers its parent and takes every touch while `usePressGuard` blocks presses. Each native window
 * has one as its last child: the navigator's, and that of each modal.
 */
export function PressBlocker(): ReactElement | null {
  if (!useArePressesBlocked()) return null;
  // React Native creates no native view for a collapsable View that draws nothing.
  return <View testID="pressBlocker" collapsable={false} style={StyleSheet.absoluteFill} />;
}
