import type { Page } from "@playwright/test";

import { pressButton } from "./support/checkSteps";
import { openLatestCheck, openPlant } from "./support/journalSteps";
import { expect, test } from "./support/test";

const SCREEN_WIDTH = 390;

/** Moves one finger for each of `paths`, horizontally across the middle of the screen. */
async function dragFingers(page: Page, paths: { startX: number; endX: number }[]) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step += 1) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: paths.map(({ startX, endX }, id) => ({
        id,
        x: startX + ((endX - startX) * step) / stepCount,
        y: 400,
      })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

async function getPhotoBox(page: Page) {
  const box = await page.getByRole("img", { name: "Photo of leaf 1" }).boundingBox();
  if (box === null) throw new Error("The photo of leaf 1 is not displayed");
  return box;
}

/** Zooms about three times, with the fingers centred on x = 100. */
async function pinchPhoto(page: Page) {
  await dragFingers(page, [
    { startX: 95, endX: 2 },
    { startX: 105, endX: 198 },
  ]);
  await page.getByRole("button", { name: "Zoom out", disabled: false }).waitFor();
}

test.beforeEach(async ({ page, launchApp }) => {
  await launchApp({
    garden: [{ name: "Rose", checks: [{ daysAgo: 1, leaves: [2, 1, 0], hasPhotos: true }] }],
  });
  await openPlant(page, "Rose");
  await openLatestCheck(page);
  await pressButton(page, "View leaf 1 of this check, Treat");
  await page.getByRole("button", { name: "Zoom in" }).waitFor();
});

test("a swipe shows the next photo", async ({ page }) => {
  await dragFingers(page, [{ startX: 340, endX: 40 }]);

  await expect(page.getByRole("img", { name: "Photo of leaf 2" })).toBeInViewport({ ratio: 1 });
});

test("a pinch zooms on the fingers", async ({ page }) => {
  await pinchPhoto(page);

  const { x, width } = await getPhotoBox(page);
  const fractionUnderFingers = (100 - x) / width;
  expect(fractionUnderFingers).toBeCloseTo(100 / SCREEN_WIDTH, 1);
});

test("a drag moves a zoomed photo no further than its edge", async ({ page }) => {
  await pinchPhoto(page);
  for (let dragCount = 0; dragCount < 4; dragCount += 1) {
    await dragFingers(page, [{ startX: 380, endX: 10 }]);
  }

  const { x, width } = await getPhotoBox(page);
  expect(x + width).toBeCloseTo(SCREEN_WIDTH, 0);
});
