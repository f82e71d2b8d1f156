import { millisecondsInDay } from "date-fns/constants";
import { randomUUID } from "node:crypto";

import { SEVERITIES, Severity } from "@/domain/severity";
import { formatUtcDay, getWindowStartDay } from "@/domain/signal";
import type { RegionCounts, SignalRecord } from "@/services/api/apiTypes";

import { HttpError } from "./httpError";

const DAYS_PER_WEEK = 7;
const WEEK_INDEXES = [0, 1, 2, 3];
const MAX_AFFECTED_GARDEN_COUNT = 3;

/** The real server keeps a bit mask instead of `gardenId`, so its count can be lower. */
interface StoredSignal extends SignalRecord {
  gardenId: string;
}

/** Sample signals of one cell and day. */
export interface SignalSeed {
  geohash5: string;
  /** In severity order. */
  counts: readonly [healthy: number, watch: number, treat: number, critical: number];
  daysAgo?: number;
  /** The cell's gardens send the signals in rotation. */
  gardenCount?: number;
}

function countByStatus(signals: StoredSignal[]): RegionCounts["weeks"][number] {
  const countStatus = (status: Severity): number =>
    signals.filter((signal) => signal.status === status).length;
  return {
    healthy: countStatus(Severity.Healthy),
    watch: countStatus(Severity.Watch),
    treat: countStatus(Severity.Treat),
    critical: countStatus(Severity.Critical),
  };
}

function countRegion(geohash5: string, signals: StoredSignal[], today: string): RegionCounts {
  const listWeekSignals = (weekIndex: number): StoredSignal[] =>
    signals.filter(({ day }) => {
      const ageInDays = (Date.parse(today) - Date.parse(day)) / millisecondsInDay;
      return Math.floor(ageInDays / DAYS_PER_WEEK) === weekIndex;
    });
  const affectedSignals = listWeekSignals(0).filter(({ status }) => status >= Severity.Treat);
  const affectedGardenIds = new Set(affectedSignals.map(({ gardenId }) => gardenId));
  return {
    geohash5,
    ...countByStatus(signals),
    weeks: WEEK_INDEXES.map(listWeekSignals).map(countByStatus),
    affectedGardenCount: Math.min(affectedGardenIds.size, MAX_AFFECTED_GARDEN_COUNT),
  };
}

export class SignalStore {
  private readonly signals = new Map<string, StoredSignal>();
  private readonly listeners = new Set<(geohash5: string) => void>();

  addSignal(signal: SignalRecord, gardenId = "sample-0"): void {
    if (signal.day > formatUtcDay(Date.now() + millisecondsInDay)) {
      throw new HttpError(422, "day must not be later than tomorrow in UTC");
    }
    if (this.signals.has(signal.id)) return;
    this.signals.set(signal.id, { ...signal, gardenId });
    this.listeners.forEach((listener) => listener(signal.geohash5));
  }

  addSignals({ geohash5, counts, daysAgo = 0, gardenCount = 1 }: SignalSeed): void {
    const day = formatUtcDay(Date.now() - daysAgo * millisecondsInDay);
    const statuses = SEVERITIES.flatMap((status) => Array<Severity>(counts[status]).fill(status));
    statuses.forEach((status, index) =>
      this.addSignal({ id: randomUUID(), geohash5, status, day }, `sample-${index % gardenCount}`),
    );
  }

  countByRegion(prefixes: string[]): RegionCounts[] {
    const [firstDay, today] = [getWindowStartDay(Date.now()), formatUtcDay(Date.now())];
    const signals = [...this.signals.values()].filter(
      ({ geohash5, day }) =>
        day >= firstDay && day <= today && prefixes.some((prefix) => geohash5.startsWith(prefix)),
    );
    const cells = [...new Set(signals.map(({ geohash5 }) => geohash5))].sort();
    return cells.map((cell) =>
      countRegion(
        cell,
        signals.filter(({ geohash5 }) => geohash5 === cell),
        today,
      ),
    );
  }

  /** Returns the function that removes `listener`. */
  subscribe(listener: (geohash5: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
