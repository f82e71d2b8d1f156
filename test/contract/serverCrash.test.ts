import { setTimeout as delay } from "node:timers/promises";

import { createHttpTransport } from "@/services/api/transport";
import { createLargeGarden } from "@dev/demo/createLargeGarden";

import { startApiServer, type ApiServer } from "../../scripts/startApiServer";
import { createTestPhone, readServerRecords, runInFlight } from "../sync/testPhone";

let server: ApiServer;

beforeAll(async () => {
  server = await startApiServer();
});
afterAll(() => server.stop());

/** Kills the server around the third of four batches, after 10 plants and 500 checks. */
async function syncThroughCrash() {
  const phone = await createTestPhone(createHttpTransport(server.url));
  await createLargeGarden(phone, { plantCount: 10, checksPerPlant: 140 });
  phone.network.intercept(
    "POST /sync/batch",
    runInFlight(() => {}),
    2,
  );
  phone.network.intercept(
    "POST /sync/batch",
    async (forwardRequest) => {
      const crash = delay(15).then(server.kill);
      return forwardRequest().finally(() => crash);
    },
    1,
  );
  await phone.runSync();
  await server.restart();
  return phone;
}

test("a killed server has every check that the phone marked synced", async () => {
  const phone = await syncThroughCrash();

  const checks = await phone.checks.listAllChecks();
  const syncedIds = checks.filter((check) => check.syncStatus === "synced").map(({ id }) => id);
  const storedIds = new Set((await readServerRecords(phone)).checks.map(({ id }) => id));
  expect([500, 1000]).toContain(syncedIds.length);
  expect(syncedIds.filter((id) => !storedIds.has(id))).toEqual([]);
});

test("the next run uploads the rest once the killed server is back", async () => {
  const phone = await syncThroughCrash();

  await phone.sync.syncNow();

  expect((await readServerRecords(phone)).checks).toHaveLength(1400);
  expect(await phone.sync.getSummary()).toMatchObject({ pendingCheckCount: 0, failureCount: 0 });
});
