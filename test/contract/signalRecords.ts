import { millisecondsInDay } from "date-fns/constants";
import { randomUUID } from "node:crypto";

import { formatUtcDay } from "@/domain/signal";
import type { SignalRecord } from "@/services/api/apiTypes";

export function getDay(dayOffset: number): string {
  return formatUtcDay(Date.now() + dayOffset * millisecondsInDay);
}

export function buildSignal(geohash5: string, overrides = {}): SignalRecord {
  return { id: randomUUID(), geohash5, status: 0, day: getDay(0), ...overrides };
}
