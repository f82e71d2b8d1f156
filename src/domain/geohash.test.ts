import { encodeGeohash, getRegionGeohash } from "./geohash";

test("coordinates are encoded at precision 7", () => {
  expect(encodeGeohash({ lat: 57.64911, lon: 10.40744 })).toBe("u4pruyd");
});

test("latitude 0 and longitude 0 are a location", () => {
  expect(encodeGeohash({ lat: 0, lon: 0 })).toBe("7zzzzzz");
});

test.each([
  { lat: NaN, lon: 0 },
  { lat: 0, lon: Infinity },
  { lat: 90.1, lon: 0 },
  { lat: 0, lon: -180.1 },
])("lat $lat and lon $lon are rejected", (coordinates) => {
  expect(() => encodeGeohash(coordinates)).toThrow(RangeError);
});

test("a region geohash has precision 5", () => {
  expect(getRegionGeohash("u4pruyd")).toBe("u4pru");
});
