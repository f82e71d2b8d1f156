import { addPlant } from "./support/gardenSteps";
import { expect, test } from "./support/test";

test("acceptance 1: a fresh install shows the empty garden with Add plant", async ({
  page,
  launchApp,
}) => {
  await launchApp();

  await expect(page.getByRole("heading", { name: "No plants yet" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Add plant" })).toBeVisible();
});

test("acceptance 2: a new plant appears in the list without a status badge", async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await addPlant(page, "Basil");

  const row = page.getByRole("button", { name: /^Basil/ });
  await expect(row).toContainText("Not checked yet");
  await expect(row).not.toContainText(/Healthy|Watch|Treat|Critical/);
});
