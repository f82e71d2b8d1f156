import { useToday } from "@/contexts/TodayContext";
import { getMinuteOfDay, setMinuteOfDay } from "@/domain/localTime";
import type { Timestamp } from "@/domain/records";

import { useExclusiveMutation } from "../app/useExclusiveMutation";
import { useSetting, useUpdatePreferences } from "../app/useSettings";
import { usePermission } from "../device/usePermission";

interface ReminderControls {
  isOn: boolean;
  setIsOn: (isOn: boolean) => void;
  /** The reminders' time of day, on the current day. */
  time: Timestamp;
  setTime: (time: Timestamp) => void;
  /** Non-null while reminders are on and the system does not allow them. */
  permissionAction: { label: string; onPress: () => void } | null;
}

/** A refused permission leaves reminders on, so that they start once the system allows them. */
export function useReminderControls(): ReminderControls {
  const today = useToday();
  const isOn = useSetting("areRemindersOn");
  const minuteOfDay = useSetting("reminderMinuteOfDay");
  const updatePreferences = useUpdatePreferences();
  const { status, request, openSettings } = usePermission("notificationPermission");
  const turnOn = useExclusiveMutation({
    mutationKey: ["turnOnReminders"],
    mutationFn: request,
    onSuccess: () => updatePreferences({ areRemindersOn: true, hasOfferedReminders: true }),
  });

  function getPermissionAction(): ReminderControls["permissionAction"] {
    if (!isOn || status === undefined || status === "granted") return null;
    return status === "blocked"
      ? { label: "Open settings", onPress: openSettings }
      : { label: "Allow notifications", onPress: () => void request() };
  }

  return {
    isOn,
    setIsOn: (value) => (value ? turnOn.mutate() : updatePreferences({ areRemindersOn: false })),
    time: setMinuteOfDay(today, minuteOfDay),
    setTime: (time) => updatePreferences({ reminderMinuteOfDay: getMinuteOfDay(time) }),
    permissionAction: getPermissionAction(),
  };
}
