import {
  act,
  isHiddenFromAccessibility,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import type { TimeSettings } from "@/services/platform/locale";
import { createPressGuard } from "@/services/pressGuard";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import { createPhone, pressControl, renderApp } from "@test/renderApp";
import { createTestClock } from "@test/sync/testClock";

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

test.each([
  [false, /Make sure Trefoil is up to date/],
  [true, /Free up some storage/],
])("with isStorageFull %s, a failed launch advises %s", async (isFull, expected) => {
  const { platform } = await createPhone();
  platform.openConnection = () => Promise.reject(new Error("SQLITE_CANTOPEN"));
  platform.photoFiles.isStorageFull = () => isFull;
  render(<App services={platform} />);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("the error of a failed launch is reported", async () => {
  const { platform } = await createPhone();
  const error = new Error("SQLITE_CANTOPEN");
  platform.openConnection = () => Promise.reject(error);
  render(<App services={platform} />);
  await screen.findByText("Couldn't open your journal");

  expect(platform.reportedErrors).toEqual([{ operation: "createAppServices", error }]);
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

test("the Appearance setting is applied to the system's own controls", async () => {
  const phone = await createPhone({ setNativeAppearance: jest.fn() });
  phone.services.settings.setState({ appearance: "dark" });
  await renderApp(phone);

  expect(phone.platform.setNativeAppearance).toHaveBeenLastCalledWith("dark");
});

test.each<[string, TimeSettings, RegExp]>([
  ["the 24-hour switch", { timeZone: "UTC", hourCycle: "h12" }, /Jun 12, 2020, 6:30\sPM/],
  ["a new time zone", { timeZone: "Asia/Tokyo", hourCycle: "h23" }, /Jun 13, 2020, 03:30/],
])("an open journal follows %s on the return to the app", async (_change, settings, expected) => {
  const getTimeSettings = jest.fn((): TimeSettings => ({ timeZone: "UTC", hourCycle: "h23" }));
  const { platform, services } = await createPhone({ getTimeSettings });
  const checkedAt = Date.parse("2020-06-12T18:30Z");
  await createCheck(services, await createPlant(services), { checkedAt });
  await renderApp({ platform });
  await pressControl(/^Basil/);
  await screen.findByRole("button", { name: /Jun 12, 2020, 18:30/ });

  await act(async () => platform.isInForeground.setValue(false));
  getTimeSettings.mockReturnValue(settings);
  await act(async () => platform.isInForeground.setValue(true));

  expect(await screen.findByRole("button", { name: expected })).toBeOnTheScreen();
});

test("a preference that cannot be stored is shown as failed", async () => {
  const phone = await createPhone();
  await createPlant(phone.services);
  await renderApp(phone);
  phone.platform.keyValueStore.setItem = () => Promise.reject(new Error("write failed"));
  await pressControl("Sort plants");
  await pressControl("Name", "radio");

  expect(await screen.findByText("Couldn't save your choice. Try again.")).toBeOnTheScreen();
});

test("the offline notice is announced once, not again on each return to its screen", async () => {
  const announceSpy = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();
  const phone = await createPhone();
  await createPlant(phone.services);
  await renderApp(phone);
  await pressControl("Add plant");
  await pressControl("Close");
  await screen.findByRole("button", { name: "Add plant" });

  expect(announceSpy.mock.calls).toEqual([["Offline. Your checks are safe on this phone."]]);
});

test.each([
  ["a pushed screen", [], "Add plant"],
  ["a screen that going back reveals", ["Add plant"], "Close"],
  ["a sheet", [], "Sort plants"],
  ["the screen beneath a closed sheet", ["Sort plants"], "Close"],
])("presses are blocked on %s", async (_name, earlierButtons, lastButton) => {
  const clock = createTestClock();
  const phone = await createPhone({ pressGuard: createPressGuard(clock) });
  await createPlant(phone.services);
  await renderApp(phone);
  for (const name of earlierButtons) await pressControl(name);
  await act(async () => clock.advance(350));
  expect(screen.queryAllByTestId("pressBlocker")).toEqual([]);

  await pressControl(lastButton);

  expect(screen.queryAllByTestId("pressBlocker")).not.toEqual([]);
});

/** Lists the native views that a screen reader reaches and that react to a tap or take text. */
function listControls() {
  return screen.root
    .findAll(({ type }) => typeof type === "string")
    .filter(({ props }) => props.onClick ?? props.onPress ?? props.onChangeText)
    .filter((element) => !isHiddenFromAccessibility(element))
    .map(({ props }): { role: unknown; label: unknown } => ({
      role: props.onChangeText ? "textbox" : (props.role ?? props.accessibilityRole),
      label: props["aria-label"] ?? props.accessibilityLabel,
    }));
}

test.each<[string, [name: string | RegExp, role?: string][]]>([
  ["garden", [["Sort plants"], ["Close"], ["Search"], ["Close search"], ["Add plant"]]],
  ["plant", [[/^Basil/], ["Edit plant"], ["Delete plant"], ["Cancel"], ["Close"]]],
  ["care plan", [[/^Basil/], ["Care plan", "tab"], [/^Edit note/]]],
  ["journal", [[/^Basil/], [/^Today/], ["Edit note"], ["Close"], [/^View leaf 1/]]],
  ["check", [[/^Basil/], ["Start check"], ["No photos"]]],
  ["signals and settings", [["Signals", "tab"], ["Settings", "tab"], [/^Appearance/]]],
])("every control of the %s screens has a role and a label", async (_name, steps) => {
  const phone = await createPhone();
  const plantId = await createPlant(phone.services, { locationLabel: "Balcony" });
  await createCheck(phone.services, plantId, { note: "Spots" });
  await createCareNote(phone.services, plantId);
  await renderApp(phone);

  const controls = [];
  for (const [name, role] of steps) {
    await pressControl(name, role);
    await waitFor(() => expect(screen.queryByLabelText(/^Loading/)).not.toBeOnTheScreen());
    controls.push(...listControls());
  }

  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
});
