import { matchesQuery } from "./search";

test.each([
  ["Jalapeño", "JALAPENO"],
  ["Jalapeno", "jalapeño"],
  ["Đậu bắp", "dau bap"],
  ["Rødkål", "rodkal"],
  ["Süßkartoffel", "susskartoffel"],
  ["Томат", "томат"],
  ["Rosa 'New Dawn'", "‘new dawn’"],
  ["Bed 2", "bed2"],
  ["Bed 02", "Bed-2"],
  ["Bed 2", "ｂｅｄ ２"],
  ["Bed 2", "bed 2. "],
  ["Bed 2", '"Bed #02"'],
  ["Sprayed copper", "copper. "],
  ["St John's wort", "st johns"],
  ["St Johns wort", "St. John’s"],
  ["Chili 🌶", "chili🌶️"],
  ["Basil", "basil\u200b"],
  ["Tomato San Marzano 2", "tomato 2"],
  ["Sweet 100 2", "sweet 2"],
  ["Strawberries", "berries"],
  ["Roma tomato Greenhouse", "  green  roma "],
])("%s matches the query %s", (text, query) => {
  expect(matchesQuery(text, query)).toBe(true);
});

test("a query with one missing word does not match", () => {
  expect(matchesQuery("Roma tomato", "roma basil")).toBe(false);
});

test("pattern characters in a query are literal", () => {
  expect(matchesQuery("Basil", "b.*%")).toBe(false);
});

test.each(["Bed 12", "Bed 20"])("the number 2 does not match %s", (text) => {
  expect(matchesQuery(text, "2")).toBe(false);
});

test("a word that has its own number does not take a later one", () => {
  expect(matchesQuery("Bed 1 row 2", "bed 2")).toBe(false);
});
