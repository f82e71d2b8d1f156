import type { Page } from "@playwright/test";

import { pressButton } from "./checkSteps";

export async function addPlant(page: Page, name: string): Promise<void> {
  await pressButton(page, "Add plant");
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await pressButton(page, "Save");
}
