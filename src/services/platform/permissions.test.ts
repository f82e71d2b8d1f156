import { PermissionStatus } from "expo";
import { Camera } from "expo-camera";
import * as Location from "expo-location";

import { expoCameraPermission, expoLocationPermission } from "./permissions";

jest.mock("expo-location");

const { UNDETERMINED, GRANTED, DENIED } = PermissionStatus;

function createResponse(status: PermissionStatus, canAskAgain: boolean) {
  return { status, canAskAgain, granted: status === GRANTED, expires: "never" as const };
}

// iOS sets canAskAgain to false with the first denial, and Android with the second.
describe.each([
  [UNDETERMINED, true, "undetermined"],
  [GRANTED, true, "granted"],
  [DENIED, true, "denied"],
  [DENIED, false, "blocked"],
])("status %s with canAskAgain %s", (status, canAskAgain, expected) => {
  const response = createResponse(status, canAskAgain);

  test(`is the camera status ${expected}`, async () => {
    jest.spyOn(Camera, "getCameraPermissionsAsync").mockResolvedValueOnce(response);

    expect(await expoCameraPermission.getStatus()).toBe(expected);
  });

  test(`answers a camera request with ${expected}`, async () => {
    jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValueOnce(response);

    expect(await expoCameraPermission.request()).toBe(expected);
  });

  test(`is the location status ${expected}`, async () => {
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValueOnce(response);

    expect(await expoLocationPermission.getStatus()).toBe(expected);
  });

  test(`answers a location request with ${expected}`, async () => {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValueOnce(response);

    expect(await expoLocationPermission.request()).toBe(expected);
  });
});

test.each([
  { android: { accuracy: "coarse" } },
  { ios: { scope: "whenInUse", accuracy: "reduced" } },
] as const)("an approximate location permission is granted: %j", async (details) => {
  const response = { ...createResponse(GRANTED, true), ...details };
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValueOnce(response);

  expect(await expoLocationPermission.getStatus()).toBe("granted");
});
