import type { CheckSeed, PlantSeed } from "@dev/demo/plantSeed";

import { pressButton, runCheck, selectSeverity, takePhoto } from "../support/checkSteps";
import {
  openLatestCheck,
  openPlant,
  openTab,
  rejectUploads,
  scrollList,
} from "../support/journalSteps";
import { expect, test } from "../support/screenshotTest";

const TOMATO: PlantSeed = {
  name: "Roma tomato",
  species: "Solanum lycopersicum",
  locationLabel: "Greenhouse",
  checks: [
    {
      daysAgo: 0,
      leaves: [0, 2, 1],
      note: "Brown rings on the middle leaves, after rain.",
      symptoms: ["spots", "yellowing"],
      hasPhotos: true,
      hasLocation: true,
    },
    { daysAgo: 4, leaves: [1, 1, 1], hasPhotos: true },
    { daysAgo: 8, leaves: [0, 1, 1], hasPhotos: true },
    { daysAgo: 12, leaves: [0, 1, 0] },
    { daysAgo: 26, leaves: [0, 0, 0] },
    { daysAgo: 40, leaves: [0, 0, 0] },
  ],
  careNotes: [
    { daysAgo: 0, text: "Moved it to the far bench." },
    { daysAgo: 7, text: "Watering at the base now, mornings only. Opened the roof vent." },
  ],
};

test("journal, care plan and their forms", async ({ page, launchApp, capture }) => {
  await launchApp({ garden: [TOMATO] });
  await openPlant(page, TOMATO.name);
  await expect(page.getByText("Synced").first()).toBeVisible();
  await capture("journal");

  await openTab(page, "Care plan");
  await capture("care-plan-treat");

  await page.getByRole("button", { name: "Edit note: Moved it" }).click();
  await capture("care-note-edit");
  await pressButton(page, "Delete note");
  await capture("care-note-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "Close");

  await pressButton(page, "Edit plant");
  await capture("plant-form-edit");
  await pressButton(page, "Delete plant");
  await capture("plant-form-delete");
});

test("plant without checks", async ({ page, launchApp, capture }) => {
  await launchApp({ garden: [{ name: "Lemon tree", locationLabel: "Balcony" }] });
  await openPlant(page, "Lemon tree");
  await capture("journal-empty");

  await openTab(page, "Care plan");
  await capture("care-plan-empty");

  await pressButton(page, "Add note");
  await pressButton(page, "Save");
  await expect(page.getByText("Write a note, or choose what you did.")).toBeVisible();
  await capture("care-note-new");
});

test("failed sync and the longest text", async ({ page, launchApp, capture }) => {
  await rejectUploads(page, "plants");
  await launchApp({
    garden: [
      {
        name: "Grandmother's extraordinarily vigorous heirloom runner beans",
        species: "Phaseolus coccineus subspecies formosus 'Painted Lady of the Northern Highlands'",
        locationLabel: "The raised bed behind the old shed, next to the compost heap",
        checks: [{ daysAgo: 100, leaves: [3, 3, 1] }],
        careNotes: [{ daysAgo: 99, text: "Took three leaves to the garden clinic." }],
      },
    ],
  });
  await openPlant(page, "Grandmother");
  await expect(page.getByText("Plant not synced")).toBeVisible();
  await capture("journal-failed");

  await openLatestCheck(page);
  await capture("check-detail-failed");
  await pressButton(page, "Back");

  await openTab(page, "Care plan");
  await capture("care-plan-critical-overdue");
});

test("failed checks and a draft", async ({ page, launchApp, capture }) => {
  await rejectUploads(page, "checks");
  await launchApp({ garden: [TOMATO] });
  await openPlant(page, TOMATO.name);
  await expect(page.getByText("Failed").first()).toBeVisible();
  await scrollList(page, 300);
  await capture("journal-failed-checks");

  await pressButton(page, "Start check");
  await takePhoto(page);
  await selectSeverity(page, "Watch");
  await pressButton(page, "Next");
  await page.getByRole("heading", { name: "Leaf 2 of 3" }).waitFor();
  await page.reload();
  await openPlant(page, TOMATO.name);
  await page.getByText("Leaf by leaf").waitFor();
  await capture("journal-draft");
});

test("guidance for Healthy and Watch", async ({ page, launchApp, capture }) => {
  await launchApp({
    garden: [
      { name: "Basil", checks: [{ daysAgo: 2, leaves: [0, 0, 0], hasPhotos: true }] },
      { name: "Cucumber", checks: [{ daysAgo: 3, leaves: [0, 1, 1], hasPhotos: true }] },
    ],
  });
  await openPlant(page, "Basil");
  await openTab(page, "Care plan");
  await capture("care-plan-healthy");

  await pressButton(page, "Back");
  await openPlant(page, "Cucumber");
  await openTab(page, "Care plan");
  await capture("care-plan-watch");
});

test("journal of 1,000 checks", async ({ page, launchApp, capture }) => {
  const checks = Array.from({ length: 1000 }, (_, index): CheckSeed => ({
    daysAgo: index * 3,
    leaves: [index % 7 === 3 ? 2 : 0, index % 3 === 1 ? 1 : 0, 0],
  }));
  await launchApp({ garden: [{ name: "Old apple tree", species: "Malus domestica", checks }] });
  await openPlant(page, "Old apple tree");
  await page.getByText("Leaf by leaf").waitFor();
  await capture("journal-long");

  await scrollList(page, 1100);
  await capture("journal-scrolled");
});

test("journal after a check", async ({ page, context, launchApp, capture }) => {
  await launchApp({
    garden: [
      { name: "Basil", checks: [{ daysAgo: 4, leaves: [3, 2, 2] }] },
      { name: "Climbing rose", checks: [{ daysAgo: 2, leaves: [3, 2, 3], hasPhotos: true }] },
    ],
  });
  await openPlant(page, "Basil");
  await context.setOffline(true);
  await runCheck(page, ["Healthy", "Treat", "Watch"]);
  await page.getByText("Now Treat, was Critical").waitFor();
  await capture("journal-after-check");
});

test("unreadable checks and notes", async ({ page, launchApp, capture }) => {
  await launchApp({
    garden: [{ name: "Basil" }],
    overrideServices: (services) => ({
      openConnection: async () => {
        const connection = await services.openConnection();
        return {
          ...connection,
          executeStatement: (sql, parameters) =>
            /^select "(checks|care_notes)"."id"/.test(sql)
              ? Promise.reject(new Error("SQLITE_IOERR"))
              : connection.executeStatement(sql, parameters),
        };
      },
    }),
  });
  await openPlant(page, "Basil");
  await expect(page.getByText("Couldn't load the journal")).toBeVisible();
  await capture("journal-error");

  await openTab(page, "Care plan");
  await capture("care-plan-error");
});
