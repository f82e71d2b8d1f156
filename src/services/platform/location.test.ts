import { createNativeError } from "@test/nativeError";
import { createTestClock } from "@test/sync/testClock";

import { createLocationFinder, type Position } from "./location";
import { expoPositionSource } from "./positionSource";

jest.mock("expo-location");

const { hasServicesEnabledAsync, getLastKnownPositionAsync, watchPositionAsync } = jest.requireMock<
  Record<"hasServicesEnabledAsync" | "getLastKnownPositionAsync", jest.Mock> & {
    watchPositionAsync: jest.Mock<Promise<object>, [object, (position: Position) => void]>;
  }
>("expo-location");

const START_TIME = Date.UTC(2026, 5, 20);
const removeWatch = jest.fn();

function createPosition(accuracy: number | null, ageMs = 0): Position {
  return { coords: { latitude: 57.6, longitude: 10.4, accuracy }, timestamp: START_TIME - ageMs };
}

async function startSearch(sufficientAccuracyMeters?: number) {
  const clock = createTestClock(START_TIME);
  const onFix = jest.fn();
  const reportError = jest.fn();
  const findLocation = createLocationFinder(expoPositionSource, clock, reportError);
  const result = findLocation({ sufficientAccuracyMeters, onFix });
  await new Promise(setImmediate);
  return {
    clock,
    onFix,
    reportError,
    result,
    emitPosition: (position: Position) => watchPositionAsync.mock.lastCall?.[1](position),
    waitForTimeout: () => {
      clock.advance(10_000);
      return result;
    },
  };
}

beforeEach(() => {
  removeWatch.mockClear();
  hasServicesEnabledAsync.mockResolvedValue(true);
  getLastKnownPositionAsync.mockResolvedValue(null);
  watchPositionAsync.mockReset().mockResolvedValue({ remove: removeWatch });
});

test("the most accurate fix of the 10 s is the result", async () => {
  const { clock, emitPosition, waitForTimeout } = await startSearch(5);

  emitPosition(createPosition(3000));
  clock.advance(9000);
  emitPosition(createPosition(8));
  emitPosition(createPosition(65));

  expect(await waitForTimeout()).toEqual({
    type: "found",
    coordinates: { lat: 57.6, lon: 10.4 },
    accuracyMeters: 8,
  });
});

test("a fix is passed to onFix while the search continues", async () => {
  const { emitPosition, onFix } = await startSearch(5);

  emitPosition(createPosition(3000));

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ accuracyMeters: 3000 }));
});

test("by default the first precise fix ends the search", async () => {
  const { emitPosition, result } = await startSearch();

  emitPosition(createPosition(65));

  expect(await result).toMatchObject({ accuracyMeters: 65 });
});

test("the watch is removed at the end of the search", async () => {
  const { waitForTimeout } = await startSearch();

  await waitForTimeout();

  expect(removeWatch).toHaveBeenCalledTimes(1);
});

test("the watch reports without movement", async () => {
  await startSearch();

  expect(watchPositionAsync.mock.lastCall?.[0]).toMatchObject({ distanceInterval: 0 });
});

test("the watch opens no settings dialog", async () => {
  await startSearch();

  expect(watchPositionAsync.mock.lastCall?.[0]).toMatchObject({ mayShowUserSettingsDialog: false });
});

test.each([
  [3000, 29, "found"],
  [3000, 31, "noFix"],
  [8, 2, "noFix"],
])(
  "a last known position within %d m from %d minutes ago gives %s",
  async (accuracy, ageMinutes, expected) => {
    getLastKnownPositionAsync.mockResolvedValue(createPosition(accuracy, ageMinutes * 60_000));
    const { waitForTimeout } = await startSearch();

    expect((await waitForTimeout()).type).toBe(expected);
  },
);

test.each([
  { latitude: 0, longitude: 0, accuracy: 8 },
  { latitude: 57.6, longitude: 10.4, accuracy: 10_001 },
])("a position with %p is no fix", async (coords) => {
  const { emitPosition, waitForTimeout } = await startSearch();

  emitPosition({ coords, timestamp: START_TIME });

  expect(await waitForTimeout()).toEqual({ type: "noFix" });
});

test("Android's accuracy of 0 is an unknown accuracy", async () => {
  const { emitPosition, waitForTimeout } = await startSearch();

  emitPosition(createPosition(0));

  expect(await waitForTimeout()).toMatchObject({ type: "found", accuracyMeters: null });
});

test("a position that arrives after an hour in the background, with timers stopped, is no fix", async () => {
  const { clock, emitPosition, result } = await startSearch();

  clock.shift(3_600_000);
  emitPosition(createPosition(8, -3_600_000));

  expect(await result).toEqual({ type: "noFix" });
});

test("disabled location services are reported", async () => {
  hasServicesEnabledAsync.mockResolvedValue(false);
  const { result } = await startSearch();

  expect(await result).toEqual({ type: "servicesDisabled" });
});

test("a rejected watch is no fix", async () => {
  watchPositionAsync.mockRejectedValue(createNativeError("ERR_LOCATION_UNAUTHORIZED", "Denied"));
  const { result } = await startSearch();

  expect(await result).toEqual({ type: "noFix" });
});

test("the watch continues if the last known position cannot be read", async () => {
  getLastKnownPositionAsync.mockRejectedValue(new Error("Play services are unavailable"));
  const { emitPosition, result } = await startSearch();

  emitPosition(createPosition(8));

  expect((await result).type).toBe("found");
});
