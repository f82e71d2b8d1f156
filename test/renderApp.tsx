import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { createAppServices, type AppServices } from "@/services/appServices";

import { createFakePlatform, type FakePlatform } from "./fakes/fakePlatform";

export interface PhoneFixture {
  platform: FakePlatform;
  /** A second set of repositories on the app's database, for seeding and assertions. */
  services: AppServices;
}

export async function createPhone(overrides: Partial<FakePlatform> = {}): Promise<PhoneFixture> {
  const platform = { ...createFakePlatform(), ...overrides };
  return { platform, services: await createAppServices(platform) };
}

/** Launches the whole app. To simulate a restart, call `screen.unmount()` and launch it again. */
export async function renderApp({ platform }: Pick<PhoneFixture, "platform">): Promise<void> {
  render(<App services={platform} />);
  await screen.findByRole("tab", { name: "Garden" });
}

/** Waits for an enabled control with `role` and the accessible `name`, then presses it. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
