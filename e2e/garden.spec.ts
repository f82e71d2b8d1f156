import { pressButton } from "./support/checkSteps";
import { addPlant } from "./support/gardenSteps";
import { openPlant, scrollList } from "./support/journalSteps";
import { prepareRemoteDeletion } from "./support/remoteDeletion";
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

test("tapping the Garden tab scrolls the list to the top", async ({ page, launchApp }) => {
  await launchApp({ garden: Array.from({ length: 15 }, (_, index) => ({ name: `Fig ${index}` })) });
  await page.getByText("15 plants", { exact: true }).waitFor();
  const heading = page.getByRole("heading", { name: "My garden" });
  await scrollList(page, 600);
  await expect(heading).not.toBeInViewport();
  await page.getByRole("tab", { name: "Garden" }).click();

  await expect(heading).toBeInViewport();
});

test("a plant that another phone deletes during editing can be added again", async ({
  page,
  launchApp,
}) => {
  const deletePlant = prepareRemoteDeletion(page, "plants");
  await launchApp({ garden: [{ name: "Basil" }] });
  await openPlant(page, "Basil");
  await pressButton(page, "Edit plant");
  await page.getByRole("textbox", { name: "Name" }).fill("Holy basil");
  await deletePlant();
  await pressButton(page, "Add as a new plant");

  await expect(page.getByRole("button", { name: /^Holy basil/ })).toBeVisible();
});
