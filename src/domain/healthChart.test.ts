import { calculateChartPoints, calculateTrend } from "./healthChart";
import { Severity } from "./severity";

function plotTimes(times: number[]) {
  return calculateChartPoints(
    times.map((checkedAt, index) => ({ id: `${index}`, status: Severity.Healthy, checkedAt })),
  );
}

test.each([
  [Severity.Treat, Severity.Watch, "better"],
  [Severity.Watch, Severity.Watch, "same"],
  [Severity.Healthy, Severity.Critical, "worse"],
])("the trend from severity %i to %i is %s", (previous, current, expected) => {
  expect(calculateTrend(previous, current)).toBe(expected);
});

test("no checks give no points", () => {
  expect(plotTimes([])).toEqual([]);
});

test("a single check lies at the right edge", () => {
  expect(plotTimes([500]).map(({ x }) => x)).toEqual([1]);
});

test("a longer interval gives a wider gap", () => {
  expect(plotTimes([400, 100, 0]).map(({ x }) => x)).toEqual([0, 0.28125, 1]);
});

test("checks with the same time stay apart", () => {
  expect(plotTimes([7, 7, 7]).map(({ x }) => x)).toEqual([0.875, 0.9375, 1]);
});

test("of 1,000 checks the latest 12 are plotted, oldest first", () => {
  const points = plotTimes(Array.from({ length: 1000 }, (_, index) => 1000 - index));

  expect(points.map(({ checkedAt }) => checkedAt)).toEqual([
    989, 990, 991, 992, 993, 994, 995, 996, 997, 998, 999, 1000,
  ]);
});
