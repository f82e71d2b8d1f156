import { Mutex } from "async-mutex";

import type { GardenPlant } from "@/domain/records";
import { listReminders } from "@/domain/reminders";

import type { Clock } from "../clock";
import type { PlatformServices } from "../platform/platformServices";
import { saveSettings, type SettingsStore } from "../settings";

export interface ReminderScheduler {
  /** Makes the system's pending notifications match `plants` and the settings. */
  updateReminders: (plants: readonly GardenPlant[]) => Promise<void>;
}

type Dependencies = Pick<PlatformServices, "notifications" | "notificationPermission"> & {
  clock: Clock;
  settings: SettingsStore;
};

export function createReminderScheduler(dependencies: Dependencies): ReminderScheduler {
  const { notifications, notificationPermission, clock, settings } = dependencies;
  const mutex = new Mutex();
  /** The JSON of what the system holds, or null while that is unknown. */
  let appliedSchedule: string | null = null;

  async function updateReminders(plants: readonly GardenPlant[]): Promise<void> {
    const canSend =
      settings.getState().areRemindersOn &&
      (await notificationPermission.getStatus()) === "granted";
    // A past time can still be pending: iOS keeps a reminder's local time after travel to the west.
    const pendingTimes = await notifications.listPendingTimes();
    const time = clock.getTime();
    const { reminderMinuteOfDay: minuteOfDay, reminderTimes } = settings.getState();
    const sentTimes = reminderTimes
      .filter((reminderTime) => reminderTime <= time && !pendingTimes.includes(reminderTime))
      .slice(-1);
    const options = { time, minuteOfDay, lastReminderTime: sentTimes[0] ?? null };
    const reminders = canSend ? listReminders(plants, options) : [];

    const schedule = JSON.stringify(reminders);
    if (schedule === appliedSchedule) return;
    appliedSchedule = null;
    await notifications.replaceReminders(reminders);
    const times = [...sentTimes, ...reminders.map((reminder) => reminder.time)];
    if (String(times) !== String(reminderTimes)) {
      await saveSettings(settings, { reminderTimes: times });
    }
    appliedSchedule = schedule;
  }

  return { updateReminders: (plants) => mutex.runExclusive(() => updateReminders(plants)) };
}
