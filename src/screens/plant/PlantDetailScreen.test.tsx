import { screen, waitFor } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import { subDays } from "date-fns/subDays";

import { DISCLAIMER } from "@/domain/carePlan";
import { Severity } from "@/domain/severity";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import { createPhoneAtCurrentTime, goOnline, openCarePlan, openPlant } from "@test/plantSteps";
import { pressControl, renderApp } from "@test/renderApp";
import { respondWith } from "@test/sync/testNetwork";
import { pairPhone, type TestPhone } from "@test/sync/testPhone";

const { Healthy, Treat } = Severity;

let phone: TestPhone;
let plantId: string;

beforeEach(async () => {
  phone = await createPhoneAtCurrentTime();
  plantId = await createPlant(phone);
});

function createPastCheck(daysAgo: number, severity: Severity = Healthy) {
  return createCheck(phone, plantId, {
    leaves: [Healthy, Healthy, severity],
    checkedAt: subDays(Date.now(), daysAgo).getTime(),
  });
}

describe("journal", () => {
  test("a plant without checks shows the empty state", async () => {
    await openPlant(phone);

    expect(screen.getByText("No checks yet.")).toBeOnTheScreen();
  });

  test("a row announces the status, confidence, leaves and sync state", async () => {
    await createPastCheck(1, Treat);
    await openPlant(phone);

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
    await openPlant(phone);

    expect(screen.getByText("Spots · New growth is clean")).toBeOnTheScreen();
  });

  test.each([
    ["check", () => createPastCheck(-1)],
    ["care note", () => createCareNote(phone, plantId)],
  ])("a %s that is dated in the future says so", async (_name, createRecord) => {
    phone.clock.shift(millisecondsInDay);
    await createRecord();
    await openPlant(phone);

    expect(screen.getByRole("button", { name: /, Dated in the future, / })).toBeOnTheScreen();
  });

  test("one check has no chart", async () => {
    await createPastCheck(1);
    await openPlant(phone);

    expect(screen.queryByText("Leaf by leaf")).not.toBeOnTheScreen();
  });

  describe("of a plant that went from three Treat leaves to one after a spray", () => {
    beforeEach(async () => {
      const checkedAt = subDays(Date.now(), 1).getTime();
      await createCheck(phone, plantId, { leaves: [Treat, Treat, Treat], checkedAt });
      await createCareNote(phone, plantId, "Sprayed", { kind: "treatment", day: checkedAt });
      await createPastCheck(0, Treat);
      await openPlant(phone);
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
    await openPlant(phone);
    const syncedRowProps = screen.getByText("High confidence").props;

    goOnline(phone);
    await waitFor(() => expect(screen.getAllByText("Synced")).toHaveLength(2));

    // Each render creates new props.
    expect(screen.getByText("High confidence").props).toBe(syncedRowProps);
  });

  test("a new check renders no earlier row again", async () => {
    await createPastCheck(3, Treat);
    await openPlant(phone);
    const earlierRowProps = screen.getByText("Low confidence").props;

    for (const name of ["Start check", "All three look healthy", "Save"]) await pressControl(name);
    await screen.findByRole("button", { name: /^Today, / });

    expect(screen.getByText("Low confidence").props).toBe(earlierRowProps);
  });

  test("Retry re-queues a failed check", async () => {
    await createPastCheck(1);
    phone.network.intercept("PUT /checks", respondWith(422));
    await phone.runSync();
    await openPlant(phone);
    await pressControl(/^Retry syncing the check/);

    expect(await screen.findByText("Pending")).toBeOnTheScreen();
  });

  test("a failed refresh is reported above the rows that were loaded", async () => {
    await createPastCheck(1);
    await openPlant(phone);
    await phone.database.write((session) =>
      session.run("UPDATE checks SET symptoms = 'not JSON', sync_status = 'synced'"),
    );
    goOnline(phone);

    expect(await screen.findByText("Couldn't refresh the journal")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Yesterday/ })).toBeOnTheScreen();
  });

  test("a plant that sync deletes says so", async () => {
    const secondPhone = await pairPhone(phone);
    await secondPhone.plants.deletePlant(plantId);
    await secondPhone.runSync();
    await openPlant(phone);
    goOnline(phone);

    expect(await screen.findByText("This plant has been deleted")).toBeOnTheScreen();
  });

  test("Share report shares the plant's report", async () => {
    await openPlant(phone);
    await pressControl("Share report");

    await waitFor(() => expect(phone.platform.fileSharing.sharedFile?.content).toContain("Basil"));
  });
});

describe("care plan", () => {
  test("without a check it asks for one and shows the disclaimer", async () => {
    await openCarePlan(phone);

    expect(screen.getByText("Run a check to get a care plan.")).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test("a missed next check is overdue", async () => {
    await createPastCheck(5, Treat);
    await openCarePlan(phone);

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
