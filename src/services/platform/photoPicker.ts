import { Directory, Paths } from "expo-file-system";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from "expo-image-picker";

export type PhotoSource = "camera" | "library";

/** Each function returns the URI of a temporary file, which can hold a GPS position, or null. */
export interface PhotoPicker {
  /** Opens the system's camera, which needs the camera permission, or its library, which needs none. */
  pickPhoto: (source: PhotoSource) => Promise<string | null>;
  /**
   * Returns the photo that was picked after Android had ended the app, and deletes the picker's
   * other files. Call it at launch.
   */
  recoverPhoto: () => Promise<string | null>;
}

function getUri({ assets }: ImagePickerResult): string | null {
  return assets?.[0]?.uri ?? null;
}

export const expoPhotoPicker: PhotoPicker = {
  pickPhoto: async (source) => {
    const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    return getUri(await launchPicker({ mediaTypes: "images" }));
  },

  recoverPhoto: async () => {
    const result = await getPendingResultAsync();
    const uri = result !== null && "assets" in result ? getUri(result) : null;
    const directory = new Directory(Paths.cache, "ImagePicker");
    for (const file of directory.exists ? directory.list() : []) {
      if (!uri?.endsWith(file.name)) file.delete();
    }
    return uri;
  },
};
