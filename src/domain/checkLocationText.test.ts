import { describeCheckLocation } from "./checkLocationText";

const LOCATION = { coordinates: { lat: 40.7128, lon: -74.006 }, geohash: "dr5regw" };

test("a precise fix shows its town, geohash, coordinates and accuracy", () => {
  expect(describeCheckLocation({ ...LOCATION, accuracyMeters: 8 }, "Hoboken", "km")).toEqual({
    title: "Near Hoboken",
    subtitle: "Geohash dr5regw\n40.71280, -74.00600 · within 8\u00A0m",
  });
});

test("an approximate fix says so, with a shorter geohash and fewer digits", () => {
  const { subtitle } = describeCheckLocation(
    { ...LOCATION, accuracyMeters: 3000 },
    "Hoboken",
    "km",
  );

  expect(subtitle).toBe("Geohash dr5re\n40.71, -74.01 · approximate, within 3\u00A0km");
});

test("a fix without a stored accuracy says that it is unknown", () => {
  const { subtitle } = describeCheckLocation(
    { ...LOCATION, accuracyMeters: null },
    "Hoboken",
    "km",
  );

  expect(subtitle).toMatch(/ · accuracy unknown$/);
});

test("a fix without a town has its geohash as the title", () => {
  expect(describeCheckLocation({ ...LOCATION, accuracyMeters: 8 }, undefined, "km")).toEqual({
    title: "Geohash dr5regw",
    subtitle: "40.71280, -74.00600 · within 8\u00A0m",
  });
});
