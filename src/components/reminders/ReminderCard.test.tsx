import { act, screen, waitFor } from "@testing-library/react-native";

import { setTimeZone } from "@/domain/localTime";
import { saveSettings } from "@/services/settings";
import { createPhoneWithBasil, saveCheck, startCheck } from "@test/checkSteps";
import { createCheck } from "@test/factories";
import {
  createFakeDateTimePicker,
  createFakePermission,
  type FakePlatform,
} from "@test/fakes/fakePlatform";
import { pressControl, renderApp, type PhoneFixture } from "@test/renderApp";

const SWITCH_NAME = /^Remind me of due plants/;

/** Basil has a Healthy check of today. */
async function createCheckedPhone(overrides?: Partial<FakePlatform>) {
  const phone = await createPhoneWithBasil(overrides);
  await createCheck(phone.services, phone.plantId);
  return phone;
}

async function launchWithReminders(overrides?: Partial<FakePlatform>) {
  const notificationPermission = createFakePermission("granted");
  const phone = await createCheckedPhone({ notificationPermission, ...overrides });
  await saveSettings(phone.services.settings, { areRemindersOn: true });
  await renderApp(phone);
  await waitForReminders(phone);
  return phone;
}

function waitForReminders({ platform }: PhoneFixture) {
  return waitFor(() => expect(platform.notifications.reminders).not.toEqual([]));
}

function waitForUtcTime({ platform }: PhoneFixture, expectedTime: string) {
  return waitFor(() => {
    const [reminder] = platform.notifications.reminders;
    expect(new Date(reminder?.time ?? 0).toISOString()).toContain(`T${expectedTime}`);
  });
}

async function returnToApp({ platform }: PhoneFixture) {
  await act(async () => platform.isInForeground.setValue(false));
  await act(async () => platform.isInForeground.setValue(true));
}

afterEach(() => setTimeZone());

test("the offer after the first check turns reminders on", async () => {
  const phone = await createPhoneWithBasil();
  await startCheck(phone);
  await pressControl("All three look healthy");
  await saveCheck(phone);

  await pressControl(SWITCH_NAME, "switch");

  await waitForReminders(phone);
  expect(phone.platform.notifications.reminders[0]?.body).toMatch(/^Basil is due/);
});

describe("a refused permission", () => {
  async function refusePermission() {
    const notificationPermission = createFakePermission("undetermined", "blocked");
    const phone = await createCheckedPhone({ notificationPermission });
    await renderApp(phone);
    await pressControl("Settings", "tab");
    await pressControl(SWITCH_NAME, "switch");
    await screen.findByText("Notifications are off for Trefoil");
    return { ...phone, notificationPermission };
  }

  test("is explained, with the way to the system's settings", async () => {
    await refusePermission();

    expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });

  test("that is granted there starts the reminders on return", async () => {
    const phone = await refusePermission();

    phone.notificationPermission.status = "granted";
    await returnToApp(phone);

    await waitForReminders(phone);
    await waitFor(() => expect(screen.queryByText("Notifications are off for Trefoil")).toBeNull());
  });
});

test("after a flight over six time zones, the reminder comes at 9:00 there", async () => {
  let timeZone = "UTC";
  const phone = await launchWithReminders({ getTimeSettings: () => ({ timeZone }) });

  timeZone = "America/Costa_Rica";
  await returnToApp(phone);

  await waitForUtcTime(phone, "15:00");
});

test("the picked time moves the reminders", async () => {
  const dateTimePicker = createFakeDateTimePicker(Date.parse("2027-06-01T18:30Z"));
  const phone = await launchWithReminders({
    dateTimePicker,
    getTimeSettings: () => ({ timeZone: "UTC" }),
  });
  await pressControl("Settings", "tab");

  await pressControl(/^Reminder time/);

  await waitForUtcTime(phone, "18:30");
});

test("a plant that sync deletes has no reminder", async () => {
  const phone = await launchWithReminders();

  await phone.services.plants.deletePlant(phone.plantId);
  await act(async () => phone.platform.isOnline.setValue(true));

  await waitFor(() => expect(phone.platform.notifications.reminders).toEqual([]));
});

test("a schedule that the system refuses is shown as a failure", async () => {
  const phone = await launchWithReminders();
  jest.spyOn(phone.platform.notifications, "replaceReminders").mockRejectedValue(new Error("busy"));

  await createCheck(phone.services, phone.plantId, {
    leaves: [2, 2, 2],
    checkedAt: Date.now() + 1,
  });
  await act(async () => phone.platform.isOnline.setValue(true));

  expect(await screen.findByText(/^Couldn't update your reminders/)).toBeOnTheScreen();
});

test("the switch cancels the reminders", async () => {
  const phone = await launchWithReminders();
  await pressControl("Settings", "tab");

  await pressControl(SWITCH_NAME, "switch");

  await waitFor(() => expect(phone.platform.notifications.reminders).toEqual([]));
});

describe("a pressed reminder", () => {
  const findDueChip = () => screen.findByRole("radio", { name: "Due", checked: true });

  test("opens the Due list when it launches the app", async () => {
    const phone = await createCheckedPhone();
    phone.platform.notifications.pressReminder();

    await renderApp(phone);

    expect(await findDueChip()).toBeOnTheScreen();
  });

  test("leaves an open check as a draft", async () => {
    const phone = await createPhoneWithBasil();
    await startCheck(phone);
    await pressControl("All three look healthy");

    await act(async () => phone.platform.notifications.pressReminder());

    await findDueChip();
    expect(await screen.findByText("Unfinished check of Basil")).toBeOnTheScreen();
  });
});
