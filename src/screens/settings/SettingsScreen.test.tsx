import { screen, waitFor } from "@testing-library/react-native";

import { formatRecoveryCode } from "@/domain/recoveryCode";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import type { FakePlatform } from "@test/fakes/fakePlatform";
import { createPhone, enterText, pressControl, renderApp } from "@test/renderApp";
import { respondWith } from "@test/sync/testNetwork";
import { createTestPhone } from "@test/sync/testPhone";

const OTHER_CODE = formatRecoveryCode("3f2b8c1e-5a47-4d09-9c6e-71b0d2a4e8f5");

async function openSettings(phone: { platform: FakePlatform }) {
  await renderApp(phone);
  await pressControl("Settings", "tab");
  await screen.findByRole("button", { name: "Sync now" });
}

async function openRecoveryCode() {
  await pressControl(/^Backup,/);
  await pressControl(/^Recovery code/);
}

/** An offline phone on which the server has rejected a care note and a plant's deletion. */
async function createPhoneWithFailures() {
  const phone = await createTestPhone();
  const basilId = await createPlant(phone);
  const mintId = await createPlant(phone, { name: "Mint" });
  await phone.runSync();
  await createCareNote(phone, basilId);
  await phone.plants.deletePlant(mintId);
  phone.network.intercept("PUT", respondWith(422));
  await phone.runSync();
  await phone.close();
  phone.platform.isOnline.setValue(false);
  return phone;
}

test("pending checks are counted apart from other changes", async () => {
  const phone = await createPhone();
  const plantId = await createPlant(phone.services);
  await createCheck(phone.services, plantId);
  await createCheck(phone.services, plantId);

  await openSettings(phone);

  expect(screen.getByText("2 checks pending")).toBeOnTheScreen();
  expect(screen.getByText("1 other change waiting Not synced yet")).toBeOnTheScreen();
});

test("Retry re-queues only its own record", async () => {
  await openSettings(await createPhoneWithFailures());

  await pressControl("Retry deleted plant, Mint");

  expect(await screen.findByText("1 change waiting")).toBeOnTheScreen();
  expect(screen.getByText("Care note · Refused by the server")).toBeOnTheScreen();
  expect(screen.queryByText("Mint")).not.toBeOnTheScreen();
});

test("sharing stays off until the consent sheet is accepted", async () => {
  await openSettings(await createPhone());
  const name = /^Share anonymous signals/;

  await pressControl(name, "switch");
  expect(screen.getByRole("switch", { name, includeHiddenElements: true })).not.toBeChecked();
  await pressControl("Start sharing");

  expect(await screen.findByRole("switch", { name, checked: true })).toBeOnTheScreen();
});

test("the location backup is still on after a restart", async () => {
  const phone = await createPhone();
  const name = /^Back up exact locations/;
  await openSettings(phone);
  await pressControl(name, "switch");
  await screen.findByRole("switch", { name, checked: true });

  screen.unmount();
  await openSettings(phone);

  expect(screen.getByRole("switch", { name })).toBeChecked();
});

test("the Appearance row shows the selected option", async () => {
  await openSettings(await createPhone());

  await pressControl("Appearance, System");
  await pressControl("Dark", "radio");

  expect(await screen.findByRole("button", { name: "Appearance, Dark" })).toBeOnTheScreen();
});

test("the spreadsheet is shared while offline", async () => {
  const phone = await createPhone();
  await createPlant(phone.services);
  await openSettings(phone);

  await pressControl("Export as a spreadsheet");

  await waitFor(() => expect(phone.platform.fileSharing.sharedFile?.content).toContain("Basil"));
});

test("an unfinished export shows that it is working", async () => {
  const phone = await createPhone();
  phone.platform.fileSharing.shareXlsx = () => new Promise(() => undefined);
  await openSettings(phone);

  await pressControl("Export as a spreadsheet");

  expect(await screen.findByLabelText("Working")).toBeOnTheScreen();
});

