import { chromium } from "@playwright/test";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { getChromiumOptions } from "./chromium";
import { ROOT_DIRECTORY } from "./paths";
import { renderSvg } from "./renderSvg";

const SIZE = 1024;
const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, "assets");

const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#1B5E20"/><stop offset="1" stop-color="#0D2F13"/>
  </linearGradient>
  <rect width="${SIZE}" height="${SIZE}" fill="url(#background)"/>`;

/** Centres the logo at `scale` times the image's size. */
function drawLogo(logoSvg: string, scale: number): string {
  const logoSize = SIZE * scale;
  const offset = (SIZE - logoSize) / 2;
  const frame = `x="${offset}" y="${offset}" width="${logoSize}" height="${logoSize}"`;
  return logoSvg.replace("<svg ", `<svg ${frame} `);
}

function drawSilhouette(content: string): string {
  return `<g style="filter: brightness(0) invert(1)">${content}</g>`;
}

async function generateIcons(): Promise<void> {
  const logoSvg = await readFile(path.join(ASSET_DIRECTORY, "illustrations/logo.svg"), "utf8");
  // Android masks everything outside the central circle, 61% of an adaptive icon's width.
  const adaptiveLogo = drawLogo(logoSvg, 0.6);
  const contentsByName = {
    icon: BACKGROUND + drawLogo(logoSvg, 0.86),
    "adaptive-icon-background": BACKGROUND,
    "adaptive-icon-foreground": adaptiveLogo,
    "adaptive-icon-monochrome": drawSilhouette(adaptiveLogo),
    "notification-icon": drawSilhouette(drawLogo(logoSvg, 1.1)),
    splash: drawLogo(logoSvg, 0.95),
  };

  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, content] of Object.entries(contentsByName)) {
    const svg = `<svg width="${SIZE}" height="${SIZE}">${content}</svg>`;
    const image = await renderSvg(page, svg, "png");
    await writeFile(path.join(ASSET_DIRECTORY, `images/${name}.png`), image);
  }
  await browser.close();
}

void generateIcons();
