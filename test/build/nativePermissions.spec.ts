import { expect, test } from "@playwright/test";
import { AndroidConfig } from "expo/config-plugins";
import { existsSync } from "node:fs";
import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { dependencies } from "../../package.json";
import { ROOT_DIRECTORY } from "../../scripts/paths";
import { runExpo } from "../../scripts/runExpo";

const MODULE_DIRECTORY = path.join(ROOT_DIRECTORY, "node_modules");

let projectDirectory: string;

test.beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), "trefoil-prebuild-"));
  for (const name of ["app.config.ts", "assets", "package.json"]) {
    await cp(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await symlink(MODULE_DIRECTORY, path.join(projectDirectory, "node_modules"));
  await runExpo(projectDirectory, ["prebuild", "--no-install"]);
});

test.afterAll(() => rm(projectDirectory, { recursive: true }));

/** Merges the permissions of the app's manifest and its libraries' manifests, as Gradle does. */
async function listAndroidPermissions() {
  const manifestPaths = [
    path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
    ...Object.keys(dependencies)
      .map((name) => path.join(MODULE_DIRECTORY, name, "android/src/main/AndroidManifest.xml"))
      .filter((manifestPath) => existsSync(manifestPath)),
  ];
  const names = new Set<string>();
  const removedNames = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest["uses-permission"] ?? []) {
      const isRemoved = attributes["tools:node"] === "remove";
      (isRemoved ? removedNames : names).add(attributes["android:name"]);
    }
  }
  return [...names].filter((name) => !removedNames.has(name)).sort();
}

function readIosFile(name: string) {
  return readFile(path.join(projectDirectory, "ios", name), "utf8");
}

async function readUsageDescriptions() {
  const plist = await readIosFile("Trefoil/Info.plist");
  const matches = plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)<\/string>/g);
  return Object.fromEntries([...matches].map(([, key, text]) => [String(key), text]));
}

test("Android asks only for the camera, foreground location, network and vibration", async () => {
  expect(await listAndroidPermissions()).toEqual([
    "android.permission.ACCESS_COARSE_LOCATION",
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.ACCESS_WIFI_STATE",
    "android.permission.CAMERA",
    "android.permission.INTERNET",
    "android.permission.VIBRATE",
  ]);
});

test("iOS asks only for the camera, foreground location and, in debug builds, the local network", async () => {
  expect(await readUsageDescriptions()).toEqual({
    NSCameraUsageDescription:
      "Trefoil uses the camera to photograph the leaves you check. Photos are never uploaded.",
    NSLocationWhenInUseUsageDescription:
      "Trefoil notes where you made each check and shows plant signals for your area.",
    NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher"),
  });
});

test("an iOS release build deletes the development client's local network permission", async () => {
  expect(await readIosFile("Trefoil.xcodeproj/project.pbxproj")).toContain(
    "Delete :NSLocalNetworkUsageDescription",
  );
});
