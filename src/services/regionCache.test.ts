import { createFakePlatform } from "@test/fakes/fakePlatform";
import storedValues from "@test/fixtures/signals-1.0.0.json";

import { createRegionCache } from "./regionCache";

function createCache() {
  const { keyValueStore } = createFakePlatform();
  return { keyValueStore, cache: createRegionCache(keyValueStore) };
}

function createSnapshot(geohashPrefix: string, fetchedAt = 1000) {
  const group = { geohash5: `${geohashPrefix}u`, healthy: 5, watch: 2, treat: 0, critical: 1 };
  return { geohashPrefix, fetchedAt, groups: [group] };
}

test("a snapshot replaces the previous one of its prefix", async () => {
  const { cache } = createCache();
  await cache.saveSnapshot(createSnapshot("u4pr", 1000));
  await cache.saveSnapshot(createSnapshot("u4pr", 2000));

  expect(await cache.getSnapshot("u4pr")).toEqual(createSnapshot("u4pr", 2000));
});

test("a snapshot is not returned for another prefix", async () => {
  const { cache } = createCache();
  await cache.saveSnapshot(createSnapshot("u4pr"));

  expect(await cache.getSnapshot("u4pq")).toBeNull();
  expect(await cache.getSnapshot("u4p")).toBeNull();
});

test("the five most recently saved prefixes are kept, also of concurrent saves", async () => {
  const { cache } = createCache();
  const prefixes = ["u4p0", "u4p1", "u4p2", "u4p3", "u4p4", "u4p5"];
  await Promise.all(prefixes.map((prefix) => cache.saveSnapshot(createSnapshot(prefix))));

  const snapshots = await Promise.all(prefixes.map(cache.getSnapshot));

  expect(snapshots.map(Boolean)).toEqual([false, true, true, true, true, true]);
});

test("clearing also removes a snapshot that is being saved", async () => {
  const { cache } = createCache();

  await Promise.all([cache.saveSnapshot(createSnapshot("u4pr")), cache.clear()]);

  expect(await cache.getSnapshot("u4pr")).toBeNull();
});

test("results that were requested before clearing are not saved", async () => {
  const { cache } = createCache();
  const generation = cache.getGeneration();
  await cache.clear();

  await cache.saveSnapshot(createSnapshot("u4pr"), generation);
  await cache.saveArea({ source: "device", geohash: "u4pru" }, generation);

  expect(await cache.getSnapshot("u4pr")).toBeNull();
  expect(await cache.getArea()).toBeNull();
});

test("a result that is requested after clearing is saved", async () => {
  const { cache } = createCache();
  await cache.clear();

  await cache.saveSnapshot(createSnapshot("u4pr"), cache.getGeneration());

  expect(await cache.getSnapshot("u4pr")).toEqual(createSnapshot("u4pr"));
});

test.each(['[{"geohash', "null", "{}", '[{"geohashPrefix":"u4pr","fetchedAt":1,"groups":[7]}]'])(
  "the damaged value %s counts as missing",
  async (json) => {
    const { cache, keyValueStore } = createCache();
    await keyValueStore.setItem("regionCache", json);
    await keyValueStore.setItem("signalsArea", json);

    expect(await cache.getSnapshot("u4pr")).toBeNull();
    expect(await cache.getArea()).toBeNull();
  },
);

describe("the values that 1.0.0 stored", () => {
  async function openStoredCache() {
    const { cache, keyValueStore } = createCache();
    for (const [key, json] of Object.entries(storedValues)) await keyValueStore.setItem(key, json);
    return cache;
  }

  test("keep the chosen area", async () => {
    const cache = await openStoredCache();

    expect(await cache.getArea()).toEqual({ source: "typed", geohash: "u4pru" });
  });

  test("keep each response with its time", async () => {
    const cache = await openStoredCache();

    expect(await cache.getSnapshot("gcp")).toEqual({
      geohashPrefix: "gcp",
      fetchedAt: Date.parse("2027-01-02T10:00:00Z"),
      groups: [{ geohash5: "gcpvj", healthy: 4, watch: 0, treat: 0, critical: 0 }],
    });
  });
});
