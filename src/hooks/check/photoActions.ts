import { updateLeaf, type DraftLeaf } from "@/domain/checkDraft";
import { LEAF_INDEXES, type LeafIndex } from "@/domain/checkResult";
import type { AppServices } from "@/services/appServices";
import { raceWithTimeout } from "@/services/timeout";

import { type CheckStore, type PhotoFailure } from "./checkStore";

export interface PhotoActions {
  /** Shows the temporary file at `uri` at once, and stores it in the background. */
  addPhoto: (leafIndex: LeafIndex, uri: string) => void;
  skipPhoto: (leafIndex: LeafIndex) => void;
  /** Stores the captures whose compression the end of the app interrupted. */
  resumeCaptures: () => void;
  /** Resolves once every capture has been stored or has failed. */
  waitForPhotos: () => Promise<void>;
}

const COMPRESSION_TIMEOUT_MS = 15_000;

// A file whose deletion fails is left to `deleteOrphanedPhotos`, hence `Promise.allSettled`.
export function createPhotoActions(services: AppServices, store: CheckStore): PhotoActions {
  const { photoFiles } = services;
  const jobs = new Set<Promise<unknown>>();

  function trackJob(job: Promise<void>): void {
    const settledJob: Promise<unknown> = Promise.allSettled([job]).then(() =>
      jobs.delete(settledJob),
    );
    jobs.add(settledJob);
  }

  function getLeaf(leafIndex: LeafIndex): DraftLeaf {
    return store.getState().draft.leaves[leafIndex];
  }

  function updateCapture(
    leafIndex: LeafIndex,
    changes: Partial<DraftLeaf>,
    failure: PhotoFailure | null = null,
  ): void {
    store.setState(({ draft, photoFailures }) => ({
      draft: updateLeaf(draft, leafIndex, changes),
      photoFailures: { ...photoFailures, [leafIndex]: failure },
    }));
  }

  function replacePhoto(leafIndex: LeafIndex, photoPath: string | null): void {
    const previousPath = getLeaf(leafIndex).photoPath;
    updateCapture(leafIndex, { photoPath, captureUri: undefined });
    if (previousPath !== null) trackJob(photoFiles.deleteFiles([previousPath]));
  }

  async function writePhoto(sourceUri: string, path: string): Promise<void> {
    const uri = await raceWithTimeout(services.compressPhoto(sourceUri), COMPRESSION_TIMEOUT_MS);
    try {
      await photoFiles.saveFile(uri, path);
    } finally {
      trackJob(photoFiles.deleteTemporaryFile(uri));
    }
  }

  async function storeCapture(leafIndex: LeafIndex, uri: string): Promise<void> {
    const path = `${services.createId()}.jpg`;
    const [result] = await Promise.allSettled([writePhoto(uri, path)]);

    const { isClosed, isSaved } = store.getState();
    const isCurrent = (isSaved || !isClosed) && getLeaf(leafIndex).captureUri === uri;
    if (isCurrent && result.status === "fulfilled") replacePhoto(leafIndex, path);
    else trackJob(photoFiles.deleteFiles([path]));

    if (isCurrent && result.status === "rejected") {
      const failure = photoFiles.isStorageFull() ? "storageFull" : "writeFailed";
      updateCapture(leafIndex, { captureUri: undefined }, failure);
    }
    await photoFiles.deleteTemporaryFile(uri);
  }

  return {
    addPhoto: (leafIndex, uri) => {
      updateCapture(leafIndex, { captureUri: uri });
      store.setState(({ draft }) => ({ draft: { ...draft, usesCamera: true }, isRetaking: false }));
      trackJob(storeCapture(leafIndex, uri));
    },

    resumeCaptures: () => {
      for (const leafIndex of LEAF_INDEXES) {
        const { captureUri } = getLeaf(leafIndex);
        if (captureUri !== undefined) trackJob(storeCapture(leafIndex, captureUri));
      }
    },

    skipPhoto: (leafIndex) => {
      replacePhoto(leafIndex, null);
      store.setState({ isRetaking: false });
    },

    waitForPhotos: async () => {
      while (jobs.size > 0) await Promise.all(jobs);
    },
  };
}
