import type { StoreApi } from "zustand/vanilla";

import type { FailureCause, SyncProgress } from "@/domain/syncSummary";
import type { Authenticator } from "@/services/api/authenticator";
import type { Transport } from "@/services/api/transport";
import type { RepositoryContext } from "@/services/database/repositoryContext";
import type { PlatformServices } from "@/services/platform/platformServices";
import type { RegionCache } from "@/services/regionCache";

export interface SyncState {
  isRunning: boolean;
  /** Set during a transfer of more than one request's worth of records. */
  progress: SyncProgress | null;
  /** Why the latest run was incomplete. "storage" is an error of the phone's own storage. */
  lastRunFailure: FailureCause | "storage" | null;
  /** Set when a restore, also one resumed in the background, turns `backUpLocations` on. */
  hasEnabledLocationBackup: boolean;
}

export interface SyncDependencies
  extends RepositoryContext, Pick<PlatformServices, "fileSharing" | "isOnline" | "isInForeground"> {
  authenticator: Authenticator;
  regionCache: RegionCache;
  transport: Transport;
}

export interface SyncContext extends SyncDependencies {
  state: StoreApi<SyncState>;
  notifyChange: () => void;
}
