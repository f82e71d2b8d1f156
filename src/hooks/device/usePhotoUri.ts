import { useServices } from "@/contexts/ServicesContext";

/** Resolves a stored relative `path` against the current photo directory. */
export function usePhotoUri(path: string | null): string | null {
  const { photoFiles } = useServices();
  return path === null ? null : photoFiles.getUri(path);
}
