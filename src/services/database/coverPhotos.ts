import { and, isNotNull, type SQL } from "drizzle-orm";

import type { Session } from "./database";
import type { RepositoryContext } from "./repositoryContext";
import { plants } from "./schema";

export async function selectCoverPhotoPaths(session: Session, condition?: SQL): Promise<string[]> {
  const rows = await session.select({ path: plants.coverPhotoPath }).from(plants).where(condition);
  return rows.flatMap(({ path }) => path ?? []);
}

/** Returns the paths of the files to delete once the transaction has committed. */
export async function clearDeletedPlantCovers(session: Session): Promise<string[]> {
  const condition = and(isNotNull(plants.deletedAt), isNotNull(plants.coverPhotoPath));
  const paths = await selectCoverPhotoPaths(session, condition);
  if (paths.length > 0) await session.update(plants).set({ coverPhotoPath: null }).where(condition);
  return paths;
}

/**
 * Copies the file at `uri` `count` times into the photo directory, so that no two plants share a
 * file, and passes the paths to `write`. Deletes the copies if a copy or `write` fails.
 */
export async function writeWithCoverPhotos<Result>(
  { photoFiles, createId }: RepositoryContext,
  { uri, count }: { uri: string | null; count: number },
  write: (paths: string[]) => Promise<Result>,
): Promise<Result> {
  if (uri === null) return write([]);
  const paths = Array.from({ length: count }, () => `${createId()}.jpg`);
  try {
    for (const path of paths) await photoFiles.copyFile(uri, path);
    return await write(paths);
  } catch (error) {
    await photoFiles.deleteFiles(paths);
    throw error;
  }
}
