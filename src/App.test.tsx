import { render, screen } from "@testing-library/react-native";

import { createCheck, createPlant } from "@test/factories";
import { createPhone, pressControl } from "@test/renderApp";

import { App } from "./App";

test("Retry opens the journal intact after the database failed to open", async () => {
  const { platform, services } = await createPhone();
  await createPlant(services, { name: "Basil" });
  jest.spyOn(platform, "openConnection").mockRejectedValueOnce(new Error("SQLITE_CANTOPEN"));
  render(<App services={platform} />);
  await screen.findByText("Couldn't open your journal");
  await pressControl("Retry");

  expect(await screen.findByText("Basil")).toBeOnTheScreen();
});

test("Retry restores the garden after a screen threw during rendering", async () => {
  const { platform, services } = await createPhone();
  const photos = [{ leafIndex: 1 as const, path: "leaf.jpg" }];
  await createCheck(services, await createPlant(services, { name: "Basil" }), { photos });
  // React logs each error that a boundary catches.
  const consoleSpy = jest.spyOn(console, "error").mockImplementation();
  const getUriSpy = jest.spyOn(platform.photoFiles, "getUri").mockImplementation(() => {
    throw new Error("photo directory unavailable");
  });
  render(<App services={platform} />);
  await screen.findByText("Something went wrong");
  getUriSpy.mockRestore();
  consoleSpy.mockRestore();
  await pressControl("Retry");

  expect(await screen.findByText("Basil")).toBeOnTheScreen();
});
