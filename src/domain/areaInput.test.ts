import fc from "fast-check";

import { parseAreaInput } from "./areaInput";

function listReadings(input: string) {
  return parseAreaInput(input).positions.map(({ type, geohash }) => `${type} ${geohash}`);
}

function expectCoordinates(input: string, geohash: string) {
  expect(listReadings(input)[0]).toBe(`coordinates ${geohash}`);
}

test.each([
  ["Denver", "geohash denve"],
  ["Bern", "geohash bern"],
])("%s is searched as a town, and also offered as %s", (input, expectedReading) => {
  expect(parseAreaInput(input).townQuery).toBe(input);
  expect(listReadings(input)).toEqual([expectedReading]);
});

test.each(["São Paulo", "St. Louis", "Paris, Texas", "Latina", "South West", "Be", "Biel/Bienne"])(
  "%s is searched as a town only",
  (input) => {
    expect(parseAreaInput(input)).toEqual({ townQuery: input, positions: [], message: null });
  },
);

test("a blank text has no reading and no message", () => {
  expect(parseAreaInput(" \n")).toEqual({ townQuery: "", positions: [], message: null });
});

test.each([
  "80202",
  "80202-1234",
  "3011",
  "114 55",
  "100-0001",
  "00-950",
  "CH-3011",
  "SW1A 1AA",
  "ox52ab",
  "OX5",
  "K1A 0B1",
  "1012 AB",
])("the postcode %s is said to be unusable", (input) => {
  expect(parseAreaInput(input)).toMatchObject({
    townQuery: "",
    message: "Postcodes can't be looked up. Search by the name of the town.",
  });
});

test.each([
  ["3011 Bern", "Bern"],
  ["Denver, CO 80202", "Denver, CO"],
  ["Kidlington OX5 2AB", "Kidlington"],
])("the address %s is searched as %s", (input, expectedQuery) => {
  expect(parseAreaInput(input).townQuery).toBe(expectedQuery);
});

test("two bare numbers are offered as coordinates and as a geohash", () => {
  expect(listReadings("57 10")).toEqual(["coordinates u4ph7", "geohash 5710"]);
});

test.each([
  ["u4p", "u4p"],
  [" U4 PR\n", "u4pr"],
  ["u4pruydqqvj", "u4pru"],
  ["ｕ４ｐｒ", "u4pr"],
  ["\u200eu4pr\u00a0", "u4pr"],
  ["9n5e", "9n5e"],
  ["s00", "s00"],
])("the geohash %j becomes %s", (input, geohash) => {
  expect(listReadings(input).at(-1)).toBe(`geohash ${geohash}`);
});

test.each([
  "57.64911, 10.40744",
  "57.64911,10.40744",
  "57.64911 10.40744",
  "57.64911\t10.40744",
  "57.64911; 10.40744",
  "57.64911 / 10.40744",
  "(57.64911, 10.40744)",
  "+57.64911, +10.40744.",
  "57,64911 10,40744",
  "57,64911, 10,40744",
  "57,64911;10,40744",
  "57,64911,10,40744",
  "(57,6491100, 10,4074400)",
  "57.64911，10.40744",
  "57.64911° 10.40744°",
  "57.64911° N, 10.40744° E",
  "57,64911° N, 10,40744° E",
  "57.64911n10.40744e",
  "N57.64911 E10.40744",
  "10.40744 E, 57.64911 N",
  "N 57° 38.947' E 010° 24.446'",
  `57°38'56.8"N 10°24'26.8"E`,
  `57°38'56,8"N 10°24'26,8"E`,
  "57° 38′ 57″ N, 10° 24′ 27″ E",
  "57º38’57”N 10º24’27”E",
  "57°38'57''N 10°24'27''E",
  `57° 38' 57" 10° 24' 27"`,
  "57 38 57 N 10 24 27 E",
  "57:38:57N 10:24:27E",
  "57.64911 degrees north, 10.40744 degrees east",
  `57 deg 38' 57" N, 10 deg 24' 27" E`,
  "Lat: 57.64911, Lng: 10.40744",
])("%j is reduced to u4pru", (input) => expectCoordinates(input, "u4pru"));

test.each([
  "-34.6037, -58.3816",
  "−34.6037 −58.3816",
  "–34,6037; –58,3816",
  "-34,6037,-58,3816",
  "34.6037 South, 58.3816 West",
  "34.6037 S 58.3816 W",
  `34°36'13"S 58°22'54"W`,
  `-34°36'13" -58°22'54"`,
])("%j is south and west", (input) => expectCoordinates(input, "69y7p"));

test.each([
  ["57, 10", "u4ph7"],
  ["57N 10E", "u4ph7"],
  ["90, 180", "zzzzz"],
  ["-90, -180", "00000"],
])("the whole degrees %j become %s", expectCoordinates);

test.each([
  ["57.64911", "reads as one number"],
  ["57,10", "reads as one number"],
  ["57,6,10", "which comma"],
  ["57.6, 10.4, 12.0", "Couldn't read"],
  ["57.6° 30' N 10° E", "Couldn't read"],
  ["[10.40744, 57.64911]", "Couldn't read"],
  ["151.2, -33.8", "latitude must be between"],
  ["57.6, 180.1", "longitude must be between"],
  ["-33.8 S, 151.2 E", "not both"],
  ["57.6 N, 10.4 S", "the other E or W"],
  ["57°61'N 10°24'E", "under 60"],
  ["https://maps.app.goo.gl/Ab12Cd34", "Type the name of the town"],
  ["https://www.google.com/maps/place/Eiffel+Tower/@51.5,-0.12,9z", "can't read links"],
  [`https://maps.apple.com/?q=${"x".repeat(500)}`, "can't read links"],
  ["My plot maps.google.com/?q=57.64911,10.40744", "can't read links"],
  ["geo:57.64911,10.40744", "can't read links"],
  ["Київ", "Latin letters"],
  ["東京", "Latin letters"],
  ["u".repeat(201), "too long"],
])("%j is refused with %j", (input, cause) => {
  const { message, ...readings } = parseAreaInput(input);

  expect(message).toContain(cause);
  expect(readings).toEqual({ townQuery: "", positions: [] });
});

test("every position of any input has a geohash of 3 to 5 characters", () => {
  const unit = fc.constantFrom(..."0159NSEWu.,;-+°'\" ()%/");
  fc.assert(
    fc.property(fc.string({ unit }), (input) =>
      parseAreaInput(input).positions.every(({ geohash }) =>
        /^[0-9b-hjkmnp-z]{3,5}$/.test(geohash),
      ),
    ),
    { numRuns: 2000 },
  );
});
