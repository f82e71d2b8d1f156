import { millisecondsInMinute } from "date-fns/constants";

import { setHourCycle } from "@/domain/dates";
import { getStartOfDay, setTimeZone } from "@/domain/localTime";
import type { Timestamp } from "@/domain/records";
import { getUtcDayIndex } from "@/domain/regionSnapshot";

import type { Clock } from "./clock";
import type { TimeSettings } from "./platform/locale";
import type { Observable } from "./platform/observable";
import type { PlatformServices } from "./platform/platformServices";

/** A new object whenever the text of a date or time can have changed. */
export interface Today extends TimeSettings {
  startTime: Timestamp;
  /** The day by which the server counts signals. */
  utcDayIndex: number;
}

type Dependencies = Pick<PlatformServices, "getTimeSettings" | "isInForeground"> & { clock: Clock };

function applyTimeSettings(settings: TimeSettings, time: Timestamp): Today {
  setTimeZone(settings.timeZone);
  setHourCycle(settings.hourCycle);
  return { ...settings, startTime: getStartOfDay(time), utcDayIndex: getUtcDayIndex(time) };
}

/**
 * Follows the local day, and applies the phone's time zone and 24-hour switch to `domain/`. Android
 * sends no event for either, so they are read each minute and on each return to the foreground.
 */
export function createTodayMonitor(dependencies: Dependencies): Observable<Today> {
  const { clock, getTimeSettings, isInForeground } = dependencies;
  let today = applyTimeSettings(getTimeSettings(), clock.getTime());

  function updateToday(): void {
    const settings = getTimeSettings();
    const isCurrent =
      settings.timeZone === today.timeZone &&
      settings.hourCycle === today.hourCycle &&
      getStartOfDay(clock.getTime()) === today.startTime &&
      getUtcDayIndex(clock.getTime()) === today.utcDayIndex;
    if (!isCurrent) today = applyTimeSettings(settings, clock.getTime());
  }

  function subscribe(listener: () => void): () => void {
    let cancelTimer = (): void => {};
    function updateAndReschedule(): void {
      updateToday();
      listener();
      cancelTimer();
      const delayMs = millisecondsInMinute - (clock.getTime() % millisecondsInMinute);
      cancelTimer = clock.startTimer(updateAndReschedule, delayMs);
    }
    updateAndReschedule();
    const unsubscribe = isInForeground.subscribe(updateAndReschedule);
    return () => {
      unsubscribe();
      cancelTimer();
    };
  }

  return { getValue: () => today, subscribe };
}
