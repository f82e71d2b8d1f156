import { BackHandler } from "react-native";

import { interceptBackButton } from "./backButton";

test("an intercepted press is reported as handled, so the app does not go back", () => {
  const addListenerSpy = jest.spyOn(BackHandler, "addEventListener");
  interceptBackButton(() => {});
  const handlePress = addListenerSpy.mock.lastCall?.[1];

  expect(handlePress?.({ type: "hardwareBackPress", timeStamp: 0 })).toBe(true);
});
