import { careNotes, checkpoints, checks, plants } from "@/services/database/schema";
import { getEditValues } from "@/services/database/syncedRows";
import { createLargeGarden } from "@dev/demo/createLargeGarden";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import {
  createTestPhone,
  pairPhone,
  readServerRecords,
  type TestPhone,
} from "@test/sync/testPhone";

let phone: TestPhone;
let otherPhone: TestPhone;
let plantId: string;
let checkId: string;

beforeEach(async () => {
  phone = await createTestPhone();
  plantId = await createPlant(phone);
  checkId = await createCheck(phone, plantId, {
    coordinates: { lat: 57.64911, lon: 10.40744 },
    photos: [{ leafIndex: 1, path: "leaf.jpg" }],
  });
  otherPhone = await pairPhone(phone);
});

function renamePlant(editingPhone: TestPhone, name: string, delayMs: number) {
  editingPhone.clock.shift(delayMs);
  return editingPhone.plants.updatePlant(plantId, { name, species: "", locationLabel: "" });
}

async function syncOtherPhoneFirst() {
  await otherPhone.runSync();
  await phone.runSync();
}

test("a newer record replaces a pending local edit", async () => {
  await renamePlant(phone, "Older", 1000);
  await renamePlant(otherPhone, "Newer", 2000);

  await syncOtherPhoneFirst();

  expect(await phone.plants.getPlant(plantId)).toMatchObject({
    name: "Newer",
    syncStatus: "synced",
  });
});

test("an older record does not replace a pending local edit", async () => {
  await renamePlant(phone, "Newer", 2000);
  await renamePlant(otherPhone, "Older", 1000);

  await syncOtherPhoneFirst();

  expect((await readServerRecords(phone)).plants).toMatchObject([{ name: "Newer" }]);
});

test("on equal times the phone adopts the version that the server stored first", async () => {
  await renamePlant(phone, "Second", 1000);
  await renamePlant(otherPhone, "First", 1000);

  await syncOtherPhoneFirst();

  expect(await phone.plants.getPlant(plantId)).toMatchObject({ name: "First" });
});

test("another phone's edit keeps this phone's location and photos", async () => {
  await otherPhone.checks.updateCheckNote(checkId, "Aphids");

  await syncOtherPhoneFirst();

  expect(await phone.checks.getCheck(checkId)).toMatchObject({
    note: "Aphids",
    lat: 57.64911,
    geohash: "u4pruyd",
    photos: [{ path: "leaf.jpg" }],
  });
});

test("a check's tombstone deletes its photo files", async () => {
  await otherPhone.checks.deleteCheck(checkId);

  await syncOtherPhoneFirst();

  expect(await phone.photoFiles.listPaths()).toEqual([]);
});

test("a plant's tombstone that loses to a later edit deletes no local child", async () => {
  await otherPhone.plants.deletePlant(plantId);
  await renamePlant(phone, "Kept", 1000);
  await createCareNote(phone, plantId, "Still here");

  await syncOtherPhoneFirst();

  expect(await phone.careNotes.listCareNotes(plantId)).toMatchObject([{ text: "Still here" }]);
});

test("a pull follows the pages to the end", async () => {
  await createLargeGarden(otherPhone, { plantCount: 6, checksPerPlant: 100 });

  await syncOtherPhoneFirst();

  expect(await phone.checks.listAllChecks()).toHaveLength(601);
});

test("a pull that changes rows notifies listeners", async () => {
  const listener = jest.fn();
  phone.sync.subscribeToChanges(listener);
  await createPlant(otherPhone);

  await syncOtherPhoneFirst();

  expect(listener).toHaveBeenCalledTimes(1);
});

test("a pull of this phone's own uploads notifies no listener", async () => {
  const listener = jest.fn();
  phone.sync.subscribeToChanges(listener);

  await phone.runSync();

  expect(listener).not.toHaveBeenCalled();
});

test("a check's symptoms reach the other phone", async () => {
  const id = await createCheck(otherPhone, plantId, {
    leaves: [1, 0, 0],
    symptoms: ["webbing", "spots"],
  });

  await syncOtherPhoneFirst();

  expect(await phone.checks.getCheck(id)).toMatchObject({ symptoms: ["webbing", "spots"] });
});

test("a care note's kind and time reach the other phone", async () => {
  const values = { kind: "pruning", performedAt: Date.parse("2026-05-02T09:00Z") } as const;
  await createCareNote(otherPhone, plantId);
  await otherPhone.database.write((session) => session.update(careNotes).set(values));

  await syncOtherPhoneFirst();

  expect(await phone.careNotes.listCareNotes()).toMatchObject([values]);
});

test("a plant's archive state reaches the other phone", async () => {
  const values = { archivedAt: Date.parse("2026-05-02T09:00Z"), archiveReason: "died" } as const;
  await otherPhone.database.write((session) =>
    session.update(plants).set({ ...values, ...getEditValues(plants, otherPhone.clock.getTime()) }),
  );

  await syncOtherPhoneFirst();

  expect(await phone.plants.getPlant(plantId)).toMatchObject(values);
});

test("a merge keeps the columns that are not synced", async () => {
  await phone.database.write(async (session) => {
    await session.update(plants).set({ coverPhotoPath: "cover.jpg" });
    await session.update(checks).set({ accuracyMeters: 8 });
  });
  await renamePlant(otherPhone, "Mint", 1000);
  await otherPhone.checks.updateCheckNote(checkId, "Aphids");

  await syncOtherPhoneFirst();

  expect(await phone.plants.getPlant(plantId)).toMatchObject({
    name: "Mint",
    coverPhotoPath: "cover.jpg",
  });
  expect(await phone.checks.getCheck(checkId)).toMatchObject({ note: "Aphids", accuracyMeters: 8 });
});

test("a synced row adopts the fields of a pulled record of equal time", async () => {
  const id = await createCheck(otherPhone, plantId, { leaves: [1, 0, 0], symptoms: ["holes"] });
  await syncOtherPhoneFirst();
  // The state in which the upgrade from 1.0.0 leaves a phone.
  await phone.database.write(async (session) => {
    await session.update(checks).set({ symptoms: [] });
    await session.update(checkpoints).set({ cursor: 0 });
  });

  await phone.runSync();

  expect(await phone.checks.getCheck(id)).toMatchObject({ symptoms: ["holes"] });
});
