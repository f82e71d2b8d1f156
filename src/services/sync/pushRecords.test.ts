import { createCareNote, createCheck, createPlant } from "@test/factories";
import {
  dropRequest,
  dropResponse,
  respondWith,
  respondWithHtml,
  runInFlight,
} from "@test/sync/testNetwork";
import { createTestPhone, readServerRecords, type TestPhone } from "@test/sync/testPhone";

const MINT = { name: "Mint", species: "", locationLabel: "" };

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
  await phone.runSync();
  phone.network.requests.length = 0;
});

async function createPlants(count: number) {
  for (let index = 0; index < count; index += 1) await createPlant(phone);
}

async function listSyncStatuses() {
  return (await phone.plants.listGardenPlants()).map((plant) => plant.syncStatus);
}

test("a run pulls, then pushes plants, then checks and notes, then signals", async () => {
  await phone.privacy.setShareSignals(true);
  const plantId = await createPlant(phone);
  const noteId = await createCareNote(phone, plantId);
  const checkId = await createCheck(phone, plantId, { coordinates: { lat: 0, lon: 0 } });

  await phone.runSync();

  expect(phone.network.listRoutes()).toEqual([
    "GET /sync/changes?cursor=0&limit=500",
    `PUT /plants/${plantId}`,
    `PUT /checks/${checkId}`,
    `PUT /care-notes/${noteId}`,
    "POST /signals",
  ]);
});

test("a refused pull does not stop the push", async () => {
  await createPlant(phone);
  phone.network.intercept("GET", respondWith(422));

  await phone.runSync();

  expect(await listSyncStatuses()).toEqual(["synced"]);
});

test("a child is not sent while its plant is unsynced", async () => {
  await createCheck(phone, await createPlant(phone));
  phone.network.intercept("PUT /plants", respondWith(500));

  await phone.runSync();

  expect(phone.network.listRoutes("PUT /checks")).toEqual([]);
});

test("a child of a failed plant shows as failed", async () => {
  const plantId = await createPlant(phone);
  const checkId = await createCheck(phone, plantId);
  await createCareNote(phone, plantId);
  phone.network.intercept("PUT /plants", respondWith(422));

  await phone.runSync();

  expect(await phone.checks.getCheck(checkId)).toMatchObject({ syncStatus: "failed" });
  expect(await phone.careNotes.listCareNotes(plantId)).toMatchObject([{ syncStatus: "failed" }]);
});

test("retrying a child re-queues its failed plant too", async () => {
  const checkId = await createCheck(phone, await createPlant(phone));
  phone.network.intercept("PUT /plants", respondWith(422), 1);
  await phone.runSync();

  await phone.sync.retryRecord("check", checkId);
  await phone.sync.waitUntilIdle();

  expect(await phone.plants.listGardenPlants()).toMatchObject([{ overallSyncStatus: "synced" }]);
});

test.each([
  { recordCount: 20, putCount: 20, batchCount: 0 },
  { recordCount: 21, putCount: 0, batchCount: 1 },
])("$recordCount due records take $putCount PUTs and $batchCount batch", async (example) => {
  await createPlants(example.recordCount);

  await phone.runSync();

  expect(phone.network.listRoutes("PUT")).toHaveLength(example.putCount);
  expect(phone.network.listRoutes("POST /sync/batch")).toHaveLength(example.batchCount);
});

test("1,000 pending records upload in 3 requests", async () => {
  await createPlants(9);
  const plantId = await createPlant(phone);
  for (let index = 0; index < 600; index += 1) await createCheck(phone, plantId);
  for (let index = 0; index < 390; index += 1) await createCareNote(phone, plantId);

  await phone.runSync();

  expect(phone.network.listRoutes("P")).toHaveLength(3);
  expect(Object.values(await readServerRecords(phone)).flat()).toHaveLength(1000);
});

