import type { Page, WebSocket } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { areOverlapping } from "@/domain/rectangles";
import { Severity } from "@/domain/severity";
import { formatUtcDay } from "@/domain/signal";
import { createEndpoints } from "@/services/api/endpoints";
import { createHttpTransport } from "@/services/api/transport";

import { pressButton, runCheck } from "./support/checkSteps";
import { chooseArea, getMap, openSignals } from "./support/signalSteps";
import { expect, test } from "./support/test";

const { Healthy, Treat, Critical } = Severity;
const OWN_REGION = "Your area, Near Skagen, 3 signals";

/** Shares one signal for each of `statuses` from a new device. */
async function shareSignals(apiUrl: string, geohash5: string, statuses: Severity[]) {
  const transport = createHttpTransport(apiUrl);
  const { accessToken } = await createEndpoints(transport).registerDevice(randomUUID());
  const endpoints = createEndpoints(transport, { accessToken });
  const day = formatUtcDay(Date.now());
  for (const status of statuses) {
    await endpoints.postSignal({ id: randomUUID(), geohash5, status, day });
  }
}

function getRegionCard(page: Page, name: string) {
  return page.getByRole("button", { name });
}

test.beforeEach(({ apiUrl }) => shareSignals(apiUrl, "u4pru", [Healthy, Healthy, Healthy]));

test("acceptance 10: a shared check raises the user's cell from 3 to 4", async ({
  page,
  launchApp,
}) => {
  await launchApp({ garden: [{ name: "Basil" }] });
  await openSignals(page);
  await expect(getRegionCard(page, OWN_REGION)).toBeVisible();
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("switch", { name: /^Share anonymous signals/ }).click();
  await pressButton(page, "Start sharing");

  await page.getByRole("tab", { name: "Garden" }).click();
  await page.getByRole("button", { name: /^Basil/ }).click();
  await runCheck(page, ["Healthy", "Treat", "Watch"]);
  await pressButton(page, "Back");
  await openSignals(page);

  await expect(
    getRegionCard(
      page,
      "Your area, Near Skagen, 4 signals: 3 Healthy, 0 Watch, 1 Treat, 0 Critical",
    ),
  ).toBeVisible();
});

test("acceptance 11: offline after a restart, cached groups show with their time", async ({
  page,
  context,
  launchApp,
}) => {
  await page.clock.setFixedTime("2027-06-11T18:20:00+02:00");
  await launchApp();
  await openSignals(page);
  await expect(getRegionCard(page, OWN_REGION)).toBeVisible();

  await page.clock.setFixedTime("2027-06-12T09:41:00+02:00");
  await page.reload();
  await page.getByText("No plants yet").waitFor();
  await context.setOffline(true);
  await openSignals(page);

  await expect(page.getByText("Last updated yesterday, 18:20")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Your area, .*3 signals/ })).toBeVisible();
});

test("other gardens' outbreak raises an alert on the open screen, across a prefix border", async ({
  page,
  launchApp,
  apiUrl,
}) => {
  await launchApp();
  await openSignals(page);
  await expect(page.getByText("Around Skagen · live")).toBeVisible();

  // Two devices can share a bit of the server's mask, but ten practically never share two.
  await Promise.all(
    Array.from({ length: 10 }, () => shareSignals(apiUrl, "u4r2p", [Treat, Critical])),
  );

  await expect(page.getByText("Trouble this week, 9 km north-east")).toBeVisible();
});

test("a tap on a cell of the map opens its weeks", async ({ page, launchApp }) => {
  await launchApp();
  await openSignals(page);
  await expect(getRegionCard(page, OWN_REGION)).toBeVisible();

  await getMap(page).tap();

  await expect(page.getByRole("img", { name: /^This week, 3 signals/ })).toBeVisible();
});

test("in airplane mode, a town is found and its map is drawn", async ({
  page,
  context,
  launchApp,
}) => {
  await launchApp();
  await openSignals(page);
  await expect(getRegionCard(page, OWN_REGION)).toBeVisible();
  await context.setOffline(true);

  await chooseArea(page, "zurich", /^Zürich, Zurich, Switzerland/);

  await expect(page.getByText("No saved signals")).toBeVisible();
  await expect(getMap(page)).toHaveAccessibleName(/^Map of Zürich, .+/);
});

test("the drawn names of a dense city do not overlap", async ({ page, launchApp }) => {
  await launchApp();
  await openSignals(page);
  await chooseArea(page, "Manchester", /^Manchester, England/);
  await expect(getMap(page)).toHaveAccessibleName(/^Map of Manchester(, [^,]+){7,}$/);

  const boxes = await getMap(page)
    .locator("text:not([stroke])")
    .evaluateAll((names) => names.map((name) => name.getBoundingClientRect().toJSON() as DOMRect));

  expect(boxes.length).toBeGreaterThan(7);
  expect(
    boxes.filter((box) => boxes.some((other) => other !== box && areOverlapping(box, other))),
  ).toEqual([]);
});

test("the socket is open only while the screen is visible", async ({ page, launchApp }) => {
  const sockets: WebSocket[] = [];
  page.on("websocket", (socket) => sockets.push(socket));
  await launchApp();
  await openSignals(page);
  await expect(page.getByText("Around Skagen · live")).toBeVisible();

  await page.getByRole("tab", { name: "Garden" }).click();

  await expect.poll(() => sockets.map((socket) => socket.isClosed())).toEqual([true]);
});

test.describe("without the location permission", () => {
  test.use({ permissions: [] });

  test("pasted coordinates leave the phone as precision-4 prefixes only", async ({
    page,
    launchApp,
  }) => {
    const traffic: string[] = [];
    page.on("request", (request) => traffic.push(request.url(), request.postData() ?? ""));
    page.on("websocket", (socket) =>
      socket.on("framesent", ({ payload }) => traffic.push(String(payload))),
    );
    await launchApp();
    await openSignals(page);

    await chooseArea(page, `57°38'56.8"N 10°24'26.8"E`, /^57\.649° N, 10\.407° E/);

    await expect(getRegionCard(page, "Chosen area, Near Skagen, 3 signals")).toBeVisible();
    await expect(page.getByText("Around Skagen · live")).toBeVisible();
    expect(traffic.join()).toContain("prefix=u4pr");
    expect(traffic.join()).not.toMatch(/u4pru|57\.6|10\.4/);
  });

  test("Erase all data removes the areas and their regions", async ({ page, launchApp }) => {
    await launchApp();
    await openSignals(page);
    await chooseArea(page, "u4pru", /^Geohash u4pru/);
    await expect(getRegionCard(page, "Chosen area, Near Skagen, 3 signals")).toBeVisible();

    await page.getByRole("tab", { name: "Settings" }).click();
    await page.getByRole("button", { name: /^Erase all data/ }).click();
    await pressButton(page, "Erase everything");
    await page
      .getByText(/erased/i)
      .first()
      .waitFor();
    await openSignals(page);

    await expect(page.getByRole("button", { name: "Search for a town" })).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("u4pr");
  });
});
