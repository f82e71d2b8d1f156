import { act, screen } from "@testing-library/react-native";

import { Severity } from "@/domain/severity";
import type { FindLocation } from "@/services/platform/location";
import {
  createPhoneWithBasil,
  findHeading,
  openReview,
  saveCheck,
  selectSeverity,
  startCheck,
} from "@test/checkSteps";
import { createCheck } from "@test/factories";
import { pressControl, renderApp } from "@test/renderApp";

const { Healthy, Watch, Treat, Critical } = Severity;

test("the selected symptoms are saved with the check", async () => {
  const phone = await createPhoneWithBasil();
  await openReview(phone);

  await pressControl("Webbing", "checkbox");
  await pressControl("Yellowing", "checkbox");

  expect(await saveCheck(phone)).toMatchObject({ symptoms: ["yellowing", "webbing"] });
});

test("three Healthy leaves offer no symptoms", async () => {
  await startCheck(await createPhoneWithBasil());

  await pressControl("All three look healthy");

  await findHeading("Review check");
  expect(screen.queryByRole("checkbox")).not.toBeOnTheScreen();
});

test("the result names the status of the previous check", async () => {
  const phone = await createPhoneWithBasil();
  await createCheck(phone.services, phone.plantId, { leaves: [Watch, Watch, Watch], checkedAt: 1 });
  await renderApp(phone);
  await pressControl(/^Basil/);
  await pressControl("Start check");

  await pressControl("All three look healthy");

  expect(await screen.findByText("Was Watch")).toBeOnTheScreen();
});

test("the town stays on screen while that of a better fix is looked up", async () => {
  const findLocation = jest.fn<ReturnType<FindLocation>, Parameters<FindLocation>>(
    () => new Promise(() => {}),
  );
  await startCheck(await createPhoneWithBasil({ findLocation }));
  await pressControl("All three look healthy");
  const onFix = findLocation.mock.lastCall?.[0]?.onFix;
  act(() => onFix?.({ coordinates: { lat: 57.649, lon: 10.407 }, accuracyMeters: 30 }));
  await screen.findByText("Near Skagen · within 30 m");

  act(() => onFix?.({ coordinates: { lat: 57.6491, lon: 10.4074 }, accuracyMeters: 8 }));

  expect(screen.getByText("Near Skagen · within 8 m")).toBeOnTheScreen();
});

test("a tile without a photo says so", async () => {
  await startCheck(await createPhoneWithBasil());
  await pressControl("Take photo");
  await selectSeverity("Healthy");

  await pressControl("All three look healthy");

  expect(await screen.findAllByText("No photo")).toHaveLength(2);
});

test.each([
  ["Done", Critical],
  ["Back", Healthy],
])("%s, after leaf 1 was changed to Critical, saves it as %d", async (button, expected) => {
  const phone = await createPhoneWithBasil();
  await openReview(phone);
  await pressControl("Change leaf 1, Healthy");
  await selectSeverity("Critical");

  await pressControl(button);

  expect(await saveCheck(phone)).toMatchObject({ leaf1: expected, leaf2: Treat, leaf3: Watch });
});
