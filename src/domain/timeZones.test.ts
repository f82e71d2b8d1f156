import { formatDate, formatDayAndTime } from "./dates";
import { setTimeZone } from "./localTime";
import { calculateNextCheckWindow, formatDueDate } from "./nextCheck";
import { Severity } from "./severity";

describe("a Critical check at 00:30 on 12 June in Berlin, which is 11 June in UTC", () => {
  const check = { status: Severity.Critical, checkedAt: Date.parse("2027-06-12T00:30+02:00") };
  const noon = Date.parse("2027-06-12T12:00+02:00");
  beforeEach(() => setTimeZone("Europe/Berlin"));

  test("is dated 12 June", () => {
    expect(formatDate(check.checkedAt, noon)).toBe("June 12");
  });

  test("is from today at noon", () => {
    expect(formatDayAndTime(check.checkedAt, noon)).toMatch(/^today, 12:30\sAM$/);
  });

  test("is next due from local midnight on 13 June", () => {
    expect(calculateNextCheckWindow(check, check.checkedAt).firstDay).toBe(
      Date.parse("2027-06-13T00:00+02:00"),
    );
  });

  test("is due tomorrow at noon", () => {
    expect(formatDueDate(check, noon)).toBe("Due tomorrow");
  });
});

describe("a Critical check at 23:30 on 12 June in Los Angeles, which is 13 June in UTC", () => {
  const check = { status: Severity.Critical, checkedAt: Date.parse("2027-06-12T23:30-07:00") };
  const nextMorning = Date.parse("2027-06-13T08:00-07:00");
  beforeEach(() => setTimeZone("America/Los_Angeles"));

  test("is dated 12 June", () => {
    expect(formatDate(check.checkedAt, nextMorning)).toBe("June 12");
  });

  test("is from yesterday the next morning", () => {
    expect(formatDayAndTime(check.checkedAt, nextMorning)).toMatch(/^yesterday, 11:30\sPM$/);
  });

  test("is next due from local midnight on 13 June", () => {
    expect(calculateNextCheckWindow(check, check.checkedAt).firstDay).toBe(
      Date.parse("2027-06-13T00:00-07:00"),
    );
  });

  test("is due the next morning", () => {
    expect(formatDueDate(check, nextMorning)).toBe("Due today");
  });
});

test.each([
  ["starts", "2027-03-27T23:30+01:00", "2027-03-29T00:00+02:00"],
  ["ends", "2027-10-30T00:30+02:00", "2027-11-01T00:00+01:00"],
])("the next check is counted in calendar days when summer time %s", (_change, time, expected) => {
  setTimeZone("Europe/Berlin");
  const check = { status: Severity.Treat, checkedAt: Date.parse(time) };

  expect(calculateNextCheckWindow(check, check.checkedAt).firstDay).toBe(Date.parse(expected));
});
