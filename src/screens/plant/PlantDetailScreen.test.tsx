import { act, screen, waitFor } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import { subDays } from "date-fns/subDays";

import { DISCLAIMER } from "@/domain/carePlan";
import { Severity } from "@/domain/severity";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import { createFakeDateTimePicker, createFakePlatform } from "@test/fakes/fakePlatform";
import { enterText, pressControl, renderApp } from "@test/renderApp";
import { createTestClock } from "@test/sync/testClock";
import { respondWith } from "@test/sync/testNetwork";
import {
  createFakeTransport,
  createTestPhone,
  pairPhone,
  type TestPhone,
} from "@test/sync/testPhone";

const { Healthy, Treat } = Severity;

let phone: TestPhone;
let plantId: string;

beforeEach(async () => {
  phone = await createTestPhone(
    createFakeTransport(),
    createFakePlatform(),
    createTestClock(Date.now()),
  );
  plantId = await createPlant(phone);
});

function createPastCheck(daysAgo: number, severity: Severity = Healthy) {
  return createCheck(phone, plantId, {
    leaves: [Healthy, Healthy, severity],
    checkedAt: subDays(Date.now(), daysAgo).getTime(),
  });
}

async function waitUntilLoaded() {
  await waitFor(() => expect(screen.queryByLabelText(/^Loading/)).not.toBeOnTheScreen());
}

/** Launches the app offline. */
async function openPlant() {
  phone.platform.isOnline.setValue(false);
  await renderApp(phone);
  await pressControl(/^Basil/);
  await waitUntilLoaded();
}

async function openCarePlan() {
  await openPlant();
  await pressControl("Care plan", "tab");
  await waitUntilLoaded();
}

async function openNewNote() {
  await openCarePlan();
  await pressControl("Add note");
}

function goOnline() {
  act(() => phone.platform.isOnline.setValue(true));
}

