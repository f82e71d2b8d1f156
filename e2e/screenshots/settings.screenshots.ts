import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { formatRecoveryCode } from "@/domain/recoveryCode";
import type { PlantSeed } from "@dev/demo/plantSeed";
import type { FakeServer } from "@dev/fake-server/startFakeServer";

import { pressButton } from "../support/checkSteps";
import { openPlant } from "../support/journalSteps";
import { expect, test } from "../support/screenshotTest";
import {
  eraseAllData,
  openBackupScreen,
  openMainTab,
  readRecoveryCode,
  submitRecoveryCode,
  waitUntilSynced,
} from "../support/settingsSteps";

const LONG_NAME = "Grandmother's extraordinarily hardy heirloom climbing beans";

function createPlantSeed(name: string, checkCount: number): PlantSeed {
  return {
    name,
    checks: Array.from({ length: checkCount }, (_, daysAgo) => ({ daysAgo, leaves: [0, 1, 0] })),
  };
}

/** Stores another phone's journal, with exact locations, and returns its recovery code. */
function storeJournal({ api }: FakeServer, checkCount: number): string {
  const [deviceId, plantId] = [randomUUID(), randomUUID()];
  const { accessToken } = api.devices.registerDevice(deviceId);
  const { journal } = api.devices.authenticateToken(accessToken);
  const time = new Date().toISOString();
  const fields = { createdAt: time, checkedAt: time, updatedAt: time, deletedAt: null };
  journal.putPlant({ ...fields, id: plantId, name: "Basil", species: null, locationLabel: null });
  const result = { leaf1: 0, leaf2: 0, leaf3: 0, status: 0, confidence: 1, note: null } as const;
  for (let index = 0; index < checkCount; index++) {
    journal.putCheck({ ...fields, ...result, id: randomUUID(), plantId, lat: 57.6, lon: 10.4 });
  }
  return formatRecoveryCode(deviceId);
}

function stallRequests(page: Page, url: string) {
  return page.route(url, () => {});
}

test("settings", async ({ page, launchApp, capture }) => {
  await launchApp({ garden: [createPlantSeed("Basil", 1)] });
  await waitUntilSynced(page);
  await capture("settings-synced");

  await page.getByRole("button", { name: /^Appearance/ }).click();
  await capture("settings-appearance");
  await pressButton(page, "Close");

  await pressButton(page, "About and disclaimer");
  await capture("settings-about");
  await page.getByRole("button", { name: /^Font licence/ }).click();
  await capture("settings-font-license");
});

test("erase", async ({ page, context, launchApp, capture }) => {
  await launchApp({ garden: [createPlantSeed("Basil", 1)] });
  await waitUntilSynced(page);
  await pressButton(page, "Erase all data");
  await capture("settings-erase");
  await pressButton(page, "Cancel");

  await context.setOffline(true);
  await eraseAllData(page);
  await expect(page.getByText("Erasing needs a connection.")).toBeVisible();
  await capture("settings-erase-offline");
});

test("pending changes and recovery code", async ({ page, fakeServer, launchApp, capture }) => {
  fakeServer.setFaults({ status: 503 });
  await launchApp({ garden: [createPlantSeed("Basil", 3)] });
  await openMainTab(page, "Settings");
  await expect(page.getByText("The server had a problem")).toBeVisible();
  await capture("settings-pending");

  await openBackupScreen(page);
  await page.getByRole("button", { name: /^Recovery code/ }).click();
  await capture("recovery-code-hidden");

  fakeServer.setFaults({});
  await pressButton(page, "Sync now");
  await pressButton(page, "Show code");
  await expect(page.getByText("Sync before you switch phones")).toBeHidden();
  await capture("recovery-code-shown");
});

test("failed changes", async ({ page, launchApp, capture }) => {
  await page.route(/\/(checks|care-notes)\//, (route) =>
    route.fulfill({ status: 422, json: { detail: "injected fault" } }),
  );
  const basil = { ...createPlantSeed("Basil", 1), careNotes: [{ daysAgo: 1, text: "Fed" }] };
  await launchApp({ garden: [basil, createPlantSeed(LONG_NAME, 2)] });
  await openMainTab(page, "Settings");
  await expect(page.getByText("4 changes failed")).toBeVisible();
  await capture("settings-failures");
});

test("long upload", async ({ page, launchApp, capture }) => {
  await stallRequests(page, "**/sync/batch");
  await page.route("**/sync/batch", (route) => route.continue(), { times: 1 });
  await launchApp({
    garden: Array.from({ length: 24 }, (_, index) => createPlantSeed(`Bed ${index + 1}`, 1)),
  });
  await openMainTab(page, "Settings");
  await expect(page.getByText("Sent 24 of 48 changes")).toBeVisible();
  await capture("settings-progress");
});

