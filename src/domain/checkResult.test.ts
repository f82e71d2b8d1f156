import { calculateConfidence, calculateStatus, getConfidenceLabel } from "./checkResult";
import { SEVERITIES } from "./severity";

// In both tables leaf1 selects the row, leaf2 the group of four, and leaf3 the value.
// prettier-ignore
const EXPECTED_STATUSES = [
  0, 1, 2, 3,   1, 1, 2, 3,   2, 2, 2, 3,   3, 3, 3, 3,
  1, 1, 2, 3,   1, 1, 2, 3,   2, 2, 2, 3,   3, 3, 3, 3,
  2, 2, 2, 3,   2, 2, 2, 3,   2, 2, 2, 3,   3, 3, 3, 3,
  3, 3, 3, 3,   3, 3, 3, 3,   3, 3, 3, 3,   3, 3, 3, 3,
];

// prettier-ignore
const EXPECTED_CONFIDENCES = [
  1.00, 0.33, 0.33, 0.33,   0.33, 0.67, 0.33, 0.33,   0.33, 0.33, 0.67, 0.33,   0.33, 0.33, 0.33, 0.67,
  0.33, 0.67, 0.33, 0.33,   0.67, 1.00, 0.33, 0.33,   0.33, 0.33, 0.67, 0.33,   0.33, 0.33, 0.33, 0.67,
  0.33, 0.33, 0.67, 0.33,   0.33, 0.33, 0.67, 0.33,   0.67, 0.67, 1.00, 0.33,   0.33, 0.33, 0.33, 0.67,
  0.33, 0.33, 0.33, 0.67,   0.33, 0.33, 0.33, 0.67,   0.33, 0.33, 0.33, 0.67,   0.67, 0.67, 0.67, 1.00,
];

const ALL_COMBINATIONS = SEVERITIES.flatMap((leaf1) =>
  SEVERITIES.flatMap((leaf2) => SEVERITIES.map((leaf3) => [leaf1, leaf2, leaf3] as const)),
);

test("the status is the highest severity in all 64 combinations", () => {
  expect(ALL_COMBINATIONS.map(calculateStatus)).toEqual(EXPECTED_STATUSES);
});

test("the confidence is the share of leaves at the status in all 64 combinations", () => {
  expect(ALL_COMBINATIONS.map(calculateConfidence)).toEqual(EXPECTED_CONFIDENCES);
});

test.each([
  [0.33, "Low"],
  [0.67, "Medium"],
  [1, "High"],
])("a confidence of %p is labelled %s", (confidence, expectedLabel) => {
  expect(getConfidenceLabel(confidence)).toBe(expectedLabel);
});
