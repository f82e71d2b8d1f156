import type { Page } from "@playwright/test";
import path from "node:path";

import { startFakeServer, type FakeServer } from "@dev/fake-server/startFakeServer";

import { appTest } from "./appTest";
import { writeContactSheet, type Screenshot } from "./contactSheet";
import { scaleText } from "./scaleText";
import { applyVariant, DEFAULT_VARIANT, VARIANTS, type Variant } from "./variants";
import { waitForStableLayout } from "./waitForStableLayout";
import { ROOT_DIRECTORY } from "../../scripts/paths";

export { expect } from "@playwright/test";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");

interface ScreenshotFixtures {
  fakeServer: FakeServer;
  /** Writes the current state to screenshots/<name>.png and screenshots/<variant>/<name>.png. */
  capture: (name: string) => Promise<void>;
}

async function takeScreenshot(page: Page, variant: Variant, name: string): Promise<Screenshot> {
  const restoreText =
    variant.fontScale === 1 ? null : await page.evaluateHandle(scaleText, variant.fontScale);
  await page.evaluate(waitForStableLayout);
  const image = await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`),
  });
  await restoreText?.evaluate((restore) => restore());
  return { variant, image };
}

/** Runs the app against the in-memory server, inside a phone's safe area. */
export const test = appTest.extend<ScreenshotFixtures>({
  fakeServer: async ({}, provide) => {
    const server = await startFakeServer();
    await provide(server);
    await server.close();
  },

  apiUrl: ({ fakeServer }, provide) => provide(fakeServer.url),

  capture: async ({ browser, context, page }, provide) => {
    const session = await context.newCDPSession(page);
    await applyVariant(page, session, DEFAULT_VARIANT);

    await provide(async (name) => {
      const screenshots: Screenshot[] = [];
      for (const variant of VARIANTS) {
        await applyVariant(page, session, variant);
        screenshots.push(await takeScreenshot(page, variant, name));
      }
      await applyVariant(page, session, DEFAULT_VARIANT);
      await writeContactSheet(browser, screenshots, path.join(OUTPUT_DIRECTORY, `${name}.png`));
    });
  },
});