test("restore", async ({ page, fakeServer, launchApp, capture }) => {
  const code = storeJournal(fakeServer, 40);
  await launchApp();
  await pressButton(page, "I have a recovery code");
  await capture("restore-empty");

  await submitRecoveryCode(page, formatRecoveryCode(randomUUID()));
  await expect(page.getByText("No journal has this code.")).toBeVisible();
  await capture("restore-unknown-code");

  await submitRecoveryCode(page, code);
  await expect(page.getByText("Your journal is back")).toBeVisible();
  await capture("restore-done");

  await pressButton(page, "Go to my garden");
  await openMainTab(page, "Settings");
  await expect(page.getByText("Off, but the server has some")).toBeVisible();
  await capture("settings-restored-locations");

  fakeServer.setFaults({ status: 503 });
  await pressButton(page, "Remove them");
  await capture("settings-remove-locations");
  await pressButton(page, "Remove locations");
  await expect(page.getByText("Removing… The server had a problem")).toBeVisible();
  await capture("settings-removing-locations");
});

test("interrupted restore", async ({ page, fakeServer, launchApp, capture }) => {
  const code = storeJournal(fakeServer, 600);
  await stallRequests(page, "**/sync/changes?cursor=500*");
  await launchApp();
  await pressButton(page, "I have a recovery code");
  await submitRecoveryCode(page, code);
  await expect(page.getByRole("heading", { name: "Bringing your journal back" })).toBeVisible();
  await capture("restore-progress");

  const getTitle = () => page.getByRole("heading", { name: "Restore not finished" });
  await page.route("**/sync/changes?cursor=500*", (route) => route.abort());
  await expect(getTitle()).toBeVisible({ timeout: 30_000 });
  await capture("restore-interrupted");

  await pressButton(page, "Go to my garden");
  await capture("garden-unfinished-restore");
  await openMainTab(page, "Settings");
  await capture("settings-unfinished-restore");
});

test("merge", async ({ page, fakeServer, launchApp, capture }) => {
  await launchApp({ garden: [createPlantSeed("Mint", 3)] });
  await waitUntilSynced(page);
  await openBackupScreen(page);
  await pressButton(page, "Enter a recovery code");
  await submitRecoveryCode(page, storeJournal(fakeServer, 1));
  await expect(page.getByText("Merge the two journals?")).toBeVisible();
  await capture("restore-merge");
});

test("erase with an unknown result", async ({ page, launchApp, capture }) => {
  await launchApp({ garden: [createPlantSeed("Basil", 1)] });
  await waitUntilSynced(page);
  await stallRequests(page, "**/auth/device");
  await eraseAllData(page);
  await expect(page.getByText("Erasing your data")).toBeVisible();
  await capture("settings-erasing");

  await page.reload();
  await openMainTab(page, "Settings");
  await expect(page.getByText("Sync is paused").last()).toBeVisible();
  await capture("settings-erase-unknown");
});

test("another phone's changes", async ({ page, context, browser, launchApp, capture }) => {
  const basil = { ...createPlantSeed("Basil", 1), careNotes: [{ daysAgo: 1, text: "Sprayed" }] };
  await launchApp({ garden: [basil] });
  await waitUntilSynced(page);
  const otherPage = await browser.newPage();
  await launchApp({}, otherPage);
  await pressButton(otherPage, "I have a recovery code");
  await submitRecoveryCode(otherPage, await readRecoveryCode(page));
  await pressButton(otherPage, "Go to my garden");

  await context.setOffline(true);
  await openMainTab(page, "Garden");
  await openPlant(page, "Basil");
  await page.getByRole("tab", { name: "Care plan" }).click();
  await page.getByRole("button", { name: /^Edit note/ }).click();
  await page.getByRole("textbox").fill("Sprayed with soap, under the leaves too");
  await pressButton(page, "Save");
  await pressButton(page, "Back");
  await openPlant(otherPage, "Basil");
  for (const name of ["Edit plant", "Delete plant", "Delete"]) await pressButton(otherPage, name);
  await waitUntilSynced(otherPage);
  await otherPage.close();

  await context.setOffline(false);
  await expect(page.getByText("Basil is back")).toBeVisible();
  await capture("garden-plant-revived");

  await openPlant(page, "Basil");
  await page.getByRole("tab", { name: "Care plan" }).click();
  await page.getByRole("button", { name: /^Edit note: Kept/ }).scrollIntoViewIfNeeded();
  await capture("care-note-conflict");
});

test("lost credentials", async ({ page, launchApp, capture }) => {
  await launchApp({ garden: [createPlantSeed("Basil", 1)] });
  await waitUntilSynced(page);
  await page.evaluate(() => {
    const keys = Object.keys(localStorage).filter((key) => key.endsWith("credentials"));
    keys.forEach((key) => localStorage.removeItem(key));
  });
  await page.reload();
  await expect(page.getByText("This phone has a new recovery code")).toBeVisible();
  await capture("garden-credentials-lost");
});
