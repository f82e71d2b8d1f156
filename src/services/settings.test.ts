import { readFileSync } from "node:fs";

import { createFakePlatform, type FakePlatform } from "@test/fakes/fakePlatform";

import { loadSettings, saveSettings } from "./settings";

async function createPlatformWithSettings(storedText: string): Promise<FakePlatform> {
  const platform = createFakePlatform();
  await platform.keyValueStore.setItem("settings", storedText);
  return platform;
}

test("a change is there on the next launch", async () => {
  const platform = createFakePlatform();
  await saveSettings(await loadSettings(platform), { appearance: "dark" });

  expect((await loadSettings(platform)).getState().appearance).toBe("dark");
});

test("the settings that 1.0.0 stored load whole", async () => {
  const storedText = readFileSync("test/fixtures/settings-1.0.0.json", "utf8");
  const platform = await createPlatformWithSettings(storedText);

  expect((await loadSettings(platform)).getState()).toMatchObject({
    shareSignals: true,
    backUpLocations: true,
    appearance: "dark",
    gardenSortOrder: "lastCheck",
    hasAskedForLocation: true,
    lastSyncAt: 1798761600000,
  });
});

test("the settings that 1.1.0 stored load whole", async () => {
  const storedText = readFileSync("test/fixtures/settings-1.1.0.json", "utf8");
  const platform = await createPlatformWithSettings(storedText);

  expect((await loadSettings(platform)).getState()).toMatchObject({
    shareSignals: true,
    backUpLocations: true,
    appearance: "dark",
    gardenSortOrder: "place",
    hasAskedForLocation: true,
    hasOfferedSharing: true,
    hasOfferedRecoveryCode: true,
    hasOfferedReminders: true,
    areRemindersOn: true,
    reminderMinuteOfDay: 1110,
    reminderTimes: [1799571600000, 1799658000000],
    lastSyncAt: 1799571600000,
    lastBackupAt: 1799485200000,
  });
});

test.each(["{", "null", '{"state":7,"version":0}', '{"state":{"shareSignals":"true"}}'])(
  "the stored text %s shares nothing",
  async (storedText) => {
    const platform = await createPlatformWithSettings(storedText);

    expect((await loadSettings(platform)).getState()).toMatchObject({
      shareSignals: false,
      backUpLocations: false,
    });
  },
);

test("unreadable settings are reported", async () => {
  const platform = await createPlatformWithSettings("{");
  await loadSettings(platform);

  expect(platform.reportedErrors).toMatchObject([{ operation: "loadSettings" }]);
});

test("only the invalid setting takes its default", async () => {
  const state = { appearance: "sepia", gardenSortOrder: "name" };
  const platform = await createPlatformWithSettings(JSON.stringify({ state, version: 0 }));

  expect((await loadSettings(platform)).getState()).toMatchObject({
    appearance: "system",
    gardenSortOrder: "name",
  });
});

test("a failed write reverts its own change and no concurrent one", async () => {
  const platform = createFakePlatform();
  const store = await loadSettings(platform);
  jest.spyOn(platform.keyValueStore, "setItem").mockRejectedValueOnce(new Error("write failed"));
  await Promise.allSettled([
    saveSettings(store, { appearance: "dark" }),
    saveSettings(store, { gardenSortOrder: "name" }),
  ]);

  expect(store.getState()).toMatchObject({ appearance: "system", gardenSortOrder: "name" });
});
