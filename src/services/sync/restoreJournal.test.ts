import { formatRecoveryCode } from "@/domain/recoveryCode";
import { createLargeGarden } from "@dev/demo/createLargeGarden";
import { createCheck, createPlant } from "@test/factories";
import {
  createTestPhone,
  loseRequest,
  pairPhone,
  readServerRecords,
  respondWith,
  restartApp,
  type TestPhone,
} from "@test/sync/testPhone";

const COORDINATES = { lat: 57.64911, lon: 10.40744 };
const UNKNOWN_CODE = formatRecoveryCode("00000000-0000-4000-8000-000000000001");

let oldPhone: TestPhone;
let newPhone: TestPhone;
let plantId: string;

beforeEach(async () => {
  oldPhone = await createTestPhone();
  plantId = await createPlant(oldPhone);
  newPhone = await createTestPhone(oldPhone.server);
});

async function restoreJournal(code?: string) {
  await oldPhone.runSync();
  const outcome = await newPhone.sync.restoreJournal(
    code ?? (await oldPhone.sync.getRecoveryCode()),
  );
  await newPhone.sync.waitUntilIdle();
  return outcome;
}

async function listPlantNames(phone: TestPhone) {
  return (await phone.plants.listGardenPlants()).map(({ name }) => name).sort();
}

test("a restore reports how many records arrived", async () => {
  await createCheck(oldPhone, plantId, { coordinates: COORDINATES });

  expect(await restoreJournal()).toEqual({
    type: "restored",
    recordCount: 2,
    hasEnabledLocationBackup: false,
  });
});

test("the plants already on the phone join the restored journal", async () => {
  await createPlant(newPhone, { name: "Mint" });
  await newPhone.runSync();

  await restoreJournal();
  await oldPhone.runSync();

  expect(await listPlantNames(oldPhone)).toEqual(["Basil", "Mint"]);
});

test("records of the previous journal that were not yet pulled are kept", async () => {
  const thirdPhone = await pairPhone(newPhone);
  await createPlant(thirdPhone, { name: "Sage" });
  await thirdPhone.runSync();

  await restoreJournal();

  expect(await listPlantNames(newPhone)).toEqual(["Basil", "Sage"]);
});

test("the previous device is deleted from the server", async () => {
  await newPhone.runSync();
  const previousCode = await newPhone.sync.getRecoveryCode();

  await restoreJournal();

  expect(await restoreJournal(previousCode)).toEqual({ type: "unknownCode" });
});

test("the phone's own code changes nothing", async () => {
  const outcome = await restoreJournal(await newPhone.sync.getRecoveryCode());

  expect(outcome).toEqual({ type: "ownCode" });
  expect(newPhone.network.listRoutes("DELETE")).toEqual([]);
});

test.each([
  { type: "invalidCode", code: "ABCD", prepare: () => {} },
  { type: "unknownCode", code: UNKNOWN_CODE, prepare: () => {} },
  { type: "offline", prepare: () => newPhone.platform.isOnline.setValue(false) },
  { type: "offline", prepare: () => newPhone.network.intercept("", loseRequest) },
  { type: "serverError", prepare: () => newPhone.network.intercept("GET", respondWith(503)) },
])("the outcome $type keeps the phone's identity (case $#)", async ({ type, code, prepare }) => {
  const ownCode = await newPhone.sync.getRecoveryCode();
  prepare();

  expect(await restoreJournal(code)).toEqual({ type });
  expect(await newPhone.sync.getRecoveryCode()).toBe(ownCode);
});

test("an interrupted restore resumes at its page after a restart", async () => {
  await createLargeGarden(oldPhone, { plantCount: 6, checksPerPlant: 100 });
  newPhone.network.intercept("GET /sync/changes?cursor=500", loseRequest);
  expect(await restoreJournal()).toEqual({ type: "interrupted" });

  newPhone = await restartApp(newPhone);
  await newPhone.runSync();

  expect(newPhone.network.listRoutes("GET")).toEqual(["GET /sync/changes?cursor=500&limit=500"]);
  expect(await newPhone.checks.listAllChecks()).toHaveLength(600);
});

test("a restore reports its progress", async () => {
  await createLargeGarden(oldPhone, { plantCount: 6, checksPerPlant: 100 });
  const onProgress = jest.fn();
  newPhone.sync.state.subscribe(({ progress }) => void onProgress(progress));

  await restoreJournal();

  expect(onProgress).toHaveBeenCalledWith({ phase: "download", completedCount: 500 });
});

describe("a journal with backed-up locations", () => {
  beforeEach(async () => {
    await oldPhone.privacy.setBackUpLocations(true);
    await createCheck(oldPhone, plantId, { coordinates: COORDINATES });
  });

  test("turns the backup on and says so", async () => {
    expect(await restoreJournal()).toMatchObject({ hasEnabledLocationBackup: true });
    expect(newPhone.settings.getState().backUpLocations).toBe(true);
  });

  test("gets its geohashes back", async () => {
    await restoreJournal();

    expect(await newPhone.checks.listAllChecks()).toMatchObject([
      { ...COORDINATES, geohash: "u4pruyd" },
    ]);
  });

  test("sends no signal", async () => {
    await newPhone.privacy.setShareSignals(true);

    await restoreJournal();

    expect(newPhone.network.listRoutes("POST /signals")).toEqual([]);
  });

  test("is spared the coordinate deletion queued for the previous journal", async () => {
    newPhone.network.intercept("DELETE /checks", loseRequest, 1);
    await newPhone.privacy.setBackUpLocations(false);
    await newPhone.sync.waitUntilIdle();

    await restoreJournal();
    await newPhone.sync.syncNow();

    expect((await readServerRecords(oldPhone)).checks).toMatchObject([COORDINATES]);
  });
});
