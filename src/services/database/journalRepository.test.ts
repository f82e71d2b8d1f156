import { millisecondsInDay } from "date-fns/constants";

import type { CareKind } from "@/domain/careNotes";
import type { JournalEntry } from "@/domain/journal";
import { Severity } from "@/domain/severity";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import { createTestPhone, type TestPhone } from "@test/sync/testPhone";

const { Healthy, Watch, Treat } = Severity;

let phone: TestPhone;
let plantId: string;

beforeEach(async () => {
  phone = await createTestPhone();
  plantId = await createPlant(phone);
});

function saveCheck(daysAgo: number, severity: Severity = Healthy) {
  return createCheck(phone, plantId, {
    checkedAt: phone.clock.getTime() - daysAgo * millisecondsInDay,
    leaves: [severity, severity, severity],
    note: `check ${daysAgo}`,
  });
}

/** Writes the note with the clock at that day, which can lie in the future. */
async function saveNote(daysAgo: number, kind: CareKind = "treatment") {
  phone.clock.shift(-daysAgo * millisecondsInDay);
  const id = await createCareNote(phone, plantId, `note ${daysAgo}`, { kind });
  phone.clock.shift(daysAgo * millisecondsInDay);
  return id;
}

async function listPages(limit: number) {
  const pages = [await phone.journal.getPage(plantId, null, limit)];
  for (let page = pages[0]; page?.nextCursor; page = pages.at(-1)) {
    pages.push(await phone.journal.getPage(plantId, page.nextCursor, limit));
  }
  const getText = (entry: JournalEntry) =>
    entry.type === "check" ? entry.check.note : entry.careNote.text;
  return pages.map(({ entries }) => entries.map(getText));
}

describe("getPage", () => {
  test("keeps checks and notes in time order across pages", async () => {
    for (const daysAgo of [1, 5, 6]) await saveCheck(daysAgo);
    for (const daysAgo of [2, 3, 4, 7]) await saveNote(daysAgo);

    expect(await listPages(2)).toEqual([
      ["check 1", "note 2"],
      ["note 3", "note 4"],
      ["check 5", "check 6"],
      ["note 7"],
    ]);
  });

  test("lists each of several entries with one time once", async () => {
    for (const saveEntry of [saveCheck, saveNote, saveCheck, saveNote]) await saveEntry(1);

    expect((await listPages(1)).flat().sort()).toEqual(["check 1", "check 1", "note 1", "note 1"]);
  });

  test("lists the entries dated in the future last", async () => {
    for (const daysAgo of [1, -2]) await saveCheck(daysAgo);
    for (const daysAgo of [2, -1, -3]) await saveNote(daysAgo);

    expect(await listPages(3)).toEqual([
      ["check 1", "note 2", "note -3"],
      ["check -2", "note -1"],
    ]);
  });
});

describe("getLeafHistory", () => {
  const getHistory = () => phone.journal.getLeafHistory(plantId);

  test("is null with one check, beside any dated in the future", async () => {
    await saveCheck(1);
    await saveCheck(-30);

    expect(await getHistory()).toBeNull();
  });

  test("holds the latest eight checks, oldest first", async () => {
    for (let daysAgo = 1; daysAgo <= 9; daysAgo++) await saveCheck(daysAgo);

    expect((await getHistory())?.checks).toMatchObject(
      [8, 7, 6, 5, 4, 3, 2, 1].map((daysAgo) => ({ note: `check ${daysAgo}` })),
    );
  });

  test("counts neither other care nor a deleted note as a treatment", async () => {
    await saveCheck(5);
    await saveNote(4, "watering");
    await phone.careNotes.deleteCareNote(await saveNote(3));
    await saveCheck(1);

    expect((await getHistory())?.treatmentTimes).toEqual([]);
  });

  test("compares with the check before the latest treatment that has been checked", async () => {
    await saveCheck(9, Watch);
    await saveNote(8);
    await saveCheck(7, Treat);
    await saveNote(6);
    await saveCheck(5);
    await saveNote(4);

    expect((await getHistory())?.checkedTreatment?.previousCheck.status).toBe(Treat);
  });

  test("finds that check behind the eight of the chart", async () => {
    await saveCheck(20, Treat);
    await saveNote(19);
    for (let daysAgo = 1; daysAgo <= 8; daysAgo++) await saveCheck(daysAgo);

    expect((await getHistory())?.checkedTreatment?.previousCheck.status).toBe(Treat);
  });

  test("has nothing to compare for a treatment before the first check", async () => {
    await saveNote(9);
    for (const daysAgo of [5, 1, -30]) await saveCheck(daysAgo);

    expect((await getHistory())?.checkedTreatment).toBeNull();
  });
});