test("a failed export says what to do", async () => {
  const phone = await createPhone();
  phone.platform.fileSharing.shareXlsx = () => Promise.reject(new Error("disk full"));
  await openSettings(phone);

  await pressControl("Export as a spreadsheet");

  expect(await screen.findByText("Couldn't share the spreadsheet. Try again.")).toBeOnTheScreen();
});

test("erasing while offline is refused", async () => {
  const phone = await createPhone();
  await createPlant(phone.services);
  await openSettings(phone);

  await pressControl("Erase all data");
  await pressControl("Erase everything");

  expect(
    await screen.findByText("Erasing needs a connection. Nothing was erased."),
  ).toBeOnTheScreen();
  expect(await phone.services.plants.listGardenPlants()).toHaveLength(1);
});

test("Erase all data is the last control", async () => {
  await openSettings(await createPhone());

  expect(screen.getAllByRole("button").at(-1)).toHaveAccessibleName("Erase all data");
});

test("the recovery code is hidden until it is asked for", async () => {
  await openSettings(await createPhone());
  await openRecoveryCode();
  expect(await screen.findAllByText("••••")).toHaveLength(7);

  await pressControl("Show code");

  expect(screen.getAllByText(/^[0-9A-Z]{4}$/)).toHaveLength(7);
});

test("Copy code puts the recovery code on the clipboard", async () => {
  const copyText = jest.fn(async () => {});
  const phone = await createPhone({ copyText });
  const code = await phone.services.restore.getRecoveryCode();
  await openSettings(phone);

  await openRecoveryCode();
  await pressControl("Copy code");

  await screen.findByText("Recovery code copied");
  expect(copyText).toHaveBeenCalledWith(code);
});

test.each([
  [" ", "Enter the code from your other phone."],
  [OTHER_CODE.slice(1), "That code has a typo. Check all 28 letters and numbers."],
  [OTHER_CODE.toLowerCase(), "Restoring needs a connection. Nothing has changed."],
])("restoring %j while offline says: %s", async (code, expectedMessage) => {
  await renderApp(await createPhone());
  await pressControl("I have a recovery code");

  await enterText("Recovery code", code);
  await pressControl("Restore journal");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("restoring the phone's own code says that its journal is already here", async () => {
  const phone = await createPhone();
  const code = await phone.services.restore.getRecoveryCode();
  await renderApp(phone);
  await pressControl("I have a recovery code");

  await enterText("Recovery code", code);
  await pressControl("Restore journal");

  expect(await screen.findByText(/^That's this phone's own code/)).toBeOnTheScreen();
});

test("Retry loads a recovery code that could not be read", async () => {
  const phone = await createPhone();
  const readSpy = jest.spyOn(phone.platform.secureStore, "getItem");
  readSpy.mockRejectedValue(new Error("busy"));
  await openSettings(phone);
  await openRecoveryCode();
  await screen.findByText("Couldn't read your code");

  readSpy.mockRestore();
  await pressControl("Retry");

  expect(await screen.findByLabelText("Your code is hidden")).toBeOnTheScreen();
});

test("Retry loads a sync status that could not be read", async () => {
  const { platform } = await createPhone();
  const connection = await platform.openConnection();
  platform.openConnection = async () => connection;
  await renderApp({ platform });
  await screen.findByText("No plants yet");
  const statementSpy = jest.spyOn(connection, "executeStatement");
  statementSpy.mockRejectedValue(new Error("disk I/O error"));
  await pressControl("Settings", "tab");
  await screen.findByText("Couldn't load the sync status");

  statementSpy.mockRestore();
  await pressControl("Retry");

  expect(await screen.findByText("No changes waiting")).toBeOnTheScreen();
});

test("About leads to the font's licence, without its fixed line breaks", async () => {
  await openSettings(await createPhone());

  await pressControl("About and disclaimer");
  await pressControl(/^Font licence/);

  const text = /PREAMBLE\nThe goals of .* stimulate worldwide development/;
  expect(await screen.findByText(text, { normalizer: (value) => value })).toBeOnTheScreen();
});
