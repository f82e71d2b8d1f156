import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  createPhoneWithBasil,
  findHeading,
  openReview,
  photographAndRate,
  saveCheck,
  selectSeverity,
  startCheck,
} from "@test/checkSteps";
import { enterText, pressControl, renderApp } from "@test/renderApp";

test("a check takes 11 taps from Start check to saved, by role and label alone", async () => {
  const phone = await createPhoneWithBasil();
  await renderApp(phone);
  await pressControl(/^Basil/);
  const taps = [
    ["button", "Start check"],
    ["button", "Take photo"],
    ["radio", "Healthy: No marks"],
    ["button", "Next"],
    ["button", "Take photo"],
    ["radio", "Treat: Up to half marked"],
    ["button", "Next"],
    ["button", "Take photo"],
    ["radio", "Watch: Up to a tenth marked"],
    ["button", "Next"],
    ["button", "Save"],
  ] as const;

  for (const [role, name] of taps) await pressControl(name, role);

  expect(
    await screen.findByRole("button", {
      name: /Treat, Low confidence, leaves Healthy Treat Watch/,
    }),
  ).toBeOnTheScreen();
});

test("a healthy plant takes 3 taps from Start check to saved", async () => {
  await renderApp(await createPhoneWithBasil());
  await pressControl(/^Basil/);

  for (const name of ["Start check", "All three look healthy", "Save"]) await pressControl(name);

  expect(
    await screen.findByRole("button", { name: /Healthy, High confidence, leaves/ }),
  ).toBeOnTheScreen();
});

test("the first leaf has no Back", async () => {
  await startCheck(await createPhoneWithBasil());

  await findHeading("Leaf 1 of 3");

  expect(screen.queryByRole("button", { name: "Back" })).not.toBeOnTheScreen();
});

test("Next is disabled until a severity is chosen", async () => {
  await startCheck(await createPhoneWithBasil());

  await pressControl("No photos");

  expect(await screen.findByRole("button", { name: "Next" })).toBeDisabled();
});

test("Back shows the previous leaf with its photo and severity", async () => {
  await startCheck(await createPhoneWithBasil());
  await photographAndRate("Treat");

  await pressControl("Back");

  expect(await screen.findByRole("radio", { name: /^Treat/ })).toBeChecked();
  expect(screen.getByLabelText("Enlarge the photo of leaf 1")).toBeOnTheScreen();
});

test("Close on the first leaf asks before it discards", async () => {
  await startCheck(await createPhoneWithBasil());
  await pressControl("No photos");
  await selectSeverity("Watch");

  await pressControl("Close");
  await pressControl("Keep it");

  expect(await screen.findByRole("radio", { name: /^Watch/ })).toBeChecked();
});

test("a confirmed Cancel leaves no draft", async () => {
  const phone = await createPhoneWithBasil();
  await openReview(phone);

  await pressControl("Cancel");
  await pressControl("Discard check");

  await findHeading("My garden");
  expect(await phone.services.drafts.listDrafts()).toEqual([]);
});

test("a double tap on Save saves one check", async () => {
  const phone = await createPhoneWithBasil();
  await openReview(phone);
  const saveButton = await screen.findByRole("button", { name: "Save" });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await screen.findByText("Check saved");
  expect(await phone.services.checks.listAllChecks()).toHaveLength(1);
});

test("Back from the saved check's Journal leads to the garden", async () => {
  const phone = await createPhoneWithBasil();
  await renderApp(phone);
  await pressControl(/^Basil/);
  await pressControl("Start check");
  await photographAndRate("Healthy", "Healthy", "Healthy");
  await saveCheck(phone);

  await pressControl("Back");

  expect(await findHeading("My garden")).toBeOnTheScreen();
});

test("a note over 500 characters says how much too long it is", async () => {
  await openReview(await createPhoneWithBasil());

  await enterText("Field note", "🌿".repeat(502));

  expect(await screen.findByText("This is 2 characters too long.")).toBeOnTheScreen();
});

test("a note over 500 characters is not saved", async () => {
  const phone = await createPhoneWithBasil();
  await openReview(phone);
  await enterText("Field note", "🌿".repeat(502));

  await pressControl("Save");

  await screen.findByRole("button", { name: "Save", busy: false });
  expect(await phone.services.checks.listAllChecks()).toEqual([]);
});
