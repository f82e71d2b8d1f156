import { screen } from "@testing-library/react-native";

import { saveSettings } from "@/services/settings";
import { createCheck, createPlant } from "@test/factories";
import { createPhone, pressControl, renderApp } from "@test/renderApp";

const OFFER = /^Save your recovery code/;

/** The reminders have been offered. Sharing is next whenever the recovery code is not. */
async function renderGarden(checkCount: number): Promise<void> {
  const phone = await createPhone();
  const plantId = await createPlant(phone.services);
  for (let index = 0; index < checkCount; index += 1) await createCheck(phone.services, plantId);
  await saveSettings(phone.services.settings, { hasOfferedReminders: true });
  await renderApp(phone);
}

async function saveHealthyCheck(): Promise<void> {
  await pressControl("Start check");
  await pressControl("All three look healthy");
  await pressControl("Save");
}

async function checkBasil(): Promise<void> {
  await pressControl(/^Basil/);
  await saveHealthyCheck();
}

async function expectNextOffer(): Promise<void> {
  await screen.findByText("Help gardeners near you");
  expect(screen.queryByText(OFFER)).toBeNull();
}

test("the fourth check brings no invitation", async () => {
  await renderGarden(3);

  await checkBasil();

  await expectNextOffer();
});

test("the fifth check's invitation opens the code", async () => {
  await renderGarden(4);
  await checkBasil();

  await pressControl(OFFER);

  expect(await screen.findByLabelText("Your code is hidden")).toBeOnTheScreen();
});

test("an ignored invitation is not repeated", async () => {
  await renderGarden(4);
  await checkBasil();
  await screen.findByText(OFFER);

  await saveHealthyCheck();

  await expectNextOffer();
});

test("a user who has copied the code is not invited", async () => {
  await renderGarden(4);
  await pressControl("Settings", "tab");
  for (const name of [/^Backup,/, /^Recovery code/, "Copy code", "Back", "Back"]) {
    await pressControl(name);
  }
  await pressControl("Garden", "tab");

  await checkBasil();

  await expectNextOffer();
});
