import { createPlant } from "@test/factories";
import { respondWith } from "@test/sync/testNetwork";
import { createTestPhone, restartApp, type TestPhone } from "@test/sync/testPhone";

let phone: TestPhone;
let lastSyncAt: number;

beforeEach(async () => {
  phone = await createTestPhone();
  phone.sync.start();
  await phone.sync.waitUntilIdle();
  await createPlant(phone);
  lastSyncAt = phone.clock.getTime();
  phone.clock.shift(1000);
});

test("a run that leaves nothing to send sets lastSyncAt", async () => {
  await phone.runSync();

  expect(phone.settings.getState().lastSyncAt).toBe(lastSyncAt + 1000);
});

test.each([503, 422])(
  "after a %i, a run that skips the record keeps lastSyncAt",
  async (status) => {
    phone.network.intercept("PUT", respondWith(status));
    await phone.runSync();

    await phone.runSync();

    expect(phone.settings.getState().lastSyncAt).toBe(lastSyncAt);
  },
);

test("after a restart, a waiting record's cause and next try are known again", async () => {
  phone.network.intercept("PUT", respondWith(503));
  await phone.runSync();

  phone = await restartApp(phone);
  phone.sync.start();
  await phone.sync.waitUntilIdle();

  expect(phone.sync.state.getState()).toMatchObject({
    lastRunFailure: "serverError",
    nextRunAt: phone.clock.getTime() + 30_000,
  });
});

test.each([
  { isStorageFull: true, cause: "storageFull" },
  { isStorageFull: false, cause: "appError" },
])("an error on the phone can have the cause $cause", async ({ isStorageFull, cause }) => {
  phone.photoFiles.isStorageFull = () => isStorageFull;
  jest.spyOn(phone.database, "write").mockRejectedValue(new TypeError("write failed"));

  await phone.runSync();

  expect(phone.sync.state.getState().lastRunFailure).toBe(cause);
});

test("an error on the phone is reported", async () => {
  const error = new TypeError("write failed");
  jest.spyOn(phone.database, "write").mockRejectedValue(error);

  await phone.runSync();

  expect(phone.platform.reportedErrors).toEqual([{ operation: "sync", error }]);
});
