import { inArray } from "drizzle-orm";

import type { StoredNoticeType } from "@/domain/syncSummary";
import type { Session } from "@/services/database/database";
import { checkpoints, notices } from "@/services/database/schema";

export async function insertNotice(
  session: Session,
  type: StoredNoticeType,
  plantId?: string,
): Promise<void> {
  await session.insert(notices).values({ type, plantId }).onConflictDoNothing();
}

export async function deleteNotices(session: Session, ...types: StoredNoticeType[]): Promise<void> {
  await session.delete(notices).where(inArray(notices.type, types));
}

/** Credentials are also missing on the first launch, but then nothing has been synced. */
export async function recordMissingCredentials(session: Session): Promise<void> {
  if ((await session.$count(checkpoints)) > 0) await insertNotice(session, "credentialsLost");
}
