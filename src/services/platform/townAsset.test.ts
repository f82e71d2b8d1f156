import { deserializeDatabaseAsync } from "expo-sqlite";

import { openExpoTownConnection } from "./townAsset";

const mockAsset: { name: string; localUri: string | null } = { name: "towns", localUri: null };

jest.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => mockAsset }) },
}));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri: string) => ({ bytes: async () => Buffer.from(`bytes of ${uri}`) })),
}));
jest.mock("expo-sqlite", () => ({ deserializeDatabaseAsync: jest.fn() }));

it("opens the bytes of the asset's local file", async () => {
  mockAsset.localUri = "file:///cache/towns.db";

  await openExpoTownConnection();

  expect(deserializeDatabaseAsync).toHaveBeenCalledWith(
    Buffer.from("bytes of file:///cache/towns.db"),
  );
});

it("rejects if the asset has no local file", async () => {
  mockAsset.localUri = null;

  await expect(openExpoTownConnection()).rejects.toThrow("localUri of the asset towns is null");
});
