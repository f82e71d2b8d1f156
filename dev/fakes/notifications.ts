import type { Reminder } from "@/domain/reminders";
import type { Notifications } from "@/services/platform/notifications";
import type { Permission } from "@/services/platform/permissions";

export interface FakeNotifications extends Notifications {
  /** What a phone would have pending. None is ever delivered. */
  reminders: Reminder[];
  /** A press before the first subscription counts as the one that launched the app. */
  pressReminder: () => void;
}

declare global {
  /** The browser's stand-in, for tests and the developer console. */
  var trefoilNotifications: FakeNotifications;
}

export function createFakeNotifications(): FakeNotifications {
  const listeners = new Set<() => void>();
  let hasLaunchPress = false;
  const notifications: FakeNotifications = {
    reminders: [],
    replaceReminders: async (reminders) => {
      notifications.reminders = reminders;
    },
    listPendingTimes: async () => notifications.reminders.map(({ time }) => time),
    pressReminder: () => {
      hasLaunchPress = listeners.size === 0;
      listeners.forEach((listener) => listener());
    },
    subscribeToPresses: (listener) => {
      listeners.add(listener);
      if (hasLaunchPress) void Promise.resolve().then(notifications.pressReminder);
      return () => listeners.delete(listener);
    },
  };
  return notifications;
}

export const grantedPermission: Permission = {
  getStatus: async () => "granted",
  request: async () => "granted",
};
