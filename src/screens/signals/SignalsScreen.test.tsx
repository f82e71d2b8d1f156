import { act, fireEvent, screen } from "@testing-library/react-native";

import type { LocationResult } from "@/services/platform/location";
import { loadSettings } from "@/services/settings";
import { createFakePermission, type FakePlatform } from "@test/fakes/fakePlatform";
import { createPhone, enterText, pressControl, renderApp, type TestPhone } from "@test/renderApp";

const AREA_FIELD = "Or enter an area code (geohash)";

/** An offline phone whose cache holds the surroundings of u4pr. */
async function createCachedPhone(overrides: Partial<FakePlatform> = {}) {
  const phone = await createPhone(overrides);
  await phone.services.regionCache.saveSnapshot({
    geohashPrefix: "u4pr",
    fetchedAt: Date.now(),
    groups: [
      { geohash5: "u4pru", healthy: 5, watch: 2, treat: 0, critical: 1 },
      { geohash5: "u4prs", healthy: 0, watch: 0, treat: 0, critical: 2 },
    ],
  });
  return phone;
}

async function openSignals(phone: TestPhone) {
  await renderApp(phone);
  await pressControl("Signals", "tab");
}

async function enterArea(text: string) {
  await enterText(AREA_FIELD, text);
  await pressControl("Show");
}

test("granting the permission shows the device's area and stores it at precision 5", async () => {
  const locationPermission = createFakePermission("undetermined", "granted");
  const phone = await createCachedPhone({ locationPermission });
  await openSignals(phone);

  await pressControl("Use my location");

  expect(await screen.findByText("8 signals")).toBeOnTheScreen();
  expect(await phone.services.regionCache.getArea()).toEqual({
    source: "device",
    geohash: "u4pru",
  });
});

test("a cell under 3 opens without counts", async () => {
  await openSignals(await createCachedPhone());

  await pressControl("5 km south, u4prs, fewer than 3");

  expect(screen.getByText(/^Counts under 3 stay hidden/)).toBeOnTheScreen();
  expect(screen.queryByText("2 Critical")).toBeNull();
});

test("without a fix, the last area is shown and the screen says so", async () => {
  const phone = await createCachedPhone({ findLocation: async () => ({ type: "noFix" }) });
  await phone.services.regionCache.saveArea({ source: "device", geohash: "u4pru" });

  await openSignals(phone);

  expect(await screen.findByText(/^Couldn't find your location\. Showing/)).toBeOnTheScreen();
  expect(await screen.findByText("8 signals")).toBeOnTheScreen();
});

test("a typed area is remembered, and never shows another area's cache", async () => {
  const phone = await createCachedPhone();
  await openSignals(phone);
  await pressControl("Choose an area");
  await enterArea("GCPVJ");
  await screen.findByText("No saved signals");
  screen.unmount();

  await openSignals(phone);

  expect(await screen.findByText(/^Signals for gcpvj will load/)).toBeOnTheScreen();
  expect(screen.queryByText("8 signals")).toBeNull();
});

test("a late fix does not replace a typed area", async () => {
  let resolveFix: (result: LocationResult) => void = () => {};
  const phone = await createCachedPhone({
    findLocation: () => new Promise((resolve) => (resolveFix = resolve)),
  });
  await openSignals(phone);
  await screen.findByText("Finding your area");
  await enterArea("u4pru");
  await screen.findByText("8 signals");

  await act(async () =>
    resolveFix({ type: "found", coordinates: { lat: 51.5, lon: 0 }, isApproximate: false }),
  );

  expect(await phone.services.regionCache.getArea()).toEqual({ source: "typed", geohash: "u4pru" });
});

test("accepting the invitation turns sharing on and removes the invitation", async () => {
  await openSignals(await createCachedPhone());
  await pressControl(/^Help gardeners near you/);

  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Start sharing" })));

  expect(await screen.findByText("Sharing is on for your next checks")).toBeOnTheScreen();
  expect(screen.queryByText("Help gardeners near you")).toBeNull();
});

test("declining the invitation leaves sharing off", async () => {
  const phone = await createCachedPhone();
  await openSignals(phone);
  await pressControl(/^Help gardeners near you/);

  await pressControl("Not now");

  expect((await loadSettings(phone.platform.keyValueStore)).getState().shareSignals).toBe(false);
});
