import { Mutex } from "async-mutex";
import { array, mixed, number, object, string, type Schema } from "yup";

import type { Area } from "@/domain/cells";
import type { RegionSnapshot } from "@/domain/regions";

import { isRegionList } from "./api/responseGuards";
import type { KeyValueStore } from "./platform/keyValueStore";
import { CACHE_KEYS } from "./settings";

/** It keeps nothing in memory, so removing its `CACHE_KEYS` erases it. */
export interface RegionCache {
  getArea: () => Promise<Area | null>;
  saveArea: (area: Area) => Promise<void>;
  getSnapshot: (geohashPrefix: string) => Promise<RegionSnapshot | null>;
  /** Keeps the `MAX_SNAPSHOT_COUNT` most recently saved prefixes. */
  saveSnapshot: (snapshot: RegionSnapshot) => Promise<void>;
}

const MAX_SNAPSHOT_COUNT = 5;

const areaSchema: Schema<Area> = object({
  source: string<Area["source"]>().oneOf(["device", "typed"]).required(),
  geohash: string().required(),
})
  .json()
  .required();

const snapshotsSchema: Schema<RegionSnapshot[]> = array(
  object({
    geohashPrefix: string().required(),
    fetchedAt: number().required(),
    groups: mixed(isRegionList).required(),
  }),
)
  .json()
  .required();

export function createRegionCache(keyValueStore: KeyValueStore): RegionCache {
  const writeMutex = new Mutex();

  /** A damaged value counts as missing, and the next save replaces it. */
  async function readValue<Value>(key: string, schema: Schema<Value>): Promise<Value | null> {
    const json = await keyValueStore.getItem(key);
    return schema.isValidSync(json) ? schema.cast(json) : null;
  }

  async function listSnapshots(): Promise<RegionSnapshot[]> {
    return (await readValue(CACHE_KEYS.regionCache, snapshotsSchema)) ?? [];
  }

  return {
    getArea: () => readValue(CACHE_KEYS.signalsArea, areaSchema),

    saveArea: (area) => keyValueStore.setItem(CACHE_KEYS.signalsArea, JSON.stringify(area)),

    getSnapshot: async (geohashPrefix) =>
      (await listSnapshots()).find((snapshot) => snapshot.geohashPrefix === geohashPrefix) ?? null,

    saveSnapshot: (snapshot) =>
      writeMutex.runExclusive(async () => {
        const otherSnapshots = (await listSnapshots()).filter(
          ({ geohashPrefix }) => geohashPrefix !== snapshot.geohashPrefix,
        );
        const snapshots = [snapshot, ...otherSnapshots].slice(0, MAX_SNAPSHOT_COUNT);
        await keyValueStore.setItem(CACHE_KEYS.regionCache, JSON.stringify(snapshots));
      }),
  };
}
