import { act, screen } from "@testing-library/react-native";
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
import { createCheck, createPlant } from "@test/factories";
import { createPhone, pressControl, renderApp } from "@test/renderApp";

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

test("the delete dialog's suggestion opens the reasons, although Android has no dismissal event", async () => {
  const phone = await createPhone();
  await createCheck(phone.services, await createPlant(phone.services));
  await renderApp(phone);
  await pressControl(/^Basil/);
  await pressControl("Edit plant");
  await pressControl("Delete plant");
  await pressControl("Keep as a past plant");

  expect(await screen.findByRole("radio", { name: "Harvested" })).toBeOnTheScreen();
});
