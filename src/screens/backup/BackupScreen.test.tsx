import { act, screen, waitFor } from "@testing-library/react-native";

import { createPhotoGarden, damageFirstPhoto, importFile, makeBackupFile } from "@test/backup";
import { createDeferred } from "@test/deferred";
import { createPhone, pressControl, renderApp, type PhoneFixture } from "@test/renderApp";
import { createTestPhone } from "@test/sync/testPhone";

async function openBackupScreen(phone: PhoneFixture): Promise<void> {
  await renderApp(phone);
  await pressControl("Settings", "tab");
  await pressControl(/^Backup,/);
}

async function createPhoneWithPhotos(): Promise<PhoneFixture> {
  const phone = await createPhone();
  await createPhotoGarden(phone.services);
  return phone;
}

/** Starts a backup that waits at its first photo. Returns the function that resumes it. */
async function startStalledBackup(phone: PhoneFixture): Promise<() => Promise<void>> {
  const photo = createDeferred<Uint8Array>();
  jest.spyOn(phone.platform.photoFiles, "readBytes").mockReturnValue(photo.promise);
  await openBackupScreen(phone);
  await pressControl("Make a backup file");
  await screen.findByRole("progressbar", { name: "Packing 0 of 3 photos" });
  return () => act(async () => photo.resolve(Uint8Array.of(1)));
}

describe("making a backup", () => {
  test("an empty garden has nothing to back up", async () => {
    await openBackupScreen(await createPhone());

    await screen.findByText("Nothing to back up yet");
    expect(screen.getByRole("button", { name: "Make a backup file" })).toBeDisabled();
  });

  test("shares one file, and claims only that it was made", async () => {
    const phone = await createPhoneWithPhotos();
    await openBackupScreen(phone);

    await pressControl("Make a backup file");

    expect(await screen.findByText(/^Trefoil can't see where it went/)).toBeOnTheScreen();
    expect(screen.getByText(/^Last made today\. The file holds your exact/)).toBeOnTheScreen();
    await waitFor(() => expect(phone.platform.backupFiles.sharedFiles).toHaveLength(1));
  });

  test("Cancel shares nothing", async () => {
    const phone = await createPhoneWithPhotos();
    const resumeBackup = await startStalledBackup(phone);

    await pressControl("Cancel");
    await resumeBackup();

    await screen.findByRole("button", { name: "Make a backup file", disabled: false });
    expect(phone.platform.backupFiles.sharedFiles).toEqual([]);
  });

  test("Back asks, and then stops it", async () => {
    const phone = await createPhoneWithPhotos();
    const resumeBackup = await startStalledBackup(phone);

    await pressControl("Back");
    await pressControl("Stop");
    await resumeBackup();

    await waitFor(() => expect(phone.platform.backupFiles.temporaryFiles.size).toBe(0));
    expect(phone.platform.backupFiles.sharedFiles).toEqual([]);
  });

  test("says how much storage is lacking", async () => {
    const phone = await createPhoneWithPhotos();
    phone.platform.backupFiles.freeByteCount = 20.5e6;
    await openBackupScreen(phone);

    await pressControl("Make a backup file");

    expect(await screen.findByText("Free up 30 MB on this phone and try again.")).toBeOnTheScreen();
  });

  test("the next launch deletes the temporary file", async () => {
    const phone = await createPhone();
    phone.platform.backupFiles.createOutputFile("interrupted.zip");

    await renderApp(phone);

    expect(phone.platform.backupFiles.temporaryFiles.size).toBe(0);
  });
});

describe("opening a backup", () => {
  let phone: PhoneFixture;
  let file: Uint8Array;

  beforeEach(async () => {
    const source = await createTestPhone();
    await createPhotoGarden(source);
    file = await makeBackupFile(source);
    phone = await createPhone();
    await openBackupScreen(phone);
    await pressControl(/^Open a backup file/);
  });

  async function chooseFile(pickedFile: Uint8Array): Promise<void> {
    phone.platform.backupFiles.pickedFile = pickedFile;
    await pressControl("Choose a file");
  }

  test("shows what it adds, and then the garden has it", async () => {
    await chooseFile(file);
    await screen.findByText("1 plant, 1 check and 1 note");

    await pressControl("Add to my journal");
    await pressControl("Go to my garden");

    expect(await screen.findByRole("button", { name: /^Tomato/ })).toBeOnTheScreen();
  });

  test("leaving the preview deletes the copy of the file", async () => {
    await chooseFile(file);
    await screen.findByText("Ready to add");

    await pressControl("Back");

    await waitFor(() => expect(phone.platform.backupFiles.temporaryFiles.size).toBe(0));
  });

  test("a refusal names its cause", async () => {
    await chooseFile(file.slice(0, 100));

    expect(await screen.findByText(/^It was cut short, or it isn't a ZIP/)).toBeOnTheScreen();
  });

  test("claims no addition when the only new photo is damaged", async () => {
    const damagedFile = damageFirstPhoto(file);
    await act(() => importFile({ ...phone.services, platform: phone.platform }, damagedFile));
    await chooseFile(damagedFile);

    await pressControl("Add to my journal");

    expect(await screen.findByText("Nothing was added")).toBeOnTheScreen();
  });

  test("a failed import can be tried again", async () => {
    jest.spyOn(phone.platform.photoFiles, "saveFile").mockRejectedValueOnce(new Error("I/O error"));
    await chooseFile(file);
    await pressControl("Add to my journal");
    await screen.findByText("Couldn't add the backup. Nothing has changed. Try again.");

    await pressControl("Add to my journal");

    expect(await screen.findByText("Backup added")).toBeOnTheScreen();
  });
});
