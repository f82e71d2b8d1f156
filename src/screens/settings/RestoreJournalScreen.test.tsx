import { screen } from "@testing-library/react-native";

import { createCheck, createPlant } from "@test/factories";
import { enterText, pressControl, renderApp } from "@test/renderApp";
import { dropRequest, respondWith, respondWithHtml, runInFlight } from "@test/sync/testNetwork";
import { createTestPhone, type TestPhone } from "@test/sync/testPhone";

let phone: TestPhone;
let newPhone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
  await createCheck(phone, await createPlant(phone));
  await phone.runSync();
  newPhone = await createTestPhone(phone.server);
});

async function openFromSettings() {
  await renderApp(newPhone);
  await pressControl("Settings", "tab");
  await pressControl(/^Backup,/);
  await pressControl("Enter a recovery code");
}

async function submitCode() {
  await enterText("Recovery code", await phone.restore.getRecoveryCode());
  await pressControl("Restore journal");
}

test("a restore changes nothing until the user accepts a merge", async () => {
  await createPlant(newPhone, { name: "Mint" });
  await openFromSettings();

  await submitCode();

  expect(
    await screen.findByText(/^This phone's 1 plant, 0 checks and 0 notes will join/),
  ).toBeOnTheScreen();
  expect(newPhone.network.listRoutes("POST /auth/restore")).toEqual([]);
});

test("a restore leads on to a backup file for the photos", async () => {
  await openFromSettings();
  await submitCode();

  await pressControl(/^Bring the photos too/);

  expect(await screen.findByRole("button", { name: "Choose a file" })).toBeOnTheScreen();
});

test("a restore continues once the user accepts a merge", async () => {
  await createPlant(newPhone, { name: "Mint" });
  await openFromSettings();
  await submitCode();

  await pressControl("Merge and restore");

  expect(await screen.findByText("Your journal is back")).toBeOnTheScreen();
});

test("a restore reports its result in plants, checks and notes", async () => {
  await renderApp(newPhone);
  await pressControl("I have a recovery code");

  await submitCode();

  expect(await screen.findByText(/^It has 1 plant, 1 check and 0 notes\./)).toBeOnTheScreen();
});

test("a restore does not take a proxy's 404 for an unknown code", async () => {
  newPhone.network.intercept("", respondWithHtml(404));
  await renderApp(newPhone);
  await pressControl("I have a recovery code");

  await submitCode();

  expect(
    await screen.findByText(/^Something other than Trefoil's server answered/),
  ).toBeOnTheScreen();
});

test("a restore that gets a 503 says that nothing has changed", async () => {
  newPhone.network.intercept("POST /auth/restore", respondWith(503));
  await renderApp(newPhone);
  await pressControl("I have a recovery code");

  await submitCode();

  expect(
    await screen.findByText("The server had a problem. Nothing has changed."),
  ).toBeOnTheScreen();
});

test("the recovery code of an erased journal is unknown", async () => {
  const code = await phone.restore.getRecoveryCode();
  await phone.erase.eraseAllData();
  await renderApp(newPhone);
  await pressControl("I have a recovery code");

  await enterText("Recovery code", code);
  await pressControl("Restore journal");

  expect(await screen.findByText(/^No journal has this code\./)).toBeOnTheScreen();
});

describe("a restore whose download was interrupted", () => {
  beforeEach(async () => {
    await newPhone.runSync();
    newPhone.network.intercept(
      "GET",
      runInFlight(() => {}),
      1,
    );
    newPhone.network.intercept("GET", dropRequest);
    await newPhone.restore.restoreJournal(await phone.restore.getRecoveryCode());
    await newPhone.sync.waitUntilIdle();
  });

  test("shows in the garden, where Retry finishes it", async () => {
    await renderApp(newPhone);
    await screen.findByText("Restore not finished");
    newPhone.network.clearInterceptors();

    await pressControl("Retry");

    expect(await screen.findByRole("button", { name: /^Basil/ })).toBeOnTheScreen();
  });

  test("shows in Settings", async () => {
    await renderApp(newPhone);
    await pressControl("Settings", "tab");

    expect(await screen.findByText("Download not finished")).toBeOnTheScreen();
  });
});
