import { act, screen, waitFor } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";

import { DISCLAIMER } from "@/domain/carePlan";
import * as journal from "@/domain/journal";
import { Severity } from "@/domain/severity";
import * as checkSelection from "@/services/database/checkSelection";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import { createFakePlatform } from "@test/fakes/fakePlatform";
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

afterEach(() => jest.restoreAllMocks());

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

  test("the trend compares the two latest checks", async () => {
    await createPastCheck(5, Treat);
    await createPastCheck(1);
    await openPlant();

    expect(screen.getByText("Now Healthy, was Treat")).toBeOnTheScreen();
  });

  test("syncing one row re-renders no other", async () => {
    await createPastCheck(3);
    await createPastCheck(1);
    await phone.runSync();
    const pendingCheckId = await createPastCheck(2);
    await openPlant();
    // Each render of a row calls this function once.
    const renderSpy = jest.spyOn(journal, "findWorstLeafPhoto");

    goOnline();
    await waitFor(() => expect(screen.getAllByText("Synced")).toHaveLength(3));

    expect(renderSpy.mock.calls.map(([check]) => check.id)).toEqual([pendingCheckId]);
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
    jest
      .spyOn(checkSelection, "selectChecksWithPhotos")
      .mockRejectedValue(new Error("SQLITE_IOERR"));
    goOnline();

    expect(await screen.findByText("Couldn't refresh your checks")).toBeOnTheScreen();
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

  test("a note can be added before the first check", async () => {
    await openCarePlan();
    await pressControl("Add note");
    await enterText("Care note", "  Repotted ");
    await pressControl("Save");

    expect(
      await screen.findByRole("button", { name: /^Edit note: Repotted, .*Pending$/ }),
    ).toBeOnTheScreen();
  });

  test("a note of only spaces is refused", async () => {
    await openCarePlan();
    await pressControl("Add note");
    await enterText("Care note", "   ");

    expect(await screen.findByText("Write something first.")).toBeOnTheScreen();
  });

  test("an edit replaces the note's text", async () => {
    await createCareNote(phone, plantId, "Fed");
    await openCarePlan();
    await pressControl(/^Edit note: Fed/);
    await enterText("Care note", "Fed twice");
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
    await openCarePlan();
    await pressControl("Add note");
    await enterText("Care note", "Half a thought");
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
    await enterText("Care note", "Fed twice");
    goOnline();
    await waitFor(() => expect(screen.queryByText("Delete note")).not.toBeOnTheScreen());
    await pressControl("Save");

    expect(await screen.findByRole("button", { name: /Fed twice.*Synced$/ })).toBeOnTheScreen();
  });

  test("Retry re-queues a failed note", async () => {
    await createCareNote(phone, plantId);
    phone.network.intercept("PUT /care-notes", respondWith(422));
    await phone.runSync();
    await openCarePlan();
    await pressControl(/^Retry syncing the note/);

    expect(await screen.findByText("Pending")).toBeOnTheScreen();
  });
});
