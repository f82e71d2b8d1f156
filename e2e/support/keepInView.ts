import type { Page } from "@playwright/test";

/** Keeps the element with `text` in view while the variants change the layout. */
export async function keepInView(page: Page, text: string | RegExp): Promise<void> {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => setInterval(() => element.scrollIntoView({ block: "start" }), 100));
}
