import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/contexts/ServicesContext";

/** Calls `onPress` when a reminder is pressed, also if that press launched the app. */
export function useReminderPresses(onPress: () => void): void {
  const { notifications } = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => notifications.subscribeToPresses(() => handlePress()), [notifications]);
}
