import { SYMPTOMS } from "@/domain/symptoms";
import type { CheckSeed } from "@dev/demo/plantSeed";

import { pressButton } from "../support/checkSteps";
import { openLatestCheck, openPlant, openTab, scrollList } from "../support/journalSteps";
import { test } from "../support/screenshotTest";

function createGarden(...checks: CheckSeed[]) {
  return [{ name: "Tomato", species: "San Marzano", locationLabel: "Bed 1", checks }];
}

test("check detail", async ({ page, launchApp, capture }) => {
  await launchApp({
    garden: createGarden(
      {
        daysAgo: 0,
        leaves: [2, 1, 0],
        symptoms: ["spots", "yellowing"],
        note: "Brown rings on the low leaves, after a week of rain.",
        hasPhotos: true,
        hasLocation: true,
      },
      { daysAgo: 4, leaves: [1, 1, 1], hasPhotos: true },
    ),
  });
  await openPlant(page, "Tomato");
  await openLatestCheck(page);
  await page.getByText("Near Kidlington").waitFor();
  await capture("check-detail");

  await pressButton(page, "View leaf 1 of this check, Treat");
  await capture("photo-viewer");
  await pressButton(page, "Zoom in");
  await capture("photo-viewer-zoomed");
  await pressButton(page, "Close");

  await pressButton(page, "Edit note");
  await capture("check-note-edit");
  await pressButton(page, "Close");

  await pressButton(page, "Delete check");
  await capture("check-detail-delete");
});

test("first check, with every symptom and an approximate fix", async ({
  page,
  launchApp,
  capture,
}) => {
  await launchApp({
    garden: createGarden({
      daysAgo: 1,
      leaves: [1, 3, 3],
      symptoms: [...SYMPTOMS],
      hasPhotos: true,
      hasLocation: true,
      accuracyMeters: 3000,
    }),
  });
  await openPlant(page, "Tomato");
  await page.getByRole("button", { name: "confidence" }).first().waitFor();
  await capture("journal-all-symptoms");
  await openLatestCheck(page);
  await page.getByText("Near Kidlington").waitFor();
  await capture("check-detail-first");
  await scrollList(page, 2000);
  await capture("check-detail-approximate");
});

test("check without photos, dated in the future", async ({ page, launchApp, capture }) => {
  await launchApp({
    garden: createGarden({ daysAgo: -30, leaves: [0, 0, 0] }, { daysAgo: -20, leaves: [3, 0, 0] }),
  });
  await openPlant(page, "Tomato");
  await page.getByRole("button", { name: "confidence" }).first().waitFor();
  await capture("journal-future-date");
  await openLatestCheck(page);
  await page.getByText("No location").waitFor();
  await capture("check-detail-no-photos");
  await page.getByRole("button", { name: "of this check" }).click();
  await capture("photo-viewer-no-photo");
});

test("symptoms in the care plan", async ({ page, launchApp, capture }) => {
  await launchApp({
    garden: createGarden({
      daysAgo: 0,
      leaves: [3, 0, 0],
      symptoms: ["yellowing", "webbing", "wilting"],
      hasPhotos: true,
    }),
  });
  await openPlant(page, "Tomato");
  await openTab(page, "Care plan");
  await capture("care-plan-single-leaf");
  await pressButton(page, "Yellowing, 5 common causes, and first steps");
  await capture("symptom-sheet");
  await pressButton(page, "Close");
  await pressButton(page, "Wilting or curling, 5 common causes, and first steps");
  await capture("symptom-sheet-long-title");
});
