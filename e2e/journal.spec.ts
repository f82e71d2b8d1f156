import type { CheckSeed } from "@dev/demo/plantSeed";

import { pressButton, rateLeaves, runCheck } from "./support/checkSteps";
import { openPlant, openTab, scrollList } from "./support/journalSteps";
import { expect, test } from "./support/test";

test("acceptance 8: the care plan of a Critical check shows its guidance and the disclaimer", async ({
  page,
  launchApp,
}) => {
  await launchApp({ garden: [{ name: "Rose", checks: [{ daysAgo: 3, leaves: [0, 0, 0] }] }] });
  await openPlant(page, "Rose");
  await runCheck(page, ["Healthy", "Critical", "Watch"]);
  await openTab(page, "Care plan");

  await expect(page.getByText("Consider removing the plant.")).toBeInViewport();
  await expect(page.getByText("Contact an extension service or a specialist.")).toBeInViewport();
  await expect(page.getByText("It does not replace professional agronomy")).toBeInViewport();
});

test("offline, one Critical leaf with yellowing and webbing leads to causes and first steps", async ({
  page,
  context,
  launchApp,
}) => {
  await launchApp({ garden: [{ name: "Tomato" }] });
  await context.setOffline(true);
  await openPlant(page, "Tomato");
  await pressButton(page, "Start check");
  await rateLeaves(page, ["Critical", "Healthy", "Healthy"]);
  await page.getByRole("checkbox", { name: "Yellowing" }).click();
  await page.getByRole("checkbox", { name: "Webbing" }).click();
  await pressButton(page, "Save");
  await openTab(page, "Care plan");
  await expect(page.getByText("Look at more leaves before you remove the plant.")).toBeInViewport();

  await pressButton(page, "Yellowing, 5 common causes, and first steps");
  await expect(page.getByText("Only the lowest leaf or two, with no spots.")).toBeInViewport();
  await expect(page.getByText("Feel the soil a finger deep before you water.")).toBeInViewport();
  await pressButton(page, "Close");

  await pressButton(page, "Webbing, 3 common causes, and first steps");
  await expect(page.getByText("Spider mites")).toBeInViewport();
  await expect(page.getByText("Tap a leaf over white paper.")).toBeInViewport();
});

test("a check started from a scrolled journal ends at its top", async ({ page, launchApp }) => {
  const checks = Array.from({ length: 30 }, (_, index): CheckSeed => ({
    daysAgo: 1 + index,
    leaves: [0, 0, 0],
  }));
  await launchApp({ garden: [{ name: "Rose", checks }] });
  await openPlant(page, "Rose");
  await expect(page.getByText("Leaf by leaf")).toBeInViewport();
  await scrollList(page, 1500);
  await expect(page.getByText("Leaf by leaf")).not.toBeInViewport();

  await runCheck(page, ["Healthy", "Watch", "Healthy"]);

  await expect(page.getByRole("button", { name: /^Today, / })).toBeInViewport();
  await expect(page.getByRole("heading", { name: "Rose" })).toBeInViewport();
});

test("a check started from the care plan lands on the journal", async ({ page, launchApp }) => {
  await launchApp({ garden: [{ name: "Rose" }] });
  await openPlant(page, "Rose");
  await openTab(page, "Care plan");
  await runCheck(page, ["Watch", "Watch", "Watch"]);

  await expect(page.getByRole("button", { name: /^Today.*Watch, High/ })).toBeInViewport();
});

test("a saved check is in view on a small phone", async ({ page, launchApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchApp({
    garden: [{ name: "Basil" }, { name: "Rose", checks: [{ daysAgo: 2, leaves: [3, 3, 3] }] }],
  });
  await openPlant(page, "Basil");
  await runCheck(page, ["Watch", "Watch", "Watch"]);

  await expect(page.getByRole("button", { name: /^Today.*Watch/ })).toBeInViewport({ ratio: 1 });
});

test.describe("west of Greenwich", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("a spray dated the 12th is stored as the 12th, and compared with the next check", async ({
    page,
    launchApp,
    database,
  }) => {
    await page.clock.setFixedTime("2026-06-15T20:00-07:00");
    await launchApp({ garden: [{ name: "Tomato", checks: [{ daysAgo: 3, leaves: [2, 2, 2] }] }] });
    await openPlant(page, "Tomato");
    await openTab(page, "Care plan");
    await pressButton(page, "Add note");
    await page.getByRole("radio", { name: "Treated" }).click();
    await page.getByRole("radio", { name: "Earlier" }).click();
    await page.getByLabel("Date", { exact: true }).fill("2026-06-12");
    await pressButton(page, "Done");
    await pressButton(page, "Save");
    await runCheck(page, ["Treat", "Healthy", "Healthy"]);

    await expect(page.getByText("Since treatment on 12 June:")).toBeVisible();
    await expect(page.getByText("3 affected leaves, now 1")).toBeVisible();
    await expect
      .poll(() =>
        database.selectRows("SELECT (performed_at AT TIME ZONE 'UTC') AS time FROM care_notes"),
      )
      .toEqual([{ time: "2026-06-12T19:00:00" }]);
  });
});

test.describe("a journal of 120 checks", () => {
  test.beforeEach(async ({ page, launchApp }) => {
    const checks = Array.from({ length: 120 }, (_, index): CheckSeed => ({
      daysAgo: index + 1,
      leaves: index === 119 ? [3, 3, 3] : [0, 0, 0],
    }));
    await launchApp({ garden: [{ name: "Rose", checks }] });
    await openPlant(page, "Rose");
    await page.getByText("Leaf by leaf").waitFor();
  });

  test("scrolls to its oldest check with few rows mounted", async ({ page }) => {
    await expect(async () => {
      await scrollList(page, 5000);
      await expect(page.getByRole("button", { name: /Critical, High/ })).toBeInViewport({
        timeout: 500,
      });
    }).toPass();

    expect(await page.getByRole("button", { name: /High confidence/ }).count()).toBeLessThan(50);
  });

  test("collapses the header to its toolbar while scrolled", async ({ page }) => {
    await scrollList(page, 300);

    const journalTab = page.getByRole("tab", { name: "Journal" });
    await expect.poll(async () => (await journalTab.boundingBox())?.y).toBeCloseTo(60, 0);
  });
});
