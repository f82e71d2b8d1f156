import type { Page } from "@playwright/test";

import { pressButton, rateLeaves, selectSeverity, takePhoto } from "../support/checkSteps";
import { openPlant } from "../support/journalSteps";
import { keepInView } from "../support/keepInView";
import { expect, test } from "../support/screenshotTest";

const PLANT = { name: "Roma tomato", locationLabel: "Bed 1" };
const garden = [PLANT];

async function startCheck(page: Page) {
  await openPlant(page, "Roma tomato");
  await pressButton(page, "Start check");
}

async function openReview(page: Page) {
  await startCheck(page);
  await rateLeaves(page, ["Healthy", "Treat", "Watch"]);
}

function showReviewDetails(page: Page) {
  return keepInView(page, "Field note");
}

function setVisibility(page: Page, state: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);
}

test("steps and review", async ({ page, launchApp, capture }) => {
  await launchApp({ garden: [{ ...PLANT, checks: [{ daysAgo: 4, leaves: [1, 1, 0] }] }] });
  await startCheck(page);
  await expect(page.getByRole("button", { name: "Take photo" })).toBeEnabled();
  await capture("check-camera");

  await takePhoto(page);
  await capture("check-rating-first-leaf");

  await pressButton(page, "Retake");
  await capture("check-camera-retake");
  await pressButton(page, "Keep photo");

  await pressButton(page, "Enlarge the photo of leaf 1");
  await capture("check-rating-enlarged");
  await pressButton(page, "Close photo");

  await selectSeverity(page, "Treat");
  await pressButton(page, "Next");
  await takePhoto(page);
  await selectSeverity(page, "Watch");
  await capture("check-rating");

  await pressButton(page, "Next");
  await capture("check-camera-last-leaf");
  await pressButton(page, "No more photos");
  await capture("check-rating-no-photo");

  await selectSeverity(page, "Healthy");
  await pressButton(page, "Next");
  await page.getByRole("checkbox", { name: "Spots" }).click();
  await page.getByRole("checkbox", { name: "Yellowing" }).click();
  await capture("check-review");

  await keepInView(page, "What did you see?");
  await capture("check-review-symptoms");

  await pressButton(page, "Cancel");
  await capture("check-discard");
});

test("guide", async ({ page, launchApp, capture }) => {
  await launchApp({ garden });
  await startCheck(page);
  await pressButton(page, "No photos");
  await pressButton(page, "Guide");
  await capture("check-guide");

  await keepInView(page, "If it isn't spots");
  await capture("check-guide-other-signs");
});

test("a healthy plant with a long name", async ({ page, launchApp, capture }) => {
  const name = "Grandmother's heirloom Cherokee Purple tomato, grafted in May";
  await launchApp({ garden: [{ name: name.slice(0, 60), locationLabel: "Greenhouse 2" }] });
  await openPlant(page, "Grandmother");
  await pressButton(page, "Start check");
  await pressButton(page, "All three look healthy");
  await capture("check-review-healthy");

  await pressButton(page, "Remove location");
  await page.getByLabel("Field note").fill("Brown rings on the middle leaves. ".repeat(15));
  await showReviewDetails(page);
  await capture("check-review-removed-location-long-note");
});

test("drafts", async ({ page, launchApp, capture }) => {
  await launchApp({
    garden,
    overrideServices: () => ({ findLocation: () => new Promise(() => {}) }),
  });
  await openReview(page);
  await showReviewDetails(page);
  await capture("check-review-finding-location");

  await page.reload();
  await expect(page.getByText("Unfinished check of Roma tomato")).toBeVisible();
  await capture("check-draft-garden");

  await startCheck(page);
  await capture("check-draft-prompt");

  await page.clock.setFixedTime(Date.now() + 3_600_000);
  await pressButton(page, "Resume");
  await showReviewDetails(page);
  await capture("check-review-resumed");
});

