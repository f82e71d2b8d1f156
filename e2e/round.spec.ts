import type { Page } from "@playwright/test";

import { pressButton, rateLeaves } from "./support/checkSteps";
import { pressSaveInRound, saveHealthyPlant, startBedRound } from "./support/roundSteps";
import { expect, test } from "./support/test";

const TAP_COUNT_KEY = "tapCount";

/** Runs in the page. The count is in `sessionStorage`, so it outlives a reload. */
function countTaps(key: string): void {
  const addTap = () => sessionStorage.setItem(key, String(Number(sessionStorage.getItem(key)) + 1));
  addEventListener("pointerdown", addTap, { capture: true });
}

function getTapCount(page: Page): Promise<number> {
  return page.evaluate((key) => Number(sessionStorage.getItem(key)), TAP_COUNT_KEY);
}

test("a bed of ten with two sick plants takes 40 taps, and survives a reload", async ({
  page,
  launchApp,
}) => {
  await page.addInitScript(countTaps, TAP_COUNT_KEY);
  await launchApp({ garden: "beds" });
  await startBedRound(page, "Bed 1");

  for (const number of [1, 2, 3, 4, 5]) {
    await page.getByText(`Plant ${number} of 10`).waitFor();
    await saveHealthyPlant(page);
  }
  await page.getByLabel("Tomato 1 (Bed 1)", { exact: true }).waitFor();
  expect(await getTapCount(page), "2 to start, and 2 for each healthy plant").toBe(12);

  await page.reload();
  await pressButton(page, "Resume round");
  await rateLeaves(page, ["Treat", "Healthy", "Healthy"]);
  await pressSaveInRound(page);
  await saveHealthyPlant(page);
  await rateLeaves(page, ["Critical", "Critical", "Treat"]);
  await pressSaveInRound(page);
  await saveHealthyPlant(page);
  await saveHealthyPlant(page);

  await expect(page.getByRole("heading", { name: "Bed 1 is done" })).toBeVisible();
  await expect(page.getByLabel("Tomato 1, Treat, 2 leaves better")).toBeVisible();
  await expect(page.getByLabel("Tomato 3, Critical, 2 leaves worse")).toBeVisible();
  await pressButton(page, "Done");
  expect(await getTapCount(page), "1 to resume, 10 for each sick plant, 1 for Done").toBe(40);
});
