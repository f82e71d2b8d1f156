import { expect, test } from "@playwright/test";
import { AndroidConfig } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { dependencies } from "../../package.json";
import { ROOT_DIRECTORY } from "../../scripts/paths";
import { runExpo } from "../../scripts/runExpo";

const MODULE_DIRECTORY = path.join(ROOT_DIRECTORY, "node_modules");
const AUTOLINKING_PATH = path.join(MODULE_DIRECTORY, "expo/bin/autolinking");

let projectDirectory: string;

test.beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), "trefoil-prebuild-"));
  for (const name of ["app.config.ts", "assets", "package.json", "plugins"]) {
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

test("Android asks only for the camera and its storage, foreground location, network, reminders and vibration", async () => {
  expect(await listAndroidPermissions()).toEqual([
    "android.permission.ACCESS_COARSE_LOCATION",
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.ACCESS_WIFI_STATE",
    "android.permission.CAMERA",
    "android.permission.INTERNET",
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.RECEIVE_BOOT_COMPLETED",
    "android.permission.VIBRATE",
    "android.permission.WAKE_LOCK",
    "android.permission.WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android limits the storage permission to the versions whose photo picker needs it", async () => {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
  );

  expect(manifest["uses-permission"]).toContainEqual({
    $: {
      "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
      "android:maxSdkVersion": "28",
      "tools:replace": "android:maxSdkVersion",
    },
  });
});

test("Android has the status bar icon that the reminders name", () => {
  const iconPath = "android/app/src/main/res/drawable-xhdpi/notification_icon.png";

  expect(existsSync(path.join(projectDirectory, iconPath))).toBe(true);
});

/** Returns the paths in the file domain that `section` of an Android resource includes. */
async function listIncludedFiles(resourcePath: string, section: string) {
  const rules = await readFile(
    path.join(projectDirectory, "android/app/src/main/res", resourcePath),
  );
  const [content = ""] = new RegExp(`<${section}>.*</${section}>`, "s").exec(String(rules)) ?? [];
  return content.match(/(?<=<include domain=)(?!"sharedpref").*(?= \/>)/g) ?? [];
}

test("Android uses the app's own backup rules", async () => {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
  );

  expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$).toMatchObject({
    "android:allowBackup": "true",
    "android:fullBackupContent": "@xml/backup_rules",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
});

test("Android 12 transfers the database and the photos, and keeps them out of the cloud", async () => {
  expect(await listIncludedFiles("xml/data_extraction_rules.xml", "device-transfer")).toEqual([
    '"file" path="SQLite"',
    '"file" path="photos"',
  ]);
  expect(await listIncludedFiles("xml/data_extraction_rules.xml", "cloud-backup")).toEqual([]);
});

test("Android 9 to 11 include the database and the photos in a transfer only", async () => {
  expect(await listIncludedFiles("xml-v28/backup_rules.xml", "full-backup-content")).toEqual([
    '"file" path="SQLite" requireFlags="deviceToDeviceTransfer"',
    '"file" path="photos" requireFlags="deviceToDeviceTransfer"',
  ]);
});

test("iOS has purpose strings only for the camera, photos, foreground location, motion and the local network", async () => {
  expect(await readUsageDescriptions()).toEqual({
    NSCameraUsageDescription:
      "Trefoil uses the camera to photograph your plants and their leaves. Photos are never uploaded.",
    NSLocationWhenInUseUsageDescription:
      "Trefoil notes where you made each check and shows plant signals for your area.",
    NSMotionUsageDescription:
      "Trefoil does not use motion data. Its location library includes this feature, but Trefoil never turns it on.",
    NSPhotoLibraryUsageDescription:
      "Trefoil shows the photo that you choose for a plant. Photos are never uploaded.",
    NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher"),
  });
});

test("an iOS release build deletes the development client's local network permission", async () => {
  expect(await readIosFile("Trefoil.xcodeproj/project.pbxproj")).toContain(
    "Delete :NSLocalNetworkUsageDescription",
  );
});

test("iOS declares Expo's scene delegate in a scene manifest", async () => {
  expect(await readIosFile("Trefoil/Info.plist")).toMatch(
    /<key>UIApplicationSceneManifest<\/key>.*<string>EXExpoAppSceneDelegate<\/string>/s,
  );
});

test("the iOS app delegate gives React Native's factory to the scene delegate", async () => {
  expect(await readIosFile("Trefoil/AppDelegate.swift")).toContain(
    "ExpoReactNativeFactoryProvider",
  );
});

test("no library's Gradle file names Firebase", () => {
  const firebasePaths = Object.keys(dependencies)
    .map((name) => path.join(MODULE_DIRECTORY, name, "android/build.gradle"))
    .filter((gradlePath) => existsSync(gradlePath))
    .filter((gradlePath) => readFileSync(gradlePath, "utf8").includes("com.google.firebase"));

  expect(firebasePaths).toEqual([]);
});

test("Android turns off expo-camera's barcode scanner, which links ML Kit", async () => {
  const properties = await readFile(path.join(projectDirectory, "android/gradle.properties"));

  expect(String(properties)).toContain("expo.camera.barcode-scanner-enabled=false");
});

test("Android builds expo-camera from source, since its precompiled library links ML Kit", () => {
  // Gradle's settings plugin runs this command.
  const args = [AUTOLINKING_PATH, "resolve", "--platform", "android", "--json"];
  const output = execFileSync(process.execPath, args, { cwd: projectDirectory });

  expect(JSON.parse(String(output))).toMatchObject({
    configuration: { buildFromSource: ["expo-camera"] },
    modules: expect.arrayContaining([
      expect.objectContaining({ projects: [expect.objectContaining({ name: "expo-camera" })] }),
    ]),
  });
});
