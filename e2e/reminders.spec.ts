import type { Page } from "@playwright/test";
import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";

import { pressButton } from "./support/checkSteps";
import { openPlant } from "./support/journalSteps";
import { expect, test } from "./support/test";

function getMorning(dayCount: number): number {
  const timeOfDay = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };
  return set(addDays(Date.now(), dayCount), timeOfDay).getTime();
}

function listReminderTimes(page: Page): Promise<number[]> {
  return page.evaluate(() => trefoilNotifications.reminders.slice(0, 2).map(({ time }) => time));
}

test.beforeEach(async ({ page, launchApp }) => {
  await launchApp({ garden: [{ name: "Rose", checks: [{ daysAgo: 1, leaves: [2, 0, 0] }] }] });
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("switch", { name: /^Remind me of due plants/ }).click();
  await expect.poll(() => listReminderTimes(page)).toEqual([getMorning(1), getMorning(8)]);
});

test("a check moves the reminders to the plant's new due day", async ({ page }) => {
  await page.getByRole("tab", { name: "Garden" }).click();
  await openPlant(page, "Rose");
  await pressButton(page, "Start check");
  await pressButton(page, "All three look healthy");
  await pressButton(page, "Save");

  await expect.poll(() => listReminderTimes(page)).toEqual([getMorning(14), getMorning(21)]);
});

test("Erase cancels the reminders", async ({ page }) => {
  await page.getByRole("button", { name: /^Erase all data/ }).click();
  await pressButton(page, "Erase everything");

  await expect.poll(() => listReminderTimes(page)).toEqual([]);
});
