import type { Page } from "@playwright/test";

import type { PlantSeed } from "@dev/demo/plantSeed";

import { pressButton, runCheck } from "./support/checkSteps";
import { openPlant } from "./support/journalSteps";
import { eraseAllData, openMainTab, waitUntilSynced } from "./support/settingsSteps";
import { expect, test } from "./support/test";

const BASIL: PlantSeed = { name: "Basil" };

function getCheckRows(page: Page) {
  return page.getByRole("button", { name: /confidence/ });
}

test("acceptance 7: two checks saved offline are Pending, then Synced within a minute", async ({
  page,
  context,
  launchApp,
  database,
}) => {
  await launchApp({ garden: [BASIL] });
  await openPlant(page, "Basil");
  await context.setOffline(true);
  await runCheck(page, ["Healthy", "Healthy", "Watch"]);
  await runCheck(page, ["Healthy", "Treat", "Watch"]);
  await expect(getCheckRows(page)).toContainText(["Pending", "Pending"]);

  await context.setOffline(false);

  await expect(getCheckRows(page)).toContainText(["Synced", "Synced"], { timeout: 60_000 });
  expect(await database.selectRows("SELECT status FROM checks ORDER BY checked_at")).toEqual([
    { status: 1 },
    { status: 2 },
  ]);
});

test("acceptance 9: a deleted plant leaves the list, and its remote records carry deletedAt", async ({
  page,
  launchApp,
  database,
}) => {
  const countRecords = () =>
    database.selectRows(`
      SELECT count(*) AS total, count(deleted_at) AS deleted
      FROM (SELECT deleted_at FROM plants UNION ALL SELECT deleted_at FROM checks) records`);
  await launchApp({
    garden: [{ ...BASIL, checks: [1, 2, 3].map((daysAgo) => ({ daysAgo, leaves: [0, 0, 0] })) }],
  });
  await expect.poll(countRecords).toEqual([{ total: 4, deleted: 0 }]);

  await openPlant(page, "Basil");
  await pressButton(page, "Edit plant");
  await pressButton(page, "Delete plant");
  await pressButton(page, "Delete");

  await expect(page.getByText("No plants yet")).toBeVisible();
  await expect.poll(countRecords).toEqual([{ total: 4, deleted: 4 }]);
});

test("acceptance 12: a check is Failed after 5 attempts, and Retry re-queues it", async ({
  page,
  launchApp,
  database,
}) => {
  let attemptCount = 0;
  await page.clock.install();
  await page.route("**/checks/*", (route) => {
    attemptCount += 1;
    return route.fulfill({ status: 500, json: { detail: "injected fault" } });
  });
  await launchApp({ garden: [BASIL] });
  await openPlant(page, "Basil");
  await runCheck(page, ["Watch", "Watch", "Watch"]);

  for (const [index, backoff] of ["00:30", "02:00", "10:00", "30:00"].entries()) {
    await expect.poll(() => attemptCount).toBe(index + 1);
    await expect(getCheckRows(page)).toContainText("Pending");
    // The next timer starts when the run ends, which only the Settings tab shows.
    await pressButton(page, "Back");
    await openMainTab(page, "Settings");
    await expect(page.getByRole("button", { name: "Sync now" })).toBeEnabled();
    await openMainTab(page, "Garden");
    await openPlant(page, "Basil");
    await page.clock.fastForward(backoff);
  }
  await expect(getCheckRows(page)).toContainText("Failed");
  expect(attemptCount).toBe(5);

  await page.unrouteAll();
  await page.getByRole("button", { name: /^Retry/ }).click();

  await expect(getCheckRows(page)).toContainText("Synced");
  expect(await database.selectRows("SELECT status FROM checks")).toEqual([{ status: 1 }]);
});

test("Erase all data empties the server, and the garden stays empty after a restart", async ({
  page,
  launchApp,
  database,
}) => {
  await launchApp({
    garden: [
      {
        ...BASIL,
        checks: [{ daysAgo: 1, leaves: [0, 0, 0] }],
        careNotes: [{ daysAgo: 1, text: "Fed" }],
      },
    ],
  });
  await waitUntilSynced(page);

  await eraseAllData(page);

  await expect(page.getByText("No plants yet")).toBeVisible();
  expect(
    await database.selectRows(
      "SELECT id FROM plants UNION SELECT id FROM checks UNION SELECT id FROM care_notes",
    ),
  ).toEqual([]);
  await page.reload();
  await expect(page.getByText("No plants yet")).toBeVisible();
});
