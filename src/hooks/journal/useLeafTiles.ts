import { useServices } from "@/contexts/ServicesContext";
import { LEAF_INDEXES, type LeafIndex } from "@/domain/checkResult";
import { getLeafPhotoPath, getLeafSeverity } from "@/domain/journal";
import type { CheckWithPhotos } from "@/domain/records";
import type { Severity } from "@/domain/severity";

export interface LeafTile {
  leafIndex: LeafIndex;
  severity: Severity;
  photoUri: string | null;
}

/** Returns no tiles while `check` is undefined. */
export function useLeafTiles(check: CheckWithPhotos | undefined): LeafTile[] {
  const { photoFiles } = useServices();
  if (check === undefined) return [];
  return LEAF_INDEXES.map((leafIndex) => {
    const path = getLeafPhotoPath(check, leafIndex);
    const photoUri = path === null ? null : photoFiles.getUri(path);
    return { leafIndex, severity: getLeafSeverity(check, leafIndex), photoUri };
  });
}
