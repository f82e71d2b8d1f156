import type { Page } from "@playwright/test";
import { millisecondsInDay } from "date-fns/constants";

import { addDemoSignals } from "@dev/fake-server/demoSignals";

import { pressButton, runCheck } from "../support/checkSteps";
import { expect, test } from "../support/screenshotTest";
import { chooseArea, openSignals, searchArea } from "../support/signalSteps";

function expectText(page: Page, text: string) {
  return expect(page.getByText(text).first()).toBeVisible();
}

test("failures with a cache", async ({ page, context, launchApp, fakeServer, capture }) => {
  addDemoSignals(fakeServer.api, "u4pru");
  await page.clock.install();
  await launchApp();
  await openSignals(page);
  await expectText(page, " · live");

  await context.setOffline(true);
  await page.clock.fastForward(2 * millisecondsInDay);
  fakeServer.setFaults({ status: 500 });
  await context.setOffline(false);
  await expectText(page, "Couldn't load signals");
  await capture("signals-error-cached");

  await context.setOffline(true);
  await expectText(page, "Trouble in the week to");
  await capture("signals-offline-cached");
});

test("the socket limit", async ({ page, launchApp, fakeServer, capture }) => {
  addDemoSignals(fakeServer.api, "u4pru");
  await page.routeWebSocket("**/signals/live", (socket) =>
    socket.onMessage(() => void socket.close({ code: 1013, reason: "Too many sockets" })),
  );
  await launchApp();
  await openSignals(page);
  await expectText(page, "Live updates are paused");
  await capture("signals-socket-limit");
});

test("states without regions", async ({ page, context, launchApp, fakeServer, capture }) => {
  await launchApp();
  await openSignals(page);
  await expectText(page, " · live");

  fakeServer.setFaults({ status: 500 });
  await chooseArea(page, "Bern", /^Bern,/);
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

test("choosing an area", async ({ page, launchApp, capture }) => {
  await launchApp();
  await openSignals(page);
  await chooseArea(page, "Witney", /^Witney/);
  await searchArea(page, "Bern");
  await expectText(page, "Bern, Switzerland");
  await capture("signals-search");

  const field = page.getByLabel("Town, coordinates or geohash");
  await field.fill("80202");
  await expectText(page, "Postcodes can't be looked up");
  await capture("signals-search-postcode");
});

test("the offer to share", async ({ page, launchApp, capture }) => {
  await launchApp({ garden: [{ name: "Basil" }] });
  await page.getByRole("button", { name: /^Basil/ }).click();
  await runCheck(page, ["Healthy", "Treat", "Watch"]);
  await expectText(page, "Remind me of due plants");
  await runCheck(page, ["Healthy", "Treat", "Watch"]);
  await expectText(page, "Help gardeners near you");
  await capture("signals-offer");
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

  await pressButton(page, "Search for a town");
  await capture("signals-search-blocked");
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
  addDemoSignals(fakeServer.api, "u4pru");
  await launchApp({
    overrideServices: ({ findLocation, keyValueStore }) => ({
      findLocation: async () =>
        (await keyValueStore.getItem("signalsArea")) ? { type: "noFix" } : findLocation(),
    }),
  });
  await openSignals(page);
  await expectText(page, " · live");
  await page.reload();
  await openSignals(page);
  await expectText(page, "Showing your last area.");
  await capture("signals-last-area");
});

test("privacy", async ({ page, launchApp, capture }) => {
  await launchApp();
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^What leaves your phone/ }).click();
  await expectText(page, "Your journal, as a backup");
  await capture("privacy");
});
