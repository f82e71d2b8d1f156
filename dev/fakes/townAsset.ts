import { openMemoryConnection, type SqlConnection } from "@/services/platform/sqlite";
import { getTownAssetUri } from "@/services/platform/townAsset";

/** Downloads the asset at launch, so that its first use works offline, as on a phone. */
export async function loadBrowserTownAsset(): Promise<() => Promise<SqlConnection>> {
  const response = await fetch(await getTownAssetUri());
  const bytes = new Uint8Array(await response.arrayBuffer());
  return () => openMemoryConnection(bytes);
}
