import { buildLeafHistory } from "@test/leafHistory";

import { calculateLeafChartLayout } from "./leafChartLayout";
import { Severity } from "./severity";

const OPTIONS = { width: 204, rowHeight: 20, fontSize: 10, formatDate: () => "2 May" };

function calculateLayout(treatmentTimes: number[], fontSize = OPTIONS.fontSize) {
  const options = { ...OPTIONS, fontSize };
  return calculateLeafChartLayout(buildLeafHistory({ treatmentTimes }), options);
}

test("the latest check is the last column, with its low leaf at the bottom", () => {
  expect(calculateLayout([]).cells.slice(-3)).toEqual([
    { severity: Severity.Healthy, box: { x: 104, y: 0, width: 100, height: 20 } },
    { severity: Severity.Watch, box: { x: 104, y: 24, width: 100, height: 20 } },
    { severity: Severity.Treat, box: { x: 104, y: 48, width: 100, height: 20 } },
  ]);
});

test.each([
  ["between two checks lies between their columns", [15], [102]],
  ["repeated between two checks is marked once", [12, 15], [102]],
  ["after the latest check lies after its column", [25], [200]],
  ["before the first column is not marked", [5], []],
])("a treatment %s", (_name, treatmentTimes, expectedXs) => {
  expect(calculateLayout(treatmentTimes).treatmentXs).toEqual(expectedXs);
});

test("the label of a treatment at the edge stays inside the chart", () => {
  expect(calculateLayout([25]).treatmentLabel).toMatchObject({ left: 162, width: 42 });
});

test.each([
  [10, true],
  [24, false],
])("at font size %d, fitsBetweenDates is %s", (fontSize, expected) => {
  expect(calculateLayout([15], fontSize).treatmentLabel?.fitsBetweenDates).toBe(expected);
});

test("a treatment after each of eight checks leaves every cell wider than its mark", () => {
  const { latestCheck } = buildLeafHistory();
  const times = [10, 20, 30, 40, 50, 60, 70, 80];
  const checks = times.map((checkedAt) => ({ ...latestCheck, checkedAt }));
  const history = buildLeafHistory({ checks, treatmentTimes: times });

  const { cells } = calculateLeafChartLayout(history, OPTIONS);

  expect(cells.map(({ box }) => box.width)).toEqual(Array(24).fill(17));
});
