import type { Locator, Page } from "@playwright/test";

export function openSignals(page: Page): Promise<void> {
  return page.getByRole("tab", { name: "Signals" }).click();
}

/** Opens the area screen from the Signals tab, and types `text`. */
export async function searchArea(page: Page, text: string): Promise<void> {
  await page.getByRole("button", { name: /^(Choose an area|Search for a town)$/ }).click();
  await page.getByLabel("Town, coordinates or geohash").fill(text);
}

export async function chooseArea(page: Page, text: string, resultName: RegExp): Promise<void> {
  await searchArea(page, text);
  await page.getByRole("button", { name: resultName }).first().click();
}

export function getMap(page: Page): Locator {
  return page.getByRole("img", { name: /^Map / });
}
