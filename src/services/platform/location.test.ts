import { createNativeError } from "@test/nativeError";

import { findExpoLocation } from "./location";

jest.mock("expo-location");

const { hasServicesEnabledAsync, getCurrentPositionAsync } =
  jest.requireMock<Record<"hasServicesEnabledAsync" | "getCurrentPositionAsync", jest.Mock>>(
    "expo-location",
  );

function createPosition(coords: object = {}, timestamp = Date.now()) {
  return { coords: { latitude: 57.6, longitude: 10.4, accuracy: 8, ...coords }, timestamp };
}

beforeEach(() => {
  jest.useFakeTimers();
  hasServicesEnabledAsync.mockResolvedValue(true);
  getCurrentPositionAsync.mockReset().mockResolvedValue(createPosition());
});
afterEach(() => jest.useRealTimers());

test("a fix yields its coordinates", async () => {
  expect(await findExpoLocation()).toEqual({
    type: "found",
    coordinates: { lat: 57.6, lon: 10.4 },
    isApproximate: false,
  });
});

test("the request never opens Android's location settings dialog", async () => {
  await findExpoLocation();

  expect(getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test("latitude 0 and longitude 0 are a fix", async () => {
  getCurrentPositionAsync.mockResolvedValue(createPosition({ latitude: 0, longitude: 0 }));

  expect(await findExpoLocation()).toMatchObject({ coordinates: { lat: 0, lon: 0 } });
});

test.each([
  [2000, true],
  [null, false],
])("an accuracy of %s gives isApproximate %s", async (accuracy, isApproximate) => {
  getCurrentPositionAsync.mockResolvedValue(createPosition({ accuracy }));

  expect(await findExpoLocation()).toMatchObject({ type: "found", isApproximate });
});

test.each([{ latitude: NaN }, { latitude: 90.1 }, { longitude: -180.1 }, { accuracy: -1 }])(
  "a position with %p is no fix",
  async (coords) => {
    getCurrentPositionAsync.mockResolvedValue(createPosition(coords));

    expect(await findExpoLocation()).toEqual({ type: "noFix" });
  },
);

test("a position from an hour ago is no fix", async () => {
  getCurrentPositionAsync.mockResolvedValue(createPosition({}, Date.now() - 3_600_000));

  expect(await findExpoLocation()).toEqual({ type: "noFix" });
});

test("disabled location services are reported", async () => {
  hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await findExpoLocation()).toEqual({ type: "servicesDisabled" });
});

test.each([
  ["ERR_LOCATION_UNAVAILABLE", "Cannot obtain current location"],
  ["ERR_CURRENT_LOCATION_IS_UNAVAILABLE", "Current location is unavailable"],
  ["ERR_LOCATION_REQUEST_REJECTED", "Location request has been rejected"],
  ["ERR_LOCATION_UNAUTHORIZED", "Not authorized to use location services"],
])("%s is no fix", async (code, message) => {
  getCurrentPositionAsync.mockRejectedValue(createNativeError(code, message));

  expect(await findExpoLocation()).toEqual({ type: "noFix" });
});

test.each([
  [9999, "found"],
  [10_001, "noFix"],
])("a position that takes %d ms gives %s", async (delayMs, expected) => {
  getCurrentPositionAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(() => resolve(createPosition()), delayMs)),
  );

  const result = findExpoLocation();
  await jest.advanceTimersByTimeAsync(10_000);

  expect((await result).type).toBe(expected);
});

test("a position that arrives after an hour in the background, with timers stopped, is no fix", async () => {
  getCurrentPositionAsync.mockImplementation(async () => {
    jest.setSystemTime(Date.now() + 3_600_000);
    return createPosition();
  });

  expect(await findExpoLocation()).toEqual({ type: "noFix" });
});
