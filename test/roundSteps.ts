import { screen } from "@testing-library/react-native";

import { createPlant } from "./factories";
import type { FakePlatform } from "./fakes/fakePlatform";
import { createPhone, pressControl, renderApp, type PhoneFixture } from "./renderApp";

/** Bed 1 has the unchecked plants Basil, Kale and Tomato. */
export async function createPhoneWithBed(overrides?: Partial<FakePlatform>) {
  const phone = await createPhone(overrides);
  const addPlant = (name: string) => createPlant(phone.services, { name, locationLabel: "Bed 1" });
  return {
    ...phone,
    tomatoId: await addPlant("Tomato"),
    basilId: await addPlant("Basil"),
    kaleId: await addPlant("Kale"),
  };
}

export async function startRound(phone: PhoneFixture): Promise<void> {
  await renderApp(phone);
  await pressControl(/^Start round/);
}

/** Waits for the header of the plant `name` of Bed 1, at `position` such as "2 of 3". */
export async function findVisit(name: string, position: string) {
  await screen.findByText(new RegExp(`^Plant ${position}`));
  return screen.findByLabelText(`${name} (Bed 1)`);
}

export async function saveHealthyPlant(): Promise<void> {
  await pressControl("All three look healthy");
  await pressControl(/^Save and (next|finish)$/);
}
