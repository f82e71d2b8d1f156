import type { Area } from "@/domain/cells";
import { createFakePlatform } from "@test/fakes/fakePlatform";
import VALUES_1_0_0 from "@test/fixtures/signals-1.0.0.json";
import VALUES_1_1_0 from "@test/fixtures/signals-1.1.0.json";
import { createGroup } from "@test/regionFactories";

import { createRegionCache } from "./regionCache";

const BERN: Area = {
  source: "typed",
  geohash: "u0m71",
  town: {
    id: 2661552,
    name: "Bern",
    division: "Bern",
    country: "Switzerland",
    population: 121631,
    lat: 46.948,
    lon: 7.447,
  },
};

async function createCache(values: Record<string, string> = {}) {
  const { keyValueStore } = createFakePlatform();
  for (const [key, json] of Object.entries(values)) await keyValueStore.setItem(key, json);
  return createRegionCache(keyValueStore);
}

function createSnapshot(geohashPrefix: string, fetchedAt = 1000) {
  return { geohashPrefix, fetchedAt, groups: [createGroup(`${geohashPrefix}u`, [{ healthy: 5 }])] };
}

test("a snapshot replaces the previous one of its prefix", async () => {
  const cache = await createCache();
  await cache.saveSnapshot(createSnapshot("u4pr", 1000));
  await cache.saveSnapshot(createSnapshot("u4pr", 2000));

  expect(await cache.findSnapshot("u4pru")).toEqual(createSnapshot("u4pr", 2000));
});

test("a cell is found in the latest response that covers it, whatever its prefix", async () => {
  const cache = await createCache();
  for (const prefix of ["u4pr", "u4r2", "gcpv"]) await cache.saveSnapshot(createSnapshot(prefix));

  expect(await cache.findSnapshot("u4pru")).toEqual(createSnapshot("u4r2"));
});

test("the five most recently saved prefixes are kept, also of concurrent saves", async () => {
  const cache = await createCache();
  const prefixes = ["b4pr", "c4pr", "d4pr", "e4pr", "f4pr", "g4pr"];
  await Promise.all(prefixes.map((prefix) => cache.saveSnapshot(createSnapshot(prefix))));

  const snapshots = await Promise.all(prefixes.map((prefix) => cache.findSnapshot(`${prefix}u`)));

  expect(snapshots.map(Boolean)).toEqual([false, true, true, true, true, true]);
});

test("a chosen area keeps its town", async () => {
  const cache = await createCache();

  await cache.saveArea(BERN);

  expect(await cache.getArea()).toEqual(BERN);
});

test("the recent areas are the last five distinct choices, newest first", async () => {
  const cache = await createCache();
  for (const geohash of ["u40", "u41", "u42", "u43", "u44", "u45", "u43"]) {
    await cache.saveArea({ source: "typed", geohash });
  }

  const areas = await cache.listRecentAreas();

  expect(areas.map(({ geohash }) => geohash).join(" ")).toBe("u43 u45 u44 u42 u41");
});

test("the device's areas leave no history", async () => {
  const cache = await createCache();

  await cache.saveArea({ source: "device", geohash: "u4pru" });

  expect(await cache.listRecentAreas()).toEqual([]);
});

test("clearing removes the recent areas", async () => {
  const cache = await createCache();
  await cache.saveArea(BERN);

  await cache.clear();

  expect(await cache.listRecentAreas()).toEqual([]);
});

test("clearing also removes a snapshot that is being saved", async () => {
  const cache = await createCache();

  await Promise.all([cache.saveSnapshot(createSnapshot("u4pr")), cache.clear()]);

  expect(await cache.findSnapshot("u4pru")).toBeNull();
});

test("results that were requested before clearing are not saved", async () => {
  const cache = await createCache();
  const generation = cache.getGeneration();
  await cache.clear();

  await cache.saveSnapshot(createSnapshot("u4pr"), generation);
  await cache.saveArea({ source: "device", geohash: "u4pru" }, generation);

  expect(await cache.findSnapshot("u4pru")).toBeNull();
  expect(await cache.getArea()).toBeNull();
});

test("a result that is requested after clearing is saved", async () => {
  const cache = await createCache();
  await cache.clear();

  await cache.saveSnapshot(createSnapshot("u4pr"), cache.getGeneration());

  expect(await cache.findSnapshot("u4pru")).toEqual(createSnapshot("u4pr"));
});

test.each([
  '[{"geohash',
  "null",
  "{}",
  "[null]",
  '{"source":"typed","geohash":"a!"}',
  '{"source":"typed","geohash":"u4pru","town":{"name":7}}',
  '[{"geohashPrefix":"u4pr","fetchedAt":1,"groups":[7]}]',
  '[{"geohashPrefix":"u4pr","fetchedAt":1e99,"groups":[]}]',
  '[{"geohashPrefix":"","fetchedAt":1,"groups":[]}]',
])("the damaged value %s counts as missing", async (json) => {
  const cache = await createCache({
    regionCache: json,
    signalsArea: json,
    recentSignalsAreas: json,
  });

  expect(await cache.findSnapshot("u4pru")).toBeNull();
  expect(await cache.getArea()).toBeNull();
  expect(await cache.listRecentAreas()).toEqual([]);
});

test("a response with damaged weeks is not taken for one without weeks", async () => {
  const group = { ...createGroup("u4pru", [{ healthy: 5 }]), weeks: [null] };
  const snapshot = { ...createSnapshot("u4pr"), groups: [group] };
  const cache = await createCache({ regionCache: JSON.stringify([snapshot]) });

  expect(await cache.findSnapshot("u4pru")).toBeNull();
});

describe("the values that 1.0.0 stored", () => {
  test("keep the chosen area", async () => {
    const cache = await createCache(VALUES_1_0_0);

    expect(await cache.getArea()).toEqual({ source: "typed", geohash: "u4pru" });
  });

  test("keep each response with its time, also after a newer one is saved", async () => {
    const cache = await createCache(VALUES_1_0_0);

    await cache.saveSnapshot(createSnapshot("u0m7"));

    expect(await cache.findSnapshot("gcpvj")).toEqual({
      geohashPrefix: "gcp",
      fetchedAt: Date.parse("2027-01-02T10:00:00Z"),
      groups: [{ geohash5: "gcpvj", healthy: 4, watch: 0, treat: 0, critical: 0 }],
    });
  });
});

describe("the values that 1.1.0 stored", () => {
  test("keep the chosen town", async () => {
    const cache = await createCache(VALUES_1_1_0);

    expect(await cache.getArea()).toEqual(BERN);
  });

  test("keep the recent areas", async () => {
    const cache = await createCache(VALUES_1_1_0);

    expect(await cache.listRecentAreas()).toEqual([BERN, { source: "typed", geohash: "u4pru" }]);
  });

  test("keep a response with its weeks", async () => {
    const cache = await createCache(VALUES_1_1_0);

    expect(await cache.findSnapshot("u0m71")).toEqual({
      geohashPrefix: "u0m7",
      fetchedAt: Date.parse("2027-01-10T09:00:00Z"),
      groups: [createGroup("u0m71", [{ treat: 3, critical: 1 }, { healthy: 5 }], 2)],
    });
  });
});
