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
import { enterText, pressControl, renderApp } from "@test/renderApp";

const { Healthy, Treat } = Severity;

test("Retry starts a check whose draft could not be read", async () => {
  const phone = await createPhoneWithBasil();
  const connection = await phone.platform.openConnection();
  await renderApp(phone);
  await screen.findByRole("button", { name: /^Start check of/ });
  await connection.executeScript("ALTER TABLE drafts RENAME TO unreadable_drafts");
  await pressControl(/^Start check of/);
  await screen.findByText("Couldn't start the check");
  await connection.executeScript("ALTER TABLE unreadable_drafts RENAME TO drafts");

  await pressControl("Retry");

  expect(await findHeading("Leaf 1 of 3")).toBeOnTheScreen();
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

test.each([
  ["Done", Severity.Critical],
  ["Back", Healthy],
])("after a kill during a change of leaf 1, %s returns to the review", async (button, expected) => {
  const phone = await createPhoneWithBasil();
  await openReview(phone);
  await pressControl("Change leaf 1, Healthy");
  await selectSeverity("Critical");
  screen.unmount();
  await renderApp(phone);
  await pressControl("Resume the check of Basil");

  await pressControl(button);

  expect(await saveCheck(phone)).toMatchObject({ leaf1: expected });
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
    await renderApp(phone);
    return phone;
  }

  test("Resume shows that leaf with its rating", async () => {
    await relaunchWithDraft();

    await pressControl("Resume the check of Basil");

    expect(await findHeading("Leaf 2 of 3")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: /^Treat/ })).toBeChecked();
  });

  test("Discard deletes the photos", async () => {
    const phone = await relaunchWithDraft();

    await pressControl("Discard the check of Basil");
    await pressControl("Discard check");

    await waitFor(() => expect(screen.queryByText(/^Unfinished check/)).not.toBeOnTheScreen());
    expect(await phone.platform.photoFiles.listPaths()).toEqual([]);
  });

  test("starting a check offers to start over", async () => {
    await relaunchWithDraft();

    await pressControl(/^Start check of/);
    await pressControl("Discard and start over");
    await pressControl("Discard check");

    expect(await findHeading("Leaf 1 of 3")).toBeOnTheScreen();
  });
});
