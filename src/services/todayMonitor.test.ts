import { formatTime } from "@/domain/dates";
import { createFakePlatform } from "@test/fakes/fakePlatform";
import { createTestClock } from "@test/sync/testClock";

import type { TimeSettings } from "./platform/locale";
import { createTodayMonitor } from "./todayMonitor";

const START_TIME = Date.parse("2027-06-12T23:58:30+02:00");

function startMonitor() {
  const settings: TimeSettings = { timeZone: "Europe/Berlin", hourCycle: "h23" };
  const clock = createTestClock(START_TIME);
  const { isInForeground } = createFakePlatform();
  const getTimeSettings = () => ({ ...settings });
  const monitor = createTodayMonitor({ clock, isInForeground, getTimeSettings });
  monitor.subscribe(() => {});
  return { settings, clock, isInForeground, monitor };
}

test("the phone's settings apply from the start", () => {
  startMonitor();

  expect(formatTime(START_TIME)).toBe("23:58");
});

test("today stays the same object while nothing changes", () => {
  const { clock, monitor } = startMonitor();
  const today = monitor.getValue();

  clock.advance(60_000);

  expect(monitor.getValue()).toBe(today);
});

test("today changes at local midnight", () => {
  const { clock, monitor } = startMonitor();

  clock.advance(30_000);
  clock.advance(60_000);

  expect(monitor.getValue().startTime).toBe(Date.parse("2027-06-13T00:00+02:00"));
});

test("the UTC day changes at UTC midnight, two hours after the local one", () => {
  const { clock, monitor } = startMonitor();
  clock.advance(90_000);
  const { utcDayIndex } = monitor.getValue();

  clock.advance(2 * 3_600_000);

  expect(monitor.getValue().utcDayIndex).toBe(utcDayIndex + 1);
});

test("a new time zone applies within a minute", () => {
  const { settings, clock, monitor } = startMonitor();
  settings.timeZone = "Asia/Tokyo";

  clock.advance(60_000);

  expect(monitor.getValue().startTime).toBe(Date.parse("2027-06-13T00:00+09:00"));
});

test("the 24-hour switch applies on the return to the foreground", () => {
  const { settings, isInForeground } = startMonitor();
  isInForeground.setValue(false);
  settings.hourCycle = "h12";

  isInForeground.setValue(true);

  expect(formatTime(START_TIME)).toMatch(/^11:58\sPM$/);
});
