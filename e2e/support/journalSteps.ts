import type { Page } from "@playwright/test";

/** From the garden to the Journal of the plant whose name starts with `name`. */
export async function openPlant(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
  await page.getByRole("tab", { name: "Journal" }).waitFor();
}

export function openTab(page: Page, name: "Journal" | "Care plan"): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

export function openLatestCheck(page: Page): Promise<void> {
  return page.getByRole("button", { name: "confidence, leaves" }).first().click();
}

/** Scrolls the list at the centre of the screen down by `distance` pixels. */
export async function scrollList(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 450);
  await page.mouse.wheel(0, distance);
}

/** Makes the server refuse each record of `collection` that is sent on its own. */
export async function rejectUploads(
  page: Page,
  collection: "plants" | "checks" | "care-notes",
): Promise<void> {
  await page.route(`**/${collection}/*`, (route) =>
    route.fulfill({
      status: 422,
      headers: { "Access-Control-Allow-Origin": "*" },
      json: { detail: "rejected" },
    }),
  );
}
