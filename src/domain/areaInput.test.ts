import fc from "fast-check";

import { parseAreaInput } from "./areaInput";

function expectGeohash(input: string, geohash: string) {
  expect(parseAreaInput(input)).toEqual({ type: "valid", geohash });
}

test.each([
  ["u4p", "u4p"],
  [" U4 PR\n", "u4pr"],
  ["u4pruydqqvj", "u4pru"],
  ["ｕ４ｐｒ", "u4pr"],
  ["\u200eu4pr\u00a0", "u4pr"],
  ["9n5e", "9n5e"],
  ["s00", "s00"],
])("the area code %j becomes %s", expectGeohash);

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
  "Lat: 57.64911, Lng: 10.40744",
  "geo:57.64911,10.40744",
  "geo:57.64911,10.40744,12;u=35",
  "geo:0,0?q=57.64911,10.40744(Garden)",
  "https://www.google.com/maps/@57.64911,10.40744,15z",
  "https://www.google.com/maps/place/Mile/@50.1,8.2,9z/data=!4m6!3d57.64911!4d10.40744",
  "https://www.google.com/maps/search/57.64911,+10.40744?entry=tts",
  "https://www.google.com/maps/search/?api=1&query=57.64911%2C10.40744",
  "My plot maps.google.com/?q=57.64911,10.40744 %E0%A4%A",
  "https://maps.apple.com/?ll=57.64911,10.40744&q=Dropped%20Pin",
  "https://maps.apple.com/place?coordinate=57.64911,10.40744&name=Plot",
  "https://www.openstreetmap.org/#map=15/57.64911/10.40744",
  "https://www.openstreetmap.org/?mlat=57.64911&mlon=10.40744#map=5/50.1/8.2",
  "https://www.bing.com/maps?cp=57.64911~10.40744&lvl=11",
])("%j is reduced to u4pru", (input) => expectGeohash(input, "u4pru"));

test.each([
  "-34.6037, -58.3816",
  "−34.6037 −58.3816",
  "–34,6037; –58,3816",
  "-34,6037,-58,3816",
  "34.6037 S 58.3816 W",
  `34°36'13"S 58°22'54"W`,
  `-34°36'13" -58°22'54"`,
  "https://www.google.com/maps/@-34.6037,-58.3816,12z",
])("%j is south and west", (input) => expectGeohash(input, "69y7p"));

test.each([
  ["57, 10", "u4ph7"],
  ["57N 10E", "u4ph7"],
  ["90, 180", "zzzzz"],
  ["-90, -180", "00000"],
])("the whole degrees %j become %s", expectGeohash);

test.each([
  ["  ", "Enter an area code"],
  ["u4", "Too short"],
  ["u4pa", "never contain “a”"],
  ["U4PRUO", "never contain “o”"],
  ["u4p🌱", "never contain “🌱”"],
  ["57 10", "could be an area code or coordinates"],
  ["57.64911", "reads as one number"],
  ["57,10", "reads as one number"],
  ["57,6,10", "which comma"],
  ["57.6, 10.4, 12.0", "Couldn't read"],
  ["57.6° 30' N 10° E", "Couldn't read"],
  ["[10.40744, 57.64911]", "Couldn't read"],
  ["151.2, -33.8", "latitude must be between"],
  ["57.6, 180.1", "longitude must be between"],
  ["geo:95,10", "latitude must be between"],
  ["-33.8 S, 151.2 E", "not both"],
  ["57.6 N, 10.4 S", "the other E or W"],
  ["57°61'N 10°24'E", "under 60"],
  ["https://maps.app.goo.gl/Ab12Cd34", "no coordinates"],
  ["geo:0,0?q=Skagen", "no coordinates"],
  ["https://yandex.com/maps/?ll=10.40744%2C57.64911", "links from this site"],
])("%j is refused with %j", (input, cause) => {
  const result = parseAreaInput(input);

  expect(result.type === "invalid" && result.message).toContain(cause);
});

test("no input yields anything but a message or a geohash of 3 to 5 characters", () => {
  const unit = fc.constantFrom(..."0159NSEWu.,;-+°'\" ()%/", "geo:");
  fc.assert(
    fc.property(fc.string({ unit }), (input) => {
      const result = parseAreaInput(input);
      return result.type === "invalid" || /^[0-9b-hjkmnp-z]{3,5}$/.test(result.geohash);
    }),
    { numRuns: 2000 },
  );
});

test("an input over 2,000 characters is refused", () => {
  expect(parseAreaInput("u".repeat(2001))).toEqual({
    type: "invalid",
    message: "This is too long. Paste only the area code, coordinates or link.",
  });
});
