import { formatAccuracy, formatFixCoordinates, isRecentFix, isValidFix } from "./locationFix";

const coordinates = { lat: 40.7128, lon: -74.006 };

test.each([
  [{ lat: 0, lon: 0 }, false],
  [{ lat: 0, lon: 32.5 }, true],
  [{ lat: 51.4, lon: 0 }, true],
  [{ lat: NaN, lon: 10 }, false],
  [{ lat: 90.1, lon: 10 }, false],
  [{ lat: 10, lon: -180.1 }, false],
])("isValidFix at %p is %s", (position, expected) => {
  expect(isValidFix({ coordinates: position, accuracyMeters: 8 })).toBe(expected);
});

test.each([
  [-1, false],
  [null, true],
  [10_000, true],
  [10_001, false],
])("isValidFix with accuracyMeters %s is %s", (accuracyMeters, expected) => {
  expect(isValidFix({ coordinates, accuracyMeters })).toBe(expected);
});

test.each([
  [8, 60_000, true],
  [8, 60_001, false],
  [3000, 1_800_000, true],
  [3000, 1_800_001, false],
])(
  "isRecentFix with accuracyMeters %d at an age of %d ms is %s",
  (accuracyMeters, age, expected) => {
    expect(isRecentFix({ coordinates, accuracyMeters }, 0, age)).toBe(expected);
  },
);

test.each([
  [null, "km", null],
  [11.2, "km", "within 12\u00A0m"],
  [500, "km", "within 500\u00A0m"],
  [1414, "km", "approximate, within 1.4\u00A0km"],
  [3000, "km", "approximate, within 3\u00A0km"],
  [12, "mi", "within 40\u00A0ft"],
  [3000, "mi", "approximate, within 1.9\u00A0mi"],
] as const)("formatAccuracy(%s, %s) is %s", (accuracyMeters, unit, expected) => {
  expect(formatAccuracy(accuracyMeters, unit)).toBe(expected);
});

test.each([
  [null, "40.71280, -74.00600"],
  [8, "40.71280, -74.00600"],
  [65, "40.7128, -74.0060"],
  [3000, "40.71, -74.01"],
])("coordinates with accuracyMeters %s read %s", (accuracyMeters, expected) => {
  expect(formatFixCoordinates({ coordinates, accuracyMeters })).toBe(expected);
});
