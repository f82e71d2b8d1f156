import { DeviceEventEmitter, Platform } from "react-native";
import notifee, { EventType, type Notification } from "react-native-notify-kit";

import { createNotifications, notificationPermission } from "./notifications";

// The library's own JavaScript runs, and validates each request, over a stand-in native module.
const mockNative = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  createChannel: jest.fn(async (_channel: object) => {}),
  isChannelBlocked: jest.fn<Promise<boolean>, []>(),
  createTriggerNotification: jest.fn(async (_notification: Notification, _trigger: object) => {}),
  getTriggerNotifications: jest.fn<Promise<object[]>, []>(),
  getTriggerNotificationIds: jest.fn<Promise<string[]>, []>(),
  cancelDisplayedNotifications: jest.fn(async () => {}),
  cancelAllNotificationsWithIds: jest.fn(async (_ids: string[]) => {}),
  cancelTriggerNotificationsWithIds: jest.fn(async (_ids: string[]) => {}),
  getInitialNotification: jest.fn<Promise<object | null>, []>(),
  getNotificationSettings: jest.fn<Promise<object>, []>(),
};

jest.mock("react-native/Libraries/TurboModule/TurboModuleRegistry", () => {
  const registry = jest.requireActual<{ getEnforcing: (name: string) => unknown }>(
    "react-native/Libraries/TurboModule/TurboModuleRegistry",
  );
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name === "NotifeeApiModule" ? mockNative : registry.getEnforcing(name),
  };
});

const isAndroid = Platform.OS === "android";
const REMINDER = { time: Date.now() + 3_600_000, title: "Title", body: "Rose <3 is due" };
const notifications = createNotifications(jest.fn());

beforeEach(() => {
  jest.clearAllMocks();
  mockNative.getTriggerNotificationIds.mockResolvedValue([]);
  mockNative.getInitialNotification.mockResolvedValue(null);
  mockNative.isChannelBlocked.mockResolvedValue(false);
});

test("a reminder is an inexact alarm at its time", async () => {
  await notifications.replaceReminders([REMINDER]);

  expect(mockNative.createTriggerNotification.mock.lastCall?.[1]).toMatchObject({
    timestamp: REMINDER.time,
    alarmManager: { type: 1 },
  });
});

test("a reminder plays the default sound", async () => {
  await notifications.replaceReminders([REMINDER]);

  const soundOptions = isAndroid
    ? mockNative.createChannel.mock.lastCall?.[0]
    : mockNative.createTriggerNotification.mock.lastCall?.[0].ios;
  expect(soundOptions).toMatchObject({ sound: "default" });
});

test("the pending times are those of the system's triggers", async () => {
  await notifications.replaceReminders([REMINDER]);
  const [notification, trigger] = mockNative.createTriggerNotification.mock.lastCall ?? [];
  mockNative.getTriggerNotifications.mockResolvedValue([{ notification, trigger }]);

  expect(await notifications.listPendingTimes()).toEqual([REMINDER.time]);
});

test("a plant's name stays text", async () => {
  await notifications.replaceReminders([REMINDER]);

  expect(mockNative.createTriggerNotification.mock.lastCall?.[0]).toMatchObject({
    body: isAndroid ? "Rose &#60;3 is due" : "Rose <3 is due",
  });
});

test("a shorter schedule cancels the reminders that it does not replace", async () => {
  mockNative.getTriggerNotificationIds.mockResolvedValue(["reminder-0", "reminder-1"]);

  await notifications.replaceReminders([REMINDER]);

  const cancelByIds = isAndroid
    ? mockNative.cancelAllNotificationsWithIds
    : mockNative.cancelTriggerNotificationsWithIds;
  expect(cancelByIds.mock.lastCall?.[0]).toEqual(["reminder-1"]);
});

test("the press that launched the app reaches the listener", async () => {
  mockNative.getInitialNotification.mockResolvedValue({ notification: { id: "reminder-0" } });
  const listener = jest.fn();

  const unsubscribe = notifications.subscribeToPresses(listener);
  await new Promise(setImmediate);
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ["a press", 1, 1],
  ["a delivery", 3, 0],
])("%s in the foreground (type %d) calls the listener %d times", (_name, type, callCount) => {
  const listener = jest.fn();
  const unsubscribe = notifications.subscribeToPresses(listener);

  DeviceEventEmitter.emit("app.notifee.notification-event", { type, detail: {} });
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(callCount);
});

test("a press that brings the app back from the background reaches the listener", async () => {
  const onBackgroundEvent = jest.spyOn(notifee, "onBackgroundEvent");
  const listener = jest.fn();
  const unsubscribe = createNotifications(jest.fn()).subscribeToPresses(listener);

  await onBackgroundEvent.mock.lastCall?.[0]({ type: EventType.PRESS, detail: {} });
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  [-1, "undetermined"],
  [0, "blocked"],
  [1, "granted"],
])("the authorization status %d is %s", async (authorizationStatus, expected) => {
  mockNative.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await notificationPermission.getStatus()).toBe(expected);
});

test("a blocked channel blocks the permission on Android only", async () => {
  mockNative.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
  mockNative.isChannelBlocked.mockResolvedValue(true);

  expect(await notificationPermission.getStatus()).toBe(isAndroid ? "blocked" : "granted");
});
