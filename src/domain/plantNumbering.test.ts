import { parsePlantCount } from "./plantForm";
import { listNewPlantNames } from "./plantNumbering";

test.each([
  ["start at 1", "Tomato", [], ["Tomato 1", "Tomato 2"]],
  ["follow the highest number", "Tomato", ["Tomato 10", "Tomato 2"], ["Tomato 11", "Tomato 12"]],
  ["follow a name in another case", " tomato ", ["TOMATO 3"], ["tomato 4", "tomato 5"]],
  ["ignore a longer name", "Tomato", ["Cherry tomato 3"], ["Tomato 1", "Tomato 2"]],
  ["start at a typed number", "Tomato 7", [], ["Tomato 7", "Tomato 8"]],
  ["skip a typed number that exists", "Tomato 1", ["Tomato 1"], ["Tomato 2", "Tomato 3"]],
  ["start at a number without a space", "Tomato7", [], ["Tomato 7", "Tomato 8"]],
  ["start at a number after #", "Tomato #7", [], ["Tomato 7", "Tomato 8"]],
  ["follow a number without a space", "Tomato", ["Tomato3"], ["Tomato 4", "Tomato 5"]],
  ["do not follow a year", "Tomato", ["Tomato 2026"], ["Tomato 1", "Tomato 2"]],
  ["keep a variety's code", "Sungold F1", [], ["Sungold F1 1", "Sungold F1 2"]],
  ["keep a variety's number", "Sweet 100", [], ["Sweet 100 1", "Sweet 100 2"]],
])("two new names %s", (_rule, typedName, existingNames, expectedNames) => {
  expect(listNewPlantNames(typedName, 2, existingNames)).toEqual(expectedNames);
});

test("one new plant is not numbered", () => {
  expect(listNewPlantNames("Tomato", 1, ["Tomato 1"])).toEqual(["Tomato"]);
});

test.each([
  [" 06 ", 6],
  ["５０", 50],
  ["51", null],
  ["0", null],
  ["2.5", null],
  ["", null],
])("the count %j is %s", (text, expected) => {
  expect(parsePlantCount(text)).toBe(expected);
});
