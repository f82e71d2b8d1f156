import { createSearch } from "./search";

function matchesQuery(text: string, query: string) {
  return createSearch([text], String)(query).length === 1;
}

test.each([
  ["Jalapeño", "JALAPENO"],
  ["Jalapeno", "jalapeño"],
  ["Đậu bắp", "dau bap"],
  ["Rødkål", "rodkal"],
  ["Süßkartoffel", "susskartoffel"],
  ["Томат", "томат"],
  ["Rosa 'New Dawn'", "‘new dawn’"],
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
