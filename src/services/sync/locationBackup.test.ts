import { createCheck, createPlant } from "@test/factories";
import { createFakePlatform } from "@test/fakes/fakePlatform";
import { dropRequest, dropResponse, respondWith, runInFlight } from "@test/sync/testNetwork";
import {
  createTestPhone,
  pairPhone,
  readServerRecords,
  resetServer,
  syncPhones,
  type TestPhone,
} from "@test/sync/testPhone";

const COORDINATES = { lat: 57.64911, lon: 10.40744 };

let phone: TestPhone;
let plantId: string;
let checkId: string;

beforeEach(async () => {
  phone = await createTestPhone();
  plantId = await createPlant(phone);
  checkId = await createCheck(phone, plantId, { coordinates: COORDINATES });
  await syncPhones(phone, phone);
});

async function setBackup(target: TestPhone, isEnabled: boolean) {
  await target.privacy.setBackUpLocations(isEnabled);
  await target.sync.waitUntilIdle();
}

const isBackupOn = (target: TestPhone) => target.settings.getState().backUpLocations;
const readServerLatitudes = async () =>
  (await readServerRecords(phone)).checks.map((check) => check.lat);

describe("turning it on", () => {
  test("backs up an earlier check without editing it", async () => {
    const [{ updatedAt } = { updatedAt: "" }] = (await readServerRecords(phone)).checks;

    await setBackup(phone, true);

    expect((await readServerRecords(phone)).checks).toMatchObject([{ ...COORDINATES, updatedAt }]);
  });

  test("sends no geohash", async () => {
    await setBackup(phone, true);

    expect(JSON.stringify(phone.network.requests)).not.toContain("u4p");
  });

  test("backs up a new check at latitude 0", async () => {
    await setBackup(phone, true);
    await createCheck(phone, plantId, { coordinates: { lat: 0, lon: 0 } });

    await phone.runSync();

    expect(await readServerLatitudes()).toContain(0);
  });

  test("backs up a check that another phone has edited meanwhile", async () => {
    const otherPhone = await pairPhone(phone);
    await otherPhone.checks.updateCheckNote(checkId, "Aphids");
    await otherPhone.runSync();

    await setBackup(phone, true);

    expect((await readServerRecords(phone)).checks).toMatchObject([
      { ...COORDINATES, note: "Aphids" },
    ]);
  });

  test("backs up a check that is in flight", async () => {
    await phone.checks.updateCheckNote(checkId, "Aphids");
    phone.network.intercept(
      "PUT",
      runInFlight(() => phone.privacy.setBackUpLocations(true)),
      1,
    );

    await phone.runSync();

    expect(await readServerLatitudes()).toEqual([57.64911]);
  });

  test("gives the locations to a phone that already has the checks", async () => {
    const otherPhone = await pairPhone(phone);

    await setBackup(phone, true);
    await otherPhone.runSync();

    expect(await otherPhone.checks.getCheck(checkId)).toMatchObject({
      ...COORDINATES,
      geohash: "u4pruyd",
    });
  });
});

describe("turning it off", () => {
  beforeEach(() => setBackup(phone, true));

  test("removes the server's coordinates and keeps the phone's", async () => {
    await setBackup(phone, false);

    expect(await readServerLatitudes()).toEqual([null]);
    expect(await phone.checks.getCheck(checkId)).toMatchObject(COORDINATES);
  });

  test("shows as a removal with its error until the server confirms", async () => {
    phone.network.intercept("DELETE", dropRequest, 1);
    await setBackup(phone, false);
    expect(await phone.privacy.getLocationRemoval()).toEqual({ lastError: "unreachable" });

    await phone.sync.syncNow();

    expect(await phone.privacy.getLocationRemoval()).toBeNull();
  });

  test("is canceled by turning it on before the removal is sent", async () => {
    phone.platform.isOnline.setValue(false);
    await setBackup(phone, false);
    await setBackup(phone, true);

    await phone.sync.syncNow();

    expect(phone.network.listRoutes("DELETE")).toEqual([]);
  });

  test.each([
    { result: "confirmed", interceptor: runInFlight(() => {}) },
    { result: "unconfirmed", interceptor: dropResponse },
  ])("can be undone after a $result removal", async ({ interceptor }) => {
    phone.network.intercept("DELETE", interceptor, 1);
    await setBackup(phone, false);

    await setBackup(phone, true);

    expect(await readServerLatitudes()).toEqual([57.64911]);
  });

  test("keeps coordinates out of the retry after a 401", async () => {
    await phone.checks.updateCheckNote(checkId, "Aphids");
    phone.network.intercept(
      "PUT /checks",
      async (forwardRequest, request) => {
        await phone.privacy.setBackUpLocations(false);
        phone.network.requests.length = 0;
        return respondWith(401)(forwardRequest, request);
      },
      1,
    );

    await phone.runSync();

    expect(phone.network.listRoutes("PUT /checks")).toHaveLength(1);
    expect(JSON.stringify(phone.network.requests)).not.toContain("57.64911");
  });
});

