import { minutesInDay } from "date-fns/constants";
import { array, boolean, number, string, type Schema } from "yup";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type Mutate, type StoreApi } from "zustand/vanilla";

import { GARDEN_SORT_ORDERS, type GardenSortOrder } from "@/domain/garden";
import type { Timestamp } from "@/domain/records";

import type { PlatformServices } from "./platform/platformServices";

export interface Settings {
  /** Changed through `privacy.setShareSignals`, which has side effects. */
  shareSignals: boolean;
  /** Changed through `privacy.setBackUpLocations`, which has side effects. */
  backUpLocations: boolean;
  appearance: "system" | "light" | "dark";
  gardenSortOrder: GardenSortOrder;
  hasAskedForLocation: boolean;
  hasOfferedSharing: boolean;
  /** Also set when the user has shown, copied or entered the code. */
  hasOfferedRecoveryCode: boolean;
  hasOfferedReminders: boolean;
  areRemindersOn: boolean;
  reminderMinuteOfDay: number;
  /** The time of the last reminder sent, then those of the pending ones. */
  reminderTimes: Timestamp[];
  lastSyncAt: Timestamp | null;
  /** When a backup file was last made. Whether the user kept it is unknown. */
  lastBackupAt: Timestamp | null;
}

/** Its `setState` returns the promise of the write to storage: use `saveSettings`. */
export type SettingsStore = Mutate<StoreApi<Settings>, [["zustand/persist", unknown]]>;

export const DEFAULT_SETTINGS: Settings = {
  shareSignals: false,
  backUpLocations: false,
  appearance: "system",
  gardenSortOrder: "priority",
  hasAskedForLocation: false,
  hasOfferedSharing: false,
  hasOfferedRecoveryCode: false,
  hasOfferedReminders: false,
  areRemindersOn: false,
  reminderMinuteOfDay: 9 * 60,
  reminderTimes: [],
  lastSyncAt: null,
  lastBackupAt: null,
};

const SETTING_SCHEMAS: { [Key in keyof Settings]: Schema<Settings[Key]> } = {
  shareSignals: boolean().required(),
  backUpLocations: boolean().required(),
  appearance: string().oneOf(["system", "light", "dark"]).required(),
  gardenSortOrder: string().oneOf(GARDEN_SORT_ORDERS).required(),
  hasAskedForLocation: boolean().required(),
  hasOfferedSharing: boolean().required(),
  hasOfferedRecoveryCode: boolean().required(),
  hasOfferedReminders: boolean().required(),
  areRemindersOn: boolean().required(),
  reminderMinuteOfDay: number().integer().min(0).lessThan(minutesInDay).required(),
  reminderTimes: array(number().required()).required(),
  lastSyncAt: number().nullable().defined(),
  lastBackupAt: number().nullable().defined(),
};

/** A setting that is missing or invalid takes its default, and the others are kept. */
function parseSettings(storedSettings: unknown): Settings {
  const storedValues = new Map<string, unknown>(Object.entries(storedSettings ?? {}));
  const validEntries = Object.entries(SETTING_SCHEMAS)
    .filter(([key, schema]) => schema.isValidSync(storedValues.get(key), { strict: true }))
    .map(([key]) => [key, storedValues.get(key)] as const);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) };
}

/** An unreadable stored value yields `DEFAULT_SETTINGS`, in which nothing is shared. */
export async function loadSettings({
  keyValueStore,
  reportError,
}: Pick<PlatformServices, "keyValueStore" | "reportError">): Promise<SettingsStore> {
  const store = createStore<Settings>()(
    persist(() => DEFAULT_SETTINGS, {
      name: "settings",
      storage: createJSONStorage(() => keyValueStore),
      skipHydration: true,
      merge: parseSettings,
      onRehydrateStorage: () => (_settings, error) => {
        if (error !== undefined) reportError("loadSettings", error);
      },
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
  const previousEntries = Object.entries(store.getState()).filter(([key]) => key in changes);
  try {
    await store.setState(changes);
  } catch (error) {
    await store.setState(Object.fromEntries(previousEntries));
    throw error;
  }
}
