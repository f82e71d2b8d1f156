import { Severity } from "@/domain/severity";
import { delayCompression, startCheckFlow } from "@test/checkFlow";

const rejectWrite = () => Promise.reject(new Error("No space left on device"));

async function startCheckWithPhoto() {
  const check = await startCheckFlow();
  await check.capturePhoto("first");
  await check.flow.waitForPhotos();
  return check;
}

test("each photo stays with its leaf when compressions end out of order", async () => {
  const { services, flow, capturePhoto, rateAndAdvance, ...check } = await startCheckFlow();
  const finishFirst = delayCompression(services);
  await capturePhoto("lower");
  rateAndAdvance(Severity.Watch);
  await capturePhoto("middle");

  finishFirst();
  await flow.waitForPhotos();

  await check.rateAndSave();
  expect(await check.listSavedPhotos()).toEqual(["lower.compressed", "middle.compressed"]);
});

test("a retake leaves only the new file", async () => {
  const { flow, capturePhoto, listFiles } = await startCheckWithPhoto();

  await capturePhoto("second");
  await flow.waitForPhotos();

  expect(await listFiles()).toEqual(["second.compressed"]);
});

test("a retake replaces a photo whose compression ends later", async () => {
  const { services, flow, capturePhoto, listFiles } = await startCheckFlow();
  const finishFirst = delayCompression(services);
  await capturePhoto("first");
  await capturePhoto("second");

  finishFirst();
  await flow.waitForPhotos();

  expect(await listFiles()).toEqual(["second.compressed"]);
});

test("leaving a retake keeps the first photo", async () => {
  const { flow, rateAndSave, listSavedPhotos } = await startCheckWithPhoto();

  flow.editDraft({ type: "retakeStarted" });
  flow.editDraft({ type: "photosDeclined" });

  await rateAndSave();
  expect(await listSavedPhotos()).toEqual(["first.compressed"]);
});

test("Back from a change restores the photo that a retake replaced", async () => {
  const { flow, capturePhoto, rateAndSave, listFiles } = await startCheckWithPhoto();
  flow.editDraft({ type: "allRatedHealthy" });
  flow.editDraft({ type: "leafChangeStarted", leafIndex: 1 });
  await capturePhoto("second");
  await flow.waitForPhotos();

  flow.editDraft({ type: "stepReverted" });

  await rateAndSave();
  expect(await listFiles()).toEqual(["first.compressed"]);
});

test("discarding during a compression leaves no file", async () => {
  const { services, flow, capturePhoto, listFiles } = await startCheckWithPhoto();
  const finishCompression = delayCompression(services);
  await capturePhoto("second");

  await flow.discardCheck();
  finishCompression();
  await flow.waitForPhotos();

  expect(await listFiles()).toEqual([]);
});

test.each([
  [true, "storageFull"],
  [false, "writeFailed"],
])("a failed write with isStorageFull %s is reported as %s", async (isFull, expected) => {
  const { services, flow, capturePhoto } = await startCheckFlow();
  services.photoFiles.saveFile = rejectWrite;
  services.photoFiles.isStorageFull = () => isFull;

  await capturePhoto("first");

  expect(flow.store.getState().photoFailures).toEqual({ 1: expected, 2: null, 3: null });
});

test("a retake that cannot be moved leaves only the first photo", async () => {
  const { services, capturePhoto, listFiles } = await startCheckWithPhoto();
  services.photoFiles.saveFile = rejectWrite;

  await capturePhoto("second");

  expect(await listFiles()).toEqual(["first.compressed"]);
});

describe("when a retake cannot be compressed", () => {
  async function failRetake() {
    const check = await startCheckWithPhoto();
    check.services.compressPhoto = rejectWrite;
    await check.capturePhoto("second");
    await check.flow.waitForPhotos();
    return check;
  }

  test("the check is saved with the first photo", async () => {
    const { rateAndSave, listSavedPhotos } = await failRetake();

    await rateAndSave();

    expect(await listSavedPhotos()).toEqual(["first.compressed"]);
  });

  test("the failure belongs to its leaf", async () => {
    const { flow } = await failRetake();

    expect(flow.store.getState().photoFailures).toEqual({ 1: "writeFailed", 2: null, 3: null });
  });
});

describe("when the check is saved during a retake's compression", () => {
  async function startRetake() {
    const check = await startCheckWithPhoto();
    const finishCompression = delayCompression(check.services);
    await check.capturePhoto("second");
    return { ...check, finishCompression };
  }

  test("the check has the capture at once", async () => {
    const { rateAndSave, listSavedPhotos } = await startRetake();

    await rateAndSave();

    expect(await listSavedPhotos()).toEqual(["second"]);
  });

  test("only the compressed copy remains afterwards", async () => {
    const { flow, rateAndSave, finishCompression, listFiles } = await startRetake();
    await rateAndSave();

    finishCompression();
    await flow.waitForPhotos();

    expect(await listFiles()).toEqual(["second.compressed"]);
  });

  test("a compression that ends within the save reaches the check", async () => {
    const { services, flow, rateAndSave, finishCompression, ...check } = await startRetake();
    const { saveCheck } = services.checks;
    services.checks.saveCheck = async (newCheck) => {
      finishCompression();
      await new Promise(setImmediate);
      await saveCheck(newCheck);
    };

    await rateAndSave();
    await flow.waitForPhotos();

    expect(await check.listSavedPhotos()).toEqual(["second.compressed"]);
  });

  test("deleting the check before the compression ends leaves no file", async () => {
    const { services, flow, rateAndSave, finishCompression, listFiles } = await startRetake();
    await rateAndSave();
    await services.checks.deleteCheck("check");

    finishCompression();
    await flow.waitForPhotos();

    expect(await listFiles()).toEqual([]);
  });
});