describe("when another phone turns it off", () => {
  let otherPhone: TestPhone;

  beforeEach(async () => {
    await setBackup(phone, true);
    otherPhone = await pairPhone(phone);
    await createCheck(phone, plantId, { coordinates: COORDINATES });
  });

  test("this phone's switch goes off, with a notice", async () => {
    await setBackup(otherPhone, false);

    await phone.runSync();

    expect(isBackupOn(phone)).toBe(false);
    expect(await phone.syncNotices.listNotices()).toEqual([{ type: "locationBackupOff" }]);
  });

  test("this phone sends no more coordinates", async () => {
    await setBackup(otherPhone, false);
    phone.network.requests.length = 0;

    await phone.runSync();

    expect(JSON.stringify(phone.network.requests)).not.toContain("57.64911");
  });

  test("between this phone's pull and push, the server stores no coordinates", async () => {
    phone.network.intercept(
      "GET",
      runInFlight(() => setBackup(otherPhone, false)),
      1,
    );

    await phone.runSync();

    expect(await readServerLatitudes()).toEqual([null, null]);
  });
});

describe("in another copy of the journal", () => {
  beforeEach(async () => {
    await setBackup(phone, false);
    await setBackup(phone, true);
  });

  test("the backup stays on if no phone has turned it off there", async () => {
    await resetServer(phone);

    await phone.runSync();

    expect(await readServerLatitudes()).toEqual([57.64911]);
  });

  test("a removal after a server reset is not undone", async () => {
    const otherPhone = await pairPhone(phone);
    await resetServer(phone);
    await setBackup(otherPhone, false);

    await phone.runSync();

    expect(await readServerLatitudes()).toEqual([null]);
  });

  test("a removal is not undone by a phone that restores the journal", async () => {
    const otherPhone = await createTestPhone(phone.server);
    await setBackup(otherPhone, false);

    await phone.restore.restoreJournal(await otherPhone.restore.getRecoveryCode(), {
      allowsMerge: true,
    });
    await phone.sync.waitUntilIdle();

    expect(await readServerLatitudes()).toEqual([null]);
  });
});

describe.each([
  { download: "a restore", createPhone: () => pairPhone(phone) },
  {
    download: "a reinstall",
    createPhone: () =>
      createTestPhone(phone.server, { ...createFakePlatform(), secureStore: phone.secureStore }),
  },
])("when $download brings coordinates", ({ createPhone }) => {
  let newPhone: TestPhone;

  beforeEach(async () => {
    await setBackup(phone, true);
    newPhone = await createPhone();
    await newPhone.runSync();
  });

  test("the switch stays off and the user is asked", async () => {
    expect(isBackupOn(newPhone)).toBe(false);
    expect(await newPhone.syncNotices.listNotices()).toEqual([{ type: "serverLocations" }]);
  });

  test.each([true, false])("the answer %s ends the question", async (isEnabled) => {
    await setBackup(newPhone, isEnabled);
    await newPhone.runSync();

    expect(await newPhone.syncNotices.listNotices()).toEqual([]);
  });

  test("a removal on the first phone ends the question", async () => {
    await setBackup(phone, false);
    await newPhone.runSync();

    expect(await newPhone.syncNotices.listNotices()).toEqual([]);
  });
});
