import { expect, test } from "@playwright/test";

import { exportRelease, getBundleName, readJson, readOutput } from "../../scripts/releaseBundle";

const API_URL = "https://api.trefoil.example";
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f";
const MAX_BUNDLE_BYTES = 5_000_000;

type AssetMap = Record<string, { name: string; type: string }>;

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

    test(`for ${platform} is under 5 MB`, () => {
      expect(readOutput(getBundleName(platform)).length).toBeLessThan(MAX_BUNDLE_BYTES);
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

  test("holds the town table as an asset", () => {
    expect(Object.values(readJson<AssetMap>("assetmap.json"))).toContainEqual(
      expect.objectContaining({ name: "towns-v1", type: "db" }),
    );
  });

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
