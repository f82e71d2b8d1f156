import type { Page } from "@playwright/test";

import { pressButton } from "./checkSteps";

export function openMainTab(page: Page, name: "Garden" | "Signals" | "Settings"): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

/** Ends on the Settings tab. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await openMainTab(page, "Settings");
  await page.getByText("No changes waiting").waitFor();
}

export async function openBackupScreen(page: Page): Promise<void> {
  await openMainTab(page, "Settings");
  await page.getByRole("button", { name: /^Backup,/ }).click();
}

/** From any tab to the recovery code, which it reads from the screen, and back to Settings. */
export async function readRecoveryCode(page: Page): Promise<string> {
  await openBackupScreen(page);
  await page.getByRole("button", { name: /^Recovery code/ }).click();
  await pressButton(page, "Show code");
  const code = await page.getByLabel(/^Your code:/).innerText();
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  return code;
}

export async function submitRecoveryCode(page: Page, code: string): Promise<void> {
  await page.getByRole("textbox", { name: "Recovery code" }).fill(code);
  await pressButton(page, "Restore journal");
}

export async function eraseAllData(page: Page): Promise<void> {
  await openMainTab(page, "Settings");
  await pressButton(page, "Erase all data");
  await pressButton(page, "Erase everything");
}
