import { act, screen, waitFor } from "@testing-library/react-native";

import { createDraft, updateLeaf } from "@/domain/checkDraft";
import { Severity } from "@/domain/severity";
import { findHeading } from "@test/checkSteps";
import { pressControl, renderApp, type PhoneFixture } from "@test/renderApp";
import { createPhoneWithBed, findVisit, saveHealthyPlant, startRound } from "@test/roundSteps";

/** Saves Basil's check, and stops at Kale's first step. */
async function advanceToKale() {
  const phone = await createPhoneWithBed();
  await startRound(phone);
  await saveHealthyPlant();
  await findVisit("Kale", "2 of 3");
  return phone;
}

/** A reconnection makes the engine announce changed rows, as a pull does. */
function announceSyncChange({ platform }: PhoneFixture) {
  return act(async () => platform.isOnline.setValue(true));
}

test("after a kill the round resumes past its checked and skipped plants", async () => {
  const phone = await advanceToKale();
  await pressControl("Skip");
  await findVisit("Tomato", "3 of 3");
  screen.unmount();
  await renderApp(phone);

  await pressControl("Resume round");

  expect(await findVisit("Tomato", "3 of 3")).toBeOnTheScreen();
});

test("a round that is left in a check resumes at the same step", async () => {
  await advanceToKale();
  await pressControl("All three look healthy");

  await pressControl("Leave round");
  await pressControl("Resume round");

  expect(await findHeading("Review check")).toBeOnTheScreen();
});

test("the garden offers the open check of a round's first plant as the round alone", async () => {
  await startRound(await createPhoneWithBed());
  await pressControl("All three look healthy");

  await pressControl("Leave round");

  expect(await screen.findByText("0 of 3 done")).toBeOnTheScreen();
  expect(screen.queryByText(/^Unfinished check/)).toBeNull();
});

test("a round that is closed at once leaves nothing to resume", async () => {
  const phone = await createPhoneWithBed();
  await startRound(phone);
  await findVisit("Basil", "1 of 3");

  await pressControl("Close");

  await waitFor(async () => expect(await phone.services.rounds.getRound()).toBeNull());
  expect(await screen.findByRole("button", { name: /^Start round/ })).toBeOnTheScreen();
});

test("another round replaces the unfinished one after a question", async () => {
  await advanceToKale();
  await pressControl("Close");
  await pressControl("Bed 1", "radio");

  await pressControl(/^Start round/);
  await pressControl("Start new round");

  expect(await findVisit("Basil", "1 of 3")).toBeOnTheScreen();
});

test("that question is asked even if the garden has not read the round yet", async () => {
  const phone = await createPhoneWithBed();
  await renderApp(phone);
  await screen.findByRole("button", { name: /^Start round/ });
  await phone.services.rounds.startRound([phone.basilId, phone.kaleId], "Bed 1");

  await pressControl(/^Start round/);

  expect(await findHeading("Start a new round?")).toBeOnTheScreen();
});

test("a round that is ended from the garden shows its results", async () => {
  await advanceToKale();
  await pressControl("Close");

  await pressControl("End round");

  expect(await screen.findByText("1 plant checked, 2 skipped")).toBeOnTheScreen();
});

test("a draft from before the round is offered, and Skip keeps it", async () => {
  const phone = await createPhoneWithBed();
  const draft = createDraft("draft", phone.basilId, 1000);
  await phone.services.drafts.saveDraft(updateLeaf(draft, 1, { severity: Severity.Treat }));
  await startRound(phone);
  await findHeading("Pick up where you left off?");

  await pressControl("Skip");

  await findVisit("Kale", "2 of 3");
  expect(await phone.services.drafts.listDrafts()).toHaveLength(1);
});

test("a failed save stays on its plant", async () => {
  const phone = await advanceToKale();
  const connection = await phone.platform.openConnection();
  await connection.executeScript("ALTER TABLE round_visits RENAME TO unwritable_visits");

  await saveHealthyPlant();

  await screen.findByText(/^Couldn't save. Your check is still here/);
  expect(await findVisit("Kale", "2 of 3")).toBeOnTheScreen();
});

test("results that could not be read appear after Retry", async () => {
  const phone = await advanceToKale();
  await pressControl("Close");
  await screen.findByText("1 of 3 done");
  const connection = await phone.platform.openConnection();
  await connection.executeScript("ALTER TABLE checks RENAME COLUMN geohash TO unreadable_geohash");
  await pressControl("End round");
  await screen.findByText("Couldn't load the results");
  await connection.executeScript("ALTER TABLE checks RENAME COLUMN unreadable_geohash TO geohash");

  await pressControl("Retry");

  expect(await screen.findByText("Nothing to compare yet")).toBeOnTheScreen();
});

describe("when sync", () => {
  test("deletes a later plant, the round gets shorter", async () => {
    const phone = await advanceToKale();

    await phone.services.plants.deletePlant(phone.tomatoId);
    await announceSyncChange(phone);

    expect(await findVisit("Kale", "2 of 2")).toBeOnTheScreen();
  });

  test("deletes the plant on screen, the round says so and continues", async () => {
    const phone = await advanceToKale();

    await phone.services.plants.deletePlant(phone.kaleId);
    await announceSyncChange(phone);
    await findHeading("This plant was deleted");
    await pressControl("Continue round");

    expect(await findVisit("Tomato", "2 of 2")).toBeOnTheScreen();
  });

  test("archives the plant on screen, the round asks before it continues the check", async () => {
    const phone = await advanceToKale();
    await pressControl("All three look healthy");

    await phone.services.plants.updatePlant(phone.kaleId, { archiveReason: "harvested" });
    await announceSyncChange(phone);
    await pressControl("Check it anyway");

    expect(await findHeading("Review check")).toBeOnTheScreen();
  });
});
