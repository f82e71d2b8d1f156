import { createLargeGarden } from "@dev/demo/createLargeGarden";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import { listPlantNames, restoreJournal } from "@test/sync/restoreSteps";
import { dropRequest, runInFlight } from "@test/sync/testNetwork";
import {
  createTestPhone,
  pairPhone,
  readServerRecords,
  restartApp,
  type TestPhone,
} from "@test/sync/testPhone";

const COORDINATES = { lat: 57.64911, lon: 10.40744 };

let oldPhone: TestPhone;
let newPhone: TestPhone;
let plantId: string;

beforeEach(async () => {
  oldPhone = await createTestPhone();
  plantId = await createPlant(oldPhone);
  newPhone = await createTestPhone(oldPhone.server);
});

test("the plants already on the phone join the restored journal", async () => {
  await createPlant(newPhone, { name: "Mint" });
  await newPhone.runSync();

  await restoreJournal(oldPhone, newPhone);
  await oldPhone.runSync();

  expect(await listPlantNames(oldPhone)).toEqual(["Basil", "Mint"]);
});

test("an unfinished round keeps its progress", async () => {
  const mintId = await createPlant(newPhone, { name: "Mint" });
  const sageId = await createPlant(newPhone, { name: "Sage" });
  await newPhone.rounds.startRound([mintId, sageId], "Bed 1");
  await createCheck(newPhone, mintId);
  await newPhone.runSync();

  await restoreJournal(oldPhone, newPhone);

  expect(await listPlantNames(newPhone)).toEqual(["Basil", "Mint", "Sage"]);
  expect((await newPhone.rounds.getRound())?.visits).toEqual([
    { plantId: mintId, status: "checked" },
    { plantId: sageId, status: "pending" },
  ]);
});

test("records of the previous journal that were not yet pulled are kept", async () => {
  const thirdPhone = await pairPhone(newPhone);
  await createPlant(thirdPhone, { name: "Sage" });
  await thirdPhone.runSync();

  await restoreJournal(oldPhone, newPhone);

  expect(await listPlantNames(newPhone)).toEqual(["Basil", "Sage"]);
});

test("the previous device is deleted from the server", async () => {
  await newPhone.runSync();
  const previousCode = await newPhone.restore.getRecoveryCode();

  await restoreJournal(oldPhone, newPhone);

  expect(await restoreJournal(oldPhone, newPhone, previousCode)).toEqual({ type: "unknownCode" });
});

test("the phone's own code changes nothing", async () => {
  const outcome = await restoreJournal(
    oldPhone,
    newPhone,
    await newPhone.restore.getRecoveryCode(),
  );

  expect(outcome).toEqual({ type: "ownCode" });
  expect(newPhone.network.listRoutes("DELETE")).toEqual([]);
});

test("a restore reports the plants, checks and notes of the restored journal", async () => {
  await createCheck(oldPhone, plantId);
  await createCheck(oldPhone, plantId);
  await oldPhone.careNotes.deleteCareNote(await createCareNote(oldPhone, plantId));
  await createPlant(newPhone);

  expect(await restoreJournal(oldPhone, newPhone)).toEqual({
    type: "restored",
    counts: { plant: 1, check: 2, careNote: 0 },
  });
});

describe("without allowsMerge", () => {
  let code: string;

  beforeEach(async () => {
    await oldPhone.runSync();
    code = await oldPhone.restore.getRecoveryCode();
  });

  test("a phone with records stops, and counts them", async () => {
    await createCareNote(newPhone, await createPlant(newPhone));

    expect(await newPhone.restore.restoreJournal(code)).toEqual({
      type: "unconfirmedMerge",
      counts: { plant: 1, check: 0, careNote: 1 },
    });
  });

  test("a phone whose records are only on the server stops before it deletes them", async () => {
    const thirdPhone = await pairPhone(newPhone);
    await createPlant(thirdPhone, { name: "Sage" });
    await thirdPhone.runSync();

    expect(await newPhone.restore.restoreJournal(code)).toMatchObject({ type: "unconfirmedMerge" });
    expect(newPhone.network.listRoutes("DELETE")).toEqual([]);
  });
});

test("the app is blocked during the switch and not during the download", async () => {
  await newPhone.runSync();
  const operations: unknown[] = [];
  const recordOperation = () => operations.push(newPhone.sync.state.getState().blockingOperation);
  newPhone.network.intercept("", runInFlight(recordOperation), 4);

  await restoreJournal(oldPhone, newPhone);

  // The sign-in, the last pull of the previous journal, its deletion, and the download.
  expect(operations).toEqual(["restore", "restore", "restore", null]);
});

describe("with the database present and the secure store empty", () => {
  let oldCode: string;

  beforeEach(async () => {
    await oldPhone.runSync();
    oldCode = await oldPhone.restore.getRecoveryCode();
    await oldPhone.secureStore.removeItem("credentials");
    newPhone = await restartApp(oldPhone);
    await createPlant(newPhone, { name: "Mint" });
    await newPhone.runSync();
  });

  test("a notice outlasts a restart", async () => {
    newPhone = await restartApp(newPhone);

    expect(await newPhone.syncNotices.listNotices()).toEqual([{ type: "credentialsLost" }]);
  });

  test("the old code ends the notice", async () => {
    await newPhone.restore.restoreJournal(oldCode, { allowsMerge: true });

    expect(await newPhone.syncNotices.listNotices()).toEqual([]);
  });

  test("the old code's journal gets the records saved meanwhile", async () => {
    await newPhone.restore.restoreJournal(oldCode, { allowsMerge: true });

    expect(await listPlantNames(await pairPhone(newPhone))).toEqual(["Basil", "Mint"]);
    expect(await newPhone.restore.getRecoveryCode()).toBe(oldCode);
  });
});

test("a restore reports its progress", async () => {
  await createLargeGarden(oldPhone, { plantCount: 6, checksPerPlant: 100 });
  const onProgress = jest.fn();
  newPhone.sync.state.subscribe(({ progress }) => void onProgress(progress));

  await restoreJournal(oldPhone, newPhone);

  expect(onProgress).toHaveBeenCalledWith({ phase: "download", completedCount: 500 });
});

describe("a journal with backed-up locations", () => {
  beforeEach(async () => {
    await oldPhone.privacy.setBackUpLocations(true);
    await createCheck(oldPhone, plantId, { coordinates: COORDINATES });
  });

  test("gets its geohashes back", async () => {
    await restoreJournal(oldPhone, newPhone);

    expect(await newPhone.checks.listAllChecks()).toMatchObject([
      { ...COORDINATES, geohash: "u4pruyd" },
    ]);
  });

  test("sends no signal", async () => {
    await newPhone.privacy.setShareSignals(true);

    await restoreJournal(oldPhone, newPhone);

    expect(newPhone.network.listRoutes("POST /signals")).toEqual([]);
  });

  test("does not get the coordinate deletion queued for the previous journal", async () => {
    newPhone.network.intercept("DELETE /checks", dropRequest, 1);
    await newPhone.privacy.setBackUpLocations(false);
    await newPhone.sync.waitUntilIdle();

    await restoreJournal(oldPhone, newPhone);
    await newPhone.sync.syncNow();

    expect((await readServerRecords(oldPhone)).checks).toMatchObject([COORDINATES]);
  });
});

test("a user who has entered the code is not invited to save it", async () => {
  const pairedPhone = await pairPhone(await createTestPhone());

  expect(pairedPhone.settings.getState().hasOfferedRecoveryCode).toBe(true);
});
