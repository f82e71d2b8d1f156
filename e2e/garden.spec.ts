import { pressButton } from "./support/checkSteps";
import { addPlant } from "./support/gardenSteps";
import { scrollList } from "./support/journalSteps";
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

test("a list of 500 plants scrolls to its end, and the Garden tab returns to the top", async ({
  page,
  launchApp,
}) => {
  await launchApp({ garden: "large" });
  await pressButton(page, "Sort plants");
  await page.getByRole("radio", { name: "Place" }).click();
  await expect(async () => {
    await scrollList(page, 20_000);
    await expect(page.getByRole("button", { name: /^Rose 500,/ })).toBeAttached({ timeout: 1000 });
  }).toPass();
  expect(await page.getByRole("button", { name: /, Bed \d+,/ }).count()).toBeLessThan(60);
  await page.getByRole("tab", { name: "Garden" }).click();

  await expect(page.getByRole("heading", { name: "My garden" })).toBeInViewport();
});

test("a new plant at the end of a long list is in view after Save", async ({ page, launchApp }) => {
  await launchApp({ garden: Array.from({ length: 25 }, (_, index) => ({ name: `Fig ${index}` })) });
  await pressButton(page, "Sort plants");
  await page.getByRole("radio", { name: "Name" }).click();
  await addPlant(page, "Zinnia");

  await expect(page.getByRole("button", { name: /^Zinnia/ })).toBeInViewport({ ratio: 1 });
});

test("a photo from the library is on the plant's row after a restart", async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await pressButton(page, "Add plant");
  await page.getByLabel("Name").fill("Basil");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose from your library");
  await (await fileChooser).setFiles("assets/images/splash.png");
  await page.getByRole("button", { name: "Remove the photo" }).waitFor();
  await pressButton(page, "Save");
  const row = page.getByRole("button", { name: /^Basil/ });
  await row.waitFor();
  await page.reload();

  await expect(row.locator("img")).not.toHaveJSProperty("naturalWidth", 0);
});
