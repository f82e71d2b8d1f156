import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useToday } from "@/contexts/TodayContext";

import { useSetting } from "../app/useSettings";
import { useIsInForeground } from "../device/useDeviceState";
import { usePermission } from "../device/usePermission";
import { useGardenPlants } from "../garden/plantQueries";

/**
 * Rebuilds the reminders whenever one of their inputs may have changed. Every write and every sync
 * refreshes the garden query, and `today` also changes with the time zone.
 */
export function useReminderSchedule(): void {
  const { data: plants } = useGardenPlants();
  const isOn = useSetting("areRemindersOn");
  const minuteOfDay = useSetting("reminderMinuteOfDay");
  const { status } = usePermission("notificationPermission");
  const today = useToday();
  const isInForeground = useIsInForeground();
  const { mutate } = useMutation({
    mutationKey: ["updateReminders"],
    mutationFn: useServices().reminders.updateReminders,
    meta: isOn ? { failureMessage: "Couldn't update your reminders." } : undefined,
    gcTime: 0,
  });

  useEffect(() => {
    // Cancelling needs no plants, so it works even if the garden cannot be read.
    if (!isOn) mutate([]);
    else if (plants !== undefined) mutate(plants);
  }, [mutate, plants, isOn, minuteOfDay, status, today, isInForeground]);
}
