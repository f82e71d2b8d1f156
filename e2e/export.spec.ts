import { readFile } from "node:fs/promises";

import type { PlantSeed } from "@dev/demo/plantSeed";
import { listWorkbookTexts } from "@test/spreadsheet";

import { pressButton } from "./support/checkSteps";
import { openPlant } from "./support/journalSteps";
import { openMainTab } from "./support/settingsSteps";
import { expect, test } from "./support/test";

const BASIL: PlantSeed = {
  name: "Basil",
  species: "紫蘇 <b>",
  checks: [{ daysAgo: 1, leaves: [0, 2, 1], hasPhotos: true }],
};

test("a report made offline embeds the three photos", async ({ page, context, launchApp }) => {
  await launchApp({ garden: [BASIL] });
  await openPlant(page, "Basil");
  await context.setOffline(true);

  await pressButton(page, "Share report");

  const images = page.frameLocator("#print-frame").locator("img");
  const listLoadStates = () =>
    images.evaluateAll((elements: HTMLImageElement[]) =>
      elements.map(({ naturalWidth }) => naturalWidth > 0),
    );
  await expect.poll(listLoadStates).toEqual([true, true, true]);
});

test("the spreadsheet is a workbook with the journal's rows", async ({ page, launchApp }) => {
  await launchApp({ garden: [BASIL] });
  await openMainTab(page, "Settings");
  const downloadPromise = page.waitForEvent("download");

  await pressButton(page, "Export as a spreadsheet");

  const download = await downloadPromise;
  expect(listWorkbookTexts(await readFile(await download.path()))).toEqual(
    expect.arrayContaining(["Basil", "紫蘇 &lt;b&gt;", "Check"]),
  );
});
