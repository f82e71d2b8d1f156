import { fireEvent, render, screen } from "@testing-library/react-native";
import { createElement } from "react";

import { nativeDateTimePicker as picker, type PickerOptions } from "./dateTimePicker";

const mockOpenDialog = jest.fn<Promise<object>, [object]>();

// The library runs down to its native modules on Android, and to its native view on iOS.
jest.mock("react-native/Libraries/TurboModule/TurboModuleRegistry", () => {
  const registry = jest.requireActual<{ getEnforcing: (name: string) => unknown }>(
    "react-native/Libraries/TurboModule/TurboModuleRegistry",
  );
  return {
    ...registry,
    getEnforcing: (name: string) =>
      /^RNC.*Picker$/.test(name)
        ? { open: (options: object) => mockOpenDialog(options) }
        : registry.getEnforcing(name),
  };
});

const OPTIONS: PickerOptions = {
  mode: "date",
  value: 1_781_600_000_000,
  minTime: 1_500_000_000_000,
  maxTime: 1_781_700_000_000,
};
const PICKED_TIME = 1_781_290_800_000;

/** Returns what the native side received, and what the app got back when it reported `timestamp`. */
async function pickTime(timestamp: number) {
  if (picker.type === "dialog") {
    mockOpenDialog.mockResolvedValue({ action: "dateSetAction", timestamp, utcOffset: -420 });
    const time = await picker.openDialog(OPTIONS);
    return { time, nativeOptions: mockOpenDialog.mock.lastCall?.[0] };
  }
  const onChange = jest.fn<void, [number]>();
  render(
    createElement(picker.InlinePicker, {
      ...OPTIONS,
      scheme: "light",
      accentColor: "green",
      onChange,
    }),
  );
  fireEvent(screen.root, "change", { nativeEvent: { timestamp, utcOffset: -420 } });
  return { time: onChange.mock.lastCall?.[0], nativeOptions: screen.root.props };
}

test("the picked instant arrives unchanged west of Greenwich", async () => {
  expect((await pickTime(PICKED_TIME)).time).toBe(PICKED_TIME);
});

test("the native picker gets the range that it may offer", async () => {
  expect((await pickTime(PICKED_TIME)).nativeOptions).toMatchObject({
    minimumDate: 1_500_000_000_000,
    maximumDate: 1_781_700_000_000,
  });
});
