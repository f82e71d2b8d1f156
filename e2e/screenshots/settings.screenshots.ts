import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { formatRecoveryCode } from "@/domain/recoveryCode";
import type { PlantSeed } from "@dev/demo/plantSeed";
import type { FakeServer } from "@dev/fake-server/startFakeServer";

import { pressButton } from "../support/checkSteps";
import { expect, test } from "../support/screenshotTest";
import {
  eraseAllData,
  openMainTab,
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

  await page.getByRole("button", { name: /^Recovery code/ }).click();
  await capture("recovery-code-hidden");

  fakeServer.setFaults({});
  await pressButton(page, "Sync now");
  await pressButton(page, "Show code");
  await expect(page.getByText("Sync before you switch phones")).toBeHidden();
  await capture("recovery-code-shown");
});

test("failed changes", async ({ page, launchApp, capture }) => {
  await page.route(/\/(checks|care-notes)\//, (route) => route.fulfill({ status: 422, json: {} }));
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
  await expect(page.getByText("their backup was turned on")).toBeVisible();
  await capture("settings-restored-locations");
});

test("interrupted restore", async ({ page, fakeServer, launchApp, capture }) => {
  const code = storeJournal(fakeServer, 600);
  await stallRequests(page, "**/sync/changes?cursor=500*");
  await launchApp();
  await pressButton(page, "I have a recovery code");
  await submitRecoveryCode(page, code);
  await expect(page.getByText("Bringing your journal back")).toBeVisible();
  await capture("restore-progress");

  await expect(page.getByText("The rest is on its way")).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText("their backup was turned on")).toBeVisible();
  await capture("restore-interrupted");
});
