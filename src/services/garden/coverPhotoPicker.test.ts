import { createFakePlatform } from "@test/fakes/fakePlatform";

import { pickCoverPhoto, recoverPlantForm } from "./coverPhotoPicker";

/** Returns the platform of an app that ended while the camera covered a form with a typed name. */
function createInterruptedPlatform() {
  const platform = createFakePlatform();
  platform.photoPicker = {
    pickPhoto: () => new Promise(() => {}),
    recoverPhoto: async () => "pending",
  };
  void pickCoverPhoto(platform, "camera", { values: { name: "Fig" } });
  return platform;
}

test("the form returns with its text when its photo cannot be compressed", async () => {
  const platform = createInterruptedPlatform();
  platform.compressPhoto = () => Promise.reject(new Error("ENOSPC"));

  expect(await recoverPlantForm(platform)).toEqual({ values: { name: "Fig" } });
});

test("the form returns at one launch only", async () => {
  const platform = createInterruptedPlatform();
  await recoverPlantForm(platform);

  expect(await recoverPlantForm(platform)).toBeNull();
});
