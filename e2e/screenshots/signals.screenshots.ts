import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { getCellGrid } from "@/domain/cells";
import { Severity } from "@/domain/severity";
import { formatUtcDay } from "@/domain/signal";
import { addDemoSignals } from "@dev/fake-server/demoSignals";
import type { FakeServer } from "@dev/fake-server/startFakeServer";

import { pressButton } from "../support/checkSteps";
import { expect, test } from "../support/screenshotTest";
import { enterArea, openSignals } from "../support/signalSteps";

function addSignals({ api }: FakeServer, geohash5: string, status: Severity, count: number) {
  for (let index = 0; index < count; index += 1) {
    api.signals.addSignal({ id: randomUUID(), geohash5, status, day: formatUtcDay(Date.now()) });
  }
}

function expectText(page: Page, text: string) {
  return expect(page.getByText(text).first()).toBeVisible();
}

test("regions, a cell and the consent sheet", async ({ page, launchApp, fakeServer, capture }) => {
  addDemoSignals(fakeServer.api);
  await launchApp();
  await openSignals(page);
  await expectText(page, "Last 30 days · live");
  await capture("signals-list");

  await page.getByRole("button", { name: /^6 km north-east/ }).click();
  await capture("signals-cell");
  await pressButton(page, "Close");

  await page.getByRole("button", { name: /^Help gardeners/ }).click();
  await capture("signals-consent");
  await pressButton(page, "Not now");

  await page.mouse.move(190, 400);
  await page.mouse.wheel(0, 560);
  await capture("signals-groups");
});

test("failures with a cache", async ({ page, context, launchApp, fakeServer, capture }) => {
  addDemoSignals(fakeServer.api);
  await launchApp();
  await openSignals(page);
  await expectText(page, "Last 30 days · live");

  await context.setOffline(true);
  await expectText(page, "Last updated today");
  await capture("signals-offline-cached");

  fakeServer.setFaults({ status: 500 });
  await context.setOffline(false);
  await expectText(page, "Couldn't load signals");
  await capture("signals-error-cached");
});

test("states without regions", async ({ page, context, launchApp, fakeServer, capture }) => {
  await launchApp();
  await openSignals(page);
  await expectText(page, "No signals nearby");
  await capture("signals-empty");

  fakeServer.setFaults({ status: 500 });
  await pressButton(page, "Choose an area");
  await enterArea(page, "gcpvj");
  await expectText(page, "Couldn't load signals");
  await capture("signals-error");

  fakeServer.setFaults({ delayMs: 60_000 });
  await pressButton(page, "Retry");
  await expect(page.getByRole("progressbar", { name: "Loading signals" })).toBeVisible();
  await capture("signals-loading");

  await context.setOffline(true);
  await expectText(page, "No saved signals");
  await capture("signals-offline");
});

test("summaries and typed areas", async ({ page, launchApp, fakeServer, capture }) => {
  addSignals(fakeServer, "u4prs", Severity.Critical, 2);
  addSignals(fakeServer, "u4r2j", Severity.Healthy, 1);
  addSignals(fakeServer, "upbpg", Severity.Healthy, 4);
  const cityCells = getCellGrid("dr5ru", 9, 15).flat();
  cityCells.forEach((geohash, index) => {
    addSignals(fakeServer, geohash, Severity.Healthy, (index * 37) % 90);
    addSignals(fakeServer, geohash, Severity.Watch, (index * 11) % 60);
  });
  addSignals(fakeServer, "dr5ru", Severity.Critical, 1240);
  await launchApp({ overrideServices: () => ({ getDistanceUnit: () => "mi" }) });
  await openSignals(page);
  await expectText(page, "Too few signals to tell.");
  await capture("signals-small-groups");

  await pressButton(page, "Choose an area");
  await enterArea(page, "140.75, -73.98");
  await expectText(page, "The latitude must be");
  await capture("signals-area-error");

  await enterArea(page, "40.75, -73.98");
  await expectText(page, "More trouble in the chosen area.");
  await capture("signals-city");

  await pressButton(page, "Choose an area");
  await enterArea(page, "upbpf");
  await expectText(page, "No trouble spots nearby.");
  await capture("signals-pole");
});

test("location not asked, then denied", async ({ page, launchApp, capture }) => {
  await launchApp({
    overrideServices: () => {
      const answers = ["denied", "blocked"] as const;
      let requestCount = 0;
      const request = async () => answers[requestCount++] ?? "blocked";
      return { locationPermission: { getStatus: async () => "undetermined", request } };
    },
  });
  await openSignals(page);
  await expectText(page, "See what is happening nearby");
  await capture("signals-permission");

  await pressButton(page, "Use my location");
  await expectText(page, "Location wasn't allowed");
  await capture("signals-denied");

  await pressButton(page, "Use my location");
  await expectText(page, "Open settings");
  await capture("signals-blocked");
});

test("no fix, then locating", async ({ page, launchApp, capture }) => {
  await launchApp({
    overrideServices: () => {
      const faults = [{ type: "servicesDisabled" }, { type: "noFix" }] as const;
      let requestCount = 0;
      return { findLocation: async () => faults[requestCount++] ?? new Promise(() => {}) };
    },
  });
  await openSignals(page);
  await expectText(page, "Location is switched off");
  await capture("signals-location-off");

  await pressButton(page, "Try again");
  await expectText(page, "Couldn't find your location");
  await capture("signals-no-fix");

  await pressButton(page, "Try again");
  await expectText(page, "Finding your area");
  await capture("signals-locating");
});

test("no fix with a last area", async ({ page, launchApp, fakeServer, capture }) => {
  addDemoSignals(fakeServer.api);
  await launchApp({
    overrideServices: ({ findLocation, keyValueStore }) => ({
      findLocation: async () =>
        (await keyValueStore.getItem("signalsArea")) ? { type: "noFix" } : findLocation(),
    }),
  });
  await openSignals(page);
  await expectText(page, "Last 30 days · live");
  await page.reload();
  await openSignals(page);
  await expectText(page, "Showing your last area.");
  await capture("signals-last-area");
});

test("privacy", async ({ page, launchApp, capture }) => {
  await launchApp();
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^About/ }).click();
  await page.getByRole("button", { name: /^Privacy/ }).click();
  await expectText(page, "Your journal, as a backup");
  await capture("privacy");
});
