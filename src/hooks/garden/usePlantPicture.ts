import { useState } from "react";

import { PLANT_TINTS, type PlantTint } from "@/constants/colors";
import { useTheme } from "@/contexts/ThemeContext";
import type { GardenPlant } from "@/domain/records";

import { usePhotoUri } from "../device/usePhotoUri";

export interface PlantPicture {
  /** The plant's own photo, or else its latest leaf. Null if it has neither. */
  uri: string | null;
  tint: PlantTint;
  /** Call it when `uri` does not load, which moves on to the next candidate. */
  handleError: () => void;
}

export function usePlantPicture({
  id,
  coverPhotoPath,
  latestPhotoPath,
}: GardenPlant): PlantPicture {
  const tints = PLANT_TINTS[useTheme().scheme];
  const [failedPaths, setFailedPaths] = useState<(string | null)[]>([]);
  const path =
    [coverPhotoPath, latestPhotoPath].find(
      (candidate) => candidate && !failedPaths.includes(candidate),
    ) ?? null;
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return {
    uri: usePhotoUri(path),
    tint: tints[checksum % tints.length] ?? tints[0],
    handleError: () => setFailedPaths([...failedPaths, path]),
  };
}
