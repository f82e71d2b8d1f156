import {
  createContext,
  use,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from "react";

import type { Timestamp } from "@/domain/records";
import { createTodayMonitor, type Today } from "@/services/todayMonitor";

import { useServices } from "./ServicesContext";

const TodayContext = createContext<Today | null>(null);

export function TodayProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const monitor = useMemo(() => createTodayMonitor(services), [services]);
  const today = useSyncExternalStore(monitor.subscribe, monitor.getValue);
  return <TodayContext value={today}>{children}</TodayContext>;
}

function useTodayContext(): Today {
  const today = use(TodayContext);
  if (today === null) throw new Error("useTodayContext requires a TodayProvider");
  return today;
}

/**
 * Returns the start of the current local day. The caller also renders again when the time zone or
 * the 24-hour switch changes.
 */
export function useToday(): Timestamp {
  return useTodayContext().startTime;
}

export function useUtcDayIndex(): number {
  return useTodayContext().utcDayIndex;
}
