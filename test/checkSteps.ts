import { screen } from "@testing-library/react-native";

import { createPlant } from "./factories";
import type { FakePlatform } from "./fakes/fakePlatform";
import { createPhone, pressControl, renderApp, type PhoneFixture } from "./renderApp";

export async function createPhoneWithBasil(overrides?: Partial<FakePlatform>) {
  const phone = await createPhone(overrides);
  return { ...phone, plantId: await createPlant(phone.services) };
}

/** Launches the app and starts a check from the garden's summary card. */
export async function startCheck(phone: PhoneFixture): Promise<void> {
  await renderApp(phone);
  await pressControl(/^Start check of/);
}

export function selectSeverity(label: string): Promise<void> {
  return pressControl(new RegExp(`^${label}`), "radio");
}

export async function photographAndRate(...labels: string[]): Promise<void> {
  for (const label of labels) {
    await pressControl("Take photo");
    await selectSeverity(label);
    await pressControl("Next");
  }
}

export async function openReview(phone: PhoneFixture): Promise<void> {
  await startCheck(phone);
  await photographAndRate("Healthy", "Treat", "Watch");
}

/** Presses Save, waits for the Journal and returns the check at its top. */
export async function saveCheck({ services, plantId }: PhoneFixture & { plantId: string }) {
  await pressControl("Save");
  await screen.findByRole("button", { name: /confidence, leaves/ });
  const { entries } = await services.journal.getPage(plantId);
  return entries.find((entry) => entry.type === "check")?.check;
}

export function findHeading(name: string) {
  return screen.findByRole("heading", { name });
}
