import { calculateDueState, calculateNextCheckWindow } from "./nextCheck";
import { Severity } from "./severity";

const CHECKED_AT = new Date(2027, 5, 10, 23, 30).getTime();

function getDayInJune(day: number) {
  return new Date(2027, 5, day).getTime();
}

test.each([
  ["Healthy", 24, 24],
  ["Watch", 13, 15],
  ["Treat", 12, 12],
  ["Critical", 11, 11],
] as const)("a %s check on 10 June is next due from %d to %d June", (label, firstDay, lastDay) => {
  expect(
    calculateNextCheckWindow({ status: Severity[label], checkedAt: CHECKED_AT }, CHECKED_AT),
  ).toEqual({
    firstDay: getDayInJune(firstDay),
    lastDay: getDayInJune(lastDay),
  });
});

test.each([
  [12, { type: "upcoming", dayCount: 1 }],
  [13, { type: "due" }],
  [15, { type: "due" }],
  [16, { type: "overdue", dayCount: 1 }],
])("on %d June a Watch check from 10 June is %j", (day, expected) => {
  const check = { status: Severity.Watch, checkedAt: CHECKED_AT };
  expect(calculateDueState(check, getDayInJune(day))).toEqual(expected);
});

test("a check dated after today is due now", () => {
  const check = { status: Severity.Healthy, checkedAt: CHECKED_AT };
  expect(calculateDueState(check, getDayInJune(9))).toEqual({ type: "due" });
});

test("the next check after one dated in the future is today", () => {
  const check = { status: Severity.Healthy, checkedAt: CHECKED_AT };

  expect(calculateNextCheckWindow(check, getDayInJune(1))).toEqual({
    firstDay: getDayInJune(1),
    lastDay: getDayInJune(1),
  });
});
