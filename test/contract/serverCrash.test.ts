import { createHttpTransport } from "@/services/api/transport";
import { createLargeGarden } from "@dev/demo/createLargeGarden";

import { lockTable } from "./tableLock";
import { startApiServer, type ApiServer } from "../../scripts/startApiServer";
import { runInFlight, type Interceptor } from "../sync/testNetwork";
import { createTestPhone, readServerRecords, type TestPhone } from "../sync/testPhone";

// These tests kill their server, so they do not use the shared one.
let server: ApiServer;

beforeAll(async () => {
  server = await startApiServer();
});
afterAll(() => server.stop());

const killDuringWrite: Interceptor = async (forwardRequest) => {
  const lock = await lockTable(server.databaseUrl, "checks");
  const crash = lock.waitForBlockedWrite().then(server.kill).then(lock.release);
  return forwardRequest().finally(() => crash);
};

const killAfterResponse = runInFlight(() => server.kill());

async function listSyncedCheckIds(phone: TestPhone): Promise<string[]> {
  const checks = await phone.checks.listAllChecks();
  return checks.filter((check) => check.syncStatus === "synced").map(({ id }) => id);
}

describe.each([
  { moment: "while it writes", killServer: killDuringWrite, expectedCount: 500 },
  { moment: "as it acknowledges", killServer: killAfterResponse, expectedCount: 1000 },
])("a server killed $moment the second batch of 500 checks", ({ killServer, expectedCount }) => {
  let phone: TestPhone;
  let syncedIds: string[];
  let storedIds: Set<string>;

  beforeAll(async () => {
    phone = await createTestPhone(createHttpTransport(server.url));
    await createLargeGarden(phone, { plantCount: 10, checksPerPlant: 140 });
    // The batch of plants and the first batch of checks get through.
    phone.network.intercept("POST /sync/batch", (forwardRequest) => forwardRequest(), 2);
    phone.network.intercept("POST /sync/batch", killServer, 1);
    await phone.runSync();
    await server.restart();
    syncedIds = await listSyncedCheckIds(phone);
    storedIds = new Set((await readServerRecords(phone)).checks.map(({ id }) => id));
  });

  test(`leaves ${expectedCount} checks marked synced`, () => {
    expect(syncedIds).toHaveLength(expectedCount);
  });

  test("has every check that the phone marked synced", () => {
    expect(syncedIds.filter((id) => !storedIds.has(id))).toEqual([]);
  });

  test("receives the rest in the next run", async () => {
    await phone.sync.syncNow();

    expect((await readServerRecords(phone)).checks).toHaveLength(1400);
    expect(await phone.sync.getSummary()).toMatchObject({ pendingCheckCount: 0, failureCount: 0 });
  });
});
