import { countCalendarDays, isSameYear, toLocalFields } from "./localTime";
import type { Timestamp } from "./records";

// Every function uses the phone's locale and time zone. `today` is any time in the current day.

export type HourCycle = "h12" | "h23";

/**
 * Hermes builds a native formatter on each `toLocaleDateString` call, which is too slow for list
 * rows. A reused formatter keeps its first time zone, so it gets the local time expressed as UTC.
 */
function createFormatter(options: Intl.DateTimeFormatOptions): (time: Timestamp) => string {
  const formatter = new Intl.DateTimeFormat(undefined, { ...options, timeZone: "UTC" });
  return (time) => formatter.format(toLocalFields(time));
}

const formatDateWithoutYear = createFormatter({ day: "numeric", month: "long" });
export const formatDateWithYear = createFormatter({
  day: "numeric",
  month: "short",
  year: "numeric",
});
const formatMonthWithoutYear = createFormatter({ month: "long" });
const formatMonthWithYear = createFormatter({ month: "long", year: "numeric" });

const TIME_OPTIONS = { hour: "numeric", minute: "2-digit" } as const;
let formatTimeInHourCycle = createFormatter(TIME_OPTIONS);

/** `Intl` ignores the phone's 24-hour switch. Without `hourCycle`, the locale's own applies. */
export function setHourCycle(hourCycle?: HourCycle): void {
  formatTimeInHourCycle = createFormatter({ ...TIME_OPTIONS, hourCycle });
}

export function formatTime(time: Timestamp): string {
  return formatTimeInHourCycle(time);
}

/** Returns "12 June", with the year if it is not the current one. */
export function formatDate(time: Timestamp, today: Timestamp): string {
  return isSameYear(time, today) ? formatDateWithoutYear(time) : formatDateWithYear(time);
}

/** Returns "today", "yesterday" or the date, for use inside a sentence. */
export function formatDay(time: Timestamp, today: Timestamp): string {
  const ageInDays = countCalendarDays(time, today);
  if (ageInDays === 0) return "today";
  if (ageInDays === 1) return "yesterday";
  return formatDate(time, today);
}

/** Returns "today", "yesterday" or "on 12 June", for use after a verb or a noun. */
export function formatDayPhrase(time: Timestamp, today: Timestamp): string {
  const dayText = formatDay(time, today);
  return dayText === formatDate(time, today) ? `on ${dayText}` : dayText;
}

/** Returns "today, 9:41" or "12 June, 9:41", for use inside a sentence. */
export function formatDayAndTime(time: Timestamp, today: Timestamp): string {
  return `${formatDay(time, today)}, ${formatTime(time)}`;
}

/** Like `formatDay`, with "3 days ago" during the first week. */
export function formatAge(time: Timestamp, today: Timestamp): string {
  const ageInDays = countCalendarDays(time, today);
  return ageInDays > 1 && ageInDays < 7 ? `${ageInDays} days ago` : formatDay(time, today);
}

/** Returns "June", with the year if it is not the current one. */
export function formatMonth(time: Timestamp, today: Timestamp): string {
  return isSameYear(time, today) ? formatMonthWithoutYear(time) : formatMonthWithYear(time);
}

/** Returns "Today" or "12 Jun", with the year if it is not the current one. */
export function formatAxisDate(time: Timestamp, today: Timestamp): string {
  if (countCalendarDays(time, today) === 0) return "Today";
  return isSameYear(time, today) ? formatShortDate(time) : formatDateWithYear(time);
}

/** Returns "12 Jun", for a column of a chart. */
export const formatShortDate = createFormatter({ day: "numeric", month: "short" });
