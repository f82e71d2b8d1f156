import { requireNativeModule } from "expo";

import { expoCameraPermission, expoLocationPermission } from "./permissions";

type NativeModule = Record<string, jest.Mock>;

function mockResponse(moduleName: string, method: string, response: object) {
  requireNativeModule<NativeModule>(moduleName)[method]?.mockResolvedValue(response);
}

describe.each([
  ["ExpoCamera", "Camera", expoCameraPermission],
  ["ExpoLocation", "Foreground", expoLocationPermission],
])("%s", (moduleName, permissionName, permission) => {
  // iOS sets canAskAgain to false with the first denial, and Android with the second.
  describe.each([
    ["undetermined", true, "undetermined"],
    ["granted", true, "granted"],
    ["denied", true, "denied"],
    ["denied", false, "blocked"],
  ])("status %s with canAskAgain %s", (status, canAskAgain, expected) => {
    const response = { status, canAskAgain, granted: status === "granted", expires: "never" };

    test(`is read as ${expected}`, async () => {
      mockResponse(moduleName, `get${permissionName}PermissionsAsync`, response);

      expect(await permission.getStatus()).toBe(expected);
    });

    test(`answers a request as ${expected}`, async () => {
      mockResponse(moduleName, `request${permissionName}PermissionsAsync`, response);

      expect(await permission.request()).toBe(expected);
    });
  });
});

test.each([{ android: { accuracy: "coarse" } }, { ios: { scope: "whenInUse", accuracy: "reduced" } }])(
  "an approximate location permission is granted: %j",
  async (details) => {
    const response = { status: "granted", canAskAgain: true, granted: true, ...details };
    mockResponse("ExpoLocation", "getForegroundPermissionsAsync", response);

    expect(await expoLocationPermission.getStatus()).toBe("granted");
  },
);
