import { getCalendars, getLocales } from "expo-localization";

import type { HourCycle } from "@/domain/dates";
import type { DistanceUnit } from "@/domain/distance";

export function getDistanceUnit(): DistanceUnit {
  const [{ measurementSystem }] = getLocales();
  return measurementSystem === "us" || measurementSystem === "uk" ? "mi" : "km";
}

/** A setting that the system does not report is undefined. */
export interface TimeSettings {
  timeZone?: string;
  hourCycle?: HourCycle;
}

export function getTimeSettings(): TimeSettings {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const hourCycle = uses24hourClock ? "h23" : "h12";
  return {
    timeZone: timeZone ?? undefined,
    hourCycle: uses24hourClock === null ? undefined : hourCycle,
  };
}
