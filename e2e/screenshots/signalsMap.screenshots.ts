import type { Page } from "@playwright/test";

import { getCellGrid } from "@/domain/cells";
import { DEMO_COORDINATES } from "@dev/demo/demoLocation";
import { addDemoSignals } from "@dev/fake-server/demoSignals";

import { pressButton } from "../support/checkSteps";
import { expect, test } from "../support/screenshotTest";
import { chooseArea, openSignals } from "../support/signalSteps";

test.use({ geolocation: { latitude: DEMO_COORDINATES.lat, longitude: DEMO_COORDINATES.lon } });

function expectText(page: Page, text: string) {
  return expect(page.getByText(text).first()).toBeVisible();
}

/** The title scrolls away, so that the whole map fits in the small variants too. */
function scrollToMap(page: Page) {
  return page.getByRole("radiogroup").evaluate((element) => element.scrollIntoView());
}

test("an alert, its cell and the list", async ({ page, launchApp, fakeServer, capture }) => {
  addDemoSignals(fakeServer.api);
  await launchApp();
  await openSignals(page);
  await expectText(page, "Around Kidlington · live");
  await capture("signals-list");

  await page.getByRole("button", { name: /^8 km north-east/ }).click();
  await capture("signals-cell");
  await pressButton(page, "Close");

  await page.getByRole("radio", { name: "7 days" }).click();
  await pressButton(page, "Zoom out");
  await scrollToMap(page);
  await capture("signals-wide");

  await page.getByRole("radio", { name: "30 days" }).click();
  await page.mouse.move(190, 400);
  await page.mouse.wheel(0, 1200);
  await page.getByRole("button", { name: /areas with fewer than 3/ }).click();
  await page.mouse.wheel(0, 1200);
  await capture("signals-groups");

  await page
    .getByRole("button", { name: /fewer than 3$/ })
    .last()
    .click();
  await capture("signals-small-cell");
});

test("a week whose counts are withheld", async ({ page, launchApp, fakeServer, capture }) => {
  fakeServer.api.signals.addSignals({ geohash5: "gcpnf", counts: [0, 1, 4, 0] });
  fakeServer.api.signals.addSignals({ geohash5: "gcpnf", counts: [1, 0, 0, 0], daysAgo: 10 });
  await launchApp();
  await openSignals(page);
  await page.getByRole("radio", { name: "7 days" }).click();
  const card = page.getByRole("button", { name: /3 or more/ });
  await card.scrollIntoViewIfNeeded();
  await capture("signals-withheld");

  await card.click();
  await capture("signals-withheld-cell");
});

test("a dense city", async ({ page, launchApp, fakeServer: { api }, capture }) => {
  getCellGrid("dr5rk", 11, 23)
    .flat()
    .forEach((geohash5, index) => {
      const counts = [(index * 37) % 29, (index * 11) % 19, (index * 7) % 11, 0] as const;
      api.signals.addSignals({ geohash5, counts });
    });
  api.signals.addSignals({ geohash5: "dr5ru", counts: [0, 0, 200, 1040], gardenCount: 9 });
  await launchApp({ overrideServices: () => ({ getDistanceUnit: () => "mi" }) });
  await openSignals(page);
  await chooseArea(page, "new york", /^New York/);
  await expectText(page, "Trouble this week");
  await capture("signals-city");

  await pressButton(page, "Zoom out");
  await scrollToMap(page);
  await capture("signals-city-wide");
});

test("a coast", async ({ page, launchApp, fakeServer: { api }, capture }) => {
  api.signals.addSignals({ geohash5: "gcpch", counts: [60, 0, 0, 10], gardenCount: 11 });
  api.signals.addSignals({ geohash5: "gcpc5", counts: [4, 5, 0, 0] });
  api.signals.addSignals({ geohash5: "gcpcj", counts: [1, 0, 0, 0] });
  await launchApp();
  await openSignals(page);
  await chooseArea(page, "brighton", /^Brighton, England/);
  await expectText(page, "Several gardens");
  await capture("signals-coast");
});

test("empty country", async ({ page, launchApp, capture }) => {
  await launchApp();
  await openSignals(page);
  await expectText(page, "Too few signals to say");
  await capture("signals-empty");

  await pressButton(page, "Share anonymous signals");
  await capture("signals-consent");
  await pressButton(page, "Not now");

  await chooseArea(page, "-27.5, 128.2", /^27\.5° S/);
  await expectText(page, "Too few signals to say");
  await capture("signals-desert");
});

test("a pole", async ({ page, launchApp, fakeServer: { api }, capture }) => {
  api.signals.addSignals({ geohash5: "upbpg", counts: [4, 0, 0, 0] });
  api.signals.addSignals({ geohash5: "upbp8", counts: [1, 0, 0, 0] });
  await launchApp();
  await openSignals(page);
  await chooseArea(page, "upbpf", /^Geohash/);
  await expectText(page, "This close to a pole");
  await capture("signals-pole");
});

test("the date line", async ({ page, launchApp, fakeServer: { api }, capture }) => {
  getCellGrid("rvpbr", 3, 5)
    .flat()
    .forEach((geohash5, index) =>
      api.signals.addSignals({ geohash5, counts: [index % 4, 0, index % 5, 0], gardenCount: 2 }),
    );
  await launchApp();
  await openSignals(page);
  await chooseArea(page, "rvpbr", /^Geohash/);
  await expectText(page, "Trouble this week");
  await capture("signals-date-line");
});

test("a distant alert", async ({ page, launchApp, fakeServer: { api }, capture }) => {
  api.signals.addSignals({ geohash5: "gcnyg", counts: [1, 0, 2, 7], gardenCount: 4 });
  await launchApp();
  await openSignals(page);
  await expectText(page, "Trouble this week");
  await capture("signals-distant-alert");
});
