import { isDatedInFuture } from "./futureDates";
import { countCalendarDays, getStartOfDay } from "./localTime";
import type { Check, Timestamp } from "./records";
import { Severity } from "./severity";
import { formatCount } from "./text";

type CheckSummary = Pick<Check, "status" | "checkedAt">;

const INTERVALS_IN_DAYS: Record<Severity, { first: number; last: number }> = {
  [Severity.Healthy]: { first: 14, last: 14 },
  [Severity.Watch]: { first: 3, last: 5 },
  [Severity.Treat]: { first: 2, last: 2 },
  [Severity.Critical]: { first: 1, last: 1 },
};

/** The local days on which the next check is suggested. They differ only for Watch. */
export interface NextCheckWindow {
  firstDay: Timestamp;
  lastDay: Timestamp;
}

export type DueState =
  { type: "upcoming"; dayCount: number } | { type: "due" } | { type: "overdue"; dayCount: number };

export function calculateNextCheckWindow(check: CheckSummary, today: Timestamp): NextCheckWindow {
  // Its real date is unknown, so nothing says that the next check can wait.
  if (isDatedInFuture(check.checkedAt, getStartOfDay(today, 1) - 1)) {
    return { firstDay: getStartOfDay(today), lastDay: getStartOfDay(today) };
  }
  const { status, checkedAt } = check;
  const { first, last } = INTERVALS_IN_DAYS[status];
  return {
    firstDay: getStartOfDay(checkedAt, first),
    lastDay: getStartOfDay(checkedAt, last),
  };
}

export function calculateDueState(check: CheckSummary, today: Timestamp): DueState {
  const { firstDay, lastDay } = calculateNextCheckWindow(check, today);
  const daysUntilDue = countCalendarDays(today, firstDay);
  if (daysUntilDue > 0) return { type: "upcoming", dayCount: daysUntilDue };
  const daysOverdue = countCalendarDays(lastDay, today);
  return daysOverdue > 0 ? { type: "overdue", dayCount: daysOverdue } : { type: "due" };
}

/** Returns "Due in 3 days", "Due tomorrow", "Due today" or "2 days overdue". */
export function formatDueDate(check: CheckSummary, today: Timestamp): string {
  const dueState = calculateDueState(check, today);
  switch (dueState.type) {
    case "upcoming":
      return dueState.dayCount === 1 ? "Due tomorrow" : `Due in ${dueState.dayCount} days`;
    case "due":
      return "Due today";
    case "overdue":
      return `${formatCount(dueState.dayCount, "day")} overdue`;
  }
}
