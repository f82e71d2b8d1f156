import type { Page } from "@playwright/test";

import { pressButton } from "./support/checkSteps";
import { openPlant } from "./support/journalSteps";
import {
  openBackupScreen,
  openMainTab,
  readRecoveryCode,
  submitRecoveryCode,
  waitUntilSynced,
} from "./support/settingsSteps";
import { expect, twoPhoneTest as test } from "./support/test";

test.beforeEach(async ({ page, launchApp }) => {
  await launchApp({ garden: [{ name: "Basil" }] });
  await waitUntilSynced(page);
});

/** An inactive tab can hold the same notice, and a role locator ignores it. */
function getNotice(page: Page, name: string) {
  return page.getByRole("heading", { name });
}

function getLocationSwitch(page: Page) {
  return page.getByRole("switch", { name: /^Back up exact locations/ });
}

async function syncNow(page: Page) {
  await openMainTab(page, "Settings");
  const pull = page.waitForResponse("**/sync/changes?*");
  await pressButton(page, "Sync now");
  await pull;
  await expect(page.getByRole("button", { name: "Sync now" })).toBeEnabled();
}

async function checkBasil(page: Page) {
  await openMainTab(page, "Garden");
  await openPlant(page, "Basil");
  for (const name of ["Start check", "All three look healthy"]) await pressButton(page, name);
  await page.getByText(/^Near Skagen/).waitFor();
  await pressButton(page, "Save");
  await page.getByRole("heading", { name: "Review check" }).waitFor({ state: "hidden" });
  await pressButton(page, "Back");
}

async function restoreJournal(page: Page, code: string) {
  await pressButton(page, "I have a recovery code");
  await submitRecoveryCode(page, code);
  await pressButton(page, "Go to my garden");
}

/** Gives `targetPage` the credentials of `sourcePage`, so that it launches with the same journal. */
async function copyCredentials(sourcePage: Page, targetPage: Page) {
  const key = "secureStore:credentials";
  const value = await sourcePage.evaluate((key) => localStorage.getItem(key) ?? "", key);
  await targetPage.addInitScript((item) => localStorage.setItem(item.key, item.value), {
    key,
    value,
  });
}

test("a check saved offline brings back the plant that the other phone deleted", async ({
  page,
  secondPage,
  launchApp,
}) => {
  await copyCredentials(page, secondPage);
  await launchApp({}, secondPage);
  await page.context().setOffline(true);
  await checkBasil(page);
  await openPlant(secondPage, "Basil");
  await pressButton(secondPage, "Edit plant");
  await pressButton(secondPage, "Delete plant");
  await pressButton(secondPage, "Delete");
  await syncNow(secondPage);

  await page.context().setOffline(false);
  await syncNow(page);
  await syncNow(secondPage);

  for (const phone of [page, secondPage]) {
    await openMainTab(phone, "Garden");
    await expect(getNotice(phone, "Basil is back")).toBeVisible();
    await expect(phone.getByRole("button", { name: /^Basil, Healthy/ })).toBeVisible();
  }
});

test.describe("while the database is read-only", () => {
  test.beforeEach(({ database }) => database.setReadOnly(true));
  test.afterEach(({ database }) => database.setReadOnly(false));

  test("a restart does not pass for a successful sync", async ({ page }) => {
    const readSettings = () => page.evaluate(() => localStorage.getItem("settings"));
    await checkBasil(page);
    await openMainTab(page, "Settings");
    await expect(page.getByText("The server had a problem")).toBeVisible();
    const settings = await readSettings();

    await page.reload();
    await openMainTab(page, "Settings");

    await expect(page.getByText(/^Next try at/)).toBeVisible();
    await expect(page.getByText("The server had a problem")).toBeVisible();
    // The screen shows lastSyncAt to the minute only.
    expect(await readSettings()).toBe(settings);
  });
});

test("a phone with its own plants asks before it joins the journal", async ({
  page,
  secondPage,
  launchApp,
  database,
}) => {
  await launchApp({ garden: [{ name: "Mint" }] }, secondPage);
  await openBackupScreen(secondPage);
  await pressButton(secondPage, "Enter a recovery code");

  await submitRecoveryCode(secondPage, (await readRecoveryCode(page)).toLowerCase());
  await pressButton(secondPage, "Merge and restore");

  await expect(secondPage.getByText("It has 1 plant, 0 checks and 0 notes.")).toBeVisible();
  await pressButton(secondPage, "Go to my garden");
  await expect(secondPage.getByRole("button", { name: /^Basil/ })).toBeVisible();
  await expect(secondPage.getByRole("button", { name: /^Mint/ })).toBeVisible();
  await expect
    .poll(() => database.selectRows("SELECT count(*) FROM plants GROUP BY device_id"))
    .toEqual([{ count: 2 }]);
});

test("locations that one phone backed up are removed from the other, for both", async ({
  page,
  secondPage,
  launchApp,
  database,
}) => {
  const countLocations = () => database.selectRows("SELECT count(lat) FROM checks");
  await checkBasil(page);
  await waitUntilSynced(page);
  await getLocationSwitch(page).click();
  await expect.poll(countLocations).toEqual([{ count: 1 }]);
  await launchApp({}, secondPage);
  await restoreJournal(secondPage, await readRecoveryCode(page));

  await pressButton(secondPage, "Remove them");
  await pressButton(secondPage, "Remove locations");
  await expect.poll(countLocations).toEqual([{ count: 0 }]);
  await syncNow(page);

  await expect(getLocationSwitch(page)).not.toBeChecked();
  await expect(getNotice(page, "Location backup is now off")).toBeVisible();
  expect(await countLocations()).toEqual([{ count: 0 }]);
});
