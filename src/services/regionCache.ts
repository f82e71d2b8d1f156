import { Mutex } from "async-mutex";
import { array, mixed, number, object, string, type Schema } from "yup";

import type { Area } from "@/domain/cells";
import type { RegionSnapshot } from "@/domain/regions";

import { isRegionList } from "./api/responseGuards";
import type { KeyValueStore } from "./platform/keyValueStore";

export interface RegionCache {
  getArea: () => Promise<Area | null>;
  saveArea: (area: Area, generation?: number) => Promise<void>;
  getSnapshot: (geohashPrefix: string) => Promise<RegionSnapshot | null>;
  /** Keeps the `MAX_SNAPSHOT_COUNT` most recently saved prefixes. */
  saveSnapshot: (snapshot: RegionSnapshot, generation?: number) => Promise<void>;
  /**
   * Read it before a request or a fix, and pass it to the save. The save is dropped if `clear` has
   * run since, so a late result cannot bring erased data back.
   */
  getGeneration: () => number;
  clear: () => Promise<void>;
}

const AREA_KEY = "signalsArea";
const SNAPSHOTS_KEY = "regionCache";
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
  let currentGeneration = 0;

  /** A damaged value counts as missing, and the next save replaces it. */
  async function readValue<Value>(key: string, schema: Schema<Value>): Promise<Value | null> {
    const json = await keyValueStore.getItem(key);
    return schema.isValidSync(json) ? schema.cast(json) : null;
  }

  async function listSnapshots(): Promise<RegionSnapshot[]> {
    return (await readValue(SNAPSHOTS_KEY, snapshotsSchema)) ?? [];
  }

  function runWrite(generation: number, writeValue: () => Promise<void>): Promise<void> {
    return writeMutex.runExclusive(async () => {
      if (generation === currentGeneration) await writeValue();
    });
  }

  return {
    getArea: () => readValue(AREA_KEY, areaSchema),

    saveArea: (area, generation = currentGeneration) =>
      runWrite(generation, () => keyValueStore.setItem(AREA_KEY, JSON.stringify(area))),

    getSnapshot: async (geohashPrefix) =>
      (await listSnapshots()).find((snapshot) => snapshot.geohashPrefix === geohashPrefix) ?? null,

    saveSnapshot: (snapshot, generation = currentGeneration) =>
      runWrite(generation, async () => {
        const otherSnapshots = (await listSnapshots()).filter(
          ({ geohashPrefix }) => geohashPrefix !== snapshot.geohashPrefix,
        );
        const snapshots = [snapshot, ...otherSnapshots].slice(0, MAX_SNAPSHOT_COUNT);
        await keyValueStore.setItem(SNAPSHOTS_KEY, JSON.stringify(snapshots));
      }),

    getGeneration: () => currentGeneration,

    clear: () =>
      writeMutex.runExclusive(async () => {
        await keyValueStore.removeItem(AREA_KEY);
        await keyValueStore.removeItem(SNAPSHOTS_KEY);
        currentGeneration += 1;
      }),
  };
}
