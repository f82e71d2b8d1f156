import { createCareNote, createCheck, createPlant } from "@test/factories";
import { dropResponse, runInFlight } from "@test/sync/testNetwork";
import {
  createTestPhone,
  pairPhone,
  resetServer,
  syncPhones,
  type TestPhone,
} from "@test/sync/testPhone";

let phone: TestPhone;
let otherPhone: TestPhone;
let noteId: string;
let checkId: string;

beforeEach(async () => {
  phone = await createTestPhone();
  const plantId = await createPlant(phone);
  noteId = await createCareNote(phone, plantId, "Sprayed");
  checkId = await createCheck(phone, plantId, { checkedAt: 1000, coordinates: { lat: 1, lon: 1 } });
  otherPhone = await pairPhone(phone);
  otherPhone.clock.shift(60_000);
});

const editNote = (editingPhone: TestPhone, text: string) =>
  editingPhone.careNotes.updateCareNote(noteId, { text });

async function listNotes(readingPhone: TestPhone) {
  const notes = await readingPhone.careNotes.listCareNotes();
  return notes.map(({ text, kind }) => (kind === "conflict" ? `Conflict: ${text}` : text)).sort();
}

describe.each(["earlier", "later"])("when the phone with the %s edit syncs first", (firstEdit) => {
  const syncBothPhones = () =>
    firstEdit === "earlier"
      ? syncPhones(phone, otherPhone, phone, otherPhone)
      : syncPhones(otherPhone, phone, otherPhone, phone);

  test("both phones keep the losing text of a care note, once", async () => {
    await editNote(phone, "Sprayed with soap");
    await editNote(otherPhone, "Sprayed, then it rained");

    await syncBothPhones();

    const expectedNotes = ["Conflict: Sprayed with soap", "Sprayed, then it rained"];
    expect(await listNotes(phone)).toEqual(expectedNotes);
    expect(await listNotes(otherPhone)).toEqual(expectedNotes);
  });

  test("the losing note of a check becomes a care note at the check's time", async () => {
    await phone.checks.updateCheckNote(checkId, "Aphids");
    await otherPhone.checks.updateCheckNote(checkId, "Mites");

    await syncBothPhones();

    expect(await phone.careNotes.listCareNotes()).toMatchObject([
      { text: "Sprayed" },
      { text: "Aphids", kind: "conflict", performedAt: 1000 },
    ]);
  });

  test("a text that loses to a deletion is kept", async () => {
    await editNote(phone, "Sprayed with soap");
    await otherPhone.careNotes.deleteCareNote(noteId);

    await syncBothPhones();

    expect(await listNotes(otherPhone)).toEqual(["Conflict: Sprayed with soap"]);
  });

  test("equal texts make no copy", async () => {
    await editNote(phone, "Sprayed twice");
    await editNote(otherPhone, "Sprayed twice");

    await syncBothPhones();

    expect(await listNotes(phone)).toEqual(["Sprayed twice"]);
  });

  test("a server reset between the two uploads loses no text", async () => {
    await editNote(phone, "Sprayed with soap");
    await editNote(otherPhone, "Sprayed, then it rained");
    await phone.runSync();
    await resetServer(phone);

    await syncBothPhones();

    expect(await listNotes(phone)).toEqual([
      "Conflict: Sprayed with soap",
      "Sprayed, then it rained",
    ]);
  });
});

test("a text uploaded between this phone's pull and its push is kept", async () => {
  await editNote(phone, "Sprayed with soap");
  await editNote(otherPhone, "Sprayed, then it rained");
  otherPhone.network.intercept("GET", runInFlight(phone.runSync), 1);

  await syncPhones(otherPhone, phone);

  expect(await listNotes(phone)).toEqual([
    "Conflict: Sprayed with soap",
    "Sprayed, then it rained",
  ]);
});

test("edits in turn make no copy", async () => {
  await editNote(phone, "First");
  await syncPhones(phone, otherPhone);
  await editNote(otherPhone, "Second");

  await syncPhones(otherPhone, phone);

  expect(await listNotes(phone)).toEqual(["Second"]);
});

test("a phone's own echo makes no copy", async () => {
  await editNote(phone, "First");
  await phone.runSync();
  await editNote(phone, "Second");

  await phone.runSync();

  expect(await listNotes(phone)).toEqual(["Second"]);
});

test("lost responses make no copy", async () => {
  phone.network.intercept("PUT", dropResponse, 2);

  for (const text of ["First", "Second", "Third"]) {
    await editNote(phone, text);
    await phone.runSync();
  }

  expect(await listNotes(phone)).toEqual(["Third"]);
});

test("a check that is queued only for its location makes no copy", async () => {
  await phone.checks.updateCheckNote(checkId, "Aphids");
  await syncPhones(phone, otherPhone);
  await otherPhone.checks.updateCheckNote(checkId, "Mites");
  await otherPhone.runSync();

  await phone.privacy.setBackUpLocations(true);
  await phone.runSync();

  expect(await listNotes(phone)).toEqual(["Sprayed"]);
});

test("a text that arrives while its form is open is kept when the form saves", async () => {
  await editNote(otherPhone, "Sprayed, then it rained");
  await syncPhones(otherPhone, phone);

  await phone.careNotes.updateCareNote(noteId, { text: "Sprayed with soap" }, "Sprayed");

  expect(await listNotes(phone)).toEqual([
    "Conflict: Sprayed, then it rained",
    "Sprayed with soap",
  ]);
});
