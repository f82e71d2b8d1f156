import { createApi, type Api } from "./api/api";
import { createAuthenticator } from "./api/authenticator";
import { systemClock, type Clock } from "./clock";
import { createCareNoteRepository, type CareNoteRepository } from "./database/careNoteRepository";
import { createCheckRepository, type CheckRepository } from "./database/checkRepository";
import { openDatabase, type Database } from "./database/database";
import { createDraftRepository, type DraftRepository } from "./database/draftRepository";
import { createJournalRepository, type JournalRepository } from "./database/journalRepository";
import {
  createLeafPhotoRepository,
  type LeafPhotoRepository,
} from "./database/leafPhotoRepository";
import { createPlantRepository, type PlantRepository } from "./database/plantRepository";
import { createRoundRepository, type RoundRepository } from "./database/roundRepository";
import type { PlatformServices } from "./platform/platformServices";
import { createRegionCache, type RegionCache } from "./regionCache";
import { createReminderScheduler, type ReminderScheduler } from "./reminders/reminderScheduler";
import { loadSettings, type SettingsStore } from "./settings";
import { createErase, type Erase } from "./sync/erase";
import { createPrivacy, type Privacy } from "./sync/privacy";
import { createRestore, type Restore } from "./sync/restore";
import { recordMissingCredentials } from "./sync/storedNotices";
import { createSyncEngine, type SyncEngine } from "./sync/syncEngine";
import { createSyncNotices, type SyncNotices } from "./sync/syncNotices";
import { createTownLookup, type TownLookup } from "./towns/townLookup";

export interface AppServices extends PlatformServices {
  clock: Clock;
  database: Database;
  plants: PlantRepository;
  checks: CheckRepository;
  leafPhotos: LeafPhotoRepository;
  careNotes: CareNoteRepository;
  journal: JournalRepository;
  drafts: DraftRepository;
  rounds: RoundRepository;
  reminders: ReminderScheduler;
  regionCache: RegionCache;
  towns: TownLookup;
  settings: SettingsStore;
  privacy: Privacy;
  api: Api;
  sync: SyncEngine;
  syncNotices: SyncNotices;
  restore: Restore;
  erase: Erase;
  close: () => Promise<void>;
}

/** Rejects if the database cannot be opened or migrated. It can then be called again. */
export async function createAppServices(
  platform: PlatformServices,
  clock = systemClock,
): Promise<AppServices> {
  const settings = await loadSettings(platform);
  const database = await openDatabase(await platform.openConnection());
  const authenticator = createAuthenticator({
    ...platform,
    clock,
    onMissingCredentials: () => database.write(recordMissingCredentials),
  });
  const context = { ...platform, database, clock, settings, authenticator };
  const regionCache = createRegionCache(platform.keyValueStore);
  const sync = createSyncEngine(context);
  return {
    ...platform,
    clock,
    database,
    plants: createPlantRepository(context),
    checks: createCheckRepository(context),
    leafPhotos: createLeafPhotoRepository(context),
    careNotes: createCareNoteRepository(context),
    journal: createJournalRepository(context),
    drafts: createDraftRepository(context),
    rounds: createRoundRepository(context),
    reminders: createReminderScheduler(context),
    regionCache,
    towns: createTownLookup(platform.openTownConnection),
    settings,
    privacy: createPrivacy(context, sync),
    api: createApi(context),
    sync,
    syncNotices: createSyncNotices(context, sync),
    restore: createRestore(context, sync),
    erase: createErase({ ...context, regionCache }, sync),
    close: async () => {
      await sync.close();
      await database.close();
    },
  };
}
