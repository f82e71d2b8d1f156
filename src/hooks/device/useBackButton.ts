import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/contexts/ServicesContext";

/** While `isEnabled` and the screen is focused, Android's Back calls `onPress` and nothing else. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { interceptBackButton } = useServices();
  const isActive = useIsFocused() && isEnabled;
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (isActive) return interceptBackButton(() => handlePress());
  }, [isActive, interceptBackButton]);
}

/** While the caller is mounted, Android's Back does nothing. It works outside a navigator. */
export function useBlockedBackButton(): void {
  const { interceptBackButton } = useServices();
  useEffect(() => interceptBackButton(() => {}), [interceptBackButton]);
}
