import type { Page } from "@playwright/test";

/** Renders `svg` at its own width and height. A PNG keeps its transparency. */
export async function renderSvg(page: Page, svg: string, type: "png" | "jpeg"): Promise<Buffer> {
  await page.setContent(`<body style="margin: 0">${svg}</body>`);
  return page.locator("body > svg").screenshot({ type, omitBackground: type === "png" });
}
