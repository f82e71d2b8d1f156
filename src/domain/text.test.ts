import {
  getInitial,
  splitEnding,
  cleanMultilineText,
  cleanSingleLineText,
  countCharacters,
  formatCount,
} from "./text";

test("an emoji outside the basic plane counts as one character", () => {
  expect(countCharacters("🌿🌿")).toBe(2);
});

test.each([
  ["Windows line breaks", "a\r\nb\rc", "a\nb\nc"],
  ["control characters", "a\u0000b\u001bc", "abc"],
  ["half of an emoji", "Basil \ud83c", "Basil"],
  ["only spaces", " \u00a0\n ", ""],
  ["only zero-width characters", "\u200b\u200d", ""],
  ["joined emoji", "👩‍🌾", "👩‍🌾"],
  ["other scripts and quotes", `Húng quế "罗勒" ريحان`, `Húng quế "罗勒" ريحان`],
])("multiline text with %s is cleaned", (_description, input, expected) => {
  expect(cleanMultilineText(input)).toBe(expected);
});

test("pasted line breaks become spaces in a single line", () => {
  expect(cleanSingleLineText("  Roma\r\n\ttomato ")).toBe("Roma tomato");
});

test.each([
  [0, "0 plants"],
  [1, "1 plant"],
  [2, "2 plants"],
])("a count of %d is formatted as %s", (count, expected) => {
  expect(formatCount(count, "plant")).toBe(expected);
});

test.each([
  ["épinard", "É"],
  ["'New Dawn'", "N"],
  ["🍅", "🍅"],
])("the initial of %s is %s", (text, expected) => {
  expect(getInitial(text)).toBe(expected);
});

test.each([
  ["Cherry tomato Sungold 12", " 12"],
  ["Cherry tomato Sungold #2", " Sungold #2"],
  ["Stangenbohnenkreuzung", "euzung"],
])("the ending of %s is %j", (text, expected) => {
  expect(splitEnding(text)[1]).toBe(expected);
});
