import { and, desc, gt, lte, sql, type Column, type SQL } from "drizzle-orm";

import { getMaxPlausibleTime, isDatedInFuture } from "@/domain/futureDates";
import type { JournalPosition } from "@/domain/journal";
import type { Timestamp } from "@/domain/records";

// Journal order is newest first. Rows dated in the future come last, because their date is wrong.

export interface PageRange {
  /** Selects the rows that follow this position. */
  cursor?: JournalPosition | null;
  limit?: number;
}

type SelectRows<Row> = (range: SQL | undefined, order: SQL[], limit: number) => Promise<Row[]>;

/** Calls `selectRows` once for the past and once for the future, so each reads its index in order. */
export async function selectInJournalOrder<Row>(
  columns: Record<keyof JournalPosition, Column>,
  { cursor, limit = Number.MAX_SAFE_INTEGER }: PageRange,
  time: Timestamp,
  selectRows: SelectRows<Row>,
): Promise<Row[]> {
  const maxTime = getMaxPlausibleTime(time);
  const order = [desc(columns.time), desc(columns.id)];
  const isFuture = gt(columns.time, maxTime);
  const followsCursor = cursor
    ? sql`(${columns.time}, ${columns.id}) < (${cursor.time}, ${cursor.id})`
    : undefined;
  if (cursor && cursor.time > maxTime) {
    return selectRows(and(followsCursor, isFuture), order, limit);
  }

  // A cursor implies the upper bound. Given both, SQLite can seek to the bound and scan from there.
  const pastRows = await selectRows(followsCursor ?? lte(columns.time, maxTime), order, limit);
  if (pastRows.length === limit) return pastRows;
  return [...pastRows, ...(await selectRows(isFuture, order, limit - pastRows.length))];
}

/** The order of `selectInJournalOrder`, for merging the rows of two tables. */
export function sortInJournalOrder<Row extends JournalPosition>(
  rows: readonly Row[],
  time: Timestamp,
): Row[] {
  return [...rows].sort(
    (first, second) =>
      Number(isDatedInFuture(first.time, time)) - Number(isDatedInFuture(second.time, time)) ||
      second.time - first.time ||
      (first.id < second.id ? 1 : -1),
  );
}
