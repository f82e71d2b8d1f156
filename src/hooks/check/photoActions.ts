import { updateLeaf } from "@/domain/checkDraft";
import type { LeafIndex } from "@/domain/checkResult";
import type { AppServices } from "@/services/appServices";
import { raceWithTimeout } from "@/services/timeout";

import { updateDraft, type Capture, type CheckStore } from "./checkStore";

export interface PhotoActions {
  /** Shows the temporary file at `uri` at once, and stores it in the background. */
  addPhoto: (leafIndex: LeafIndex, uri: string) => void;
  skipPhoto: (leafIndex: LeafIndex) => void;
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

  function setCapture(leafIndex: LeafIndex, capture: Capture | null): void {
    store.setState(({ captures }) => ({ captures: { ...captures, [leafIndex]: capture } }));
  }

  function replacePhoto(leafIndex: LeafIndex, photoPath: string | null): void {
    const previousPath = store.getState().draft.leaves[leafIndex].photoPath;
    updateDraft(store, (draft) => updateLeaf(draft, leafIndex, { photoPath }));
    setCapture(leafIndex, null);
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
    const capture: Capture = { type: "compressing", uri };
    setCapture(leafIndex, capture);
    const path = `${services.createId()}.jpg`;
    const [result] = await Promise.allSettled([writePhoto(uri, path)]);

    const { captures, isClosed } = store.getState();
    const isCurrent = !isClosed && captures[leafIndex] === capture;
    if (isCurrent && result.status === "fulfilled") replacePhoto(leafIndex, path);
    else trackJob(photoFiles.deleteFiles([path]));

    if (isCurrent && result.status === "rejected") {
      const failure = photoFiles.isStorageFull() ? "storageFull" : "writeFailed";
      setCapture(leafIndex, { type: "failed", failure });
    }
    await photoFiles.deleteTemporaryFile(uri);
  }

  return {
    addPhoto: (leafIndex, uri) => {
      trackJob(storeCapture(leafIndex, uri));
      store.setState(({ draft }) => ({
        draft: updateLeaf({ ...draft, usesCamera: true }, leafIndex),
        isRetaking: false,
      }));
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
