import { screen, waitFor } from "@testing-library/react-native";

import { createCareNote, createPlant } from "@test/factories";
import { createFakeDateTimePicker } from "@test/fakes/fakePlatform";
import { createPhoneAtCurrentTime, goOnline, openCarePlan } from "@test/plantSteps";
import { enterText, pressControl } from "@test/renderApp";
import { respondWith } from "@test/sync/testNetwork";
import { pairPhone, type TestPhone } from "@test/sync/testPhone";

let phone: TestPhone;
let plantId: string;

beforeEach(async () => {
  phone = await createPhoneAtCurrentTime();
  plantId = await createPlant(phone);
});

async function openNewNote() {
  await openCarePlan(phone);
  await pressControl("Add note");
}

test("a note can be added before the first check", async () => {
  await openNewNote();
  await enterText("Note", "  Repotted ");
  await pressControl("Save");

  expect(
    await screen.findByRole("button", { name: /^Edit note: Repotted, .*Pending$/ }),
  ).toBeOnTheScreen();
});

test("a note of only spaces is refused", async () => {
  await openNewNote();
  await enterText("Note", "   ");

  expect(await screen.findByText("Write a note, or choose what you did.")).toBeOnTheScreen();
});

test("an edit replaces the note's text", async () => {
  await createCareNote(phone, plantId, "Fed");
  await openCarePlan(phone);
  await pressControl(/^Edit note: Fed/);
  await enterText("Note", "Fed twice");
  await pressControl("Save");

  expect(await screen.findByText("Fed twice")).toBeOnTheScreen();
  expect(screen.queryByText("Fed")).not.toBeOnTheScreen();
});

test("a note is deleted after confirmation", async () => {
  await createCareNote(phone, plantId, "Fed");
  await openCarePlan(phone);
  await pressControl(/^Edit note: Fed/);
  await pressControl("Delete note");
  await pressControl("Delete");

  expect(await screen.findByText("No notes yet")).toBeOnTheScreen();
});

test("typed text survives a stray tap on Close", async () => {
  await openNewNote();
  await enterText("Note", "Half a thought");
  await pressControl("Close");
  await pressControl("Keep editing");

  expect(await screen.findByDisplayValue("Half a thought")).toBeOnTheScreen();
});

test("a note that sync deletes during editing is saved as a new note", async () => {
  const careNoteId = await createCareNote(phone, plantId, "Fed");
  const secondPhone = await pairPhone(phone);
  await secondPhone.careNotes.deleteCareNote(careNoteId);
  await secondPhone.runSync();
  await openCarePlan(phone);
  await pressControl(/^Edit note: Fed/);
  await enterText("Note", "Fed twice");
  goOnline(phone);
  await waitFor(() => expect(screen.queryByText("Delete note")).not.toBeOnTheScreen());
  await pressControl("Save");

  expect(
    await screen.findByRole("button", { name: "Edit note: Fed twice, today" }),
  ).toBeOnTheScreen();
});

test("Retry re-queues a failed note", async () => {
  await createCareNote(phone, plantId);
  phone.network.intercept("PUT /care-notes", respondWith(422));
  await phone.runSync();
  await openCarePlan(phone);
  await pressControl(/^Retry syncing the note/);

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
});

test("a kind needs no text", async () => {
  await openNewNote();
  await pressControl("Save");
  await screen.findByText("Write a note, or choose what you did.");
  await pressControl("Watered", "radio");
  await waitFor(() => expect(screen.queryByRole("alert")).not.toBeOnTheScreen());
  await pressControl("Save");

  expect(await screen.findByText("Watered · Today")).toBeOnTheScreen();
});

test("the day from the date picker is stored and shown", async () => {
  phone.platform.dateTimePicker = createFakeDateTimePicker(Date.parse("2020-06-12T23:30"));
  await openNewNote();
  await pressControl("Pruned", "radio");
  await pressControl("Earlier", "radio");
  await screen.findByRole("radio", { name: "Jun 12, 2020", checked: true });
  await pressControl("Save");

  expect(await screen.findByText("Pruned · Jun 12, 2020")).toBeOnTheScreen();
});

test("Add to all writes a note for each plant with the location label", async () => {
  await phone.plants.updatePlant(plantId, { locationLabel: "Bed 1" });
  await createPlant(phone, { name: "Kale", locationLabel: "Bed 1" });
  await createPlant(phone, { name: "Leek", locationLabel: "Bed 2" });
  await openNewNote();
  await pressControl("Fed", "radio");
  await pressControl("Add to all of Bed 1, 2 plants", "switch");
  await pressControl("Save");

  await screen.findByText("Note added to 2 plants");
  expect(await phone.plants.listGardenPlants()).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ name: "Basil", latestNote: "Fed" }),
      expect.objectContaining({ name: "Kale", latestNote: "Fed" }),
      expect.objectContaining({ name: "Leek", latestNote: null }),
    ]),
  );
});
