import { eq, type SQL } from "drizzle-orm";

import type { LeafPhoto } from "@/domain/records";

import type { Session } from "./database";
import type { RepositoryContext } from "./repositoryContext";
import { leafPhotos } from "./schema";

export interface LeafPhotoRepository {
  /** The files of every saved check. Drafts' files are not included. */
  listAllPaths: () => Promise<string[]>;
  /** Returns false if no saved check has a photo at `previousPath`. */
  replacePath: (previousPath: string, path: string) => Promise<boolean>;
}

export function selectLeafPhotos(session: Session, condition?: SQL): Promise<LeafPhoto[]> {
  return session
    .select({ checkId: leafPhotos.checkId, leafIndex: leafPhotos.leafIndex, path: leafPhotos.path })
    .from(leafPhotos)
    .where(condition)
    .orderBy(leafPhotos.checkId, leafPhotos.leafIndex);
}

export function createLeafPhotoRepository({ database }: RepositoryContext): LeafPhotoRepository {
  return {
    listAllPaths: async () => {
      const photos = await database.read(selectLeafPhotos);
      return photos.map((photo) => photo.path);
    },

    replacePath: (previousPath, path) =>
      database.write(async (session) => {
        const rows = await session
          .update(leafPhotos)
          .set({ path })
          .where(eq(leafPhotos.path, previousPath))
          .returning({ path: leafPhotos.path });
        return rows.length > 0;
      }),
  };
}
