import { createStore } from "zustand/vanilla";

import type { Clock } from "./clock";
import type { Observable } from "./platform/observable";

export interface PressGuard {
  isBlocking: Observable<boolean>;
  /** Blocks presses for the length of a transition, counted from the latest call. */
  blockPresses: () => void;
}

/**
 * About the length of a screen transition, and above the 300 ms of a double tap. A timer serves
 * every kind of transition, and unlike an end event it cannot fail to arrive.
 */
const BLOCK_DURATION_MS = 350;

export function createPressGuard(clock: Clock): PressGuard {
  const store = createStore(() => false);
  let cancelTimer = (): void => {};
  return {
    isBlocking: { getValue: store.getState, subscribe: store.subscribe },
    blockPresses: () => {
      cancelTimer();
      store.setState(true);
      cancelTimer = clock.startTimer(() => store.setState(false), BLOCK_DURATION_MS);
    },
  };
}
