import { test as baseTest, expect } from "@playwright/test";

import type { LaunchOptions } from "@dev/launchOptions";

import { startPreviewServer } from "./preview";

const SEED_TIMEOUT_MS = 90_000;

interface AppFixtures {
  apiUrl: string;
  /**
   * Opens the app; the options also hold after `page.reload()`. `overrideServices` runs in the
   * browser, so it cannot use variables of the test.
   */
  launchApp: (options?: LaunchOptions) => Promise<void>;
}

/** The fixtures that do not depend on the kind of server. An uncaught page error fails the test. */
export const appTest = baseTest.extend<AppFixtures, { previewUrl: string }>({
  apiUrl: "",

  previewUrl: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      await server.stop();
    },
    { scope: "worker" },
  ],

  launchApp: async ({ page, previewUrl, apiUrl }, provide) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));

    await provide(async ({ overrideServices, ...options } = {}) => {
      await page.addInitScript(`globalThis.trefoilLaunchOptions = {
        ...${JSON.stringify({ apiUrl, ...options })},
        overrideServices: ${String(overrideServices)},
      };`);
      await page.goto(previewUrl);
      await page
        .locator("#root > *")
        .first()
        .waitFor({ state: "attached", timeout: SEED_TIMEOUT_MS });
    });

    expect(pageErrors, "uncaught errors in the page").toEqual([]);
  },
});
