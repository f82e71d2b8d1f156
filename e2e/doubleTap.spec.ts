import { pressButton } from "./support/checkSteps";
import { openPlant, openTab } from "./support/journalSteps";
import { expect, test } from "./support/test";

/** Runs in the page, so that a slow machine cannot delay the tap past the transition. */
function tapPositionAfterRemoval(button: Element): void {
  const { x, y, width, height } = button.getBoundingClientRect();
  const observer = new MutationObserver(() => {
    if (button.isConnected) return;
    observer.disconnect();
    const target = document.elementFromPoint(x + width / 2, y + height / 2);
    target?.dispatchEvent(new MouseEvent("click", { bubbles: true }));
  });
  observer.observe(document.body, { childList: true, subtree: true });
}

test("a second tap on a note's Save does not press Start check beneath it", async ({
  page,
  launchApp,
}) => {
  await launchApp({ garden: [{ name: "Rose" }], skipsTransitions: false });
  await openPlant(page, "Rose");
  await openTab(page, "Care plan");
  await pressButton(page, "Add note");
  await page.getByRole("textbox", { name: "Note" }).fill("Fed");
  await page.getByRole("button", { name: "Save" }).evaluate(tapPositionAfterRemoval);
  await pressButton(page, "Save");

  // The note can be pressed only if the plant's screen is on top once the transition has ended.
  await page.getByRole("button", { name: /^Edit note/ }).click();
  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("Fed");
});
