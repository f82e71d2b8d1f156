import { createCheck, createPlant } from "@test/factories";
import { createFakePlatform } from "@test/fakes/fakePlatform";
import { respondWith } from "@test/sync/testNetwork";
import {
  createTestPhone,
  readServerRecords,
  resetServer,
  restartApp,
  type TestPhone,
} from "@test/sync/testPhone";

let phone: TestPhone;
let plantId: string;

beforeEach(async () => {
  phone = await createTestPhone();
  plantId = await createPlant(phone);
  await phone.runSync();
  phone.network.requests.length = 0;
});

test("a 401 leads to one sign-in and a retry", async () => {
  phone.network.intercept("GET", respondWith(401), 1);

  await phone.runSync();

  expect(phone.network.listRoutes()).toEqual([
    "GET /sync/changes?cursor=0&limit=500",
    "POST /auth/device",
    "GET /sync/changes?cursor=0&limit=500",
  ]);
});

test("concurrent 401s share one sign-in", async () => {
  phone.network.intercept("GET", respondWith(401), 3);

  await Promise.all(["u4p", "u4r", "u4x"].map((prefix) => phone.api.getRegions([prefix])));

  expect(phone.network.listRoutes("POST /auth/device")).toHaveLength(1);
});

test("a 401 that signing in does not resolve leaves the record pending", async () => {
  await createCheck(phone, plantId);
  phone.network.intercept("PUT", respondWith(401));

  await phone.runSync();

  expect(await phone.sync.getSummary()).toMatchObject({ pendingCheckCount: 1, failureCount: 0 });
});

test("a restart reuses the stored token", async () => {
  phone = await restartApp(phone);

  await phone.runSync();

  expect(phone.network.listRoutes("POST /auth")).toEqual([]);
});

test("the credentials that 1.0.0 stored keep their device id", async () => {
  const deviceId = "3f2b8c1e-5a47-4d09-9c6e-71b0d2a4e8f5";
  const session = { accessToken: "token", syncEpoch: "epoch" };
  await phone.secureStore.setItem("credentials", JSON.stringify({ deviceId, session }));

  phone = await restartApp(phone);
  await phone.runSync();

  expect(phone.network.requests[0]).toMatchObject({ url: "/auth/device", body: { deviceId } });
});

test("after a server reset the whole journal is uploaded again", async () => {
  await resetServer(phone);

  await phone.runSync();

  expect((await readServerRecords(phone)).plants).toMatchObject([{ id: plantId }]);
});

test("a server reset in mid-run does not fail a child for its missing plant", async () => {
  const checkId = await createCheck(phone, plantId);
  phone.network.intercept(
    "PUT /checks",
    (forwardRequest) => resetServer(phone).then(forwardRequest),
    1,
  );

  await phone.runSync();

  expect((await readServerRecords(phone)).checks).toMatchObject([{ id: checkId }]);
});

test("a secure store that is unreadable for under a minute keeps its device id", async () => {
  const recoveryCode = await phone.restore.getRecoveryCode();
  const getItem = jest.spyOn(phone.secureStore, "getItem").mockRejectedValue(new Error("busy"));
  phone = await restartApp(phone);
  await phone.runSync();
  await phone.advanceTime(59_999);
  await phone.runSync();

  getItem.mockRestore();

  expect(await phone.restore.getRecoveryCode()).toBe(recoveryCode);
});

test("a journal whose secure store stays unreadable syncs again under a new device id", async () => {
  const recoveryCode = await phone.restore.getRecoveryCode();
  const getItem = jest.spyOn(phone.secureStore, "getItem").mockRejectedValue(new Error("no key"));
  phone = await restartApp(phone);
  await phone.runSync();

  await phone.advanceTime(60_000);
  await phone.runSync();

  getItem.mockRestore();
  expect(await phone.restore.getRecoveryCode()).not.toBe(recoveryCode);
  expect((await readServerRecords(phone)).plants).toMatchObject([{ id: plantId }]);
});

test("a token that outlives its database brings the journal back", async () => {
  const { openConnection } = createFakePlatform();

  phone = await createTestPhone(phone.server, { ...phone.platform, openConnection });
  await phone.runSync();

  expect(await phone.plants.getPlant(plantId)).toMatchObject({ name: "Basil" });
});

test("a server whose epoch changes on every sign-in ends the run with a failure", async () => {
  phone.network.intercept("GET", (forwardRequest) => resetServer(phone).then(forwardRequest));

  await phone.runSync();

  expect(phone.sync.state.getState().lastRunFailure).toBe("serverError");
});
