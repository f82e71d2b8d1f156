import type { ExpoConfig } from "expo/config";
import { withAndroidManifest } from "expo/config-plugins";

import { version } from "./package.json";

const APP_ID = "app.trefoil.journal";
const LIGHT_BACKGROUND = "#F4F8F3";
const DARK_BACKGROUND = "#101511";

/** Expo sets NODE_ENV to "production" whenever it bundles for a release. */
function validateReleaseApiUrl(): void {
  const apiUrl = String(process.env.EXPO_PUBLIC_API_URL ?? "");
  const isValid = /^https:\/\/\S+$/.test(apiUrl) && URL.canParse(apiUrl);
  if (process.env.NODE_ENV === "production" && !isValid) {
    throw new Error(`A release build needs an https URL in EXPO_PUBLIC_API_URL, got "${apiUrl}".`);
  }
}

/** expo-image-picker opens the camera without this permission only from Android 10 (API 29) on. */
function limitStoragePermission(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest["uses-permission"] ?? []) {
      if (attributes["android:name"] !== "android.permission.WRITE_EXTERNAL_STORAGE") continue;
      Object.assign(attributes, {
        "android:maxSdkVersion": "28",
        "tools:replace": "android:maxSdkVersion",
      });
    }
    return modConfig;
  });
}

export default function createConfig(): ExpoConfig {
  validateReleaseApiUrl();
  return limitStoragePermission({
    name: "Trefoil",
    slug: "trefoil",
    scheme: "trefoil",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/images/icon.png",
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: "./assets/images/adaptive-icon-foreground.png",
        backgroundImage: "./assets/images/adaptive-icon-background.png",
        monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
      },
      blockedPermissions: [
        "android.permission.ACCESS_NOTIFICATION_POLICY",
        "android.permission.FOREGROUND_SERVICE",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.RECORD_AUDIO",
        "android.permission.SCHEDULE_EXACT_ALARM",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      // An app built with the iOS 27 SDK does not launch without a scene manifest.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      [
        "expo-camera",
        {
          cameraPermission:
            "Trefoil uses the camera to photograph your plants and their leaves. Photos are never uploaded.",
          microphonePermission: false,
          recordAudioAndroid: false,
          // On Android this applies only because package.json builds expo-camera from source.
          barcodeScannerEnabled: false,
        },
      ],
      [
        "expo-image-picker",
        {
          photosPermission:
            "Trefoil shows the photo that you choose for a plant. Photos are never uploaded.",
          microphonePermission: false,
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            "Trefoil notes where you made each check and shows plant signals for your area.",
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // expo-location links Core Motion, so App Store Connect requires a purpose string.
          motionUsagePermission:
            "Trefoil does not use motion data. Its location library includes this feature, but Trefoil never turns it on.",
        },
      ],
      ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
      "./plugins/withAndroidBackupRules",
      [
        "expo-splash-screen",
        {
          image: "./assets/images/splash.png",
          imageWidth: 200,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: "./assets/images/splash.png", backgroundColor: DARK_BACKGROUND },
        },
      ],
      [
        "react-native-notify-kit",
        {
          android: {
            icons: [
              {
                name: "notification_icon",
                path: "./assets/images/notification-icon.png",
                type: "small",
              },
            ],
          },
        },
      ],
    ],
  });
}
