import { buildLeafHistory } from "@test/leafHistory";

import { calculateLeafChartLayout } from "./leafChartLayout";
import { Severity } from "./severity";

function calculateLayout(treatmentTimes: number[], fontSize = 10) {
  const options = { width: 204, rowHeight: 20, fontSize, formatDate: () => "2 May" };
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