test("a batch upload reports its progress", async () => {
  await createPlants(21);
  const onProgress = jest.fn();
  phone.network.intercept(
    "POST /sync/batch",
    runInFlight(() => onProgress(phone.sync.state.getState().progress)),
  );

  await phone.runSync();

  expect(onProgress).toHaveBeenCalledWith({ phase: "upload", completedCount: 0, totalCount: 21 });
});

test("when the server rejects the first of three records, the other two sync", async () => {
  await createPlants(3);
  phone.network.intercept("PUT", respondWith(422), 1);

  await phone.runSync();

  expect((await listSyncStatuses()).sort()).toEqual(["failed", "synced", "synced"]);
});

test("a refused batch is sent record by record, so a bad record fails alone", async () => {
  await createPlants(25);
  phone.network.intercept("POST /sync/batch", respondWith(422));
  phone.network.intercept("PUT", respondWith(422), 1);

  await phone.runSync();

  expect(await phone.sync.getSummary()).toMatchObject({ failureCount: 1, otherPendingCount: 0 });
});

test("an unreachable server costs one request, not one a record", async () => {
  await createPlants(5);
  phone.network.intercept("PUT", dropRequest);

  await phone.runSync();

  expect(phone.network.listRoutes("PUT")).toHaveLength(1);
});

test("an edit made while its row is in flight reaches the server", async () => {
  const plantId = await createPlant(phone);
  phone.network.intercept(
    "PUT",
    runInFlight(() => phone.plants.updatePlant(plantId, MINT)),
    1,
  );

  await phone.runSync();

  expect((await readServerRecords(phone)).plants).toMatchObject([{ name: "Mint" }]);
});

test("the rejection of an older version does not fail the edit that replaced it", async () => {
  const plantId = await createPlant(phone);
  const editAndReject = async () => {
    await phone.plants.updatePlant(plantId, MINT);
    return { status: 422, body: { detail: "simulated error" } };
  };
  phone.network.intercept("PUT", editAndReject, 1);

  await phone.runSync();

  expect(await listSyncStatuses()).toEqual(["synced"]);
});

test("an edit after the clock was set back still wins", async () => {
  const plantId = await createPlant(phone);
  await phone.runSync();
  phone.clock.shift(-3_600_000);

  await phone.plants.updatePlant(plantId, MINT);
  await phone.runSync();

  expect((await readServerRecords(phone)).plants).toMatchObject([{ name: "Mint" }]);
});

test.each([200, 403, 404])("an HTML page with status %i leaves the row pending", async (status) => {
  await createPlant(phone);
  phone.network.intercept("", respondWithHtml(status));

  await phone.runSync();

  expect(await listSyncStatuses()).toEqual(["pending"]);
});

test("a retry after a lost response leaves one check on the server", async () => {
  const checkId = await createCheck(phone, await createPlant(phone));
  phone.network.intercept("PUT /checks", dropResponse, 1);
  await phone.runSync();

  await phone.sync.syncNow();

  expect((await readServerRecords(phone)).checks).toMatchObject([{ id: checkId }]);
  expect(await phone.checks.getCheck(checkId)).toMatchObject({ syncStatus: "synced" });
});

test("checks saved while 200 records sync are all stored and uploaded", async () => {
  const plantId = await createPlant(phone);
  for (let index = 0; index < 199; index += 1) await createCheck(phone, plantId);

  phone.sync.requestSync();
  for (let index = 0; index < 20; index += 1) await createCheck(phone, plantId);
  await phone.runSync();

  expect(await phone.checks.listAllChecks()).toHaveLength(219);
  expect((await readServerRecords(phone)).checks).toHaveLength(219);
});

test("a deleted plant's records carry deletedAt on the server", async () => {
  const plantId = await createPlant(phone);
  await createCheck(phone, plantId);
  await createCareNote(phone, plantId);
  await phone.runSync();

  await phone.plants.deletePlant(plantId);
  await phone.runSync();

  const tombstones = [{ deletedAt: new Date(phone.clock.getTime()).toISOString() }];
  expect(await readServerRecords(phone)).toMatchObject({
    plants: tombstones,
    checks: tombstones,
    careNotes: tombstones,
  });
});
