import { suspendedFormSchema, type PlantFormState, type SuspendedForm } from "@/domain/plantForm";

import type { PhotoSource } from "../platform/photoPicker";
import type { PlatformServices } from "../platform/platformServices";

const SUSPENDED_FORM_KEY = "suspendedPlantForm";

/** Returns a compressed copy without metadata, and deletes the original. */
async function compressPickedPhoto(services: PlatformServices, uri: string): Promise<string> {
  try {
    return await services.compressPhoto(uri);
  } finally {
    await services.photoFiles.deleteTemporaryFile(uri);
  }
}

/**
 * Returns the URI of a temporary, compressed photo, or null if the user cancels. `form` is stored
 * while the picker is open, because Android can end an app that the camera covers.
 */
export async function pickCoverPhoto(
  services: PlatformServices,
  source: PhotoSource,
  form: SuspendedForm,
): Promise<string | null> {
  const { keyValueStore, photoPicker } = services;
  await keyValueStore.setItem(SUSPENDED_FORM_KEY, JSON.stringify(form));
  const uri = await photoPicker
    .pickPhoto(source)
    .finally(() => keyValueStore.removeItem(SUSPENDED_FORM_KEY));
  return uri === null ? null : compressPickedPhoto(services, uri);
}

/** Returns the URI of a temporary, compressed photo, or null if none was picked or it is unusable. */
async function recoverCoverPhoto(services: PlatformServices): Promise<string | null> {
  try {
    const uri = await services.photoPicker.recoverPhoto();
    return uri === null ? null : await compressPickedPhoto(services, uri);
  } catch (error) {
    services.reportError("recoverCoverPhoto", error);
    return null;
  }
}

/** Returns, once, the form that was open behind the picker when the app ended, with its photo. */
export async function recoverPlantForm(
  services: PlatformServices,
): Promise<{ plantId?: string; values: Partial<PlantFormState> } | null> {
  const { keyValueStore } = services;
  const photoUri = await recoverCoverPhoto(services);
  const document = await keyValueStore.getItem(SUSPENDED_FORM_KEY);
  if (document === null) return null;
  await keyValueStore.removeItem(SUSPENDED_FORM_KEY);
  const { plantId, values } = suspendedFormSchema.validateSync(JSON.parse(document));
  return { plantId, values: photoUri === null ? values : { ...values, photoUri } };
}
