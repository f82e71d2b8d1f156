import { createCheck, createPlant } from "@test/factories";
import { dropRequest, respondWith, runInFlight } from "@test/sync/testNetwork";
import { createTestPhone, restartApp, type TestPhone } from "@test/sync/testPhone";

const BACKOFF_DELAYS_MS = [30_000, 120_000, 600_000, 1_800_000];

let phone: TestPhone;
let plantId: string;

beforeEach(async () => {
  phone = await createTestPhone();
  phone.sync.start();
  await phone.sync.waitUntilIdle();
  phone.network.requests.length = 0;
  plantId = await createPlant(phone);
});

const countPuts = () => phone.network.listRoutes("PUT").length;
const getSyncStatus = async () => (await phone.plants.getPlant(plantId))?.syncStatus;

async function failAllAttempts() {
  phone.network.intercept("PUT", respondWith(500), 5);
  await phone.runSync();
  for (const delayMs of BACKOFF_DELAYS_MS) await phone.advanceTime(delayMs);
}

async function reconnect() {
  phone.platform.isOnline.setValue(false);
  phone.platform.isOnline.setValue(true);
  await phone.sync.waitUntilIdle();
}

describe("backoff", () => {
  test("failures 1 to 4 wait 30 s, 2 min, 10 min and 30 min", async () => {
    phone.network.intercept("PUT", respondWith(500));
    await phone.runSync();

    const putCounts = [];
    for (const delayMs of BACKOFF_DELAYS_MS) {
      await phone.advanceTime(delayMs - 1);
      await phone.runSync();
      putCounts.push(countPuts());
      await phone.advanceTime(1);
      putCounts.push(countPuts());
    }

    expect(putCounts).toEqual([1, 2, 2, 3, 3, 4, 4, 5]);
  });

  test("the fifth failure marks the record failed, with its cause", async () => {
    await failAllAttempts();

    expect((await phone.sync.getSummary()).failures).toEqual([
      {
        kind: "plant",
        id: plantId,
        name: "Basil",
        locationLabel: null,
        isDeletion: false,
        cause: "serverError",
      },
    ]);
  });

  test("five failed pulls mark a record failed that was never sent", async () => {
    phone.network.intercept("", respondWith(503));
    await phone.runSync();

    for (const delayMs of BACKOFF_DELAYS_MS) await phone.advanceTime(delayMs);

    expect(await getSyncStatus()).toBe("failed");
  });

  test("a 429 waits for Retry-After", async () => {
    phone.network.intercept("PUT", respondWith(429, "90"), 1);
    await phone.runSync();

    await phone.advanceTime(89_999);
    expect(await getSyncStatus()).toBe("pending");
    await phone.advanceTime(1);
    expect(await getSyncStatus()).toBe("synced");
  });

  test("a 429 spends no attempt", async () => {
    phone.network.intercept("PUT", respondWith(429, "1"));

    await phone.runSync();

    for (let index = 0; index < 6; index += 1) await phone.advanceTime(1000);

    expect(countPuts()).toBe(7);
    expect(await getSyncStatus()).toBe("pending");
  });

  test("the wait outlasts a restart", async () => {
    phone.network.intercept("PUT", respondWith(500));
    await phone.runSync();

    phone = await restartApp(phone);
    await phone.runSync();

    expect(countPuts()).toBe(0);
  });

  test("a clock set back by a year does not prolong the wait", async () => {
    phone.network.intercept("PUT", respondWith(500), 1);
    await phone.runSync();

    phone.clock.shift(-365 * 86_400_000);
    await phone.advanceTime(30_000);
    await phone.advanceTime(0);

    expect(await getSyncStatus()).toBe("synced");
  });

  test("a child that waits for its plant spends no attempt", async () => {
    const checkId = await createCheck(phone, plantId);
    await failAllAttempts();
    phone.network.intercept("PUT /checks", respondWith(500));

    await phone.sync.retryRecord("plant", plantId);
    await phone.sync.waitUntilIdle();

    expect(await phone.checks.getCheck(checkId)).toMatchObject({ syncStatus: "pending" });
  });
});

describe("connection", () => {
  test("nothing is sent while the phone is offline", async () => {
    phone.platform.isOnline.setValue(false);

    await phone.runSync();

    expect(phone.network.requests).toEqual([]);
  });

  test("Sync now sends although the phone is reported offline", async () => {
    phone.platform.isOnline.setValue(false);

    await phone.sync.syncNow();

    expect(await getSyncStatus()).toBe("synced");
  });

  test("a failure while offline spends no attempt", async () => {
    phone.platform.isOnline.setValue(false);
    phone.network.intercept("", dropRequest);

    for (let index = 0; index < 5; index += 1) await phone.sync.syncNow();

    expect(await getSyncStatus()).toBe("pending");
  });

  test("a returning connection skips the wait", async () => {
    phone.network.intercept("PUT", dropRequest, 1);
    await phone.runSync();

    await reconnect();

    expect(await getSyncStatus()).toBe("synced");
  });

  test("a returning connection re-queues a record that failed for lack of a server", async () => {
    await failAllAttempts();

    await reconnect();

    expect(await getSyncStatus()).toBe("synced");
  });

  test("a returning connection leaves a rejected record failed", async () => {
    phone.network.intercept("PUT", respondWith(422), 1);
    await phone.runSync();

    await reconnect();

    expect(await getSyncStatus()).toBe("failed");
  });

  test("Sync now re-queues a rejected record", async () => {
    phone.network.intercept("PUT", respondWith(422), 1);
    await phone.runSync();

    await phone.sync.syncNow();

    expect(await getSyncStatus()).toBe("synced");
  });
});

describe("runs", () => {
  test("returning to the foreground starts a run", async () => {
    phone.platform.isInForeground.setValue(false);
    phone.platform.isInForeground.setValue(true);
    await phone.sync.waitUntilIdle();

    expect(await getSyncStatus()).toBe("synced");
  });

  test("triggers during a run schedule exactly one more", async () => {
    const requestThreeRuns = () => [1, 2, 3].forEach(() => phone.sync.requestSync());
    phone.network.intercept("GET", runInFlight(requestThreeRuns), 1);

    await phone.runSync();

    expect(phone.network.listRoutes("GET")).toHaveLength(2);
  });

  test("a failed pull is tried again after 30 s", async () => {
    phone.network.intercept("GET", respondWith(503), 1);
    await phone.runSync();

    await phone.advanceTime(30_000);

    expect(phone.network.listRoutes("GET")).toHaveLength(2);
  });
});
