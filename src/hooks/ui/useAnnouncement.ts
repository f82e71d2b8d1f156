import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has VoiceOver and TalkBack speak each new `message` once, while its screen is focused. It replaces
 * `aria-live`, which iOS ignores. `isSilentOnMount` suits text that is part of the screen from the
 * start, where only a change is news.
 */
export function useAnnouncement(message: string | null, { isSilentOnMount = false } = {}): void {
  const isFocused = useIsFocused();
  const previousMessage = useRef(isSilentOnMount ? message : null);
  useEffect(() => {
    if (!isFocused || message === previousMessage.current) return;
    previousMessage.current = message;
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isFocused]);
}
