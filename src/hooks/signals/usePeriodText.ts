import { useToday } from "@/contexts/TodayContext";
import { formatDate, formatShortDate } from "@/domain/dates";
import type { RegionReport } from "@/domain/regionReport";
import type { Week } from "@/domain/regionWeeks";

export interface PeriodText {
  /** "this week" or "in the week to 12 June", for use inside a sentence. */
  weekPhrase: string;
  /** "Last 30 days" or "30 days to 12 June". */
  totalTitle: string;
  listWeekLabels: (weeks: Week[]) => string[];
}

/** Names the periods of a response by date once it is no longer today's. */
export function usePeriodText({ fetchedAt, age }: RegionReport): PeriodText {
  const lastDay = formatDate(fetchedAt, useToday());
  const isCurrent = age === "current";
  return {
    weekPhrase: isCurrent ? "this week" : `in the week to ${lastDay}`,
    totalTitle: isCurrent ? "Last 30 days" : `30 days to ${lastDay}`,
    listWeekLabels: (weeks) =>
      weeks.map((week) =>
        isCurrent && week === weeks.at(-1) ? "This week" : formatShortDate(week.startTime),
      ),
  };
}
