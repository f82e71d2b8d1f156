import { createLargeGarden } from "@dev/demo/createLargeGarden";
import { createPlant } from "@test/factories";
import { respondWith, runInFlight, timeOutRequest, type Interceptor } from "@test/sync/testNetwork";
import { createTestPhone, pairPhone, restartApp, type TestPhone } from "@test/sync/testPhone";

const TIMEOUT_MS = 15_000;
const MAX_BACKOFF_MS = 1_800_000;

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
  await phone.runSync();
  phone.network.requests.length = 0;
});

const createChecks = (checksPerPlant: number, target = phone) =>
  createLargeGarden(target, { plantCount: 1, checksPerPlant });

/** Moves the phone's clock by each transfer's duration, and times out those that take too long. */
function limitBandwidth(bitsPerSecond: number): Interceptor {
  const getDurationMs = (body: unknown) =>
    (JSON.stringify(body ?? "").length * 8000) / bitsPerSecond;
  return async (forwardRequest, request) => {
    const uploadMs = getDurationMs(request.body);
    const response = uploadMs < TIMEOUT_MS ? await forwardRequest() : undefined;
    const durationMs = uploadMs + getDurationMs(response?.body);
    phone.clock.shift(Math.ceil(Math.min(durationMs, TIMEOUT_MS)));
    return response && durationMs < TIMEOUT_MS ? response : timeOutRequest(forwardRequest, request);
  };
}

async function runAllAttempts() {
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await phone.runSync();
    phone.clock.shift(MAX_BACKOFF_MS);
  }
}

const listPageSizes = () =>
  phone.network.listRoutes("GET").map((route) => Number(route.split("limit=")[1]));

test.each([
  { bitsPerSecond: 64_000, checkCount: 600 },
  { bitsPerSecond: 500, checkCount: 25 },
])("at $bitsPerSecond bit/s, $checkCount checks upload", async ({ bitsPerSecond, checkCount }) => {
  await createChecks(checkCount);
  phone.network.intercept("", limitBandwidth(bitsPerSecond));

  await runAllAttempts();

  expect(await phone.plants.listGardenPlants()).toMatchObject([{ overallSyncStatus: "synced" }]);
});

test("at 64,000 bit/s, 600 checks download", async () => {
  const otherPhone = await pairPhone(phone);
  await createChecks(600, otherPhone);
  await otherPhone.runSync();
  phone.network.intercept("", limitBandwidth(64_000));

  await runAllAttempts();

  expect(await phone.checks.listAllChecks()).toHaveLength(600);
});

test("timeouts step the page size down to 1", async () => {
  phone.network.intercept("", timeOutRequest);

  await runAllAttempts();

  expect(listPageSizes()).toEqual([500, 100, 20, 4, 1]);
});

test("a lowered size outlasts a restart", async () => {
  phone.network.intercept("", timeOutRequest);
  await phone.runSync();

  phone = await restartApp(phone);
  await phone.runSync();

  expect(listPageSizes()).toEqual([100]);
});

test("quick full batches step the size up again", async () => {
  phone.network.intercept("", timeOutRequest, 5);
  await runAllAttempts();
  await createChecks(623);

  await phone.runSync();

  // 1 plant, then 4, 20, 100 and 500 children.
  expect(phone.network.listRoutes("POST /sync/batch")).toHaveLength(5);
});

test("a run stops at the first 503", async () => {
  await createChecks(600);
  phone.network.intercept("POST /sync/batch", (forwardRequest) => forwardRequest(), 1);
  phone.network.intercept("POST /sync/batch", respondWith(503));

  await phone.runSync();

  expect(phone.network.listRoutes("POST /sync/batch")).toHaveLength(2);
});

test("the number of transactions after a timeout does not depend on the backlog", async () => {
  const transactionCounts = [];
  for (const checkCount of [100, 1100]) {
    phone = await createTestPhone();
    await createChecks(checkCount);
    phone.network.intercept("POST /sync/batch", (forwardRequest) => forwardRequest(), 1);
    phone.network.intercept("POST /sync/batch", timeOutRequest);
    const writeSpy = jest.spyOn(phone.database, "write");
    await phone.runSync();
    transactionCounts.push(writeSpy.mock.calls.length);
  }

  expect(transactionCounts[1]).toBe(transactionCounts[0]);
});

test("against a hung server, Sync now waits for one timeout", async () => {
  await createPlant(phone);
  phone.network.intercept("", timeOutRequest);

  await phone.sync.syncNow();

  expect(phone.network.requests).toHaveLength(1);
});

test("Sync now aborts a request that is already in flight", async () => {
  const syncNow = async () => {
    void phone.sync.syncNow();
    await phone.sync.getSummary();
  };
  phone.network.intercept("GET", runInFlight(syncNow), 1);

  await phone.runSync();

  expect(phone.network.requests.map(({ signal }) => signal?.aborted)).toEqual([true, false]);
});
