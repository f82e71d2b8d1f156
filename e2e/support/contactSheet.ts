import type { Browser } from "@playwright/test";

import type { Variant } from "./variants";

export interface Screenshot {
  variant: Variant;
  image: Buffer;
}

const STYLE = `
  body { display: flex; gap: 20px; width: max-content; margin: 0; padding: 20px;
    background: #c9d2c6; font: 600 15px sans-serif; }
  figure { margin: 0; }
  figcaption { padding-top: 10px; text-align: center; }
  .phone { position: relative; overflow: hidden; border-radius: 24px; }
  .phone > img { display: block; width: 100%; }
  .phone > div { position: absolute; display: flex; align-items: center; color: gray; }
  .status-bar { top: 0; left: 32px; }
  .home-bar { bottom: 8px; left: 33%; width: 34%; height: 5px; border-radius: 3px;
    background: gray; }`;

/** The status bar and the home bar are drawn over the screenshot to expose content under them. */
function renderFigure({ variant, image }: Screenshot): string {
  return `<figure>
    <div class="phone" style="width: ${variant.viewport.width}px">
      <img src="data:image/png;base64,${image.toString("base64")}">
      <div class="status-bar" style="height: ${variant.insets.top}px">9:41</div>
      ${variant.insets.bottom > 0 ? '<div class="home-bar"></div>' : ""}
    </div>
    <figcaption>${variant.name}</figcaption>
  </figure>`;
}

/** Writes `screenshots` side by side into one image at `path`. */
export async function writeContactSheet(browser: Browser, screenshots: Screenshot[], path: string) {
  const page = await browser.newPage({
    viewport: { width: 1600, height: 920 },
    deviceScaleFactor: 1,
    isMobile: false,
  });
  await page.setContent(`<style>${STYLE}</style>${screenshots.map(renderFigure).join("")}`);
  await page.locator("body").screenshot({ path });
  await page.close();
}
