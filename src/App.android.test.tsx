import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { Severity } from "@/domain/severity";
import {
  createPhoneWithBasil,
  findHeading,
  openReview,
  photographAndRate,
  saveCheck,
  startCheck,
} from "@test/checkSteps";
import { pressControl, renderApp } from "@test/renderApp";

test("a check goes from the shutter to the journal", async () => {
  const phone = await createPhoneWithBasil();
  await openReview(phone);

  expect(await saveCheck(phone)).toMatchObject({
    leaf1: Severity.Healthy,
    leaf2: Severity.Treat,
    leaf3: Severity.Watch,
  });
});

test("the Back button goes back one leaf", async () => {
  await startCheck(await createPhoneWithBasil());
  await photographAndRate("Treat");
  await findHeading("Leaf 2 of 3");

  await act(async () => DeviceEventEmitter.emit("hardwareBackPress", {}));

  expect(await findHeading("Leaf 1 of 3")).toBeOnTheScreen();
});

test.each([
  ["Signals", "Regional signals"],
  ["Settings", "Settings"],
])("the %s tab opens", async (tabName, heading) => {
  await renderApp(await createPhoneWithBasil());

  await pressControl(tabName, "tab");

  expect(await findHeading(heading)).toBeOnTheScreen();
});
