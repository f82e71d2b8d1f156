import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { Severity } from "@/domain/severity";
import { formatUtcDay } from "@/domain/signal";
import type { LocationResult } from "@/services/platform/location";
import { loadSettings } from "@/services/settings";
import { FakeApi } from "@dev/fake-server/fakeApi";
import { createDeferred } from "@test/deferred";
import {
  createFakePermission,
  createFakePlatform,
  type FakePlatform,
} from "@test/fakes/fakePlatform";
import {
  createPhone,
  enterText,
  pressControl,
  renderApp,
  type PhoneFixture,
} from "@test/renderApp";
import { createFakeTransport } from "@test/sync/testPhone";

const AREA_FIELD = "Or enter an area code (geohash)";
const LONDON_FIX: LocationResult = {
  type: "found",
  coordinates: { lat: 51.5, lon: 0 },
  accuracyMeters: 12,
};

afterEach(() => jest.restoreAllMocks());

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

/** An online phone whose server has three signals in u4pru. Its live socket never connects. */
async function createOnlinePhone(overrides: Partial<FakePlatform> = {}) {
  const api = new FakeApi();
  const phone = await createPhone({ transport: createFakeTransport(api), ...overrides });
  phone.platform.isOnline.setValue(true);

  function addSignal() {
    const day = formatUtcDay(Date.now());
    const id = phone.platform.createId();
    api.signals.addSignal({ id, geohash5: "u4pru", status: Severity.Healthy, day });
  }
  for (let index = 0; index < 3; index += 1) addSignal();
  return { ...phone, addSignal };
}

function rejectWrites({ platform: { keyValueStore } }: PhoneFixture, rejectedKey: string) {
  const { setItem } = keyValueStore;
  keyValueStore.setItem = (key, value) =>
    key === rejectedKey ? Promise.reject(new Error("disk full")) : setItem(key, value);
}

async function pullToRefresh() {
  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh"));
}

async function openSignals(phone: PhoneFixture) {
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
  const fix = createDeferred<LocationResult>();
  const phone = await createCachedPhone({ findLocation: () => fix.promise });
  await openSignals(phone);
  await screen.findByText("Finding your area");
  await enterArea("u4pru");
  await screen.findByText("8 signals");

  await act(async () => fix.resolve(LONDON_FIX));

  expect(await phone.services.regionCache.getArea()).toEqual({ source: "typed", geohash: "u4pru" });
});

test("accepting the invitation turns sharing on and removes the invitation", async () => {
  await openSignals(await createCachedPhone());
  await pressControl(/^Help gardeners near you/);

  await pressControl("Start sharing");

  expect(await screen.findByText("Sharing is on for your next checks")).toBeOnTheScreen();
  expect(screen.queryByText("Help gardeners near you")).toBeNull();
});

test("declining the invitation leaves sharing off", async () => {
  const phone = await createCachedPhone();
  await openSignals(phone);
  await pressControl(/^Help gardeners near you/);

  await pressControl("Not now");

  expect((await loadSettings(phone.platform)).getState().shareSignals).toBe(false);
});

test("pulling down loads the current counts", async () => {
  const phone = await createOnlinePhone();
  await openSignals(phone);
  await screen.findByText("3 signals");
  phone.addSignal();

  await pullToRefresh();

  expect(await screen.findByText("4 signals")).toBeOnTheScreen();
});

test("pulling down follows the device to its new area", async () => {
  const findLocation = jest.fn(createFakePlatform().findLocation);
  await openSignals(await createOnlinePhone({ findLocation }));
  await screen.findByText("3 signals");
  findLocation.mockResolvedValue(LONDON_FIX);

  await pullToRefresh();

  expect(await screen.findByText("No signals nearby")).toBeOnTheScreen();
});

test("counts show their time while the live socket is not connected", async () => {
  await openSignals(await createOnlinePhone());
  await screen.findByText("3 signals");

  expect(screen.getByText(/^Last updated today/)).toBeOnTheScreen();
});

test.each([
  ["regionCache", "Couldn't save these signals for offline use."],
  ["signalsArea", "Couldn't remember this area."],
])("a failed write of %s is reported beside the counts", async (key, expectedMessage) => {
  const phone = await createOnlinePhone();
  rejectWrites(phone, key);

  await openSignals(phone);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await screen.findByText("3 signals")).toBeOnTheScreen();
});

test("a failed write of the consent is reported, and the invitation stays", async () => {
  const phone = await createCachedPhone();
  await openSignals(phone);
  await pressControl(/^Help gardeners near you/);
  rejectWrites(phone, "settings");

  await pressControl("Start sharing");

  expect(await screen.findByText("Couldn't turn sharing on. Try again.")).toBeOnTheScreen();
  expect(screen.getByText("Help gardeners near you")).toBeOnTheScreen();
});

test("an empty three-character area makes no claim about its neighbours", async () => {
  const phone = await createOnlinePhone();
  await phone.services.regionCache.saveArea({ source: "typed", geohash: "gcp" });

  await openSignals(phone);

  expect(await screen.findByText(/^Nobody in gcp has shared/)).toBeOnTheScreen();
});
