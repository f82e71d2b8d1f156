import { formatAge, formatDayAndTime, formatMonth } from "./dates";

const TODAY = new Date(2027, 5, 20).getTime();

test.each([
  ["today", new Date(2027, 5, 20, 0, 1)],
  ["yesterday", new Date(2027, 5, 19, 23, 59)],
  ["6 days ago", new Date(2027, 5, 14)],
  ["June 13", new Date(2027, 5, 13)],
  ["Dec 31, 2026", new Date(2026, 11, 31)],
])("an age is formatted as %s", (expected, time) => {
  expect(formatAge(time.getTime(), TODAY)).toBe(expected);
});

test("the time follows the day", () => {
  expect(formatDayAndTime(new Date(2027, 5, 20, 9, 41).getTime(), TODAY)).toMatch(
    /^today, 9:41\sAM$/,
  );
});

test.each([
  ["March", new Date(2027, 2, 1)],
  ["June 2026", new Date(2026, 5, 20)],
])("a month is formatted as %s", (expected, time) => {
  expect(formatMonth(time.getTime(), TODAY)).toBe(expected);
});
