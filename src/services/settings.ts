import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type Mutate, type StoreApi } from "zustand/vanilla";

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

/** Its `setState` returns the promise of the write to storage. */
export type SettingsStore = Mutate<StoreApi<Settings>, [["zustand/persist", unknown]]>;

export const DEFAULT_SETTINGS: Settings = {
  shareSignals: false,
  backUpLocations: false,
  appearance: "system",
  gardenSortOrder: "priority",
  hasAskedForLocation: false,
  lastSyncAt: null,
};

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

/** If the write fails, reverts `changes` and rejects, since the next launch would not have them. */
export async function saveSettings(
  store: SettingsStore,
  changes: Partial<Settings>,
): Promise<void> {
  const previousSettings = store.getState();
  try {
    await store.setState(changes);
  } catch (error) {
    await store.setState(previousSettings);
    throw error;
  }
}
