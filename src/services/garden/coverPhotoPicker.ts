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

/** Returns, once, the form that was open behind the picker when the app ended, with its photo. */
export async function recoverPlantForm(
  services: PlatformServices,
): Promise<{ plantId?: string; values: Partial<PlantFormState> } | null> {
  const { keyValueStore, photoPicker } = services;
  const uri = await photoPicker.recoverPhoto();
  const document = await keyValueStore.getItem(SUSPENDED_FORM_KEY);
  if (document === null) return null;
  await keyValueStore.removeItem(SUSPENDED_FORM_KEY);
  const { plantId, values } = suspendedFormSchema.validateSync(JSON.parse(document));
  if (uri === null) return { plantId, values };
  return { plantId, values: { ...values, photoUri: await compressPickedPhoto(services, uri) } };
}
