import type { Page } from "@playwright/test";

import { pressButton } from "./checkSteps";

export async function startBedRound(page: Page, locationLabel: string): Promise<void> {
  await page.getByRole("radio", { name: locationLabel, exact: true }).click();
  await page.getByRole("button", { name: /^Start round/ }).click();
}

export function pressSaveInRound(page: Page): Promise<void> {
  return page.getByRole("button", { name: /^Save and (next|finish)$/ }).click();
}

export async function saveHealthyPlant(page: Page): Promise<void> {
  await pressButton(page, "All three look healthy");
  await pressSaveInRound(page);
}
