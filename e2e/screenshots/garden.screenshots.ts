import type { PlantSeed } from "@dev/demo/plantSeed";

import { pressButton } from "../support/checkSteps";
import { addPlant } from "../support/gardenSteps";
import { openPlant } from "../support/journalSteps";
import { expect, test } from "../support/screenshotTest";

const LONG_NAME = "Grandmother's unbelievably vigorous heirloom climbing bean";

test("empty garden and new plant", async ({ page, launchApp, capture }) => {
  await launchApp();
  await expect(page.getByText("No plants yet")).toBeVisible();
  await capture("garden-empty");

  await page.getByRole("button", { name: "Add plant" }).click();
  await capture("plant-form-new");

  await page.getByLabel("Species").fill("Ocimum basilicum ".repeat(5));
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Give your plant a name.")).toBeVisible();
  await capture("plant-form-errors");

  await page.getByRole("button", { name: "Close" }).click();
  await capture("plant-form-discard");
});

test("garden list", async ({ page, context, launchApp, capture }) => {
  await launchApp({ garden: "demo" });
  await expect(page.getByText("Roma tomato", { exact: true })).toBeVisible();
  await capture("garden-list");

  await pressButton(page, "Sort plants");
  await capture("garden-sort");
  await pressButton(page, "Close");

  await context.setOffline(true);
  await pressButton(page, "Search");
  await page.getByRole("searchbox").fill("mi");
  await expect(page.getByText("Found in notes")).toBeVisible();
  await capture("garden-search-offline");

  await page.getByRole("searchbox").fill("cactus");
  await capture("garden-no-match");
});

test("six beds", async ({ page, launchApp, capture }) => {
  await launchApp({ garden: "beds" });
  await pressButton(page, "Sort plants");
  await page.getByRole("radio", { name: "Place" }).click();
  await capture("garden-by-place");

  await page.getByRole("radio", { name: "Bed 2" }).click();
  await pressButton(page, "Add plant");
  await page.getByLabel("Name").fill("Tomato");
  await page.getByLabel("Species").fill("San Marzano");
  await page.getByLabel("How many?").fill("6");
  await capture("plant-form-several");

  await pressButton(page, "Save");
  await expect(page.getByRole("button", { name: /^Tomato 6/ })).toBeInViewport();
  await capture("garden-added");
});

test("plant photo", async ({ page, launchApp, capture }) => {
  await launchApp({
    garden: [
      {
        name: "Tomato 1",
        species: "San Marzano",
        locationLabel: "Bed 1",
        hasCoverPhoto: true,
        checks: [{ daysAgo: 2, leaves: [2, 0, 0] }],
      },
    ],
  });
  await openPlant(page, "Tomato 1");
  await capture("plant-header-photo");

  await pressButton(page, "Edit plant");
  await capture("plant-form-photo");
});

test("past plant", async ({ page, launchApp, capture }) => {
  await launchApp({
    garden: [
      {
        name: "Courgette",
        species: "Black Beauty",
        locationLabel: "Bed 2",
        checks: [{ daysAgo: 7, leaves: [1, 1, 0] }],
      },
    ],
  });
  await openPlant(page, "Courgette");
  await pressButton(page, "Edit plant");
  await pressButton(page, "Delete plant");
  await capture("plant-delete");

  await pressButton(page, "Keep as a past plant");
  await expect(page.getByText("What happened to it?")).toBeVisible();
  await capture("plant-archive-reason");

  await page.getByRole("radio", { name: "Harvested" }).click();
  await expect(page.getByRole("button", { name: "Move back" })).toBeVisible();
  await capture("plant-past");

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await capture("garden-only-past");

  await page.getByRole("radio", { name: "Past plants" }).click();
  await expect(page.getByRole("button", { name: /^Courgette/ })).toBeVisible();
  await capture("garden-past");
});

test("garden with the longest text", async ({ page, launchApp, capture }) => {
  await launchApp({
    garden: [
      {
        name: LONG_NAME,
        species: "Phaseolus coccineus subspecies formosus 'Painted Lady of the Northern Highlands'",
        locationLabel: "The raised bed behind the old shed, next to the compost heap",
        checks: [{ daysAgo: 3, leaves: [0, 0, 0] }],
      },
      ...Array.from({ length: 2 }, (): PlantSeed => ({
        name: "Cherry tomato Sungold F1 12",
        locationLabel: "Bed 11",
        checks: [{ daysAgo: 1, leaves: [2, 0, 0] }],
      })),
    ],
  });
  await expect(page.getByText("3 plants", { exact: true })).toBeVisible();
  await capture("garden-long-text");

  await openPlant(page, "Grandmother");
  await capture("plant-header-long-text");
  await pressButton(page, "Back");

  await page.getByRole("radio", { name: "Due" }).click();
  await capture("garden-nothing-due");
});

test("database failure", async ({ page, launchApp, capture }) => {
  await launchApp({
    overrideServices: () => ({
      openConnection: () => Promise.reject(new Error("SQLITE_CANTOPEN")),
    }),
  });
  await expect(page.getByText("Couldn't open your journal")).toBeVisible();
  await capture("startup-failure");
});

test("failed refresh", async ({ page, launchApp, capture }) => {
  await launchApp({
    garden: [{ name: "Basil", checks: [{ daysAgo: 3, leaves: [0, 0, 0] }] }],
    overrideServices: (services) => ({
      openConnection: async () => {
        const connection = await services.openConnection();
        let hasSavedFig = false;
        return {
          ...connection,
          executeStatement: (sql, parameters) => {
            hasSavedFig ||= parameters.includes("Fig");
            return hasSavedFig && sql.includes("latest_check")
              ? Promise.reject(new Error("SQLITE_IOERR"))
              : connection.executeStatement(sql, parameters);
          },
        };
      },
    }),
  });
  await addPlant(page, "Fig");
  await expect(page.getByText("Couldn't refresh your garden")).toBeVisible();
  await capture("garden-refresh-error");
});

test("plant photo failures", async ({ page, launchApp, capture }) => {
  await launchApp({
    overrideServices: (services) => ({
      cameraPermission: { getStatus: async () => "blocked", request: async () => "blocked" },
      photoPicker: { ...services.photoPicker, pickPhoto: async () => "data:," },
    }),
  });
  await pressButton(page, "Add plant");
  await pressButton(page, "Take a photo");
  await capture("plant-form-camera-blocked");

  await pressButton(page, "Not now");
  await pressButton(page, "Choose from your library");
  await expect(page.getByText("Couldn't add the photo.")).toBeVisible();
  await capture("plant-form-photo-error");
});
