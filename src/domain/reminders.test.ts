import { buildPlant } from "@test/gardenPlants";

import { formatIsoDate, formatIsoTime, setTimeZone } from "./localTime";
import type { GardenPlant } from "./records";
import { listReminders } from "./reminders";
import { Severity } from "./severity";

const { Healthy, Watch, Treat, Critical } = Severity;

function createPlant(name: string, status: Severity, checkedAt: string): GardenPlant {
  const leaves = { leaf1: status, leaf2: status, leaf3: status };
  return buildPlant(name, {
    latestCheck: { ...leaves, status, checkedAt: Date.parse(checkedAt), symptoms: [] },
  });
}

function getSchedule(plants: GardenPlant[], time: string, options = {}) {
  return listReminders(plants, {
    time: Date.parse(time),
    minuteOfDay: 9 * 60,
    lastReminderTime: null,
    ...options,
  });
}

/** Returns the first three reminders as local dates and times. */
function listTimes(...args: Parameters<typeof getSchedule>): string[] {
  return getSchedule(...args)
    .slice(0, 3)
    .map(({ time }) => `${formatIsoDate(time)} ${formatIsoTime(time)}`);
}

const ROSE = createPlant("Rose", Treat, "2027-06-01T12:00Z");

beforeEach(() => setTimeZone("UTC"));
afterAll(() => setTimeZone());

describe("the days", () => {
  test("are the due day, and then weekly", () => {
    expect(listTimes([ROSE], "2027-06-01T13:00Z")).toEqual([
      "2027-06-03 09:00",
      "2027-06-10 09:00",
      "2027-06-17 09:00",
    ]);
  });

  test("stay the same when an overdue plant's schedule is rebuilt", () => {
    expect(listTimes([ROSE], "2027-06-08T13:00Z")[0]).toBe("2027-06-10 09:00");
  });

  test("count the week from the latest due day", () => {
    const fig = createPlant("Fig", Watch, "2027-06-02T12:00Z");

    expect(listTimes([ROSE, fig], "2027-06-02T13:00Z")).toEqual([
      "2027-06-03 09:00",
      "2027-06-05 09:00",
      "2027-06-12 09:00",
    ]);
  });

  test("have one reminder for all the plants that fall due together", () => {
    const fig = createPlant("Fig", Critical, "2027-06-02T12:00Z");

    expect(listTimes([ROSE, fig], "2027-06-02T13:00Z")).toEqual([
      "2027-06-03 09:00",
      "2027-06-10 09:00",
      "2027-06-17 09:00",
    ]);
  });

  test.each([
    ["08:59", "2027-06-03 09:00"],
    ["09:00", "2027-06-10 09:00"],
  ])("on the due day at %s start with %s", (timeOfDay, expected) => {
    expect(listTimes([ROSE], `2027-06-03T${timeOfDay}Z`)[0]).toBe(expected);
  });

  test("leave out a day that has had its reminder", () => {
    const options = { minuteOfDay: 18 * 60, lastReminderTime: Date.parse("2027-06-03T09:00Z") };

    expect(listTimes([ROSE], "2027-06-03T10:00Z", options)[0]).toBe("2027-06-10 18:00");
  });

  test("are fewer than the 64 that iOS keeps", () => {
    expect(getSchedule([ROSE], "2027-06-01T13:00Z")).toHaveLength(40);
  });
});

test.each([
  ["an unchecked plant", buildPlant("Fig")],
  ["a past plant", { ...ROSE, archivedAt: 1, archiveReason: "died" as const }],
])("%s has no reminder", (_description, plant) => {
  expect(getSchedule([plant], "2027-06-01T13:00Z")).toEqual([]);
});

describe("in Berlin, the time", () => {
  beforeEach(() => setTimeZone("Europe/Berlin"));

  test("stays 9:00 across the start of daylight saving", () => {
    const plant = createPlant("Rose", Critical, "2027-03-26T12:00Z");

    const [first, second] = getSchedule([plant], "2027-03-26T13:00Z");

    expect([first?.time, second?.time]).toEqual([
      Date.parse("2027-03-27T08:00Z"),
      Date.parse("2027-04-03T07:00Z"),
    ]);
  });

  test.each([
    ["skips", "2027-03-27", "2027-03-28T01:30Z"],
    ["repeats", "2027-10-30", "2027-10-31T00:30Z"],
  ])("2:30 comes once on the day that %s it", (_description, checkDate, expected) => {
    const plant = createPlant("Rose", Critical, `${checkDate}T12:00Z`);

    const [first] = getSchedule([plant], `${checkDate}T13:00Z`, { minuteOfDay: 150 });

    expect(first?.time).toBe(Date.parse(expected));
  });
});

test("the text counts the plants that are due by its day", () => {
  const fig = createPlant("Fig", Healthy, "2027-05-22T12:00Z");

  const [first, second] = getSchedule([ROSE, fig], "2027-06-01T13:00Z");

  expect([first?.body, second?.body]).toEqual([
    "Rose is due, going by the checks on this phone.",
    "Fig and 1 more plant are due, going by the checks on this phone.",
  ]);
});
