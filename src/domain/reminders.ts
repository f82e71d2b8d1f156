import { countCalendarDays, getStartOfDay, setMinuteOfDay } from "./localTime";
import { calculateNextCheckWindow } from "./nextCheck";
import { listCurrentPlants } from "./pastPlants";
import { formatPlantLabel } from "./plantLabel";
import type { GardenPlant, Timestamp } from "./records";
import { formatCount } from "./text";

export interface Reminder {
  time: Timestamp;
  title: string;
  body: string;
}

interface ScheduleOptions {
  /** The current time. */
  time: Timestamp;
  /** The local time of day of every reminder. */
  minuteOfDay: number;
  /** When the latest reminder was sent. Its day gets no other. */
  lastReminderTime: Timestamp | null;
}

interface DuePlant {
  plant: GardenPlant;
  /** The day on which it falls due, counted from today. */
  dayOffset: number;
}

/** iOS keeps 64 pending notifications. This many cover half a year without a launch. */
const MAX_REMINDER_COUNT = 40;
const DAYS_PER_WEEK = 7;
/** The system refuses a time that has passed before the request reaches it. */
const MIN_LEAD_TIME_MS = 5000;

/** In the order in which they fall due. A plant without a check has no such day. */
function listDuePlants(plants: readonly GardenPlant[], time: Timestamp): DuePlant[] {
  return listCurrentPlants(plants)
    .flatMap((plant) => {
      if (plant.latestCheck === null) return [];
      const { firstDay } = calculateNextCheckWindow(plant.latestCheck, time);
      return { plant, dayOffset: countCalendarDays(time, firstDay) };
    })
    .sort((first, second) => first.dayOffset - second.dayOffset);
}

/**
 * A reminder is written before its day, and may be delivered late or after a check on another
 * phone. Its text therefore has no date and no status, and names its source.
 */
function formatBody(firstPlant: GardenPlant, plantCount: number): string {
  const label = formatPlantLabel(firstPlant);
  const subject =
    plantCount === 1
      ? `${label} is`
      : `${label} and ${formatCount(plantCount - 1, "more plant")} are`;
  return `${subject} due, going by the checks on this phone.`;
}

/**
 * Returns the reminders to send if nothing changes: one on each day when a plant falls due, and one
 * a week after the latest such day. Both follow from the checks alone, so a rebuild moves neither.
 */
export function listReminders(
  plants: readonly GardenPlant[],
  { time, minuteOfDay, lastReminderTime }: ScheduleOptions,
): Reminder[] {
  const duePlants = listDuePlants(plants, time);
  const reminders: Reminder[] = [];
  if (duePlants.length === 0) return reminders;

  for (let dayOffset = 0; reminders.length < MAX_REMINDER_COUNT; dayOffset += 1) {
    const plantCount = duePlants.findLastIndex((entry) => entry.dayOffset <= dayOffset) + 1;
    const latest = duePlants[plantCount - 1];
    if (latest === undefined || (dayOffset - latest.dayOffset) % DAYS_PER_WEEK !== 0) continue;

    const reminderTime = setMinuteOfDay(getStartOfDay(time, dayOffset), minuteOfDay);
    const isDayUsed =
      lastReminderTime !== null && countCalendarDays(lastReminderTime, reminderTime) === 0;
    if (isDayUsed || reminderTime < time + MIN_LEAD_TIME_MS) continue;
    const body = formatBody(latest.plant, plantCount);
    reminders.push({ time: reminderTime, title: "Time for a leaf check", body });
  }
  return reminders;
}
