import { defineConfig } from "@playwright/test";

import { CAMERA_VIDEO_PATH } from "./e2e/support/cameraVideo";
import { DEFAULT_VARIANT } from "./e2e/support/variants";
import { getChromiumOptions } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/globalSetup.ts",
  forbidOnly: Boolean(process.env.CI),
  // Each worker has its own API server and database.
  workers: 2,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumOptions([
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${CAMERA_VIDEO_PATH}`,
    ]),
    viewport: DEFAULT_VARIANT.viewport,
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/Copenhagen",
    permissions: ["camera", "geolocation"],
    geolocation: { latitude: 57.64911, longitude: 10.40744, accuracy: 10 },
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testMatch: "*.screenshots.ts",
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: "benchmark", testDir: "benchmarks", testMatch: "*.benchmark.ts", timeout: 900_000 },
  ],
});
