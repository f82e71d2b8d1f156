import { sql } from "drizzle-orm";

import type { EraseOutcome } from "@/domain/syncSummary";
import { createEndpoints } from "@/services/api/endpoints";
import * as schema from "@/services/database/schema";
import { DEFAULT_SETTINGS } from "@/services/settings";

import { getFailureOutcome } from "./failureOutcome";
import type { SyncContext } from "./syncContext";

async function eraseDatabase({ database }: SyncContext): Promise<void> {
  await database.write(async (session) => {
    await session.run(sql`PRAGMA defer_foreign_keys = ON`);
    for (const table of Object.values(schema)) await session.delete(table);
  });
  // Deleted rows would otherwise stay readable in free pages and in the write-ahead log.
  await database.read(async (session) => {
    await session.run(sql`VACUUM`);
    await session.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
  });
}

/** Deletes the server's copy first. If that fails, nothing on the phone changes. */
export async function eraseAllData(context: SyncContext): Promise<EraseOutcome> {
  const { authenticator, photoFiles, transport } = context;
  if (!context.isOnline.getValue()) return { type: "offline" };
  try {
    await authenticator.authorize(({ accessToken }) =>
      createEndpoints(transport, { accessToken }).deleteDevice(),
    );
  } catch (error) {
    return getFailureOutcome(error);
  }

  await eraseDatabase(context);
  await authenticator.replaceCredentials({ deviceId: context.createId(), token: null });
  await photoFiles.deleteFiles(await photoFiles.listPaths());
  await Promise.all((await photoFiles.listTemporaryUris()).map(photoFiles.deleteTemporaryFile));
  await context.fileSharing.deleteFiles();
  await context.settings.setState(DEFAULT_SETTINGS);
  await context.regionCache.clear();
  context.state.setState({ lastRunFailure: null, hasEnabledLocationBackup: false });
  context.notifyChange();
  return { type: "erased" };
}
