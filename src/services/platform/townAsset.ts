import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import townDatabase from "@assets/generated/towns-v1.db";

import { openMemoryConnection, type SqlConnection } from "./sqlite";

/** Resolves to the URI of the town database, which `npm ci` generates and the app ships. */
export async function getTownAssetUri(): Promise<string> {
  const { localUri, name } = await Asset.fromModule(townDatabase).downloadAsync();
  if (localUri === null) throw new Error(`localUri of the asset ${name} is null`);
  return localUri;
}

/**
 * Opens the asset in memory. A copy imported by expo-sqlite would stay truncated after a kill or
 * on full storage, and would enter the iCloud backup.
 */
export async function openExpoTownConnection(): Promise<SqlConnection> {
  return openMemoryConnection(await new File(await getTownAssetUri()).bytes());
}
