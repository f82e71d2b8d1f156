import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";
import path from "node:path";

import { getChromiumOptions } from "./chromium";
import { ROOT_DIRECTORY } from "./paths";
import { writeContactSheet } from "../e2e/support/contactSheet";
import { DEFAULT_VARIANT } from "../e2e/support/variants";

/** Paths are relative to screenshots/, which `npm run generate:screenshots` fills. */
const CAPTIONS_BY_PATH = {
  "light/garden-list.png": "Garden",
  "light/check-rating.png": "Three-leaf check",
  "light/journal-treatment.png": "Journal",
  "dark/signals-list.png": "Regional signals",
};

async function generateReadmeImage(): Promise<void> {
  const screenshots = Object.entries(CAPTIONS_BY_PATH).map(([imagePath, caption]) => ({
    variant: { ...DEFAULT_VARIANT, name: caption },
    image: readFileSync(path.join(ROOT_DIRECTORY, "screenshots", imagePath)),
  }));
  const browser = await chromium.launch(getChromiumOptions());
  await writeContactSheet(browser, screenshots, path.join(ROOT_DIRECTORY, "docs", "screens.png"));
  await browser.close();
}

void generateReadmeImage();
