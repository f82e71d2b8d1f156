import type { Page, WebSocket } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { Severity } from "@/domain/severity";
import { formatUtcDay } from "@/domain/signal";
import { createEndpoints } from "@/services/api/endpoints";
import { createHttpTransport } from "@/services/api/transport";

import { pressButton, runCheck } from "./support/checkSteps";
import { enterArea, openSignals } from "./support/signalSteps";
import { expect, test } from "./support/test";

const { Healthy, Treat, Critical } = Severity;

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

function getGroup(page: Page, name: string) {
  return page.getByRole("group", { name });
}

test.beforeEach(({ apiUrl }) => shareSignals(apiUrl, "u4pru", [Healthy, Healthy, Healthy]));

test("acceptance 10: a shared check raises the user's cell from 3 to 4", async ({
  page,
  launchApp,
}) => {
  await launchApp({ garden: [{ name: "Basil" }] });
  await openSignals(page);
  await expect(getGroup(page, "Your area, u4pru, 3 signals")).toBeVisible();
  await page.getByRole("button", { name: /^Help gardeners/ }).click();
  await pressButton(page, "Start sharing");

  await page.getByRole("tab", { name: "Garden" }).click();
  await page.getByRole("button", { name: /^Basil/ }).click();
  await runCheck(page, ["Healthy", "Treat", "Watch"]);
  await pressButton(page, "Back");
  await openSignals(page);

  await expect(
    getGroup(page, "Your area, u4pru, 4 signals: 3 Healthy, 0 Watch, 1 Treat, 0 Critical"),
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
  await expect(getGroup(page, "Your area, u4pru, 3 signals")).toBeVisible();

  await page.clock.setFixedTime("2027-06-12T09:41:00+02:00");
  await page.reload();
  await page.getByText("No plants yet").waitFor();
  await context.setOffline(true);
  await openSignals(page);

  await expect(page.getByText("Last updated yesterday, 18:20")).toBeVisible();
  await expect(getGroup(page, "Your area, u4pru, 3 signals")).toBeVisible();
});

test("a second device's signals appear on the open screen, across a prefix border", async ({
  page,
  launchApp,
  apiUrl,
}) => {
  await launchApp();
  await openSignals(page);
  await expect(page.getByText("Last 30 days · live")).toBeVisible();

  await shareSignals(apiUrl, "u4r2j", [Healthy, Treat, Critical]);

  await expect(page.getByText("More trouble 6 km north-east.")).toBeVisible();
  await expect(page.getByText("2 of 3 checks there were Treat or Critical.")).toBeVisible();
});

test("the socket is open only while the screen is visible", async ({ page, launchApp }) => {
  const sockets: WebSocket[] = [];
  page.on("websocket", (socket) => sockets.push(socket));
  await launchApp();
  await openSignals(page);
  await expect(page.getByText("Last 30 days · live")).toBeVisible();

  await page.getByRole("tab", { name: "Garden" }).click();

  await expect.poll(() => sockets.map((socket) => socket.isClosed())).toEqual([true]);
});

test("Retry loads the signals after an error", async ({ page, launchApp }) => {
  await page.route("**/signals/regions*", (route) => route.abort());
  await page.routeWebSocket("**/signals/live", (socket) => socket.close());
  await launchApp();
  await openSignals(page);
  await expect(page.getByText("Couldn't load signals")).toBeVisible();

  await page.unroute("**/signals/regions*");
  await pressButton(page, "Retry");

  await expect(getGroup(page, "Your area, u4pru, 3 signals")).toBeVisible();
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

    await enterArea(page, `57°38'56.8"N 10°24'26.8"E`);

    await expect(getGroup(page, "Chosen area, u4pru, 3 signals")).toBeVisible();
    await expect(page.getByText("Last 30 days · live")).toBeVisible();
    expect(traffic.join()).toContain("prefix=u4pr");
    expect(traffic.join()).not.toMatch(/u4pru|57\.6|10\.4/);
  });

  test("Erase all data removes the area and its regions", async ({ page, launchApp }) => {
    await launchApp();
    await openSignals(page);
    await enterArea(page, "u4pru");
    await expect(getGroup(page, "Chosen area, u4pru, 3 signals")).toBeVisible();

    await page.getByRole("tab", { name: "Settings" }).click();
    await page.getByRole("button", { name: /^Erase all data/ }).click();
    await pressButton(page, "Erase everything");
    await page
      .getByText(/erased/i)
      .first()
      .waitFor();
    await openSignals(page);

    await expect(page.getByLabel("Or enter an area code (geohash)")).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("u4pr");
  });
});
