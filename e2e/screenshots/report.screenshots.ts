import type { Page } from "@playwright/test";
import path from "node:path";

import { PAGE_SIZE } from "@/constants/print";
import type { CheckSeed } from "@dev/demo/plantSeed";

import { ROOT_DIRECTORY } from "../../scripts/paths";
import { pressButton } from "../support/checkSteps";
import { openPlant } from "../support/journalSteps";
import { test } from "../support/screenshotTest";

const POINTS_PER_INCH = 72;

/** Shares the plant's report, and prints it to screenshots/<name>.pdf as a phone's web view would. */
async function printReport(page: Page, plantName: string, name: string) {
  await openPlant(page, plantName);
  await pressButton(page, "Share report");
  const html = await page.locator("#print-frame").getAttribute("srcdoc");
  const reportPage = await page.context().newPage();
  await reportPage.setContent(html ?? "");
  await reportPage.pdf({
    path: path.join(ROOT_DIRECTORY, "screenshots", `${name}.pdf`),
    width: `${PAGE_SIZE.width / POINTS_PER_INCH}in`,
    height: `${PAGE_SIZE.height / POINTS_PER_INCH}in`,
  });
}

test("report", async ({ page, launchApp }) => {
  await launchApp({ garden: "demo" });
  await printReport(page, "Roma tomato", "report");
});

test("report without checks", async ({ page, launchApp }) => {
  await launchApp({
    garden: [{ name: "Lemon tree", careNotes: [{ daysAgo: 2, text: "Repotted." }] }],
  });
  await printReport(page, "Lemon tree", "report-no-checks");
});

test("report of a past plant", async ({ page, launchApp }) => {
  const checks: CheckSeed[] = [
    { daysAgo: 9, leaves: [3, 2, 1] },
    { daysAgo: 16, leaves: [2, 1, 0] },
  ];
  await launchApp({ garden: [{ name: "Rose", archival: { daysAgo: 3, reason: "died" }, checks }] });
  await page.getByRole("radio", { name: "Past plants" }).click();
  await printReport(page, "Rose", "report-past-plant");
});

test("report with the longest text", async ({ page, launchApp }) => {
  const note = "Brown rings on the lower leaves. ".repeat(15);
  await launchApp({
    garden: [
      {
        name: "W".repeat(60),
        species: "Phaseolus coccineus ".repeat(4),
        locationLabel: "North side ".repeat(5),
        checks: [{ daysAgo: 1, leaves: [1, 0, 1], note, hasPhotos: true, hasLocation: true }],
        careNotes: [
          { daysAgo: 1, text: "<b>Not bold</b> 🌿\nSecond line" },
          { daysAgo: 2, text: "سقيت النبتة في الصباح." },
          { daysAgo: 3, text: "x".repeat(1000) },
        ],
      },
    ],
  });
  await printReport(page, "WWW", "report-long-text");
});

test("report with 1,000 checks", async ({ page, launchApp }) => {
  const checks = Array.from({ length: 1000 }, (_, daysAgo): CheckSeed => ({
    daysAgo,
    leaves: [0, daysAgo % 9 < 4 ? 1 : 0, daysAgo % 23 < 2 ? 2 : 0],
    note: daysAgo % 7 === 0 ? "Watered and fed." : "",
  }));
  await launchApp({ garden: [{ name: "Olive", checks }] });
  await printReport(page, "Olive", "report-1000-checks");
});
