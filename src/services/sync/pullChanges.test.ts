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

test("a plant's tombstone deletes the children that this phone added meanwhile", async () => {
  await createCheck(phone, plantId, { photos: [{ leafIndex: 1, path: "new.jpg" }] });
  await otherPhone.plants.deletePlant(plantId);

  await syncOtherPhoneFirst();

  const { checks } = await readServerRecords(phone);
  expect(checks.map((check) => check.deletedAt !== null)).toEqual([true, true]);
  expect(await phone.photoFiles.listPaths()).toEqual([]);
});

test("a plant's tombstone that loses to a later edit deletes no local child", async () => {
  await otherPhone.plants.deletePlant(plantId);
  await renamePlant(phone, "Kept", 1000);
  await createCareNote(phone, plantId, "Still here");

  await syncOtherPhoneFirst();

  expect(await phone.careNotes.listCareNotes(plantId)).toMatchObject([{ text: "Still here" }]);
});

test("a live child of a deleted plant is hidden", async () => {
  const newCheckId = await createCheck(otherPhone, plantId);
  await createCareNote(otherPhone, plantId);
  await phone.plants.deletePlant(plantId);

  await syncOtherPhoneFirst();

  expect(await phone.checks.getCheck(newCheckId)).toBeNull();
  expect(await phone.careNotes.listCareNotes()).toEqual([]);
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
