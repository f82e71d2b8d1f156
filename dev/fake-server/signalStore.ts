import { millisecondsInDay } from "date-fns/constants";

import { formatUtcDay, getWindowStartDay } from "@/domain/signal";
import type { RegionCounts, SignalRecord } from "@/services/api/apiTypes";

import { HttpError } from "./httpError";

const COUNT_KEYS = ["healthy", "watch", "treat", "critical"] as const;

export class SignalStore {
  private readonly signals = new Map<string, SignalRecord>();
  private readonly listeners = new Set<(geohash5: string) => void>();

  addSignal(signal: SignalRecord): void {
    if (signal.day > formatUtcDay(Date.now() + millisecondsInDay)) {
      throw new HttpError(422, "day must not be later than tomorrow in UTC");
    }
    if (this.signals.has(signal.id)) return;
    this.signals.set(signal.id, signal);
    this.listeners.forEach((listener) => listener(signal.geohash5));
  }

  countByRegion(prefixes: string[]): RegionCounts[] {
    const [firstDay, lastDay] = [getWindowStartDay(Date.now()), formatUtcDay(Date.now())];
    const regions = new Map<string, RegionCounts>();
    for (const { geohash5, status, day } of this.signals.values()) {
      if (day < firstDay || day > lastDay) continue;
      if (!prefixes.some((prefix) => geohash5.startsWith(prefix))) continue;
      const counts = regions.get(geohash5) ?? {
        geohash5,
        healthy: 0,
        watch: 0,
        treat: 0,
        critical: 0,
      };
      counts[COUNT_KEYS[status]] += 1;
      regions.set(geohash5, counts);
    }
    return [...regions.values()];
  }

  /** Returns the function that removes `listener`. */
  subscribe(listener: (geohash5: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
