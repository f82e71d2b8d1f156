import { AppState } from "react-native";

import type { Observable } from "./observable";

/** The iOS "inactive" state counts as foreground, because system prompts cause it. */
export const foregroundMonitor: Observable<boolean> = {
  getValue: () => AppState.currentState !== "background",
  subscribe: (listener) => {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
  },
};
