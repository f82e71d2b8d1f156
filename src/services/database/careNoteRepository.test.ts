import { createCareNote, createPlant } from "@test/factories";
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

  await phone.careNotes.updateCareNote(id, "First, edited");

  expect(await listTexts()).toEqual(["Second", "First, edited"]);
});

test("deleted notes and other plants' notes are not listed", async () => {
  await phone.careNotes.deleteCareNote(await createCareNote(phone, plantId));
  await createCareNote(phone, await createPlant(phone));

  expect(await listTexts()).toEqual([]);
});

test("a note of only spaces is refused", async () => {
  await expect(createCareNote(phone, plantId, "  \n")).rejects.toThrow("Write something first.");
});
