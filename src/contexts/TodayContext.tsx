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
import type { AppServices } from "@/services/appServices";
import type { Clock } from "@/services/clock";

import { useServices } from "./ServicesContext";

function getStartOfToday(clock: Clock): Timestamp {
  return startOfDay(clock.getTime()).getTime();
}

const TodayContext = createContext<Timestamp | null>(null);

/** Calls `listener` at each local midnight. Timers stop in the background, so each return re-arms. */
function subscribeToDayChange(
  { clock, isInForeground }: AppServices,
  listener: () => void,
): () => void {
  let cancelTimer = (): void => {};
  function notifyAndReschedule(): void {
    listener();
    cancelTimer();
    const delayMs = addDays(getStartOfToday(clock), 1).getTime() - clock.getTime();
    cancelTimer = clock.startTimer(notifyAndReschedule, delayMs);
  }
  notifyAndReschedule();
  const unsubscribe = isInForeground.subscribe(notifyAndReschedule);
  return () => {
    unsubscribe();
    cancelTimer();
  };
}

export function TodayProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToDayChange(services, listener),
    [services],
  );
  const today = useSyncExternalStore(subscribe, () => getStartOfToday(services.clock));
  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the start of the current local day. */
export function useToday(): Timestamp {
  const today = use(TodayContext);
  if (today === null) throw new Error("useToday requires a TodayProvider");
  return today;
}
