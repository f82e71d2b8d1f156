import { pressButton, selectSeverity } from "./support/checkSteps";
import { expect, test } from "./support/test";

test("the shutter does not move from one leaf to the next", async ({ page, launchApp }) => {
  await launchApp({ garden: [{ name: "Basil" }] });
  await pressButton(page, "Start check of Basil");
  const shutter = page.getByRole("button", { name: "Take photo" });
  await expect(shutter).toBeEnabled();
  const firstLeafBox = await shutter.boundingBox();

  await shutter.click();
  await selectSeverity(page, "Healthy");
  await pressButton(page, "Next");

  await expect.poll(() => shutter.boundingBox()).toEqual(firstLeafBox);
});
