import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { GardenSortOrder } from "@/domain/garden";
import type { Timestamp } from "@/domain/records";

import type { KeyValueStore } from "./platform/keyValueStore";

export interface Settings {
  /** Changed through `privacy.setShareSignals`, which has side effects. */
  shareSignals: boolean;
  /** Changed through `privacy.setBackUpLocations`, which has side effects. */
  backUpLocations: boolean;
  appearance: "system" | "light" | "dark";
  gardenSortOrder: GardenSortOrder;
  hasAskedForLocation: boolean;
  lastSyncAt: Timestamp | null;
}

export type SettingsStore = StoreApi<Settings>;

export const DEFAULT_SETTINGS: Settings = {
  shareSignals: false,
  backUpLocations: false,
  appearance: "system",
  gardenSortOrder: "priority",
  hasAskedForLocation: false,
  lastSyncAt: null,
};

/** The `keyValueStore` keys that hold cached data. Erasing all data removes each of them. */
export const CACHE_KEYS = { regionCache: "regionCache", signalsArea: "signalsArea" } as const;

/** An unreadable stored value yields `DEFAULT_SETTINGS`, in which nothing is shared. */
export async function loadSettings(keyValueStore: KeyValueStore): Promise<SettingsStore> {
  const store = createStore<Settings>()(
    persist(() => DEFAULT_SETTINGS, {
      name: "settings",
      storage: createJSONStorage(() => keyValueStore),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
