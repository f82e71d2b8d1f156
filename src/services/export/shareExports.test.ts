import { millisecondsInDay } from "date-fns/constants";

import { DISCLAIMER } from "@/domain/carePlan";
import { Severity } from "@/domain/severity";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import { createTestPhone, type TestPhone } from "@test/sync/testPhone";

import { shareJournalWorkbook, sharePlantReport } from "./shareExports";

const COORDINATES = { lat: 57.64911, lon: 10.40744 };

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
});

afterEach(() => phone.close());

async function exportReport(plantId: string) {
  await sharePlantReport(phone, plantId);
  return phone.platform.fileSharing.sharedFile?.content ?? "";
}

async function exportJournal() {
  await shareJournalWorkbook(phone);
  return phone.platform.fileSharing.sharedFile?.content ?? "";
}

function createCheckWithPhoto(plantId: string, path: string, checkedAt: number) {
  return createCheck(phone, plantId, { checkedAt, photos: [{ leafIndex: 2, path }] });
}

/** The fake stores a photo's source URI as its content. */
function listEmbeddedPhotos(report: string) {
  return Array.from(report.matchAll(/base64,([^"]+)/g), ([, base64 = ""]) => atob(base64));
}

test("a report without checks says so", async () => {
  expect(await exportReport(await createPlant(phone))).toContain("No checks yet");
});

test("a report without checks has the disclaimer", async () => {
  expect(await exportReport(await createPlant(phone))).toContain(DISCLAIMER);
});

test("a report gives the care plan of the latest check", async () => {
  const plantId = await createPlant(phone);
  const { Healthy, Critical } = Severity;
  await createCheck(phone, plantId, { checkedAt: 2000, leaves: [Healthy, Healthy, Critical] });
  await createCheck(phone, plantId, { checkedAt: 1000 });

  expect(await exportReport(plantId)).toContain("Consider removing the plant.");
});

test("a report says when a single leaf set the status", async () => {
  const plantId = await createPlant(phone);
  const { Healthy, Critical } = Severity;
  await createCheck(phone, plantId, { leaves: [Healthy, Healthy, Critical] });

  expect(await exportReport(plantId)).toContain("Only one of the three leaves was rated Critical.");
});

test.each([
  ["report", exportReport],
  ["spreadsheet", exportJournal],
])("the %s lists a check's symptoms", async (_name, exportFile) => {
  const plantId = await createPlant(phone);
  await createCheck(phone, plantId, { symptoms: ["yellowing", "webbing"] });

  expect(await exportFile(plantId)).toContain("Yellowing, Webbing");
});

test("a report compares the leaves before a treatment with the latest", async () => {
  const plantId = await createPlant(phone);
  const { Healthy, Treat } = Severity;
  await createCheck(phone, plantId, { checkedAt: 1000, leaves: [Treat, Treat, Treat] });
  await createCareNote(phone, plantId, "", { kind: "treatment", day: 1000 });
  await createCheck(phone, plantId, { leaves: [Treat, Healthy, Healthy] });

  expect(await exportReport(plantId)).toMatch(
    /Still Treat, 2 leaves better[^]*3 affected leaves, now 1/,
  );
});

test("the report of the second plant of one name has its number", async () => {
  await createPlant(phone, { name: "Tomato" });
  phone.clock.shift(1000);

  expect(await exportReport(await createPlant(phone, { name: "Tomato" }))).toContain(
    "<h1><bdi>Tomato #2</bdi></h1>",
  );
});

test.each([
  ["check", createCheck],
  ["care note", createCareNote],
])("a report marks a %s that is dated in the future", async (_name, createRecord) => {
  const plantId = await createPlant(phone);
  await createRecord(phone, plantId);
  phone.clock.shift(-millisecondsInDay);

  expect(await exportReport(plantId)).toContain("Dated in the future");
});

test("the report of a past plant suggests no next check", async () => {
  const plantId = await createPlant(phone);
  await createCheck(phone, plantId);
  await phone.plants.updatePlant(plantId, { archiveReason: "harvested" });

  expect(await exportReport(plantId)).not.toContain("Next check");
});

test.each([
  ["report", exportReport],
  ["spreadsheet", exportJournal],
])("the %s says what became of a past plant", async (_name, exportFile) => {
  const plantId = await createPlant(phone);
  await phone.plants.updatePlant(plantId, { archiveReason: "harvested" });

  expect(await exportFile(plantId)).toContain("Harvested");
});

test("a report says that the area of an approximate fix is approximate", async () => {
  const plantId = await createPlant(phone);
  await createCheck(phone, plantId, { coordinates: COORDINATES, accuracyMeters: 3000 });

  expect(await exportReport(plantId)).toContain("u4pru (approximate)");
});

test("a report holds the notes of its own plant only", async () => {
  const plantId = await createPlant(phone);
  await createCareNote(phone, plantId, "note-1");
  await createCheck(phone, plantId, { note: "note-2" });
  await createCareNote(phone, await createPlant(phone), "note-3");

  expect((await exportReport(plantId)).match(/note-\d/g)).toEqual(["note-1", "note-2"]);
});

test("markup in any text field stays text in a report", async () => {
  const text = '<img src="x"> & co';
  const plantId = await createPlant(phone, { name: text, species: text, locationLabel: text });
  await createCheck(phone, plantId, { note: text });
  await createCareNote(phone, plantId, text);

  const report = await exportReport(plantId);

  expect(report).not.toContain("<img");
  expect(report.match(/&#60;img src=&#34;x&#34;&#62; &#38; co/g)).toHaveLength(6);
});

test("a report finds the latest photos behind a page of checks without any", async () => {
  const plantId = await createPlant(phone);
  await createCheckWithPhoto(plantId, "older.jpg", 1000);
  await createCheckWithPhoto(plantId, "latest.jpg", 2000);
  for (let index = 0; index < 60; index++) await createCheck(phone, plantId);

  expect(listEmbeddedPhotos(await exportReport(plantId))).toEqual(["file:///cache/latest.jpg"]);
});

test("a report skips a check whose photo file is missing", async () => {
  const plantId = await createPlant(phone);
  await createCheckWithPhoto(plantId, "older.jpg", 1000);
  await createCheckWithPhoto(plantId, "missing.jpg", 2000);
  await phone.photoFiles.deleteFiles(["missing.jpg"]);

  expect(listEmbeddedPhotos(await exportReport(plantId))).toEqual(["file:///cache/older.jpg"]);
});

test.each([
  ["report", exportReport],
  ["spreadsheet", exportJournal],
])("the %s holds no location finer than precision 5", async (_name, exportFile) => {
  const plantId = await createPlant(phone);
  await createCheck(phone, plantId, { coordinates: COORDINATES });

  expect((await exportFile(plantId)).match(/u4pru\w*|57\.6|10\.40/g)).toEqual(["u4pru"]);
});

test("the spreadsheet leaves out deleted records", async () => {
  const plantId = await createPlant(phone, { name: "record-1" });
  await phone.checks.deleteCheck(await createCheck(phone, plantId, { note: "record-2" }));
  await phone.careNotes.deleteCareNote(await createCareNote(phone, plantId, "record-3"));
  await phone.plants.deletePlant(await createPlant(phone, { name: "record-4" }));

  expect((await exportJournal()).match(/record-\d/g)).toEqual(["record-1"]);
});

test("erasing all data deletes the latest export", async () => {
  await exportJournal();

  await phone.erase.eraseAllData();

  expect(phone.platform.fileSharing.sharedFile).toBeNull();
});
