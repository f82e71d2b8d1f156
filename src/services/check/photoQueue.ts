import { listDraftPhotoPaths } from "@/domain/checkDraft";
import type { LeafIndex } from "@/domain/checkResult";
import { isCapturePath, toCapturePath } from "@/domain/draftPhotos";

import type { CheckStore } from "./checkStore";
import {
  compressCapture,
  deletePhotoFiles,
  replaceSavedCapture,
  reportStorageFailure,
  storeTemporaryFile,
} from "./photoStorage";
import type { AppServices } from "../appServices";

export interface PhotoQueue {
  /**
   * Moves the camera's file at `uri` into the photo directory, where it survives a kill and can be
   * saved with the check, then compresses it in the background. Never rejects.
   */
  addCapture: (leafIndex: LeafIndex, uri: string) => Promise<void>;
  /** Starts the compression of each capture in the draft that has none running. */
  compressCaptures: () => void;
  /** Resolves once the running compressions have ended. */
  waitForPhotos: () => Promise<void>;
}

export function createPhotoQueue(services: AppServices, store: CheckStore): PhotoQueue {
  const jobsByCapturePath = new Map<string, Promise<void>>();

  const listPaths = (): string[] => listDraftPhotoPaths(store.getState().draft);

  /** A save decides whether a result belongs to the draft or to the check, so results await it. */
  function waitForSave(): Promise<void> {
    return new Promise((resolve) => {
      if (store.getState().status !== "saving") return resolve();
      const unsubscribe = store.subscribe(({ status }) => {
        if (status === "saving") return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** After a failure, a saved check keeps its capture, and `recoverPhotos` tries again. */
  async function runCompression(capturePath: string): Promise<void> {
    try {
      const path = await compressCapture(services, capturePath).finally(waitForSave);
      if (store.getState().status === "saved") {
        return await replaceSavedCapture(services, capturePath, path);
      }
      await store.dispatch({ type: "compressionEnded", capturePath, path });
      if (!listPaths().includes(path)) await deletePhotoFiles(services, [path]);
    } catch (error) {
      // A retake or a discard deletes the capture, which can fail its compression.
      if (!listPaths().includes(capturePath) || store.getState().status === "discarded") return;
      const failure = reportStorageFailure(services, "compressCapture", error);
      await store.dispatch({ type: "compressionFailed", capturePath, failure });
    }
  }

  function compressCaptures(): void {
    for (const capturePath of listPaths().filter(isCapturePath)) {
      if (jobsByCapturePath.has(capturePath)) continue;
      const job = runCompression(capturePath).finally(() => jobsByCapturePath.delete(capturePath));
      jobsByCapturePath.set(capturePath, job);
    }
  }

  async function addCapture(leafIndex: LeafIndex, uri: string): Promise<void> {
    const path = toCapturePath(`${services.createId()}.jpg`);
    try {
      await storeTemporaryFile(services, uri, path);
    } catch (error) {
      const failure = reportStorageFailure(services, "storeCapture", error);
      return store.dispatch({ type: "captureFailed", leafIndex, failure });
    }
    await store.dispatch({ type: "captureStored", leafIndex, path });
    if (listPaths().includes(path)) compressCaptures();
    else await deletePhotoFiles(services, [path]);
  }

  return {
    addCapture,
    compressCaptures,
    waitForPhotos: async () => void (await Promise.all(jobsByCapturePath.values())),
  };
}
