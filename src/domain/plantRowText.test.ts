import { buildCheckedPlant, TODAY } from "@test/gardenPlants";

import { describePlantRow } from "./plantRowText";
import { Severity } from "./severity";

test.each([
  [{ species: "Genovese" }, "yesterday"],
  [{ latestNote: "Sprayed copper" }, "Checked yesterday"],
])("beside %j, the date of the latest check reads %s", (fields, expectedText) => {
  const plant = buildCheckedPlant("Basil", Severity.Healthy, 19, fields);
  expect(describePlantRow({ plant }, TODAY).dateText).toBe(expectedText);
});
