import { calculateStatus, type LeafSeverities } from "./checkResult";
import { Severity } from "./severity";
import { calculateTrend, formatAffectedLeaves, formatTrend, formatTrendChange } from "./trend";

const { Healthy: H, Watch: W, Treat: T, Critical: C } = Severity;

type Case = [previous: LeafSeverities, current: LeafSeverities, expected: string];

function toRatings(leaves: LeafSeverities) {
  const [leaf1, leaf2, leaf3] = leaves;
  return { leaf1, leaf2, leaf3, status: calculateStatus(leaves) };
}

function getTrend(previous: LeafSeverities, current: LeafSeverities) {
  return calculateTrend(toRatings(previous), toRatings(current));
}

test.each<Case>([
  [[T, T, T], [T, H, H], "better"],
  [[W, H, H], [W, W, H], "worse"],
  [[T, W, H], [T, W, H], "same"],
  [[T, H, H], [H, H, T], "same"],
  [[W, W, W], [T, H, H], "worse"],
  [[C, H, H], [T, T, T], "better"],
])("the direction from %j to %j is %s", (previous, current, expected) => {
  expect(getTrend(previous, current).direction).toBe(expected);
});

test.each<Case>([
  [[T, T, T], [T, H, H], "Still Treat, 2 leaves better"],
  [[W, H, H], [W, W, H], "Still Watch, 1 leaf worse"],
  [[T, H, H], [H, H, T], "Still Treat, 1 leaf better, 1 worse"],
  [[T, W, H], [T, W, H], "Still Treat, no change"],
  [[H, H, H], [H, H, H], "Still Healthy"],
  [[T, H, H], [W, W, W], "Now Watch, was Treat"],
])("the trend from %j to %j reads %s", (previous, current, expected) => {
  expect(formatTrend(getTrend(previous, current))).toBe(expected);
});

test.each<Case>([
  [[T, T, T], [T, H, H], "2 leaves better"],
  [[T, H, H], [C, H, H], "Was Treat"],
  [[H, H, H], [H, H, H], "No change"],
])("the change from %j to %j reads %s", (previous, current, expected) => {
  expect(formatTrendChange(getTrend(previous, current))).toBe(expected);
});

test.each<Case>([
  [[T, T, T], [T, H, H], "3 affected leaves, now 1"],
  [[W, H, H], [H, H, H], "1 affected leaf, now none"],
  [[H, H, H], [W, W, H], "No affected leaves, now 2"],
  [[T, W, H], [T, W, H], "2 affected leaves, still 2"],
  [[T, T, T], [T, W, W], "3 affected leaves, still 3 (2 leaves better)"],
  [[W, W, W], [C, H, H], "3 affected leaves, now 1 (Watch to Critical)"],
])("the affected leaves from %j to %j read %s", (previous, current, expected) => {
  expect(formatAffectedLeaves(toRatings(previous), toRatings(current))).toBe(expected);
});
