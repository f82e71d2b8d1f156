import { startCheckFlow } from "@test/checkFlow";
import { createCheck, createPlant } from "@test/factories";

import { deleteOrphanedPhotos } from "./orphanedPhotos";

test("a file that nothing refers to is deleted, and a saved check's is kept", async () => {
  const { services } = await startCheckFlow();
  await services.photoFiles.saveFile("capture", "orphan.jpg");
  const photos = [{ leafIndex: 1 as const, path: "saved.jpg" }];
  await createCheck(services, await createPlant(services), { photos });

  await deleteOrphanedPhotos(services);

  expect(await services.photoFiles.listPaths()).toEqual(["saved.jpg"]);
});

test("the temporary files of an earlier launch are deleted", async () => {
  const { services } = await startCheckFlow();
  await services.compressPhoto("capture");

  await deleteOrphanedPhotos(services);

  expect(await services.photoFiles.listTemporaryUris()).toEqual([]);
});

test("a draft's photo is kept", async () => {
  const { services, flow, capturePhoto } = await startCheckFlow();
  capturePhoto(1, "capture");
  await flow.waitForPhotos();

  await deleteOrphanedPhotos(services);

  expect(await services.photoFiles.listPaths()).toHaveLength(1);
});

test("the files of a capture that starts during the clean-up are kept", async () => {
  const { services } = await startCheckFlow();

  const cleanup = deleteOrphanedPhotos(services);
  await services.compressPhoto("capture");
  await services.photoFiles.saveFile("other capture", "new.jpg");
  await cleanup;

  expect(await services.photoFiles.listPaths()).toEqual(["new.jpg"]);
  expect(await services.photoFiles.listTemporaryUris()).toEqual(["capture.compressed"]);
});

test("the photo of a draft that is saved during the clean-up is kept", async () => {
  const { services, flow, capturePhoto, rateAndSave } = await startCheckFlow();
  capturePhoto(1, "capture");
  await flow.waitForPhotos();
  const { listDrafts } = services.drafts;
  services.drafts.listDrafts = () => rateAndSave().then(listDrafts);

  await deleteOrphanedPhotos(services);

  expect(await services.photoFiles.listPaths()).toHaveLength(1);
});
