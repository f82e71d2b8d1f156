import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";

import { expoPhotoPicker } from "./photoPicker";

jest.mock("expo-image-picker");

const { launchCameraAsync, launchImageLibraryAsync, getPendingResultAsync } =
  jest.mocked(ImagePicker);

function createResult(uri: string): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: [{ uri, width: 4000, height: 3000 }] };
}

function createPickerFile(name: string) {
  const file = new File(Paths.cache, "ImagePicker", name);
  file.create({ intermediates: true });
  return file;
}

test("the camera's photo is returned", async () => {
  launchCameraAsync.mockResolvedValue(createResult("file:///camera.jpg"));

  expect(await expoPhotoPicker.pickPhoto("camera")).toBe("file:///camera.jpg");
});

test("a cancelled library gives no photo", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.pickPhoto("library")).toBeNull();
});

test("recovery keeps the pending photo and deletes the picker's other files", async () => {
  const files = [createPickerFile("pending.jpg"), createPickerFile("old.jpg")] as const;
  getPendingResultAsync.mockResolvedValue(createResult(files[0].uri));

  expect(await expoPhotoPicker.recoverPhoto()).toBe(files[0].uri);
  expect(files.map((file) => file.exists)).toEqual([true, false]);
});
