import { expect, test } from "@playwright/test";
import { readFileSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "../../scripts/paths";
import { runExpo } from "../../scripts/runExpo";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist");
const API_URL = "https://api.trefoil.example";
const MAX_BUNDLE_BYTES = 4_000_000;
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";

type Platform = "ios" | "android";

interface Metadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

type AssetMap = Record<string, { name: string; type: string }>;

function exportRelease(apiUrl: string) {
  const args = ["export", "--source-maps", "--dump-assetmap", "--output-dir", OUTPUT_DIRECTORY];
  return runExpo(ROOT_DIRECTORY, args, { EXPO_PUBLIC_API_URL: apiUrl, EXPO_NO_DOTENV: "1" });
}

function readOutput(name: string) {
  return readFileSync(path.join(OUTPUT_DIRECTORY, name));
}

function readJson<Content>(name: string) {
  return JSON.parse(readOutput(name).toString()) as Content;
}

function getBundleName(platform: Platform) {
  return readJson<Metadata>("metadata.json").fileMetadata[platform].bundle;
}

for (const apiUrl of ["", "http://api.trefoil.example", "api.trefoil.example"]) {
  test(`a release build refuses EXPO_PUBLIC_API_URL="${apiUrl}"`, async () => {
    await expect(exportRelease(apiUrl)).rejects.toThrow(/https URL in EXPO_PUBLIC_API_URL/);
  });
}

test.describe("a release build", () => {
  test.beforeAll(() => exportRelease(API_URL));

  for (const platform of ["ios", "android"] as const) {
    test(`for ${platform} is Hermes bytecode`, () => {
      expect(readOutput(getBundleName(platform)).toString("hex", 0, 8)).toBe(HERMES_MAGIC_NUMBER);
    });

    test(`for ${platform} is under 4 MB`, () => {
      const byteCount = readOutput(getBundleName(platform)).length;
      console.log(`${platform} bundle: ${byteCount} bytes`);

      expect(byteCount).toBeLessThan(MAX_BUNDLE_BYTES);
    });

    test(`for ${platform} holds the API address`, () => {
      expect(readOutput(getBundleName(platform)).includes(API_URL)).toBe(true);
    });

    test(`for ${platform} holds our code from src/ and index.ts only`, () => {
      const { sources } = readJson<{ sources: string[] }>(`${getBundleName(platform)}.map`);
      const topLevelNames = sources
        .filter((source) => source.startsWith("/"))
        .map((source) => source.split("/")[1]);

      expect(new Set(topLevelNames)).toEqual(
        new Set(["assets", "index.ts", "node_modules", "src"]),
      );
    });
  }

  test("holds only the fonts that the app uses", () => {
    const fonts = Object.values(readJson<AssetMap>("assetmap.json")).filter(({ type }) =>
      ["ttf", "otf"].includes(type),
    );

    expect(fonts.map(({ name }) => name).sort()).toEqual([
      "Inter-Bold",
      "Inter-Medium",
      "Inter-Regular",
      "Inter-SemiBold",
      "Ionicons",
    ]);
  });
});
