import { drafts } from "@/services/database/schema";
import { delayCompression, startCheckFlow } from "@test/checkFlow";
import { createCheck, createPlant } from "@test/factories";
import DOCUMENTS from "@test/fixtures/drafts-1.0.0.json";

import { recoverPhotos } from "./recoverPhotos";

test("only the file that nothing refers to is deleted", async () => {
  const { services } = await startCheckFlow();
  await services.photoFiles.saveFile("capture", "orphan.jpg");
  const photos = [{ leafIndex: 1 as const, path: "saved.jpg" }];
  await createCheck(services, await createPlant(services), { photos });

  await recoverPhotos(services);

  expect(await services.photoFiles.listPaths()).toEqual(["saved.jpg"]);
});

test("a plant's own photo is kept", async () => {
  const { services, plantId } = await startCheckFlow();
  await services.plants.updatePlant(plantId, { photoUri: "cover" });

  await recoverPhotos(services);

  expect(await services.photoFiles.listPaths()).toHaveLength(1);
});

test("the temporary files of an earlier launch are deleted", async () => {
  const { platform, services } = await startCheckFlow();
  platform.temporaryUris.add("capture");

  await recoverPhotos(services);

  expect(await services.photoFiles.listTemporaryUris()).toEqual([]);
});

test("the files of a capture that starts during the recovery are kept", async () => {
  const { platform, services, listFiles } = await startCheckFlow();

  const recovery = recoverPhotos(services);
  platform.temporaryUris.add("temporary");
  await services.photoFiles.saveFile("stored", "new.jpg");
  await recovery;

  expect(await listFiles()).toEqual(["stored", "temporary"]);
});

test("the photo of a draft that is saved during the recovery is kept", async () => {
  const { services, flow, capturePhoto, rateAndSave, listFiles } = await startCheckFlow();
  await capturePhoto("leaf");
  await flow.waitForPhotos();
  const { listDrafts } = services.drafts;
  services.drafts.listDrafts = () => rateAndSave().then(listDrafts);

  await recoverPhotos(services);

  expect(await listFiles()).toEqual(["leaf.compressed"]);
});

describe("after a kill during a compression", () => {
  async function startCompression() {
    const check = await startCheckFlow();
    delayCompression(check.services);
    await check.capturePhoto("leaf");
    return check;
  }

  test("resuming the draft compresses its photo", async () => {
    const { resumeCheck, listFiles } = await startCompression();

    const { flow } = await resumeCheck();
    await flow.waitForPhotos();

    expect(await listFiles()).toEqual(["leaf.compressed"]);
  });

  test("the launch compresses the photo of the saved check", async () => {
    const { services, rateAndSave, listSavedPhotos } = await startCompression();
    await rateAndSave();

    await recoverPhotos(services);

    expect(await listSavedPhotos()).toEqual(["leaf.compressed"]);
  });

  test("a saved check keeps a photo that cannot be compressed", async () => {
    const { services, rateAndSave, listSavedPhotos } = await startCompression();
    await rateAndSave();
    services.compressPhoto = () => Promise.reject(new Error("Out of memory"));

    await recoverPhotos(services);

    expect(await listSavedPhotos()).toEqual(["leaf"]);
  });
});

test("a photo survives a kill after its compressed copy could not be written to the draft", async () => {
  const { services, flow, capturePhoto, resumeCheck, listFiles } = await startCheckFlow();
  const finishCompression = delayCompression(services);
  await capturePhoto("leaf");
  jest.spyOn(services.drafts, "saveDraft").mockRejectedValueOnce(new Error("SQLITE_FULL"));
  finishCompression();
  await flow.waitForPhotos();

  const resumed = await resumeCheck();
  await resumed.flow.waitForPhotos();

  expect(await listFiles()).toEqual(["leaf.compressed"]);
});

test("the capture of a 1.0.0 draft is found in a container that the update moved", async () => {
  const { platform, services, plantId, resumeCheck, listFiles } = await startCheckFlow();
  const document = { ...DOCUMENTS.compressingRetake, plantId };
  await services.database.write((session) => session.insert(drafts).values({ plantId, document }));
  platform.temporaryUris.add("file:///new/Camera/0B7D5E1A-3C44-4F6B-8A19-D2E60F9C3B57.jpg");

  const { flow } = await resumeCheck();
  await flow.waitForPhotos();

  expect(await listFiles()).toEqual([
    "file:///new/Camera/0B7D5E1A-3C44-4F6B-8A19-D2E60F9C3B57.jpg.compressed",
  ]);
});
