import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import {
  createContext,
  use,
  useCallback,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from "react";

import type { Timestamp } from "@/domain/records";
import type { Observable } from "@/services/platform/observable";

import { useServices } from "./ServicesContext";

function getStartOfToday(): Timestamp {
  return startOfDay(Date.now()).getTime();
}

const TodayContext = createContext(getStartOfToday());

/** Calls `listener` at each local midnight. Timers stop in the background, so each return re-arms. */
function subscribeToDayChange(
  isInForeground: Observable<boolean>,
  listener: () => void,
): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  function notifyAndReschedule(): void {
    listener();
    clearTimeout(timeoutId);
    const delayMs = addDays(getStartOfToday(), 1).getTime() - Date.now();
    timeoutId = setTimeout(notifyAndReschedule, delayMs);
  }
  notifyAndReschedule();
  const unsubscribe = isInForeground.subscribe(notifyAndReschedule);
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}

export function TodayProvider({ children }: { children: ReactNode }): ReactElement {
  const { isInForeground } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToDayChange(isInForeground, listener),
    [isInForeground],
  );
  const today = useSyncExternalStore(subscribe, getStartOfToday);
  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the start of the current local day. */
export function useToday(): Timestamp {
  return use(TodayContext);
}
