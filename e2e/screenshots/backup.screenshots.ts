import type { Page } from "@playwright/test";
import { strFromU8, strToU8, unzipSync, zipSync, type Zippable } from "fflate";
import { readFileSync } from "node:fs";

import type { PlantSeed } from "@dev/demo/plantSeed";
import type { LaunchOptions } from "@dev/launchOptions";

import { chooseBackupFile, makeBackupFile } from "../support/backupSteps";
import { pressButton, runCheck } from "../support/checkSteps";
import { openPlant } from "../support/journalSteps";
import { expect, test } from "../support/screenshotTest";
import { openBackupScreen } from "../support/settingsSteps";

const BACKUP_FILE = readFileSync("test/fixtures/backup-format-1.zip");

const TOMATO: PlantSeed = {
  name: "Tomato",
  checks: [2, 9, 16].map((daysAgo) => ({ daysAgo, leaves: [0, 1, 2], hasPhotos: true })),
};

/** Packing never gets past the sixth photo, and the last backup is ten days old. */
const stallPacking: LaunchOptions["overrideServices"] = ({ photoFiles }) => {
  const state = { lastBackupAt: Date.now() - 10 * 86_400_000 };
  localStorage.setItem("settings", JSON.stringify({ state, version: 0 }));
  let readCount = 0;
  const readBytes = (path: string) =>
    ++readCount > 5 ? new Promise<null>(() => {}) : photoFiles.readBytes(path);
  return { photoFiles: { ...photoFiles, readBytes } };
};

/** Adding never gets past the third photo. */
const stallAdding: LaunchOptions["overrideServices"] = ({ photoFiles }) => {
  let saveCount = 0;
  const saveFile = (uri: string, path: string) =>
    ++saveCount > 2 ? new Promise<void>(() => {}) : photoFiles.saveFile(uri, path);
  return { photoFiles: { ...photoFiles, saveFile } };
};

/** No photo can be extracted. */
const failExtraction: LaunchOptions["overrideServices"] = ({ backupFiles }) => {
  const throwError = () => Promise.reject(new Error("CRC mismatch"));
  const pickArchive = async () => {
    const archive = await backupFiles.pickArchive();
    return archive && { ...archive, extractDirectory: throwError, extractFile: throwError };
  };
  return { backupFiles: { ...backupFiles, pickArchive } };
};

/** The fixture without its first photo, and with an invalid care note. */
function createIncompleteFile(): Uint8Array {
  const { "journal.json": document = new Uint8Array(), ...photos } = unzipSync(BACKUP_FILE);
  return zipSync({
    ...Object.fromEntries(Object.entries(photos).slice(1)),
    "journal.json": strToU8(strFromU8(document).replace('"treatment"', '"unknown"')),
  });
}

async function reopenImportScreen(page: Page): Promise<void> {
  await page.reload();
  await openBackupScreen(page);
  await page.getByRole("button", { name: /^Open a backup file/ }).click();
}

test("making a backup", async ({ page, launchApp, capture }) => {
  await launchApp({ garden: [TOMATO] });
  await openBackupScreen(page);
  await expect(page.getByText(/^Your journal and all 9 photos/)).toBeVisible();
  await capture("backup");

  await makeBackupFile(page);
  await capture("backup-made");
});

test("packing", async ({ page, launchApp, capture }) => {
  await launchApp({ garden: [TOMATO], overrideServices: stallPacking });
  await openBackupScreen(page);
  await pressButton(page, "Make a backup file");
  await expect(page.getByText("Packing 5 of 9 photos")).toBeVisible();
  await capture("backup-packing");

  await pressButton(page, "Back");
  await capture("backup-stop");
});

test("without storage", async ({ page, launchApp, capture }) => {
  await launchApp({
    garden: [TOMATO],
    overrideServices: ({ backupFiles }) => ({
      backupFiles: { ...backupFiles, getFreeByteCount: () => 12e6 },
    }),
  });
  await openBackupScreen(page);
  await pressButton(page, "Make a backup file");
  await expect(page.getByText("Not enough storage")).toBeVisible();
  await capture("backup-low-storage");
});

test("measuring the journal", async ({ page, launchApp, capture }) => {
  await launchApp({
    overrideServices: ({ photoFiles }) => ({
      photoFiles: { ...photoFiles, getTotalByteCount: () => new Promise(() => {}) },
    }),
  });
  await openBackupScreen(page);
  await capture("backup-loading");
});

