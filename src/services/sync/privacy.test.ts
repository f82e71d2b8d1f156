import { createCareNote, createCheck, createPlant } from "@test/factories";
import { dropResponse, respondWith, runInFlight } from "@test/sync/testNetwork";
import {
  countUnsentSignals,
  createTestPhone,
  readServerRecords,
  restartApp,
  type TestPhone,
} from "@test/sync/testPhone";

const COORDINATES = { lat: 57.64911, lon: 10.40744 };

let phone: TestPhone;
let plantId: string;

beforeEach(async () => {
  phone = await createTestPhone();
  plantId = await createPlant(phone);
});

const createLocatedCheck = () => createCheck(phone, plantId, { coordinates: COORDINATES });
const listSentSignals = () =>
  phone.network.requests.filter(({ url }) => url === "/signals").map(({ body }) => body);

test("with default settings, traffic holds no coordinate, geohash or photo", async () => {
  await createCheck(phone, plantId, {
    coordinates: COORDINATES,
    photos: [{ leafIndex: 1, path: "leaf.jpg" }],
  });

  await phone.runSync();

  expect(phone.network.listRoutes("PUT /checks")).toHaveLength(1);
  expect(JSON.stringify(phone.network.requests)).not.toMatch(
    /"lat"|"lon"|57\.6491|10\.4074|geohash|u4p|photo|jpg/i,
  );
});

test("deleting a plant removes its text, and its children's, from the server", async () => {
  const text = "user text";
  await phone.plants.updatePlant(plantId, { name: text, species: text, locationLabel: text });
  await createCheck(phone, plantId, { note: text });
  await createCareNote(phone, plantId, text);
  await phone.runSync();

  await phone.plants.deletePlant(plantId);
  await phone.runSync();

  expect(await readServerRecords(phone)).toMatchObject({
    plants: [{ name: "Deleted", species: null, locationLabel: null }],
    checks: [{ note: null }],
    careNotes: [{ text: "Deleted" }],
  });
});

describe("with sharing on", () => {
  beforeEach(() => phone.privacy.setShareSignals(true));

  test("a signal has a new id, the precision-5 geohash, the status and the UTC day only", async () => {
    phone.clock.shift(Date.parse("2026-05-02T12:00Z") - phone.clock.getTime());
    const checkId = await createCheck(phone, plantId, {
      leaves: [0, 2, 1],
      coordinates: COORDINATES,
      checkedAt: Date.parse("2026-05-02T00:30+02:00"),
    });

    await phone.runSync();

    const id: unknown = expect.not.stringMatching(checkId);
    expect(listSentSignals()).toEqual([{ id, geohash5: "u4pru", status: 2, day: "2026-05-01" }]);
  });

  test("a check without a location makes no signal", async () => {
    await createCheck(phone, plantId);

    expect(await countUnsentSignals(phone)).toBe(0);
  });

  test("a signal whose response was lost is counted once", async () => {
    await createLocatedCheck();
    phone.network.intercept("POST /signals", dropResponse, 1);
    await phone.runSync();

    await phone.sync.syncNow();

    expect(listSentSignals()).toHaveLength(2);
    expect(await phone.api.getRegions(["u4pr"])).toMatchObject([{ healthy: 1 }]);
  });

  test("a queued signal survives a restart", async () => {
    await createLocatedCheck();

    phone = await restartApp(phone);
    await phone.runSync();

    expect(listSentSignals()).toHaveLength(1);
  });

  test("a signal is still retried after more than five failures", async () => {
    await createLocatedCheck();
    phone.network.intercept("POST /signals", respondWith(500));
    phone.sync.start();

    for (let index = 0; index < 7; index += 1) await phone.advanceTime(1_800_000);

    expect(listSentSignals()).toHaveLength(7);
  });

  test("a signal is dropped on a 422", async () => {
    await createLocatedCheck();
    phone.network.intercept("POST /signals", respondWith(422));

    await phone.runSync();

    expect(await countUnsentSignals(phone)).toBe(0);
  });

  test("a signal older than the window is not sent", async () => {
    await createLocatedCheck();
    phone.clock.shift(31 * 86_400_000);

    await phone.runSync();

    expect(listSentSignals()).toEqual([]);
  });

  test.each([
    { action: "turning sharing off", run: () => phone.privacy.setShareSignals(false) },
    { action: "deleting its check", run: (id: string) => phone.checks.deleteCheck(id) },
    { action: "deleting its plant", run: () => phone.plants.deletePlant(plantId) },
  ])("$action drops an unsent signal", async ({ run }) => {
    await run(await createLocatedCheck());

    expect(await countUnsentSignals(phone)).toBe(0);
  });

  test("turning sharing off in mid-run stops the remaining signals", async () => {
    await createLocatedCheck();
    await createLocatedCheck();
    phone.network.intercept(
      "POST /signals",
      runInFlight(() => phone.privacy.setShareSignals(false)),
    );

    await phone.runSync();

    expect(listSentSignals()).toHaveLength(1);
  });
});

test("turning sharing on shares nothing older", async () => {
  await createLocatedCheck();

  await phone.privacy.setShareSignals(true);
  await phone.runSync();

  expect(listSentSignals()).toEqual([]);
});

test.each([
  ["setShareSignals", "shareSignals"],
  ["setBackUpLocations", "backUpLocations"],
] as const)("%s rejects and keeps %s if the write fails", async (method, setting) => {
  await phone.privacy[method](true);
  jest.spyOn(phone.keyValueStore, "setItem").mockRejectedValueOnce(new Error("disk full"));

  await expect(phone.privacy[method](false)).rejects.toThrow("disk full");
  expect(phone.settings.getState()[setting]).toBe(true);
});
