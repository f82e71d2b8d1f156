import type { Page } from "@playwright/test";

import { pressButton } from "./checkSteps";

export function openSignals(page: Page): Promise<void> {
  return page.getByRole("tab", { name: "Signals" }).click();
}

export async function enterArea(page: Page, text: string): Promise<void> {
  await page.getByLabel("Or enter an area code (geohash)").fill(text);
  await pressButton(page, "Show");
}
