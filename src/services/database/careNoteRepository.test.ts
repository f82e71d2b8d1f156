import { setTimeZone } from "@/domain/localTime";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import { createTestPhone, type TestPhone } from "@test/sync/testPhone";

let phone: TestPhone;
let plantId: string;

beforeEach(async () => {
  phone = await createTestPhone();
  plantId = await createPlant(phone);
});

const listTexts = async () =>
  (await phone.careNotes.listCareNotes(plantId)).map(({ text }) => text);

test("notes are newest first", async () => {
  await createCareNote(phone, plantId, "First");
  phone.clock.shift(1);
  await createCareNote(phone, plantId, "Second");

  expect(await listTexts()).toEqual(["Second", "First"]);
});

test("an edit does not reorder the notes", async () => {
  const id = await createCareNote(phone, plantId, "First");
  phone.clock.shift(1);
  await createCareNote(phone, plantId, "Second");
  phone.clock.shift(1);

  await phone.careNotes.updateCareNote(id, { text: "First, edited" });

  expect(await listTexts()).toEqual(["Second", "First, edited"]);
});

test("deleted notes and other plants' notes are not listed", async () => {
  await phone.careNotes.deleteCareNote(await createCareNote(phone, plantId));
  await createCareNote(phone, await createPlant(phone));

  expect(await listTexts()).toEqual([]);
});

test("a note of only spaces is refused", async () => {
  await expect(createCareNote(phone, plantId, "  \n")).rejects.toThrow(
    "Write a note, or choose what you did.",
  );
});

test("a note with a kind and no text stores the kind's label", async () => {
  await createCareNote(phone, plantId, " ", { kind: "watering" });

  expect(await listTexts()).toEqual(["Watered"]);
});

test("an edit of the kind keeps a text that sync stored meanwhile", async () => {
  const id = await createCareNote(phone, plantId, "From another phone");

  await phone.careNotes.updateCareNote(id, { kind: "feeding" }, "As the form opened");

  expect(await phone.careNotes.listCareNotes(plantId)).toMatchObject([
    { text: "From another phone", kind: "feeding" },
  ]);
});

describe("a note for several plants", () => {
  const createNotes = (plantIds: string[]) =>
    phone.careNotes.createCareNotes(plantIds, { text: "Fed", kind: null, day: Date.now() });

  test("is stored once for each", async () => {
    const plantIds = [plantId, await createPlant(phone)];

    await createNotes(plantIds);

    const careNotes = await phone.careNotes.listCareNotes();
    expect(careNotes.map((careNote) => careNote.plantId).sort()).toEqual(plantIds.sort());
  });

  test("is stored for none if it fails for one", async () => {
    await expect(createNotes([plantId, "deleted"])).rejects.toThrow("no live row");

    expect(await listTexts()).toEqual([]);
  });
});

describe("at 18:00 on 14 June in Los Angeles", () => {
  const parseTime = (localTime: string) => Date.parse(`2026-06-${localTime}-07:00`);

  beforeEach(() => {
    setTimeZone("America/Los_Angeles");
    phone.clock.shift(parseTime("14T18:00") - phone.clock.getTime());
  });

  afterEach(() => setTimeZone());

  async function getPerformedAt() {
    const [careNote] = await phone.careNotes.listCareNotes(plantId);
    return careNote?.performedAt;
  }

  test.each([
    ["today", "14T12:00", "14T18:00"],
    ["the start of the 12th", "12T00:00", "12T12:00"],
    ["the end of the 12th", "12T23:59", "12T12:00"],
  ])("a note for %s (%s) is stored as %s", async (_name, day, expected) => {
    await createCareNote(phone, plantId, "Fed", { day: parseTime(day) });

    expect(await getPerformedAt()).toBe(parseTime(expected));
  });

  test("a note for an earlier day follows that day's check", async () => {
    await createCheck(phone, plantId, { checkedAt: parseTime("12T19:30") });
    await createCheck(phone, plantId, { checkedAt: parseTime("13T08:00") });

    await createCareNote(phone, plantId, "Sprayed", { day: parseTime("12T12:00") });

    expect(await getPerformedAt()).toBe(parseTime("12T19:30:00.001"));
  });

  test("a second note for an earlier day follows the first", async () => {
    await createCareNote(phone, plantId, "Pruned", { day: parseTime("12T12:00") });

    await createCareNote(phone, plantId, "Sprayed", { day: parseTime("12T12:00") });

    expect(await getPerformedAt()).toBe(parseTime("12T12:00:00.001"));
  });

  test("an edit can move a note to an earlier day", async () => {
    const id = await createCareNote(phone, plantId);

    await phone.careNotes.updateCareNote(id, { day: parseTime("12T08:00") });

    expect(await getPerformedAt()).toBe(parseTime("12T12:00"));
  });
});
