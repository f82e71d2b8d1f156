import { readFileSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "./paths";
import { runExpo } from "./runExpo";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist");

type Platform = "ios" | "android";

interface Metadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

/** Writes both Hermes bundles into dist/, with source maps as a store build does. */
export async function exportRelease(apiUrl: string): Promise<void> {
  const args = ["export", "--source-maps", "--dump-assetmap", "--output-dir", OUTPUT_DIRECTORY];
  await runExpo(ROOT_DIRECTORY, args, { EXPO_PUBLIC_API_URL: apiUrl, EXPO_NO_DOTENV: "1" });
}

export function readOutput(name: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, name));
}

export function readJson<Content>(name: string): Content {
  return JSON.parse(readOutput(name).toString()) as Content;
}

export function getBundleName(platform: Platform): string {
  return readJson<Metadata>("metadata.json").fileMetadata[platform].bundle;
}
