import { useEffect } from "react";

import { useConfirm } from "@/contexts/ConfirmContext";
import { useServices } from "@/contexts/ServicesContext";
import type { SuspendedForm } from "@/domain/plantForm";
import { pickCoverPhoto } from "@/services/garden/coverPhotoPicker";
import type { PhotoSource } from "@/services/platform/photoPicker";

import { useExclusiveMutation } from "../app/useExclusiveMutation";
import { usePermission } from "../device/usePermission";

interface CoverPhotoField {
  /** Empty for no photo. It is a temporary file unless it equals `storedUri`. */
  uri: string;
  storedUri: string;
  setUri: (uri: string) => void;
  getSuspendedForm: () => SuspendedForm;
}

export interface CoverPhotoControl {
  uri: string | null;
  isLoading: boolean;
  pickPhoto: (source: PhotoSource) => void;
  removePhoto: () => void;
}

const CAMERA_CONFIRMATION = {
  title: "The camera is off for Trefoil",
  message: "Allow it in your phone's settings, or choose a photo from your library.",
  confirmLabel: "Open settings",
  cancelLabel: "Not now",
};

export function useCoverPhoto(field: CoverPhotoField): CoverPhotoControl {
  const { uri, storedUri, setUri, getSuspendedForm } = field;
  const services = useServices();
  const requestConfirmation = useConfirm();
  const cameraPermission = usePermission("cameraPermission");

  useEffect(() => {
    if (uri === "" || uri === storedUri) return;
    return () =>
      void services.photoFiles
        .deleteTemporaryFile(uri)
        .catch((error: unknown) => services.reportError("deleteTemporaryFile", error));
  }, [uri, storedUri, services]);

  async function requestCamera(): Promise<boolean> {
    const status = await cameraPermission.request();
    if (status === "blocked" && (await requestConfirmation(CAMERA_CONFIRMATION))) {
      cameraPermission.openSettings();
    }
    return status === "granted";
  }

  const { mutate, isPending } = useExclusiveMutation({
    mutationKey: ["pickCoverPhoto"],
    mutationFn: async (source: PhotoSource) =>
      source === "library" || (await requestCamera())
        ? pickCoverPhoto(services, source, getSuspendedForm())
        : null,
    meta: { failureMessage: "Couldn't add the photo." },
  });

  return {
    uri: uri || null,
    isLoading: isPending,
    pickPhoto: (source) => mutate(source, (pickedUri) => pickedUri !== null && setUri(pickedUri)),
    removePhoto: () => setUri(""),
  };
}