test("permissions", async ({ page, launchApp, capture }) => {
  await launchApp({
    garden,
    overrideServices: () => {
      let cameraRequestCount = 0;
      return {
        cameraPermission: {
          getStatus: async () => "undetermined",
          request: async () => (++cameraRequestCount === 1 ? "denied" : "blocked"),
        },
        locationPermission: {
          getStatus: async () => "undetermined",
          request: async () => "denied",
        },
      };
    },
  });
  await startCheck(page);
  await capture("check-location-prompt");

  await pressButton(page, "Not now");
  await capture("check-camera-not-asked");

  await pressButton(page, "Use the camera");
  await capture("check-camera-denied");

  await pressButton(page, "Ask me again");
  await capture("check-camera-blocked");

  await pressButton(page, "Continue without photo");
  for (const label of ["Critical", "Critical", "Treat"] as const) {
    await selectSeverity(page, label);
    await pressButton(page, "Next");
  }
  await showReviewDetails(page);
  await capture("check-review-no-permission");
});

test("camera failures", async ({ page, launchApp, capture }) => {
  await launchApp({ garden });
  await startCheck(page);
  await page.getByRole("switch", { name: "Torch" }).click();
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toDataURL = () => {
      throw new Error("Failed to capture image");
    };
  });
  await takePhoto(page);
  await expect(page.getByText("That photo of leaf 1 didn't work.")).toBeVisible();
  await capture("check-camera-capture-failed");

  await pressButton(page, "No photos");
  await pressButton(page, "Add photo");
  await setVisibility(page, "hidden");
  await capture("check-camera-background");

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });
  await setVisibility(page, "visible");
  await capture("check-camera-starting");

  await expect(page.getByText("No camera is available")).toBeVisible();
  await capture("check-camera-unavailable");
});

test("full storage and location failures", async ({ page, launchApp, capture }) => {
  await launchApp({
    garden,
    overrideServices: ({ photoFiles }) => {
      let requestCount = 0;
      return {
        photoFiles: {
          ...photoFiles,
          saveFile: () => Promise.reject(new Error("ENOSPC")),
          isStorageFull: () => true,
        },
        findLocation: async () => ({ type: ++requestCount === 1 ? "servicesDisabled" : "noFix" }),
      };
    },
  });
  await openReview(page);
  await capture("check-review-storage-full-services-off");

  await pressButton(page, "Try again");
  await showReviewDetails(page);
  await capture("check-review-no-fix");

  await pressButton(page, "Change leaf 2, Treat, no photo");
  await capture("check-rating-storage-full");
});

test("sharing with an approximate location", async ({ page, context, launchApp, capture }) => {
  await context.setGeolocation({ latitude: 57.64911, longitude: 10.40744, accuracy: 2000 });
  await page.addInitScript(() => {
    const state = { shareSignals: true, backUpLocations: true };
    localStorage.setItem("settings", JSON.stringify({ state, version: 0 }));
  });
  await launchApp({ garden });
  await openReview(page);
  await showReviewDetails(page);
  await capture("check-review-sharing");

  await pressButton(page, "Save");
  await expect(page.getByText("Check saved")).toBeVisible();
  await capture("check-saved");
});

test("database failures and a deleted plant", async ({ page, launchApp, capture }) => {
  const executeSql = (sql: string) =>
    page.evaluate((detail) => dispatchEvent(new CustomEvent("sql", { detail })), sql);
  await launchApp({
    garden,
    overrideServices: (services) => ({
      openConnection: async () => {
        const connection = await services.openConnection();
        addEventListener("sql", (event) => {
          if (event instanceof CustomEvent) void connection.executeScript(String(event.detail));
        });
        return connection;
      },
    }),
  });
  await openPlant(page, "Roma tomato");
  await executeSql("ALTER TABLE drafts RENAME TO unreadable_drafts");
  await pressButton(page, "Start check");
  await expect(page.getByText("Couldn't start the check")).toBeVisible();
  await capture("check-start-failed");

  await executeSql("ALTER TABLE unreadable_drafts RENAME TO drafts; PRAGMA query_only = ON");
  await pressButton(page, "Retry");
  await rateLeaves(page, ["Healthy", "Treat", "Watch"]);
  await expect(page.getByText("Your progress can't be stored")).toBeVisible();
  await capture("check-review-draft-not-stored");

  await page.getByLabel("Field note").fill("Brown rings on the middle leaves, after rain.");
  await executeSql(
    "PRAGMA query_only = OFF; UPDATE plants SET deleted_at = updated_at, updated_at = updated_at + 1",
  );
  // On reconnection, sync refetches the plant.
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(page.getByText("This plant was deleted")).toBeVisible();
  await capture("check-plant-deleted");
});
