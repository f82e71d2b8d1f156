import { formatRecoveryCode } from "@/domain/recoveryCode";
import type { RestoreOutcome } from "@/domain/syncSummary";
import { createLargeGarden } from "@dev/demo/createLargeGarden";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import { startStalledRestore } from "@test/sync/stalledRestore";
import {
  dropRequest,
  dropResponse,
  respondWith,
  respondWithHtml,
  runInFlight,
} from "@test/sync/testNetwork";
import {
  createTestPhone,
  pairPhone,
  readServerRecords,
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
  const outcome = await newPhone.restore.restoreJournal(
    code ?? (await oldPhone.restore.getRecoveryCode()),
    { allowsMerge: true },
  );
  await newPhone.sync.waitUntilIdle();
  return outcome;
}

async function listPlantNames(phone: TestPhone) {
  return (await phone.plants.listGardenPlants()).map(({ name }) => name).sort();
}

test("the plants already on the phone join the restored journal", async () => {
  await createPlant(newPhone, { name: "Mint" });
  await newPhone.runSync();

  await restoreJournal();
  await oldPhone.runSync();

  expect(await listPlantNames(oldPhone)).toEqual(["Basil", "Mint"]);
});

test("an unfinished round keeps its progress", async () => {
  const mintId = await createPlant(newPhone, { name: "Mint" });
  const sageId = await createPlant(newPhone, { name: "Sage" });
  await newPhone.rounds.startRound([mintId, sageId], "Bed 1");
  await createCheck(newPhone, mintId);
  await newPhone.runSync();

  await restoreJournal();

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

  await restoreJournal();

  expect(await listPlantNames(newPhone)).toEqual(["Basil", "Sage"]);
});

test("the previous device is deleted from the server", async () => {
  await newPhone.runSync();
  const previousCode = await newPhone.restore.getRecoveryCode();

  await restoreJournal();

  expect(await restoreJournal(previousCode)).toEqual({ type: "unknownCode" });
});

test("the phone's own code changes nothing", async () => {
  const outcome = await restoreJournal(await newPhone.restore.getRecoveryCode());

  expect(outcome).toEqual({ type: "ownCode" });
  expect(newPhone.network.listRoutes("DELETE")).toEqual([]);
});

test("a restore reports the plants, checks and notes of the restored journal", async () => {
  await createCheck(oldPhone, plantId);
  await createCheck(oldPhone, plantId);
  await oldPhone.careNotes.deleteCareNote(await createCareNote(oldPhone, plantId));
  await createPlant(newPhone);

  expect(await restoreJournal()).toEqual({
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

test.each([
  { outcome: { type: "invalidCode" }, code: "ABCD", prepare: () => {} },
  { outcome: { type: "unknownCode" }, code: UNKNOWN_CODE, prepare: () => {} },
  {
    outcome: { type: "failed", cause: "offline" },
    prepare: () => newPhone.platform.isOnline.setValue(false),
  },
  {
    outcome: { type: "failed", cause: "unreachable" },
    prepare: () => newPhone.network.intercept("", dropRequest),
  },
  {
    outcome: { type: "failed", cause: "serverError" },
    prepare: () => newPhone.network.intercept("GET", respondWith(503)),
  },
  {
    outcome: { type: "failed", cause: "unexpectedResponse" },
    prepare: () => newPhone.network.intercept("", respondWithHtml(404)),
  },
])("the outcome $outcome keeps the phone's identity", async ({ outcome, code, prepare }) => {
  const ownCode = await newPhone.restore.getRecoveryCode();
  prepare();

  expect(await restoreJournal(code)).toEqual(outcome);
  expect(await newPhone.restore.getRecoveryCode()).toBe(ownCode);
});

test("the app is blocked during the switch and not during the download", async () => {
  await newPhone.runSync();
  const operations: unknown[] = [];
  const recordOperation = () => operations.push(newPhone.sync.state.getState().blockingOperation);
  newPhone.network.intercept("", runInFlight(recordOperation), 4);

  await restoreJournal();

  // The sign-in, the last pull of the previous journal, its deletion, and the download.
  expect(operations).toEqual(["restore", "restore", "restore", null]);
});

describe("when the response to the previous journal's deletion is lost", () => {
  let outcome: RestoreOutcome;

  beforeEach(async () => {
    await createPlant(newPhone, { name: "Mint" });
    newPhone.network.intercept("DELETE", dropResponse, 1);
    outcome = await restoreJournal();
    newPhone = await restartApp(newPhone);
  });

  test("the result is unknown", async () => {
    expect(outcome).toEqual({ type: "unknown", cause: "unreachable" });
    expect(await newPhone.syncNotices.listNotices()).toEqual([
      { type: "unknownResult", operation: "restore" },
    ]);
  });

  test("trying again needs no code", async () => {
    await newPhone.restore.retryRestore();

    expect(await listPlantNames(newPhone)).toEqual(["Basil", "Mint"]);
  });
});

test("an erase does not wait for a stalled download", async () => {
  await oldPhone.runSync();
  await startStalledRestore(newPhone, await oldPhone.restore.getRecoveryCode());

  expect(await newPhone.erase.eraseAllData()).toEqual({ type: "erased" });
});

describe("an interrupted download", () => {
  beforeEach(async () => {
    await createLargeGarden(oldPhone, { plantCount: 6, checksPerPlant: 100 });
    newPhone.network.intercept("GET /sync/changes?cursor=500", dropRequest);
    await restoreJournal();
    newPhone = await restartApp(newPhone);
  });

  test("resumes at its page", async () => {
    await newPhone.runSync();

    expect(newPhone.network.listRoutes("GET")).toEqual(["GET /sync/changes?cursor=500&limit=500"]);
    expect(await newPhone.checks.listAllChecks()).toHaveLength(600);
  });

  test("has a notice with what has arrived", async () => {
    expect(await newPhone.syncNotices.listNotices()).toEqual([
      { type: "unfinishedRestore", counts: { plant: 7, check: 493, careNote: 0 } },
    ]);
  });

  test("is finished by entering the code again", async () => {
    expect(await restoreJournal()).toEqual({
      type: "restored",
      counts: { plant: 7, check: 600, careNote: 6 },
    });
  });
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

  await restoreJournal();

  expect(onProgress).toHaveBeenCalledWith({ phase: "download", completedCount: 500 });
});

describe("a journal with backed-up locations", () => {
  beforeEach(async () => {
    await oldPhone.privacy.setBackUpLocations(true);
    await createCheck(oldPhone, plantId, { coordinates: COORDINATES });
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
    newPhone.network.intercept("DELETE /checks", dropRequest, 1);
    await newPhone.privacy.setBackUpLocations(false);
    await newPhone.sync.waitUntilIdle();

    await restoreJournal();
    await newPhone.sync.syncNow();

    expect((await readServerRecords(oldPhone)).checks).toMatchObject([COORDINATES]);
  });
});

test("a user who has entered the code is not invited to save it", async () => {
  const pairedPhone = await pairPhone(await createTestPhone());

  expect(pairedPhone.settings.getState().hasOfferedRecoveryCode).toBe(true);
});
