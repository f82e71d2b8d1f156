import { fireEvent, screen } from "@testing-library/react-native";

import { Severity } from "@/domain/severity";
import {
  createPhoneWithBasil,
  openReview,
  photographAndRate,
  saveCheck,
  selectSeverity,
  startCheck,
} from "@test/checkSteps";
import { createDeferred } from "@test/deferred";
import { fakeCamera } from "@test/fakes/fakeCamera";
import { pressControl } from "@test/renderApp";

const rejectWrite = () => Promise.reject(new Error("ENOSPC"));

test("a tap on the photo enlarges it", async () => {
  await startCheck(await createPhoneWithBasil());
  await pressControl("Take photo");

  await pressControl("Enlarge the photo of leaf 1");

  expect(await screen.findByLabelText("Photo of leaf 1")).toBeOnTheScreen();
});

test("All three look healthy, pressed just after the shutter, loses no photo", async () => {
  const picture = createDeferred<{ uri: string }>();
  jest.spyOn(fakeCamera, "takePictureAsync").mockReturnValueOnce(picture.promise);
  await startCheck(await createPhoneWithBasil());
  await pressControl("Take photo");

  fireEvent.press(screen.getByRole("button", { name: "All three look healthy" }));
  picture.resolve({ uri: "file:///cache/Camera/leaf.jpg" });

  expect(await screen.findByLabelText("Enlarge the photo of leaf 1")).toBeOnTheScreen();
});

test("Retake, then Keep photo, keeps the first photo", async () => {
  const phone = await createPhoneWithBasil();
  await startCheck(phone);
  await pressControl("Take photo");
  await pressControl("Retake");

  await pressControl("Keep photo");

  await selectSeverity("Healthy");
  await pressControl("All three look healthy");
  expect((await saveCheck(phone))?.photos).toMatchObject([{ leafIndex: 1 }]);
});

test("after No photos, only the leaf that was given one has a photo", async () => {
  const phone = await createPhoneWithBasil();
  await startCheck(phone);
  await pressControl("No photos");
  await selectSeverity("Healthy");
  await pressControl("Next");

  await pressControl("Add photo");
  await photographAndRate("Treat");
  await selectSeverity("Healthy");
  await pressControl("Next");

  expect((await saveCheck(phone))?.photos).toMatchObject([{ leafIndex: 2 }]);
});

test("Save does not wait for a compression", async () => {
  const phone = await createPhoneWithBasil({ compressPhoto: () => new Promise(() => {}) });
  await openReview(phone);

  expect((await saveCheck(phone))?.photos).toHaveLength(3);
});

describe("with no storage for photos", () => {
  async function openReviewWithFullStorage() {
    const phone = await createPhoneWithBasil();
    phone.platform.photoFiles.saveFile = rejectWrite;
    phone.platform.photoFiles.isStorageFull = () => true;
    await openReview(phone);
    return phone;
  }

  test("the check saves without them", async () => {
    const phone = await openReviewWithFullStorage();

    expect(await saveCheck(phone)).toMatchObject({ status: Severity.Treat, photos: [] });
  });

  test("Save says which are missing", async () => {
    await saveCheck(await openReviewWithFullStorage());

    expect(
      screen.getByText("Check saved without photos of leaves 1, 2 and 3. Storage is full."),
    ).toBeOnTheScreen();
  });
});

describe("after leaf 1's retake could not be stored", () => {
  async function failRetake() {
    const phone = await createPhoneWithBasil();
    const { photoFiles } = phone.platform;
    await startCheck(phone);
    await pressControl("Take photo");
    await pressControl("Retake");
    await screen.findByRole("button", { name: "Take photo", disabled: false });
    jest.spyOn(photoFiles, "saveFile").mockImplementationOnce(rejectWrite);
    await photographAndRate("Watch");
    return photoFiles;
  }

  test("leaf 2's photo has no notice above it", async () => {
    await failRetake();

    await pressControl("Take photo");

    await screen.findByRole("button", { name: "Enlarge the photo of leaf 2" });
    expect(screen.queryByText(/because/)).not.toBeOnTheScreen();
  });

  test("the review has a notice for that leaf and another for leaf 3's full storage", async () => {
    const photoFiles = await failRetake();
    await photographAndRate("Healthy");
    photoFiles.saveFile = rejectWrite;
    photoFiles.isStorageFull = () => true;

    await photographAndRate("Treat");

    expect(await screen.findByText(/^Leaf 1's new photo .* is kept\.$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Leaf 3 has no photo, because storage is full/)).toBeOnTheScreen();
  });
});
