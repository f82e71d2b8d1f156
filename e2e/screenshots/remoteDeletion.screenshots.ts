import { pressButton } from "../support/checkSteps";
import { openLatestCheck, openPlant } from "../support/journalSteps";
import { prepareRemoteDeletion } from "../support/remoteDeletion";
import { expect, test } from "../support/screenshotTest";

test("plant deleted on another phone", async ({ page, launchApp, capture }) => {
  const deletePlant = prepareRemoteDeletion(page, "plants");
  await launchApp({ garden: [{ name: "Basil" }] });
  await openPlant(page, "Basil");
  await pressButton(page, "Edit plant");
  await deletePlant();
  await expect(page.getByText("Deleted on another phone")).toBeVisible();
  await capture("plant-form-deleted");

  await pressButton(page, "Close");
  await expect(page.getByText("This plant has been deleted")).toBeVisible();
  await capture("plant-deleted");
});

test("check deleted on another phone", async ({ page, launchApp, capture }) => {
  const deleteCheck = prepareRemoteDeletion(page, "checks");
  await launchApp({
    garden: [{ name: "Basil", checks: [{ daysAgo: 1, leaves: [0, 0, 1], note: "Pale edges" }] }],
  });
  await openPlant(page, "Basil");
  await openLatestCheck(page);
  await pressButton(page, "Edit note");
  await deleteCheck();
  await expect(page.getByText("Deleted on another phone")).toBeVisible();
  await capture("check-note-deleted");

  await pressButton(page, "Close");
  await expect(page.getByText("This check has been deleted")).toBeVisible();
  await capture("check-deleted");
});
