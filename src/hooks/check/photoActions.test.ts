import { Severity } from "@/domain/severity";
import type { AppServices } from "@/services/appServices";
import { deleteOrphanedPhotos } from "@/services/orphanedPhotos";
import { startCheckFlow } from "@test/checkFlow";
import { createDeferred } from "@test/deferred";

import { createCheckFlow } from "./checkFlow";
import { selectPhotoFailure } from "./checkStore";

/** Holds the next compression until the returned function is called. */
function delayCompression(services: AppServices) {
  const { compressPhoto } = services;
  const { promise, resolve } = createDeferred<void>();
  services.compressPhoto = (uri) => {
    services.compressPhoto = compressPhoto;
    return promise.then(() => compressPhoto(uri));
  };
  return resolve;
}

async function readPhoto({ photoFiles }: AppServices, path: string) {
  return atob((await photoFiles.readBase64(path)) ?? "");
}

/** The content of every stored file, then the URI of every temporary one. */
async function listFiles(services: AppServices) {
  const paths = await services.photoFiles.listPaths();
  const contents = await Promise.all(paths.map((path) => readPhoto(services, path)));
  return [...contents, ...(await services.photoFiles.listTemporaryUris())];
}

afterEach(() => jest.useRealTimers());

test("each photo stays with its leaf when compressions end out of order", async () => {
  const { services, flow, capturePhoto, rateAndSave } = await startCheckFlow();
  const finishFirst = delayCompression(services);
  capturePhoto(1, "lower");
  flow.completeLeaf(1);
  capturePhoto(2, "middle");
  flow.completeLeaf(2);
  await new Promise(setImmediate);

  finishFirst();
  await flow.waitForPhotos();

  const photos = (await rateAndSave())?.photos ?? [];
  expect(
    await Promise.all(
      photos.map(async ({ leafIndex, path }) => [leafIndex, await readPhoto(services, path)]),
    ),
  ).toEqual([
    [1, "lower.compressed"],
    [2, "middle.compressed"],
  ]);
});

test("a retake leaves only the new file", async () => {
  const { services, flow, capturePhoto } = await startCheckFlow();
  capturePhoto(1, "first");
  await flow.waitForPhotos();

  capturePhoto(1, "second");
  await flow.waitForPhotos();

  expect(await listFiles(services)).toEqual(["second.compressed"]);
});

test("a retake replaces a photo whose compression ends later", async () => {
  const { services, flow, capturePhoto } = await startCheckFlow();
  setImmediate(delayCompression(services));

  capturePhoto(1, "first");
  capturePhoto(1, "second");
  await flow.waitForPhotos();

  expect(await listFiles(services)).toEqual(["second.compressed"]);
});

test("skipping a leaf's photo deletes the earlier one, and the draft that held only it", async () => {
  const { services, flow, capturePhoto } = await startCheckFlow();
  capturePhoto(1, "first");
  await flow.waitForPhotos();

  flow.skipPhoto(1);
  await flow.waitForPhotos();

  expect(await listFiles(services)).toEqual([]);
  expect(await services.drafts.listDrafts()).toEqual([]);
});

test("discarding during a compression leaves no file and no draft", async () => {
  const { services, flow, capturePhoto } = await startCheckFlow();
  capturePhoto(1, "stored");
  await flow.waitForPhotos();
  const finishCompression = delayCompression(services);
  capturePhoto(2, "compressing");

  await flow.discardCheck();
  finishCompression();
  await flow.waitForPhotos();

  expect(await listFiles(services)).toEqual([]);
  expect(await services.drafts.listDrafts()).toEqual([]);
});

test("deleting the plant deletes its draft and the draft's photos", async () => {
  const { services, plantId, flow, capturePhoto } = await startCheckFlow();
  capturePhoto(1, "first");
  await flow.waitForPhotos();

  await services.plants.deletePlant(plantId);
  flow.setSeverity(1, Severity.Treat);

  expect(await services.drafts.listDrafts()).toEqual([]);
  expect(await listFiles(services)).toEqual([]);
});

test.each([
  [true, "storageFull"],
  [false, "writeFailed"],
])("a failed write with isStorageFull %s is reported as %s", async (isFull, expected) => {
  const { services, flow, capturePhoto } = await startCheckFlow();
  services.photoFiles.saveFile = () => Promise.reject(new Error("No space left on device"));
  services.photoFiles.isStorageFull = () => isFull;

  capturePhoto(1, "first");
  await flow.waitForPhotos();

  expect(selectPhotoFailure(flow.store.getState())).toBe(expected);
  expect(await listFiles(services)).toEqual([]);
});

test("a compression that never ends is reported as a failure", async () => {
  const { services, flow, capturePhoto } = await startCheckFlow();
  jest.useFakeTimers();
  delayCompression(services);
  capturePhoto(1, "first");

  await jest.advanceTimersByTimeAsync(15_000);

  expect(selectPhotoFailure(flow.store.getState())).toBe("writeFailed");
});

describe("when the check is saved during a retake's compression", () => {
  async function saveDuringCompression() {
    const { services, flow, capturePhoto, rateAndSave } = await startCheckFlow();
    capturePhoto(1, "first");
    await flow.waitForPhotos();
    const finishCompression = delayCompression(services);
    capturePhoto(1, "second");
    await rateAndSave();
    return { services, flow, finishCompression };
  }

  test("the new photo replaces the old one in the saved check", async () => {
    const { services, flow, finishCompression } = await saveDuringCompression();

    finishCompression();
    await flow.attachPendingPhotos();

    const paths = await services.leafPhotos.listAllPaths();
    expect(await Promise.all(paths.map((path) => readPhoto(services, path)))).toEqual([
      "second.compressed",
    ]);
  });

  test("deleting the check before the compression ends leaves no file", async () => {
    const { services, flow, finishCompression } = await saveDuringCompression();
    await services.checks.deleteCheck("check");

    finishCompression();
    await flow.attachPendingPhotos();

    expect(await listFiles(services)).toEqual([]);
  });
});

describe("after the app is killed during a compression", () => {
  async function relaunchWithCapture() {
    const { services, plantId, capturePhoto } = await startCheckFlow();
    jest.useFakeTimers();
    delayCompression(services);
    capturePhoto(1, "file:///cache/Camera/1.jpg");
    await deleteOrphanedPhotos(services);
    const draft = await services.drafts.getDraft(plantId);
    if (draft === null) throw new Error(`No draft is stored for plantId ${plantId}`);
    return { services, flow: createCheckFlow(services, draft) };
  }

  test("the clean-up at launch keeps the capture", async () => {
    const { services } = await relaunchWithCapture();

    expect(await listFiles(services)).toEqual(["file:///cache/Camera/1.jpg"]);
  });

  test("resuming stores the capture", async () => {
    const { services, flow } = await relaunchWithCapture();

    flow.resumeCaptures();
    await flow.waitForPhotos();

    expect(await listFiles(services)).toEqual(["file:///cache/Camera/1.jpg.compressed"]);
  });

  test("discarding deletes the capture", async () => {
    const { services, flow } = await relaunchWithCapture();

    await flow.discardCheck();

    expect(await listFiles(services)).toEqual([]);
  });
});
