import { calculateDirection, calculateDistanceKm, formatDistanceValue } from "./distance";

test.each([
  ["on the equator", { lat: 0, lon: 0 }, { lat: 0, lon: 1 }, 111.2],
  ["at 60° north", { lat: 60, lon: 0 }, { lat: 60, lon: 1 }, 55.6],
  ["at 80° south", { lat: -80, lon: 0 }, { lat: -80, lon: 1 }, 19.3],
  ["across the antimeridian", { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111.2],
  ["across a pole", { lat: 89.5, lon: 0 }, { lat: 89.5, lon: 180 }, 111.2],
])("the distance %s follows the great circle", (_name, origin, target, expectedKm) => {
  expect(calculateDistanceKm(origin, target)).toBeCloseTo(expectedKm, 1);
});

test.each([
  [1, 0, "north"],
  [1, 1, "north-east"],
  [0, 1, "east"],
  [-1, 1, "south-east"],
  [-1, 0, "south"],
  [-1, -0.1, "south"],
  [-1, -1, "south-west"],
  [0, -1, "west"],
  [1, -1, "north-west"],
  [1, -0.1, "north"],
])("(%d, %d) lies %s of the origin", (lat, lon, expectedDirection) => {
  expect(calculateDirection({ lat: 0, lon: 0 }, { lat, lon })).toBe(expectedDirection);
});

test("the direction across the antimeridian takes the short way", () => {
  expect(calculateDirection({ lat: -17, lon: 179.9 }, { lat: -17, lon: -179.9 })).toBe("east");
});

test.each([
  [5.55, "km", "6"],
  [5.55, "mi", "3"],
  [0.42, "km", "0.4"],
  [0.96, "km", "1"],
] as const)("%d km in %s is written %s", (distanceKm, unit, expectedText) => {
  expect(formatDistanceValue(distanceKm, unit)).toBe(expectedText);
});
