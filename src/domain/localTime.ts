import { millisecondsInDay, millisecondsInMinute, minutesInHour } from "date-fns/constants";

import type { Timestamp } from "./records";

// Hermes caches the time zone of its launch, so the local methods of `Date`, and date-fns with
// them, are wrong after travel. All local time is computed here, from the zone's name.

interface TimeZone {
  formatter: Intl.DateTimeFormat;
  /** The offset at the start of each UTC day, cached because `formatter` is slow on Hermes. */
  offsetsByUtcDay: Map<number, number>;
}

function createTimeZone(name?: string): TimeZone {
  const formatter = new Intl.DateTimeFormat("en-US", {
    timeZone: name,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
    hourCycle: "h23",
  });
  return { formatter, offsetsByUtcDay: new Map() };
}

let timeZone = createTimeZone();

/** Sets the zone of every function here to the IANA `name`, by default the system's. */
export function setTimeZone(name?: string): void {
  try {
    timeZone = createTimeZone(name);
  } catch {
    // Hermes can reject names that the system reports, such as "Asia/Kolkata" on iOS and
    // "GMT+08:00" on Android. Without a name, a new formatter takes the same zone from the system.
    timeZone = createTimeZone();
  }
}

function readOffset(time: Timestamp): number {
  const startOfMinute = new Date(time).setUTCSeconds(0, 0);
  const fields = timeZone.formatter.format(startOfMinute).split(/\D+/).map(Number);
  const [month = NaN, day, year = NaN, hour, minute] = fields;
  return Date.UTC(year, month - 1, day, hour, minute) - startOfMinute;
}

function getOffsetAtUtcMidnight(utcDay: number): number {
  const offset = timeZone.offsetsByUtcDay.get(utcDay) ?? readOffset(utcDay * millisecondsInDay);
  timeZone.offsetsByUtcDay.set(utcDay, offset);
  return offset;
}

/** Returns the milliseconds by which local time is ahead of UTC at `time`. */
function getOffset(time: Timestamp): number {
  const utcDay = Math.floor(time / millisecondsInDay);
  const offset = getOffsetAtUtcMidnight(utcDay);
  return offset === getOffsetAtUtcMidnight(utcDay + 1) ? offset : readOffset(time);
}

/** Returns a date whose UTC fields are the local date and time at `time`. */
export function toLocalFields(time: Timestamp): Date {
  return new Date(time + getOffset(time));
}

function getLocalDay(time: Timestamp): number {
  return Math.floor(toLocalFields(time).getTime() / millisecondsInDay);
}

/** Returns the number of local midnights from `startTime` to `endTime`, negative if reversed. */
export function countCalendarDays(startTime: Timestamp, endTime: Timestamp): number {
  return getLocalDay(endTime) - getLocalDay(startTime);
}

/** Returns the first instant at which the local clock reads `localTime`, given as if it were UTC. */
function findInstant(localTime: number): Timestamp {
  // A change of offset can skip or repeat a time, so the offsets on both sides are tried.
  const candidates = [localTime - millisecondsInDay, localTime + millisecondsInDay]
    .map((sampleTime) => localTime - getOffset(sampleTime))
    .filter((candidate) => toLocalFields(candidate).getTime() >= localTime);
  return Math.min(...candidates);
}

/** Returns the first instant of the local day that is `dayCount` days after the one of `time`. */
export function getStartOfDay(time: Timestamp, dayCount = 0): Timestamp {
  return findInstant((getLocalDay(time) + dayCount) * millisecondsInDay);
}

/** Returns the minutes that the local clock shows since midnight. */
export function getMinuteOfDay(time: Timestamp): number {
  const fields = toLocalFields(time);
  return fields.getUTCHours() * minutesInHour + fields.getUTCMinutes();
}

/** Returns that time of the local day of `time`. One that a change of offset skips moves forward. */
export function setMinuteOfDay(time: Timestamp, minuteOfDay: number): Timestamp {
  return findInstant(getLocalDay(time) * millisecondsInDay + minuteOfDay * millisecondsInMinute);
}

/** Returns the local date as "2027-06-12". */
export function formatIsoDate(time: Timestamp): string {
  return toLocalFields(time).toISOString().slice(0, 10);
}

/** Returns the local time as "09:41". */
export function formatIsoTime(time: Timestamp): string {
  return toLocalFields(time).toISOString().slice(11, 16);
}

export function isSameYear(firstTime: Timestamp, secondTime: Timestamp): boolean {
  return toLocalFields(firstTime).getUTCFullYear() === toLocalFields(secondTime).getUTCFullYear();
}

export function isSameMonth(firstTime: Timestamp, secondTime: Timestamp): boolean {
  return (
    isSameYear(firstTime, secondTime) &&
    toLocalFields(firstTime).getUTCMonth() === toLocalFields(secondTime).getUTCMonth()
  );
}
