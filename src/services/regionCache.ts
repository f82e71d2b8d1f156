import { Mutex } from "async-mutex";
import type { Schema } from "yup";

import type { Area } from "@/domain/cells";
import { isCellCovered, type RegionSnapshot } from "@/domain/regionSnapshot";

import type { KeyValueStore } from "./platform/keyValueStore";
import { areaListSchema, areaSchema, snapshotListSchema } from "./regionCacheSchemas";

export interface RegionCache {
  getArea: () => Promise<Area | null>;
  /** An area that the user chose also becomes the first of the recent ones. */
  saveArea: (area: Area, generation?: number) => Promise<void>;
  listRecentAreas: () => Promise<Area[]>;
  /** Returns the most recently saved response whose query included `cell`. */
  findSnapshot: (cell: string) => Promise<RegionSnapshot | null>;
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
const RECENT_AREAS_KEY = "recentSignalsAreas";
const MAX_RECENT_AREA_COUNT = 5;

export function createRegionCache(keyValueStore: KeyValueStore): RegionCache {
  const writeMutex = new Mutex();
  let currentGeneration = 0;

  /** A damaged value counts as missing, and the next save replaces it. */
  async function readValue<Value>(key: string, schema: Schema<Value>): Promise<Value | null> {
    const json = await keyValueStore.getItem(key);
    return schema.isValidSync(json) ? schema.cast(json) : null;
  }

  async function listSnapshots(): Promise<RegionSnapshot[]> {
    return (await readValue(SNAPSHOTS_KEY, snapshotListSchema)) ?? [];
  }

  async function listRecentAreas(): Promise<Area[]> {
    return (await readValue(RECENT_AREAS_KEY, areaListSchema)) ?? [];
  }

  async function addRecentArea(area: Area): Promise<void> {
    const otherAreas = (await listRecentAreas()).filter(({ geohash }) => geohash !== area.geohash);
    const areas = [area, ...otherAreas].slice(0, MAX_RECENT_AREA_COUNT);
    await keyValueStore.setItem(RECENT_AREAS_KEY, JSON.stringify(areas));
  }

  function runWrite(generation: number, writeValue: () => Promise<void>): Promise<void> {
    return writeMutex.runExclusive(async () => {
      if (generation === currentGeneration) await writeValue();
    });
  }

  return {
    getArea: () => readValue(AREA_KEY, areaSchema),

    saveArea: (area, generation = currentGeneration) =>
      runWrite(generation, async () => {
        await keyValueStore.setItem(AREA_KEY, JSON.stringify(area));
        if (area.source === "typed") await addRecentArea(area);
      }),

    listRecentAreas,

    findSnapshot: async (cell) =>
      (await listSnapshots()).find(({ geohashPrefix }) => isCellCovered(geohashPrefix, cell)) ??
      null,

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
        await keyValueStore.removeItem(RECENT_AREAS_KEY);
        await keyValueStore.removeItem(SNAPSHOTS_KEY);
        currentGeneration += 1;
      }),
  };
}
