import type { PressGuard } from "@/services/pressGuard";

/** Never blocks, so that a test does not wait for each transition. */
export const inertPressGuard: PressGuard = {
  isBlocking: { getValue: () => false, subscribe: () => () => {} },
  blockPresses: () => {},
};
