import type { PlantSeed } from "@dev/demo/plantSeed";

import { pressButton } from "../support/checkSteps";
import { openPlant, openTab, rejectUploads, scrollList } from "../support/journalSteps";
import { expect, test } from "../support/screenshotTest";

const LOCATION_LABEL = "The raised bed behind the old shed, next to the compost heap";

const KALE: PlantSeed = {
  name: "Kale",
  locationLabel: LOCATION_LABEL,
  checks: [
    { daysAgo: 1, leaves: [3, 2, 1], symptoms: ["holes", "insects"], note: "Caterpillars again" },
    { daysAgo: 8, leaves: [1, 1, 1] },
  ],
};

test("a treatment and the checks around it", async ({ page, launchApp, capture }) => {
  await launchApp({ garden: "demo" });
  await openPlant(page, "Roma tomato");
  await expect(page.getByText("Synced").first()).toBeVisible();
  await capture("journal-treatment");

  await scrollList(page, 380);
  await capture("journal-notes");
});

test("a past plant that was treated after every check", async ({ page, launchApp, capture }) => {
  const ages = [10, 17, 24, 31, 38, 45, 52, 59];
  await launchApp({
    garden: [
      {
        name: "Rose",
        archival: { daysAgo: 3, reason: "removed" },
        checks: ages.map((daysAgo) => ({ daysAgo, leaves: [3, daysAgo < 30 ? 2 : 1, 0] })),
        careNotes: ages.map((daysAgo) => ({ daysAgo: daysAgo - 1, kind: "treatment", text: "" })),
      },
    ],
  });
  await page.getByRole("radio", { name: "Past plants" }).click();
  await openPlant(page, "Rose");
  await expect(page.getByText("Leaf by leaf")).toBeVisible();
  await capture("journal-past-plant");

  await openTab(page, "Care plan");
  await capture("care-plan-past-plant");
});

test("a note for a whole bed", async ({ page, context, launchApp, capture }) => {
  await launchApp({ garden: [KALE, { name: "Leek", locationLabel: LOCATION_LABEL }] });
  await context.setOffline(true);
  await openPlant(page, "Kale");
  await openTab(page, "Care plan");
  await pressButton(page, "Add note");
  await page.getByRole("radio", { name: "Treated" }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("Removed the low leaves, sprayed");
  await page.getByRole("radio", { name: "Yesterday" }).click();
  await page.getByRole("switch").click();
  await capture("care-note-for-all");

  await page.getByRole("radio", { name: "Earlier" }).click();
  await capture("care-note-calendar");
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();

  await pressButton(page, "Save");
  await openTab(page, "Journal");
  await expect(page.getByText("not checked since")).toBeVisible();
  await capture("journal-treatment-unchecked");

  await pressButton(page, "Back");
  await openPlant(page, "Leek");
  await capture("journal-notes-only");
});

test("notes of every kind that failed to sync", async ({ page, launchApp, capture }) => {
  await rejectUploads(page, "care-notes");
  const careNotes: PlantSeed["careNotes"] = [
    { daysAgo: 0, kind: "watering", text: "" },
    { daysAgo: 2, kind: "pruning", text: "Took off the side shoots. ".repeat(8) },
    { daysAgo: 3, kind: "feeding", text: "Seaweed, 10 ml" },
    { daysAgo: 400, text: "Sown under glass." },
  ];
  await launchApp({ garden: [{ ...KALE, careNotes }] });
  await openPlant(page, "Kale");
  await expect(page.getByText("Failed").first()).toBeVisible();
  await scrollList(page, 260);
  await capture("journal-failed-notes");

  await openTab(page, "Care plan");
  await scrollList(page, 2000);
  await capture("care-plan-notes");
});
