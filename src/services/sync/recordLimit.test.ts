import { FakeApi } from "@dev/fake-server/fakeApi";
import { createCheck, createPlant } from "@test/factories";
import {
  createFakeTransport,
  createTestPhone,
  readServerRecords,
  type TestPhone,
} from "@test/sync/testPhone";

let phone: TestPhone;
let plantId: string;
let checkId: string;

beforeEach(async () => {
  phone = await createTestPhone(createFakeTransport(new FakeApi({ maxRecordCount: 1 })));
  plantId = await createPlant(phone);
  checkId = await createCheck(phone, plantId);
  await phone.runSync();
  phone.network.requests.length = 0;
});

test("a new record fails with the cause recordLimit", async () => {
  expect((await phone.sync.getSummary()).failures).toMatchObject([
    { id: checkId, cause: "recordLimit" },
  ]);
});

test("many new records cost one batch and one PUT", async () => {
  for (let index = 0; index < 30; index += 1) await createPlant(phone);

  await phone.runSync();

  expect(phone.network.listRoutes("P")).toHaveLength(2);
});

test("an edit still syncs", async () => {
  await createPlant(phone);
  await phone.plants.updatePlant(plantId, { name: "Mint" });

  await phone.runSync();

  expect((await readServerRecords(phone)).plants).toMatchObject([{ name: "Mint" }]);
});

test("deleting a refused record clears its failure", async () => {
  await phone.checks.deleteCheck(checkId);

  await phone.runSync();

  expect(await phone.sync.getSummary()).toMatchObject({ otherPendingCount: 0, failureCount: 0 });
});
