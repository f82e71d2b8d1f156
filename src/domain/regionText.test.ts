import { CENTER_CELL, createGroup, getOffsetCell } from "@test/regionFactories";

import { assessWeek } from "./regionAlert";
import {
  describeAlert,
  describeGroup,
  formatCoordinates,
  formatRegionPosition,
  type ReferenceFrame,
} from "./regionText";
import type { WeeklyCounts } from "./regionWeeks";
import { getRegionPosition } from "./regions";
import { Severity } from "./severity";
import { cleanSingleLineText } from "./text";

const FRAME: ReferenceFrame = { area: { source: "device", geohash: CENTER_CELL }, unit: "km" };
const OWN_OUTBREAK = createGroup(CENTER_CELL, [{ treat: 4 }], 3);
const DISTANT_OUTBREAK = createGroup(getOffsetCell({ east: 3 }), [{ critical: 19 }], 3);
const ADJACENT_OUTBREAK = createGroup(getOffsetCell({ east: 1 }), [{ critical: 19 }], 3);

function describeGroups(groups: WeeklyCounts[], frame = FRAME) {
  const assessment = assessWeek(CENTER_CELL, groups);
  if (assessment.type !== "alert") throw new Error(`assessment.type is ${assessment.type}`);
  return describeAlert(assessment, frame, "this week");
}

test.each([
  ["Trouble this week, 8 km east", [DISTANT_OUTBREAK]],
  ["Trouble this week in your area", [OWN_OUTBREAK]],
  ["Trouble this week in your area, and 8 km east", [OWN_OUTBREAK, DISTANT_OUTBREAK]],
  [
    "Trouble this week around your area, and 3 km east",
    [createGroup(CENTER_CELL, [{ healthy: 3 }]), ADJACENT_OUTBREAK],
  ],
  [
    "Trouble this week around your area",
    [
      createGroup(CENTER_CELL, [{ healthy: 3 }]),
      createGroup(getOffsetCell({ east: 1 }), [{ treat: 2 }], 2),
      createGroup(getOffsetCell({ east: -1 }), [{ treat: 2 }], 2),
    ],
  ],
])("an alert is titled %j", (expectedTitle, groups) => {
  expect(cleanSingleLineText(describeGroups(groups).title)).toBe(expectedTitle);
});

test("an alert's message gives no count", () => {
  expect(describeGroups([DISTANT_OUTBREAK]).message).toBe(
    "Half or more of the checks there were Treat or Critical, in several gardens.",
  );
});

test.each([
  ["u4pru", "Trouble this week in the chosen area"],
  ["u4pr", "Trouble this week in the middle of u4pr"],
])("the typed area %s is not called the user's own", (geohash, expectedTitle) => {
  const frame: ReferenceFrame = { ...FRAME, area: { source: "typed", geohash } };

  expect(describeGroups([OWN_OUTBREAK], frame).title).toBe(expectedTitle);
});

test.each([
  ["km", "5 km south"],
  ["mi", "3 mi south"],
] as const)("a distance in %s reads %s", (unit, expectedText) => {
  const position = getRegionPosition(CENTER_CELL, "u4prs");

  expect(formatRegionPosition(position, { ...FRAME, unit })).toBe(expectedText);
});

test("coordinates name their hemispheres", () => {
  expect(formatCoordinates({ lat: -34.6037, lon: 10 })).toBe("34.604° S, 10° E");
});

test("a screen reader gets the severity of a withheld group, as the map does", () => {
  expect(describeGroup({ type: "withheld", severity: Severity.Treat })).toBe(
    "3 or more: Typically Treat",
  );
});
