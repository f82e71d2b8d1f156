import { act, screen, waitFor } from "@testing-library/react-native";

import { Severity } from "@/domain/severity";
import {
  createPhoneWithBasil,
  findHeading,
  openReview,
  photographAndRate,
  saveCheck,
  selectSeverity,
  startCheck,
} from "@test/checkSteps";
import { createDeferred } from "@test/deferred";
import { enterText, pressControl, renderApp } from "@test/renderApp";

const { Healthy, Treat } = Severity;

test("Retry starts a check whose draft could not be read", async () => {
  const phone = await createPhoneWithBasil();
  const connection = await phone.platform.openConnection();
  await renderApp(phone);
  await screen.findByRole("button", { name: /first check/ });
  await connection.executeScript("ALTER TABLE drafts RENAME TO unreadable_drafts");
  await pressControl(/first check/);
  await screen.findByText("Couldn't start the check");
  await connection.executeScript("ALTER TABLE unreadable_drafts RENAME TO drafts");

  await pressControl("Retry");

  expect(await findHeading("Leaf 1 of 3")).toBeOnTheScreen();
});

test("photos that are still being compressed join the check after Save", async () => {
  const { promise, resolve } = createDeferred<string>();
  const phone = await createPhoneWithBasil({ compressPhoto: () => promise });
  await openReview(phone);
  await saveCheck(phone);

  await act(async () => resolve("file:///cache/compressed.jpg"));

  await waitFor(async () => expect(await phone.services.leafPhotos.listAllPaths()).toHaveLength(3));
});

test("with no storage for photos, the check saves without them and says so", async () => {
  const phone = await createPhoneWithBasil();
  phone.platform.photoFiles.saveFile = () => Promise.reject(new Error("ENOSPC"));
  phone.platform.photoFiles.isStorageFull = () => true;
  await openReview(phone);
  await screen.findByText(/^Storage is full/);

  expect(await saveCheck(phone)).toMatchObject({ status: Treat, photos: [] });
  expect(
    screen.getByText("Check saved, but storage is too full for its photos."),
  ).toBeOnTheScreen();
});

test("with no storage for the database, the entries stay on screen until Save works", async () => {
  const phone = await createPhoneWithBasil();
  const connection = await phone.platform.openConnection();
  await openReview(phone);
  await act(() => connection.executeScript("PRAGMA query_only = ON"));
  await enterText("Field note", "Brown rings");
  await screen.findByText(/^Your progress can't be stored/);

  await pressControl("Save");

  await screen.findByText(/^Couldn't save. Your check is still here/);
  await connection.executeScript("PRAGMA query_only = OFF");
  expect(await saveCheck(phone)).toMatchObject({ status: Treat, note: "Brown rings" });
});

test("the note can be copied after the plant is deleted during the check", async () => {
  const copyText = jest.fn().mockResolvedValue(true);
  const phone = await createPhoneWithBasil({ copyText });
  await openReview(phone);
  await enterText("Field note", "Brown rings");
  await waitFor(async () =>
    expect(await phone.services.drafts.listDrafts()).toMatchObject([{ note: "Brown rings" }]),
  );
  await phone.services.plants.deletePlant(phone.plantId);
  // On reconnection, sync refetches the journal queries.
  act(() => phone.platform.isOnline.setValue(true));
  await findHeading("This plant was deleted");

  await pressControl("Copy my note");

  await screen.findByText("Note copied");
  expect(copyText).toHaveBeenCalledWith("Brown rings");
});

test("a note typed before the app is killed is there after Resume", async () => {
  const phone = await createPhoneWithBasil();
  await openReview(phone);
  await enterText("Field note", "Brown rings");
  screen.unmount();
  await renderApp(phone);

  await pressControl("Resume the check of Basil");

  expect(await screen.findByLabelText("Field note")).toHaveDisplayValue("Brown rings");
});

describe("after the app is killed on leaf 2", () => {
  async function relaunchWithDraft() {
    const phone = await createPhoneWithBasil();
    await startCheck(phone);
    await photographAndRate("Healthy");
    await pressControl("Take photo");
    await selectSeverity("Treat");
    await waitFor(async () => expect(await phone.platform.photoFiles.listPaths()).toHaveLength(2));
    screen.unmount();
    phone.platform.findLocation = async () => ({
      type: "found",
      coordinates: { lat: 0, lon: 0 },
      isApproximate: false,
    });
    await renderApp(phone);
    return phone;
  }

  test("Resume shows that leaf with its rating", async () => {
    await relaunchWithDraft();

    await pressControl("Resume the check of Basil");

    expect(await findHeading("Leaf 2 of 3")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: /^Treat/ })).toBeChecked();
  });

  test("the resumed check keeps the time and location of its first ratings", async () => {
    const phone = await relaunchWithDraft();
    const draft = await phone.services.drafts.getDraft(phone.plantId);

    await pressControl("Resume the check of Basil");
    await pressControl("Next");
    await photographAndRate("Watch");

    expect(await saveCheck(phone)).toMatchObject({
      leaf1: Healthy,
      checkedAt: draft?.checkedAt,
      geohash: "u4pruyd",
    });
  });

  test("Discard removes the banner and the photos", async () => {
    const phone = await relaunchWithDraft();

    await pressControl("Discard the check of Basil");
    await pressControl("Discard check");

    await waitFor(() => expect(screen.queryByText(/^Unfinished check/)).not.toBeOnTheScreen());
    expect(await phone.platform.photoFiles.listPaths()).toEqual([]);
  });

  test("starting a check offers to start over", async () => {
    await relaunchWithDraft();

    await pressControl(/first check/);
    await pressControl("Discard and start over");
    await pressControl("Discard check");

    expect(await findHeading("Leaf 1 of 3")).toBeOnTheScreen();
  });
});
