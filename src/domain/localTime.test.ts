import fc from "fast-check";

import { formatIsoDate, formatIsoTime, getStartOfDay, isSameMonth, setTimeZone } from "./localTime";

const TIME_ZONES = [
  "America/Havana",
  "America/Santiago",
  "America/St_Johns",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Europe/Berlin",
  "Pacific/Kiritimati",
];

test.each(TIME_ZONES)("the date and time in %s are those of Intl", (timeZone) => {
  setTimeZone(timeZone);
  const formatter = new Intl.DateTimeFormat("sv", {
    timeZone,
    dateStyle: "short",
    timeStyle: "short",
  });

  fc.assert(
    fc.property(fc.integer({ min: 1.7e12, max: 1.9e12 }), (time) => {
      expect(`${formatIsoDate(time)} ${formatIsoTime(time)}`).toBe(formatter.format(time));
    }),
  );
});

test.each([
  ["2027-03-28T00:59Z", "01:59"],
  ["2027-03-28T01:00Z", "03:00"],
])("on the day that summer time starts, %s is %s in Berlin", (time, expected) => {
  setTimeZone("Europe/Berlin");

  expect(formatIsoTime(Date.parse(time))).toBe(expected);
});

test.each([
  ["skips midnight", "America/Santiago", "2024-09-08T12:00-03:00", "2024-09-08T01:00-03:00"],
  ["repeats 23:00", "America/Santiago", "2024-04-07T12:00-04:00", "2024-04-07T00:00-04:00"],
  ["repeats midnight", "America/Havana", "2024-11-03T12:00-05:00", "2024-11-03T00:00-04:00"],
])("a day starts at its first instant when the clock %s", (_change, timeZone, time, expected) => {
  setTimeZone(timeZone);

  expect(getStartOfDay(Date.parse(time))).toBe(Date.parse(expected));
});

test("a zone name that Intl rejects gives the system's zone", () => {
  setTimeZone();
  const expectedTime = formatIsoTime(0);
  setTimeZone("Asia/Kathmandu");

  setTimeZone("GMT+08:00");

  expect(formatIsoTime(0)).toBe(expectedTime);
});

test("a month ends at local midnight", () => {
  setTimeZone("Asia/Tokyo");

  expect(isSameMonth(Date.parse("2027-06-30T14:59Z"), Date.parse("2027-06-30T15:00Z"))).toBe(false);
});