describe("journal", () => {
  test("a plant without checks shows the empty state", async () => {
    await openPlant();

    expect(screen.getByText("No checks yet.")).toBeOnTheScreen();
  });

  test("a row announces the status, confidence, leaves and sync state", async () => {
    await createPastCheck(1, Treat);
    await openPlant();

    expect(
      screen.getByRole("button", {
        name: /^Yesterday, .*, Treat, Low confidence, leaves Healthy Healthy Treat, Pending$/,
      }),
    ).toBeOnTheScreen();
  });

  test("a row shows its symptoms and the first line of its note", async () => {
    await createCheck(phone, plantId, {
      symptoms: ["spots"],
      note: "New growth is clean\nDoor side",
    });
    await openPlant();

    expect(screen.getByText("Spots · New growth is clean")).toBeOnTheScreen();
  });

  test.each([
    ["check", () => createPastCheck(-1)],
    ["care note", () => createCareNote(phone, plantId)],
  ])("a %s that is dated in the future says so", async (_name, createRecord) => {
    phone.clock.shift(millisecondsInDay);
    await createRecord();
    await openPlant();

    expect(screen.getByRole("button", { name: /, Dated in the future, / })).toBeOnTheScreen();
  });

  test("one check has no chart", async () => {
    await createPastCheck(1);
    await openPlant();

    expect(screen.queryByText("Leaf by leaf")).not.toBeOnTheScreen();
  });

  describe("of a plant that went from three Treat leaves to one after a spray", () => {
    beforeEach(async () => {
      const checkedAt = subDays(Date.now(), 1).getTime();
      await createCheck(phone, plantId, { leaves: [Treat, Treat, Treat], checkedAt });
      await createCareNote(phone, plantId, "Sprayed", { kind: "treatment", day: checkedAt });
      await createPastCheck(0, Treat);
      await openPlant();
    });

    test("says that two leaves are better", () => {
      expect(screen.getByText("Still Treat, 2 leaves better")).toBeOnTheScreen();
    });

    test("compares the check before the treatment with the latest", () => {
      expect(screen.getByText("Since treatment yesterday:")).toBeOnTheScreen();
      expect(screen.getByText("3 affected leaves, now 1")).toBeOnTheScreen();
    });

    test("reads the chart to a screen reader", () => {
      expect(screen.getByRole("img", { name: /^Checked yesterday: low Treat/ })).toBeOnTheScreen();
    });

    test("lists the note between the checks", () => {
      expect(screen.getAllByRole("button", { name: /confidence|^Edit note/ })).toEqual([
        screen.getByRole("button", { name: /^Today/ }),
        screen.getByRole("button", { name: /^Edit note: Treated, Sprayed, yesterday/ }),
        screen.getByRole("button", { name: /^Yesterday/ }),
      ]);
    });
  });

  test("syncing one row renders no other again", async () => {
    await createPastCheck(3);
    await phone.runSync();
    await createPastCheck(1, Treat);
    await openPlant();
    const syncedRowProps = screen.getByText("High confidence").props;

    goOnline();
    await waitFor(() => expect(screen.getAllByText("Synced")).toHaveLength(2));

    // Each render creates new props.
    expect(screen.getByText("High confidence").props).toBe(syncedRowProps);
  });

  test("a new check renders no earlier row again", async () => {
    await createPastCheck(3, Treat);
    await openPlant();
    const earlierRowProps = screen.getByText("Low confidence").props;

    for (const name of ["Start check", "All three look healthy", "Save"]) await pressControl(name);
    await screen.findByRole("button", { name: /^Today, / });

    expect(screen.getByText("Low confidence").props).toBe(earlierRowProps);
  });

  test("Retry re-queues a failed check", async () => {
    await createPastCheck(1);
    phone.network.intercept("PUT /checks", respondWith(422));
    await phone.runSync();
    await openPlant();
    await pressControl(/^Retry syncing the check/);

    expect(await screen.findByText("Pending")).toBeOnTheScreen();
  });

  test("a failed refresh is reported above the rows that were loaded", async () => {
    await createPastCheck(1);
    await openPlant();
    await phone.database.write((session) =>
      session.run("UPDATE checks SET symptoms = 'not JSON', sync_status = 'synced'"),
    );
    goOnline();

    expect(await screen.findByText("Couldn't refresh the journal")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Yesterday/ })).toBeOnTheScreen();
  });

  test("a plant that sync deletes says so", async () => {
    const secondPhone = await pairPhone(phone);
    await secondPhone.plants.deletePlant(plantId);
    await secondPhone.runSync();
    await openPlant();
    goOnline();

    expect(await screen.findByText("This plant has been deleted")).toBeOnTheScreen();
  });

  test("Share report shares the plant's report", async () => {
    await openPlant();
    await pressControl("Share report");

    await waitFor(() => expect(phone.platform.fileSharing.sharedFile?.content).toContain("Basil"));
  });
});

describe("care plan", () => {
  test("without a check it asks for one and shows the disclaimer", async () => {
    await openCarePlan();

    expect(screen.getByText("Run a check to get a care plan.")).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test("a missed next check is overdue", async () => {
    await createPastCheck(5, Treat);
    await openCarePlan();

    expect(screen.getByText("3 days overdue")).toBeOnTheScreen();
  });

  describe("of a past plant", () => {
    beforeEach(async () => {
      await createPastCheck(5, Treat);
      await phone.plants.updatePlant(plantId, { archiveReason: "died" });
      await renderApp(phone);
      await pressControl(/^Past plants/, "radio");
      await pressControl(/^Basil/);
      await pressControl("Care plan", "tab");
      await screen.findByText(/^From your check/);
    });

    test("has no next check", () => {
      expect(screen.queryByText(/overdue/)).not.toBeOnTheScreen();
    });

    test("says what became of the plant", () => {
      expect(screen.getByText(/^Died/)).toBeOnTheScreen();
    });
  });
});

describe("care notes", () => {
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
    await openCarePlan();
    await pressControl(/^Edit note: Fed/);
    await enterText("Note", "Fed twice");
    await pressControl("Save");

    expect(await screen.findByText("Fed twice")).toBeOnTheScreen();
    expect(screen.queryByText("Fed")).not.toBeOnTheScreen();
  });

  test("a note is deleted after confirmation", async () => {
    await createCareNote(phone, plantId, "Fed");
    await openCarePlan();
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
    await openCarePlan();
    await pressControl(/^Edit note: Fed/);
    await enterText("Note", "Fed twice");
    goOnline();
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
    await openCarePlan();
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
});
