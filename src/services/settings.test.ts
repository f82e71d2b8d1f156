import { createFakePlatform } from "@test/fakes/fakePlatform";

import { loadSettings } from "./settings";

test("a change is there on the next launch", async () => {
  const { keyValueStore } = createFakePlatform();
  (await loadSettings(keyValueStore)).setState({ appearance: "dark" });

  expect((await loadSettings(keyValueStore)).getState().appearance).toBe("dark");
});

test("unreadable settings share nothing", async () => {
  const { keyValueStore } = createFakePlatform();
  await keyValueStore.setItem("settings", "{");

  expect((await loadSettings(keyValueStore)).getState()).toMatchObject({
    shareSignals: false,
    backUpLocations: false,
  });
});
