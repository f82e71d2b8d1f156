import { act, screen, waitFor } from "@testing-library/react-native";

import { createFakePlatform } from "./fakes/fakePlatform";
import { pressControl, renderApp } from "./renderApp";
import { createTestClock } from "./sync/testClock";
import { createFakeTransport, createTestPhone, type TestPhone } from "./sync/testPhone";

export function createPhoneAtCurrentTime(): Promise<TestPhone> {
  return createTestPhone(createFakeTransport(), createFakePlatform(), createTestClock(Date.now()));
}

async function waitUntilLoaded(): Promise<void> {
  await waitFor(() => expect(screen.queryByLabelText(/^Loading/)).not.toBeOnTheScreen());
}

/** Launches the app offline, and opens Basil's Journal. */
export async function openPlant(phone: TestPhone): Promise<void> {
  phone.platform.isOnline.setValue(false);
  await renderApp(phone);
  await pressControl(/^Basil/);
  await waitUntilLoaded();
}

export async function openCarePlan(phone: TestPhone): Promise<void> {
  await openPlant(phone);
  await pressControl("Care plan", "tab");
  await waitUntilLoaded();
}

export function goOnline(phone: TestPhone): void {
  act(() => phone.platform.isOnline.setValue(true));
}
