import type { PhotoFiles } from "@/services/platform/photoFiles";

const MISSING_FILE_URI = "data:,";

async function encodeBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}

/** Keeps photos in Cache Storage, with an object URL for each, because `getUri` is synchronous. */
export async function openBrowserPhotoFiles(): Promise<PhotoFiles> {
  const cache = await caches.open("photos");
  const urisByPath = new Map<string, string>();
  const readBlob = async (path: string) => (await cache.match(`/${path}`))?.blob();

  async function createUri(path: string): Promise<void> {
    const blob = await readBlob(path);
    if (blob) urisByPath.set(path, URL.createObjectURL(blob));
  }

  async function copyFile(sourceUri: string, path: string): Promise<void> {
    await cache.put(`/${path}`, await fetch(sourceUri));
    await createUri(path);
  }

  const requests = await cache.keys();
  await Promise.all(requests.map(({ url }) => createUri(new URL(url).pathname.slice(1))));

  return {
    saveFile: copyFile,
    copyFile,
    getUri: (path) => urisByPath.get(path) ?? MISSING_FILE_URI,
    readBase64: async (path) => {
      const blob = await readBlob(path);
      return blob ? encodeBase64(blob) : null;
    },
    readBytes: async (path) => {
      const blob = await readBlob(path);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    getTotalByteCount: async () => {
      const blobs = await Promise.all([...urisByPath.keys()].map(readBlob));
      return blobs.reduce((sum, blob) => sum + (blob?.size ?? 0), 0);
    },
    listPaths: async () => [...urisByPath.keys()],
    deleteFiles: async (paths) => {
      for (const path of paths) {
        await cache.delete(`/${path}`);
        urisByPath.delete(path);
      }
    },
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    listTemporaryUris: async () => [],
    isStorageFull: () => false,
  };
}
