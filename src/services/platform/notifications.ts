import { Platform } from "react-native";
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type NotificationSettings,
} from "react-native-notify-kit";

import type { Timestamp } from "@/domain/records";
import type { Reminder } from "@/domain/reminders";

import type { ReportError } from "./errorLog";
import type { Permission, PermissionStatus } from "./permissions";
import { html } from "../export/html";

export interface Notifications {
  /** Replaces every pending reminder, and removes the delivered ones. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Returns the `time` of each reminder that the system has yet to deliver. */
  listPendingTimes: () => Promise<Timestamp[]>;
  /** Also calls `listener` if a press launched the app. Returns the function that removes it. */
  subscribeToPresses: (listener: () => void) => () => void;
}

/** Without `sound` the library creates a silent channel, and Android never lets an app change that. */
const CHANNEL: AndroidChannel = { id: "reminders", name: "Due plants", sound: "default" };
/** The drawable that app.config.ts generates. */
const SMALL_ICON = "notification_icon";

async function toPermissionStatus(settings: NotificationSettings): Promise<PermissionStatus> {
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "undetermined";
  const isDenied = settings.authorizationStatus === AuthorizationStatus.DENIED;
  return isDenied || (await notifee.isChannelBlocked(CHANNEL.id)) ? "blocked" : "granted";
}

export const notificationPermission: Permission = {
  getStatus: async () => toPermissionStatus(await notifee.getNotificationSettings()),
  request: async () =>
    toPermissionStatus(await notifee.requestPermission({ badge: false, carPlay: false })),
};

function scheduleReminder({ time, title, body }: Reminder, index: number): Promise<string> {
  return notifee.createTriggerNotification(
    {
      // Reusing the ids replaces each reminder in place, so the count never passes iOS's limit.
      id: `reminder-${index}`,
      title,
      // On Android the library reads the body as HTML, and it holds a plant's name.
      body: Platform.OS === "android" ? html`${body}`.markup : body,
      android: { channelId: CHANNEL.id, smallIcon: SMALL_ICON },
      ios: { sound: "default" },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: time,
      // The default alarm is exact, which needs a permission that is meant for clocks.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await notifee.cancelDisplayedNotifications();
  const previousIds = await notifee.getTriggerNotificationIds();
  if (reminders.length > 0) await notifee.createChannel(CHANNEL);
  const ids = await Promise.all(reminders.map(scheduleReminder));
  const obsoleteIds = previousIds.filter((id) => !ids.includes(id));
  if (obsoleteIds.length > 0) await notifee.cancelTriggerNotifications(obsoleteIds);
}

async function listPendingTimes(): Promise<Timestamp[]> {
  const pendingNotifications = await notifee.getTriggerNotifications();
  return pendingNotifications.flatMap(({ trigger }) =>
    trigger.type === TriggerType.TIMESTAMP ? trigger.timestamp : [],
  );
}

/** Call at module scope: Android runs the background handler without mounting the app. */
export function createNotifications(reportError: ReportError): Notifications {
  const listeners = new Set<() => void>();

  const notifyListeners = (): void => listeners.forEach((listener) => listener());

  function handleEvent({ type }: Event): void {
    if (type === EventType.PRESS) notifyListeners();
  }

  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    replaceReminders,
    listPendingTimes,
    subscribeToPresses: (listener) => {
      listeners.add(listener);
      const unsubscribe = notifee.onForegroundEvent(handleEvent);
      notifee.getInitialNotification().then(
        (notification) => notification && notifyListeners(),
        (error: unknown) => reportError("getInitialNotification", error),
      );
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
}
