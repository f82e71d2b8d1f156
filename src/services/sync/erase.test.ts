import type { EraseOutcome } from "@/domain/syncSummary";
import { DEFAULT_SETTINGS } from "@/services/settings";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import { dropRequest, dropResponse, respondWith, runInFlight } from "@test/sync/testNetwork";
import {
  countUnsentSignals,
  createTestPhone,
  pairPhone,
  readServerRecords,
  restartApp,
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
  const recoveryCode = await phone.restore.getRecoveryCode();

  await phone.erase.eraseAllData();

  expect(await phone.restore.restoreJournal(recoveryCode)).toEqual({ type: "unknownCode" });
});

test("erasing deletes the records, signals and photos on the phone", async () => {
  expect(await phone.erase.eraseAllData()).toEqual({ type: "erased" });

  expect(await phone.plants.listGardenPlants()).toEqual([]);
  expect(await countUnsentSignals(phone)).toBe(0);
  expect(await phone.photoFiles.listPaths()).toEqual([]);
});

test("erasing deletes an unfinished round", async () => {
  const plantId = await createPlant(phone);
  await phone.rounds.startRound([plantId], "Bed 1");
  await createCheck(phone, plantId);

  await phone.erase.eraseAllData();

  expect(await phone.rounds.getRound()).toBeNull();
});

test("erasing deletes the captures left in the cache", async () => {
  phone.platform.temporaryUris.add("file:///cache/capture.jpg");

  await phone.erase.eraseAllData();

  expect(await phone.photoFiles.listTemporaryUris()).toEqual([]);
});

test("erasing resets the caches and the settings", async () => {
  await phone.keyValueStore.setItem("regionCache", "[]");
  await phone.keyValueStore.setItem("signalsArea", "u4pr");

  await phone.erase.eraseAllData();

  expect(await phone.keyValueStore.getItem("regionCache")).toBeNull();
  expect(await phone.keyValueStore.getItem("signalsArea")).toBeNull();
  expect(phone.settings.getState()).toEqual(DEFAULT_SETTINGS);
});

test.each([
  { cause: "offline", prepare: () => phone.platform.isOnline.setValue(false) },
  { cause: "unreachable", prepare: () => phone.network.intercept("", dropRequest) },
  { cause: "serverError", prepare: () => phone.network.intercept("", respondWith(503)) },
  { cause: "rateLimit", prepare: () => phone.network.intercept("DELETE", respondWith(429)) },
])("a failure with the cause $cause erases nothing", async ({ cause, prepare }) => {
  prepare();

  expect(await phone.erase.eraseAllData()).toEqual({ type: "failed", cause });
  expect(await phone.plants.listGardenPlants()).toMatchObject([{ latestPhotoPath: "leaf.jpg" }]);
});

describe("when the response is lost", () => {
  let outcome: EraseOutcome;

  beforeEach(async () => {
    phone.network.intercept("DELETE", dropResponse, 1);
    outcome = await phone.erase.eraseAllData();
    phone = await restartApp(phone);
  });

  test("the result is unknown", async () => {
    expect(outcome).toEqual({ type: "unknown", cause: "unreachable" });
    expect(await phone.syncNotices.listNotices()).toEqual([
      { type: "unknownResult", operation: "erase" },
    ]);
  });

  test("sync pauses", async () => {
    await phone.sync.syncNow();

    expect(phone.network.requests).toEqual([]);
  });

  test("a second try that fails leaves the result unknown", async () => {
    phone.network.intercept("", respondWith(503));

    expect(await phone.erase.eraseAllData()).toEqual({ type: "unknown", cause: "serverError" });
  });

  test("a second try erases the phone", async () => {
    await phone.erase.eraseAllData();

    expect(await phone.plants.listGardenPlants()).toEqual([]);
    expect(await phone.syncNotices.listNotices()).toEqual([]);
  });

  test("keeping the journal uploads it again", async () => {
    await phone.syncNotices.keepJournal();
    await phone.sync.waitUntilIdle();

    expect(Object.values(await readServerRecords(phone)).flat()).toHaveLength(3);
  });
});

test("erasing aborts the current run and discards its response", async () => {
  const otherPhone = await pairPhone(phone);
  await createPlant(otherPhone, { name: "Mint" });
  await otherPhone.runSync();
  const listener = jest.fn();
  phone.sync.subscribeToChanges(listener);
  phone.network.intercept(
    "GET",
    runInFlight(() => void phone.erase.eraseAllData()),
    1,
  );

  await phone.runSync();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(await phone.plants.listGardenPlants()).toEqual([]);
});
