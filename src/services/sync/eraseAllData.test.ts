import { DEFAULT_SETTINGS } from "@/services/settings";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import {
  countUnsentSignals,
  createTestPhone,
  pairPhone,
  respondWith,
  runInFlight,
  type TestPhone,
} from "@test/sync/testPhone";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
  await phone.privacy.setShareSignals(true);
  const plantId = await createPlant(phone);
  await createCareNote(phone, plantId);
  await phone.runSync();
  await createCheck(phone, plantId, {
    coordinates: { lat: 0, lon: 0 },
    photos: [{ leafIndex: 1, path: "leaf.jpg" }],
  });
});

test("erasing deletes the server's copy", async () => {
  const recoveryCode = await phone.sync.getRecoveryCode();

  await phone.sync.eraseAllData();

  expect(await phone.sync.restoreJournal(recoveryCode)).toEqual({ type: "unknownCode" });
});

test("erasing deletes the records, signals and photos on the phone", async () => {
  expect(await phone.sync.eraseAllData()).toEqual({ type: "erased" });

  expect(await phone.plants.listGardenPlants()).toEqual([]);
  expect(await countUnsentSignals(phone)).toBe(0);
  expect(await phone.photoFiles.listPaths()).toEqual([]);
});

test("erasing deletes the captures left in the cache", async () => {
  phone.platform.temporaryUris.add("file:///cache/capture.jpg");

  await phone.sync.eraseAllData();

  expect(await phone.photoFiles.listTemporaryUris()).toEqual([]);
});

test("erasing resets the caches and the settings", async () => {
  await phone.keyValueStore.setItem("regionCache", "[]");
  await phone.keyValueStore.setItem("signalsArea", "u4pr");

  await phone.sync.eraseAllData();

  expect(await phone.keyValueStore.getItem("regionCache")).toBeNull();
  expect(await phone.keyValueStore.getItem("signalsArea")).toBeNull();
  expect(phone.settings.getState()).toEqual(DEFAULT_SETTINGS);
});

test.each([
  { type: "offline", prepare: () => phone.platform.isOnline.setValue(false) },
  { type: "serverError", prepare: () => phone.network.intercept("DELETE", respondWith(503)) },
])("the outcome $type erases nothing", async ({ type, prepare }) => {
  prepare();

  expect(await phone.sync.eraseAllData()).toEqual({ type });
  expect(await phone.plants.listGardenPlants()).toMatchObject([{ latestPhotoPath: "leaf.jpg" }]);
});

test("erasing aborts the current run and discards its response", async () => {
  const otherPhone = await pairPhone(phone);
  await createPlant(otherPhone, { name: "Mint" });
  await otherPhone.runSync();
  const listener = jest.fn();
  phone.sync.subscribeToChanges(listener);
  phone.network.intercept(
    "GET",
    runInFlight(() => void phone.sync.eraseAllData()),
    1,
  );

  await phone.runSync();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(await phone.plants.listGardenPlants()).toEqual([]);
});
