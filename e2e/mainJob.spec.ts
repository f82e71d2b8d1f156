import { runCheck } from "./support/checkSteps";
import { addPlant } from "./support/gardenSteps";
import { openPlant } from "./support/journalSteps";
import { expect, test } from "./support/test";

const SYNCED_CHECK_NAME = /Treat, Low confidence.*Synced$/;

test.beforeEach(async ({ page, launchApp }) => {
  await launchApp();
  await addPlant(page, "Basil");
  await openPlant(page, "Basil");
  await runCheck(page, ["Healthy", "Treat", "Watch"]);
  await page.getByRole("button", { name: SYNCED_CHECK_NAME }).waitFor();
});

test("the first check of a new plant is in PostgreSQL once it shows Synced", async ({
  database,
}) => {
  const rows = await database.selectRows(
    "SELECT name, leaf1, leaf2, leaf3, status FROM checks JOIN plants ON plants.id = plant_id",
  );

  expect(rows).toEqual([{ name: "Basil", leaf1: 0, leaf2: 2, leaf3: 1, status: 2 }]);
});

test("the first check of a new plant is still in its journal after a restart", async ({ page }) => {
  await page.reload();
  await openPlant(page, "Basil");

  await expect(page.getByRole("button", { name: SYNCED_CHECK_NAME })).toBeVisible();
});
