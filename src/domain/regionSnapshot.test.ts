import { getSnapshotAge, getUtcDayIndex, isCellCovered } from "./regionSnapshot";

test.each([
  ["u4pr", "u4pru", true],
  ["u4pr", "u4r2h", true],
  ["u4p", "u4pru", true],
  ["u4p", "u4r2h", false],
  ["u4pr", "u4r3h", false],
  ["xbpb", "80000", true],
])("whether the response for %s covers %s is %s", (prefix, cell, isCovered) => {
  expect(isCellCovered(prefix, cell)).toBe(isCovered);
});

test.each([
  ["2027-06-12T00:00:00Z", "current"],
  ["2027-06-11T23:59:59Z", "overlapping"],
  ["2027-06-06T00:00:00Z", "overlapping"],
  ["2027-06-05T23:59:59Z", "outdated"],
  ["2027-06-13T00:00:00Z", "outdated"],
])("on 12 June, a response of %s is %s", (fetchedAt, expectedAge) => {
  const todayIndex = getUtcDayIndex(Date.parse("2027-06-12T09:41:00Z"));

  expect(getSnapshotAge(Date.parse(fetchedAt), todayIndex)).toBe(expectedAge);
});
