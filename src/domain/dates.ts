import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";

import type { Timestamp } from "./records";

// Every function uses the phone's locale and time zone. `today` is any time in the current day.

/** Returns "12 June", with the year if it is not the current one. */
export function formatDate(time: Timestamp, today: Timestamp): string {
  const year = isSameYear(time, today) ? undefined : "numeric";
  const month = year === undefined ? "long" : "short";
  return new Date(time).toLocaleDateString(undefined, { day: "numeric", month, year });
}

export function formatTime(time: Timestamp): string {
  return new Date(time).toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });
}

/** Returns "today", "yesterday" or the date, for use inside a sentence. */
export function formatDay(time: Timestamp, today: Timestamp): string {
  const ageInDays = differenceInCalendarDays(today, time);
  if (ageInDays === 0) return "today";
  if (ageInDays === 1) return "yesterday";
  return formatDate(time, today);
}

/** Returns "today, 9:41" or "12 June, 9:41", for use inside a sentence. */
export function formatDayAndTime(time: Timestamp, today: Timestamp): string {
  return `${formatDay(time, today)}, ${formatTime(time)}`;
}

/** Like `formatDay`, with "3 days ago" during the first week. */
export function formatAge(time: Timestamp, today: Timestamp): string {
  const ageInDays = differenceInCalendarDays(today, time);
  return ageInDays > 1 && ageInDays < 7 ? `${ageInDays} days ago` : formatDay(time, today);
}

/** Returns "June", with the year if it is not the current one. */
export function formatMonth(time: Timestamp, today: Timestamp): string {
  const year = isSameYear(time, today) ? undefined : "numeric";
  return new Date(time).toLocaleDateString(undefined, { month: "long", year });
}
