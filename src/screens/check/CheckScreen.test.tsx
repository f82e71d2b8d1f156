import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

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
import { enterText, pressControl, renderApp } from "@test/renderApp";

const { Healthy, Watch, Treat, Critical } = Severity;

test("a check takes 11 taps from Start check to saved, by role and label alone", async () => {
  const phone = await createPhoneWithBasil();
  await renderApp(phone);
  await pressControl(/^Basil/);
  const taps = [
    ["button", "Start check"],
    ["button", "Take photo"],
    ["radio", "Healthy: No marks"],
    ["button", "Next"],
    ["button", "Take photo"],
    ["radio", "Treat: Up to half marked"],
    ["button", "Next"],
    ["button", "Take photo"],
    ["radio", "Watch: Up to a tenth marked"],
    ["button", "Next"],
    ["button", "Save"],
  ] as const;

  for (const [role, name] of taps) await pressControl(name, role);

  expect(
    await screen.findByRole("button", {
      name: /Treat, Low confidence, leaves Healthy Treat Watch/,
    }),
  ).toBeOnTheScreen();
});

test("Next is disabled until a severity is chosen", async () => {
  await startCheck(await createPhoneWithBasil());

  await pressControl("Skip photo");

  expect(await screen.findByRole("button", { name: "Next" })).toBeDisabled();
});

test("Back shows the previous leaf with its photo and severity", async () => {
  await startCheck(await createPhoneWithBasil());
  await photographAndRate("Treat");

  await pressControl("Back");

  expect(await screen.findByRole("radio", { name: /^Treat/ })).toBeChecked();
  expect(screen.getByLabelText("Photo of leaf 1")).toBeOnTheScreen();
});

test("Back on the first leaf asks before it discards", async () => {
  await startCheck(await createPhoneWithBasil());
  await pressControl("Skip photo");
  await selectSeverity("Watch");

  await pressControl("Back");
  await pressControl("Keep it");

  expect(await screen.findByRole("radio", { name: /^Watch/ })).toBeChecked();
});

test("a confirmed Cancel leaves no draft and no file", async () => {
  const phone = await createPhoneWithBasil();
  await openReview(phone);

  await pressControl("Cancel");
  await pressControl("Discard check");

  await findHeading("My garden");
  expect(await phone.services.drafts.listDrafts()).toEqual([]);
  expect(await phone.platform.photoFiles.listPaths()).toEqual([]);
});

test("a leaf changed from the review returns to the review", async () => {
  const phone = await createPhoneWithBasil();
  await openReview(phone);

  await pressControl("Change leaf 1, Healthy");
  await selectSeverity("Critical");
  await pressControl("Done");

  expect(await saveCheck(phone)).toMatchObject({ leaf1: Critical, leaf2: Treat, leaf3: Watch });
});

test("a double tap on Save saves one check", async () => {
  const phone = await createPhoneWithBasil();
  await openReview(phone);
  const saveButton = await screen.findByRole("button", { name: "Save" });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await screen.findByText("Check saved");
  expect(await phone.services.checks.listAllChecks()).toHaveLength(1);
});

test("Back from the saved check's Journal leads to the garden", async () => {
  const phone = await createPhoneWithBasil();
  await renderApp(phone);
  await pressControl(/^Basil/);
  await pressControl("Start check");
  await photographAndRate("Healthy", "Healthy", "Healthy");
  await saveCheck(phone);

  await pressControl("Back");

  expect(await findHeading("My garden")).toBeOnTheScreen();
});

test("a note over 500 characters is kept on screen and not saved", async () => {
  const phone = await createPhoneWithBasil();
  await openReview(phone);

  await enterText("Field note", "🌿".repeat(502));
  await pressControl("Save");

  expect(await screen.findByText("This is 2 characters too long.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).not.toBeBusy();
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

  await pressControl("Save");

  await screen.findByText(/^Couldn't save. Your check is still here/);
  await connection.executeScript("PRAGMA query_only = OFF");
  expect(await saveCheck(phone)).toMatchObject({ status: Treat, note: "Brown rings" });
});

test("a check whose plant is deleted meanwhile ends at the next journal refresh", async () => {
  const phone = await createPhoneWithBasil();
  await openReview(phone);
  await phone.services.plants.deletePlant(phone.plantId);

  await pressControl("Cancel");
  await pressControl("Keep it");

  expect(await findHeading("This plant was deleted")).toBeOnTheScreen();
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
