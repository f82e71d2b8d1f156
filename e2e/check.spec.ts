import type { Page } from "@playwright/test";

import { pressButton, rateLeaves, runCheck, selectSeverity, takePhoto } from "./support/checkSteps";
import { openLatestCheck, openPlant } from "./support/journalSteps";
import { expect, test } from "./support/test";

const GARDEN = [{ name: "Basil" }];
const COMPRESSED_PHOTO = { type: "image/jpeg", isCompressed: true };

function getJournalRows(page: Page) {
  return page.getByRole("button", { name: /confidence, leaves/ });
}

/** The list positions its rows absolutely, so their order in the document is arbitrary. */
function getTopRowName(page: Page) {
  return getJournalRows(page).evaluateAll((rows) => {
    rows.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top);
    return rows[0]?.ariaLabel;
  });
}

/** Returns the stored photos, which the browser's fake keeps in Cache Storage. */
function listStoredPhotos(page: Page) {
  return page.evaluate(async () => {
    const cache = await caches.open("photos");
    const hasCapture = (await cache.keys()).some(({ url }) => url.includes("/capture-"));
    return Promise.all(
      (await cache.matchAll()).map(async (response) => {
        const blob = await response.blob();
        const { width, height } = await createImageBitmap(blob);
        return { type: blob.type, isCompressed: !hasCapture && Math.max(width, height) <= 1280 };
      }),
    );
  });
}

test("acceptance 3: Healthy, Treat and Watch give Treat with Low confidence (0.33)", async ({
  page,
  launchApp,
}) => {
  await launchApp({ garden: GARDEN });
  await openPlant(page, "Basil");

  await pressButton(page, "Start check");
  await rateLeaves(page, ["Healthy", "Treat", "Watch"]);

  await expect(
    page.getByLabel("Treat, first check, Low confidence (0.33), 1 of 3 leaves"),
  ).toBeVisible();
});

test("acceptance 4: three Watch leaves give Watch, High, at the top of the Journal", async ({
  page,
  launchApp,
}) => {
  await launchApp({ garden: [{ name: "Basil", checks: [{ daysAgo: 1, leaves: [0, 0, 0] }] }] });
  await openPlant(page, "Basil");

  await pressButton(page, "Start check");
  await rateLeaves(page, ["Watch", "Watch", "Watch"]);
  await expect(page.getByLabel("Watch, was Healthy, High confidence (1.00)")).toBeVisible();
  await pressButton(page, "Save");

  await expect(getJournalRows(page)).toHaveCount(2);
  await expect
    .poll(() => getTopRowName(page))
    .toMatch(/^Today, .*, Watch, High confidence, leaves Watch Watch Watch/);
});

test.describe("without the camera permission", () => {
  test.use({ permissions: ["geolocation"] });

  test("acceptance 5: a check without photos saves with its severities", async ({
    page,
    launchApp,
    database,
  }) => {
    await launchApp({ garden: GARDEN });
    await openPlant(page, "Basil");

    await pressButton(page, "Start check");
    await expect(page.getByText("The camera is off for Trefoil")).toBeVisible();
    await pressButton(page, "Continue without photo");
    for (const label of ["Critical", "Healthy", "Watch"] as const) {
      await selectSeverity(page, label);
      await pressButton(page, "Next");
    }
    await pressButton(page, "Save");

    await expect(getJournalRows(page)).toHaveAccessibleName(/leaves Critical Healthy Watch/);
    await expect
      .poll(() => database.selectRows("SELECT leaf1, leaf2, leaf3 FROM checks"))
      .toEqual([{ leaf1: 3, leaf2: 0, leaf3: 1 }]);
  });
});

test.describe("without the location permission", () => {
  test.use({ permissions: ["camera"] });

  test("acceptance 6: the check detail shows No location and no geohash", async ({
    page,
    launchApp,
  }) => {
    await launchApp({ garden: GARDEN });
    await openPlant(page, "Basil");

    await runCheck(page, ["Healthy", "Healthy", "Healthy"]);
    await openLatestCheck(page);

    await expect(page.getByText("No location", { exact: true })).toBeVisible();
    await expect(page.getByText("Geohash")).toHaveCount(0);
  });
});

test("a check stores three JPEG photos of at most 1280 px", async ({ page, launchApp }) => {
  await launchApp({ garden: GARDEN });
  await openPlant(page, "Basil");

  await runCheck(page, ["Healthy", "Healthy", "Healthy"]);

  await expect.poll(() => listStoredPhotos(page)).toEqual(Array(3).fill(COMPRESSED_PHOTO));
});

test("a check resumes after a reload with its photo and rating", async ({ page, launchApp }) => {
  await launchApp({ garden: GARDEN });
  await openPlant(page, "Basil");
  await pressButton(page, "Start check");
  await takePhoto(page);
  await selectSeverity(page, "Treat");
  await pressButton(page, "Next");
  await takePhoto(page);
  // A capture is deleted only after the draft that replaces it is written.
  await expect.poll(() => listStoredPhotos(page)).toEqual(Array(2).fill(COMPRESSED_PHOTO));

  await page.reload();
  await pressButton(page, "Resume the check of Basil");
  await page.getByRole("heading", { name: "Leaf 2 of 3" }).waitFor();
  await pressButton(page, "Back");

  await expect(page.getByRole("radio", { name: "Treat" })).toBeChecked();
  await expect(page.getByRole("button", { name: "Enlarge the photo of leaf 1" })).toBeVisible();
});

test("a reload during the compression loses no photo of a saved check", async ({
  page,
  launchApp,
}) => {
  await launchApp({
    garden: GARDEN,
    overrideServices: () => {
      const isFirstLaunch = sessionStorage.getItem("hasLaunched") === null;
      sessionStorage.setItem("hasLaunched", "true");
      return isFirstLaunch ? { compressPhoto: () => new Promise(() => {}) } : {};
    },
  });
  await openPlant(page, "Basil");
  await runCheck(page, ["Healthy", "Treat", "Watch"]);

  await page.reload();

  await expect.poll(() => listStoredPhotos(page)).toEqual(Array(3).fill(COMPRESSED_PHOTO));
});

test("two taps on the last Next, 200 ms apart, stop at the review", async ({ page, launchApp }) => {
  await page.clock.install();
  await launchApp({ garden: GARDEN, skipsTransitions: false });
  await openPlant(page, "Basil");
  for (const name of ["Start check", "All three look healthy", "Back"])
    await pressButton(page, name);
  const nextButton = page.getByRole("button", { name: "Next" });
  await nextButton.hover();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));

  // The pointer rests on the centre of Next, which Save covers on the review.
  for (let tapCount = 0; tapCount < 2; tapCount += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(200);
  }
  await page.clock.resume();

  await pressButton(page, "Cancel");
  await expect(page.getByText("Discard this check?")).toBeVisible();
});
