import { chromium } from "@playwright/test";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { PREVIEW_DIRECTORY } from "./preview";
import { drawLeafPhoto, LEAF_PHOTO_SIZE } from "../../dev/demo/drawLeafPhoto";
import { getChromiumOptions } from "../../scripts/chromium";
import { ROOT_DIRECTORY } from "../../scripts/paths";
import { renderSvg } from "../../scripts/renderSvg";

export const CAMERA_VIDEO_PATH = path.join(PREVIEW_DIRECTORY, "camera.mjpeg");

/** Writes the video of Chromium's fake camera. One JPEG is a valid Motion JPEG stream. */
export async function writeCameraVideo(): Promise<void> {
  const leafPath = path.join(ROOT_DIRECTORY, "assets/illustrations/leaf-treat.svg");
  const svg = drawLeafPhoto(await readFile(leafPath, "utf8"), 0);
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ viewport: LEAF_PHOTO_SIZE });
  await writeFile(CAMERA_VIDEO_PATH, await renderSvg(page, svg, "jpeg"));
  await browser.close();
}