test("an unreadable journal", async ({ page, launchApp, capture }) => {
  await launchApp({
    overrideServices: ({ photoFiles }) => ({
      photoFiles: { ...photoFiles, getTotalByteCount: () => Promise.reject(new Error("I/O")) },
    }),
  });
  await openBackupScreen(page);
  await expect(page.getByText("Couldn't read your journal")).toBeVisible();
  await capture("backup-error");
});

test("reading a file", async ({ page, launchApp, capture }) => {
  await launchApp({
    overrideServices: ({ backupFiles }) => ({
      backupFiles: { ...backupFiles, pickArchive: () => new Promise(() => {}) },
    }),
  });
  await expect(page.getByText("No plants yet")).toBeVisible();
  await capture("backup-from-empty-garden");
  await pressButton(page, "I have a backup file");
  await pressButton(page, "Choose a file");
  await capture("import-opening");
});

test("refusals", async ({ page, launchApp, capture }) => {
  const entries = unzipSync(BACKUP_FILE);
  const strayPath = "Documents/Garden/Seed_orders_for_the_greenhouse_spring_2027_final_version.pdf";
  const newerDocument = strToU8('{"app":"Trefoil","formatVersion":2}');
  const refusals: [string, string, Zippable][] = [
    ["foreign", "This isn't a Trefoil backup", { "notes.txt": strToU8("Basil") }],
    ["damaged", "This file is damaged", { "journal.json": strToU8("{") }],
    ["newer", "A newer Trefoil made this backup", { "journal.json": newerDocument }],
    ["stray", "This backup has a stray file", { ...entries, [strayPath]: strToU8("%PDF") }],
  ];
  await launchApp();
  await pressButton(page, "I have a backup file");
  for (const [name, title, contents] of refusals) {
    await chooseBackupFile(page, zipSync(contents));
    await expect(page.getByText(title)).toBeVisible();
    await capture(`import-refused-${name}`);
  }
});

test("opening a backup", async ({ page, launchApp, capture }) => {
  await launchApp();
  await openBackupScreen(page);
  await capture("backup-empty");
  await page.getByRole("button", { name: /^Open a backup file/ }).click();
  await capture("import-intro");

  await chooseBackupFile(page, BACKUP_FILE.subarray(0, 500));
  await expect(page.getByText("This file won't open")).toBeVisible();
  await capture("import-refused");

  await chooseBackupFile(page, createIncompleteFile());
  await expect(page.getByText("Ready to add")).toBeVisible();
  await capture("import-preview");

  await pressButton(page, "Add to my journal");
  await expect(page.getByText("Backup added")).toBeVisible();
  await capture("import-done");

  await reopenImportScreen(page);
  await chooseBackupFile(page, createIncompleteFile());
  await expect(page.getByText("Nothing new to add")).toBeVisible();
  await capture("import-nothing-new");
});

test("adding", async ({ page, launchApp, capture }) => {
  await launchApp({ overrideServices: stallAdding });
  await pressButton(page, "I have a backup file");
  await chooseBackupFile(page, BACKUP_FILE);
  await pressButton(page, "Add to my journal");
  await expect(page.getByText(/^Adding 2 of/)).toBeVisible();
  await capture("import-adding");
});

test("a file whose photos are damaged", async ({ page, launchApp, capture }) => {
  await launchApp({ overrideServices: failExtraction });
  await pressButton(page, "I have a backup file");
  await chooseBackupFile(page, BACKUP_FILE);
  await pressButton(page, "Add to my journal");
  await expect(page.getByText("Backup added")).toBeVisible();

  await reopenImportScreen(page);
  await chooseBackupFile(page, BACKUP_FILE);
  await pressButton(page, "Add to my journal");
  await expect(page.getByText("Nothing was added")).toBeVisible();
  await capture("import-nothing-added");
});

test("the invitation to save the code", async ({ page, launchApp, capture }) => {
  await launchApp({ garden: [TOMATO] });
  await openPlant(page, "Tomato");
  await runCheck(page, ["Healthy", "Healthy", "Watch"]);
  await runCheck(page, ["Healthy", "Healthy", "Healthy"]);
  await expect(page.getByText("Save your recovery code")).toBeVisible();
  await capture("recovery-code-offer");
});
