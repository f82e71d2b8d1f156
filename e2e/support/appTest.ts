import { test as baseTest, expect, type Page } from "@playwright/test";

import type { LaunchOptions } from "@dev/launchOptions";

import { startPreviewServer } from "./preview";

const SEED_TIMEOUT_MS = 90_000;

interface AppFixtures {
  apiUrl: string;
  /**
   * Opens the app; the options also hold after `page.reload()`. `overrideServices` runs in the
   * browser, so it cannot use variables of the test. A `targetPage` in another browser context
   * acts as a second phone, and `url` can name another build.
   */
  launchApp: (options?: LaunchOptions, targetPage?: Page, url?: string) => Promise<void>;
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

    await provide(
      async ({ overrideServices, ...options } = {}, targetPage = page, url = previewUrl) => {
        targetPage.on("pageerror", (error) => pageErrors.push(error));
        await targetPage.addInitScript(`globalThis.trefoilLaunchOptions = {
        ...${JSON.stringify({ apiUrl, skipsTransitions: true, ...options })},
        overrideServices: ${String(overrideServices)},
      };`);
        await targetPage.goto(url);
        await targetPage
          .locator("#root > *")
          .first()
          .waitFor({ state: "attached", timeout: SEED_TIMEOUT_MS });
      },
    );

    expect(pageErrors, "uncaught errors in the page").toEqual([]);
  },
});
