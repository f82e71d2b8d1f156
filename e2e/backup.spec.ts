import type { Page } from "@playwright/test";
import { strFromU8, unzipSync } from "fflate";

import { chooseBackupFile, makeBackupFile } from "./support/backupSteps";
import { pressButton } from "./support/checkSteps";
import { openBackupScreen, waitUntilSynced } from "./support/settingsSteps";
import { expect, twoPhoneTest as test } from "./support/test";

/** The SHA-256 digest of each file in the preview's photo store, read without the app. */
function listPhotoDigests(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const responses = await (await caches.open("photos")).matchAll();
    const digests = responses.map(async (response) => {
      const digest = await crypto.subtle.digest("SHA-256", await response.arrayBuffer());
      return new Uint8Array(digest).join();
    });
    return (await Promise.all(digests)).sort();
  });
}

/** Returns the entries of a backup, without the time at which it was made. */
function readEntries(file: Uint8Array) {
  const { "journal.json": document = new Uint8Array(), ...photos } = unzipSync(file);
  return { photos, document: strFromU8(document).replace(/^"createdAt".*$/m, "") };
}

test("a garden with photos moves to an empty phone by file, byte for byte", async ({
  page,
  secondPage,
  launchApp,
  database,
}) => {
  await launchApp({
    garden: [
      {
        name: "Tomato 🍅",
        locationLabel: "Bed 1",
        hasCoverPhoto: true,
        checks: [
          { daysAgo: 9, leaves: [0, 1, 2], symptoms: ["spots"], hasPhotos: true, note: "=1+1" },
          { daysAgo: 2, leaves: [0, 0, 3], hasPhotos: true, hasLocation: true },
        ],
        careNotes: [{ daysAgo: 5, text: "Sprayed\nwith soap" }],
      },
      { name: "紫蘇", archival: { daysAgo: 1, reason: "harvested" } },
    ],
  });
  await waitUntilSynced(page);
  await page.context().setOffline(true);
  await openBackupScreen(page);
  const file = await makeBackupFile(page);

  await launchApp({}, secondPage);
  await pressButton(secondPage, "I have a backup file");
  await chooseBackupFile(secondPage, file);
  await expect(secondPage.getByText("2 plants, 2 checks and 1 note")).toBeVisible();
  await pressButton(secondPage, "Add to my journal");
  await pressButton(secondPage, "Go to my garden");
  await waitUntilSynced(secondPage);
  await secondPage.reload();
  await openBackupScreen(secondPage);

  expect(await listPhotoDigests(page)).toHaveLength(7);
  expect(await listPhotoDigests(secondPage)).toEqual(await listPhotoDigests(page));
  expect(readEntries(await makeBackupFile(secondPage))).toEqual(readEntries(file));
  expect(
    await database.selectRows("SELECT count(*) FROM checks GROUP BY id, updated_at, note, status"),
  ).toEqual([{ count: 2 }, { count: 2 }]);
});
