import { useMemo } from "react";

import { useServices } from "@/contexts/ServicesContext";

/** Resolves a stored relative `path` against the current photo directory. */
export function usePhotoUri(path: string | null): string | null {
  const { photoFiles } = useServices();
  // getUri creates native objects, which is too slow for each render of a list row.
  return useMemo(() => (path === null ? null : photoFiles.getUri(path)), [path, photoFiles]);
}
