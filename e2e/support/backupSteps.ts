import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

import { pressButton } from "./checkSteps";

/** On the Backup screen. Returns the bytes of the download. */
export async function makeBackupFile(page: Page): Promise<Buffer> {
  const download = page.waitForEvent("download");
  await pressButton(page, "Make a backup file");
  return readFile(await (await download).path());
}

/** On the screen that opens a backup. */
export async function chooseBackupFile(page: Page, bytes: Uint8Array): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Choose a file/ }).click();
  const file = { name: "backup.zip", mimeType: "application/zip", buffer: Buffer.from(bytes) };
  await (await fileChooser).setFiles(file);
}
