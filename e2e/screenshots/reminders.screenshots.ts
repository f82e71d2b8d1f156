import { pressButton } from "../support/checkSteps";
import { openPlant } from "../support/journalSteps";
import { keepInView } from "../support/keepInView";
import { test } from "../support/screenshotTest";

const SWITCH = { name: /^Remind me of due plants/ };

test("the offer, and its time", async ({ page, launchApp, capture }) => {
  await launchApp({ garden: [{ name: "Basil" }] });
  await openPlant(page, "Basil");
  await pressButton(page, "Start check");
  await pressButton(page, "All three look healthy");
  await pressButton(page, "Save");
  await page.getByRole("switch", SWITCH).waitFor();
  await capture("reminders-offer");

  await page.getByRole("switch", SWITCH).click();
  await page.getByRole("button", { name: /^Reminder time/ }).click();
  await capture("reminders-time");
});

test("a refused permission", async ({ page, launchApp, capture }) => {
  await launchApp({
    overrideServices: () => ({
      notificationPermission: { getStatus: async () => "blocked", request: async () => "blocked" },
    }),
  });
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("switch", SWITCH).click();
  await keepInView(page, /^Reminders$/);
  await capture("reminders-blocked");
});
