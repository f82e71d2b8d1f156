import type { Page } from "@playwright/test";

import { pressButton } from "./support/checkSteps";
import { openPlant } from "./support/journalSteps";
import { expect, test } from "./support/test";

/** Returns the first two reminders as "in 3 days at 09:00", in the browser's time zone. */
function listReminderTimes(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    trefoilNotifications.reminders.slice(0, 2).map(({ time }) => {
      const dayMs = new Date(time).setHours(0, 0, 0, 0) - new Date().setHours(0, 0, 0, 0);
      const timeOfDay = new Date(time).toTimeString().slice(0, 5);
      return `in ${Math.round(dayMs / 86_400_000)} days at ${timeOfDay}`;
    }),
  );
}

test.beforeEach(async ({ page, launchApp }) => {
  await launchApp({ garden: [{ name: "Rose", checks: [{ daysAgo: 1, leaves: [1, 0, 0] }] }] });
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("switch", { name: /^Remind me of due plants/ }).click();
  await expect
    .poll(() => listReminderTimes(page))
    .toEqual(["in 2 days at 09:00", "in 9 days at 09:00"]);
});

test("a check moves the reminders to the plant's new due day", async ({ page }) => {
  await page.getByRole("tab", { name: "Garden" }).click();
  await openPlant(page, "Rose");
  await pressButton(page, "Start check");
  await pressButton(page, "All three look healthy");
  await pressButton(page, "Save");

  await expect
    .poll(() => listReminderTimes(page))
    .toEqual(["in 14 days at 09:00", "in 21 days at 09:00"]);
});

test("Erase cancels the reminders", async ({ page }) => {
  await page.getByRole("button", { name: /^Erase all data/ }).click();
  await pressButton(page, "Erase everything");

  await expect.poll(() => listReminderTimes(page)).toEqual([]);
});
