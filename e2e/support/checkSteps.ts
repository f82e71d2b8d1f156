import type { Page } from "@playwright/test";

type SeverityLabel = "Healthy" | "Watch" | "Treat" | "Critical";
type LeafLabels = [SeverityLabel, SeverityLabel, SeverityLabel];

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

export function selectSeverity(page: Page, label: SeverityLabel): Promise<void> {
  return page.getByRole("radio", { name: label }).click();
}

export async function takePhoto(page: Page): Promise<void> {
  // Chromium's fake camera is ready before its first frame, which would give a black photo.
  await page.waitForFunction(() => (document.querySelector("video")?.currentTime ?? 0) > 0);
  await pressButton(page, "Take photo");
}

/** From the first leaf's camera to the review. */
export async function rateLeaves(page: Page, labels: LeafLabels): Promise<void> {
  for (const label of labels) {
    await takePhoto(page);
    await selectSeverity(page, label);
    await pressButton(page, "Next");
  }
}

/** From a plant's screen, through a saved check, to the plant's Journal. */
export async function runCheck(page: Page, labels: LeafLabels): Promise<void> {
  await pressButton(page, "Start check");
  await rateLeaves(page, labels);
  await pressButton(page, "Save");
  await page.getByRole("heading", { name: "Review check" }).waitFor({ state: "hidden" });
}
