import * as ExpoHaptics from "expo-haptics";

export interface Haptics {
  playImpact: () => void;
  playSelection: () => void;
  playSuccess: () => void;
}

export const expoHaptics: Haptics = {
  playImpact: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  playSelection: () => void ExpoHaptics.selectionAsync(),
  playSuccess: () =>
    void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};
