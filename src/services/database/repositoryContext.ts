import type { Clock } from "@/services/clock";
import type { ReportError } from "@/services/platform/errorLog";
import type { PhotoFiles } from "@/services/platform/photoFiles";
import type { SettingsStore } from "@/services/settings";

import type { Database } from "./database";

export interface RepositoryContext {
  database: Database;
  clock: Clock;
  createId: () => string;
  reportError: ReportError;
  digestText: (text: string) => Promise<string>;
  photoFiles: PhotoFiles;
  settings: SettingsStore;
}
