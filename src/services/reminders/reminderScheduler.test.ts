import { setTimeZone } from "@/domain/localTime";
import { Severity } from "@/domain/severity";
import { createCheck, createPlant } from "@test/factories";
import { createFakePermission, createFakePlatform } from "@test/fakes/fakePlatform";
import { createTestClock } from "@test/sync/testClock";

import { createAppServices } from "../appServices";
import { saveSettings } from "../settings";

const { Critical } = Severity;
const DUE_TIME = Date.parse("2027-06-02T09:00Z");

/** Reminders are on, and one plant falls due at `DUE_TIME`. */
async function createScheduledPhone() {
  const platform = {
    ...createFakePlatform(),
    notificationPermission: createFakePermission("granted"),
  };
  const clock = createTestClock(Date.parse("2027-06-01T12:00Z"));
  const services = await createAppServices(platform, clock);
  await createCheck(services, await createPlant(services), {
    leaves: [Critical, Critical, Critical],
    checkedAt: clock.getTime(),
  });
  await saveSettings(services.settings, { areRemindersOn: true });

  async function updateReminders({ reminders, plants } = services): Promise<number | undefined> {
    await reminders.updateReminders(await plants.listGardenPlants());
    return platform.notifications.reminders[0]?.time;
  }

  await updateReminders();
  return { platform, clock, services, updateReminders };
}

beforeEach(() => setTimeZone("UTC"));
afterAll(() => setTimeZone());

test("after a delivery, a later time brings no second reminder that day, even after a restart", async () => {
  const { platform, clock, updateReminders } = await createScheduledPhone();
  clock.shift(DUE_TIME + 60_000 - clock.getTime());
  platform.notifications.reminders.shift();
  const services = await createAppServices(platform, clock);

  await saveSettings(services.settings, { reminderMinuteOfDay: 18 * 60 });

  expect(await updateReminders(services)).toBe(Date.parse("2027-06-09T18:00Z"));
});

test("a reminder that is still pending after a flight west comes that day at 9:00 there", async () => {
  const { clock, updateReminders } = await createScheduledPhone();
  clock.shift(Date.parse("2027-06-02T13:00Z") - clock.getTime());

  setTimeZone("America/Costa_Rica");

  expect(await updateReminders()).toBe(Date.parse("2027-06-02T15:00Z"));
});

test("a refused permission cancels the reminders", async () => {
  const { platform, updateReminders } = await createScheduledPhone();

  platform.notificationPermission.status = "blocked";

  expect(await updateReminders()).toBeUndefined();
});

test("an unchanged schedule is not sent to the system again", async () => {
  const { platform, updateReminders } = await createScheduledPhone();
  const replaceReminders = jest.spyOn(platform.notifications, "replaceReminders");

  await updateReminders();

  expect(replaceReminders).not.toHaveBeenCalled();
});

test("a schedule that the system refused is sent again", async () => {
  const { platform, services, updateReminders } = await createScheduledPhone();
  await saveSettings(services.settings, { reminderMinuteOfDay: 10 * 60 });
  jest.spyOn(platform.notifications, "replaceReminders").mockRejectedValueOnce(new Error("busy"));
  await expect(updateReminders()).rejects.toThrow("busy");

  expect(await updateReminders()).toBe(Date.parse("2027-06-02T10:00Z"));
});
