import "react-native-gesture-handler/jestSetup";

import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

import { filterActWarnings } from "./actWarnings";

// The first render of a screen loads its modules, which takes longer than the default second.
configure({ asyncUtilTimeout: 20_000 });

filterActWarnings();

// The garbage collection timers of react-query would keep Jest alive for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (interval) => clearInterval(interval),
});

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual<object>("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);

// Jest computes no layout, and FlashList renders no rows without one.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 80 }),
  };
});

jest.mock("expo-camera", () => ({
  ...jest.requireActual<object>("expo-camera"),
  CameraView: jest.requireActual<{ FakeCameraView: unknown }>("./fakes/fakeCamera").FakeCameraView,
}));
