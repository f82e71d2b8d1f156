import { neighbor } from "ngeohash";
import { randomUUID } from "node:crypto";

import { SEVERITIES } from "@/domain/severity";
import { formatUtcDay } from "@/domain/signal";

import type { FakeApi } from "./fakeApi";

/** The region of latitude 57.64911, longitude 10.40744. */
const CENTER_GEOHASH = "u4pru";

/** `counts` is in severity order. `north` and `east` are offsets from the center, in cells. */
const DEMO_REGIONS = [
  { north: 2, east: -1, counts: [1, 1, 0, 0] },
  { north: 2, east: 2, counts: [0, 1, 1, 4] },
  { north: 1, east: 0, counts: [2, 4, 1, 0] },
  { north: 1, east: 1, counts: [2, 3, 7, 2] },
  { north: 1, east: 2, counts: [1, 2, 4, 0] },
  { north: 0, east: -1, counts: [9, 1, 0, 0] },
  { north: 0, east: 0, counts: [5, 2, 0, 1] },
  { north: 0, east: 1, counts: [4, 5, 1, 0] },
  { north: 0, east: 3, counts: [0, 0, 1, 0] },
  { north: -1, east: -2, counts: [4, 1, 0, 0] },
  { north: -1, east: 0, counts: [2, 0, 0, 0] },
  { north: -2, east: 1, counts: [6, 0, 0, 0] },
] as const;

export function addDemoSignals(api: FakeApi): void {
  const day = formatUtcDay(Date.now());
  for (const { north, east, counts } of DEMO_REGIONS) {
    const geohash5 = neighbor(CENTER_GEOHASH, [north, east]);
    for (const status of SEVERITIES) {
      for (let index = 0; index < counts[status]; index += 1) {
        api.signals.addSignal({ id: randomUUID(), geohash5, status, day });
      }
    }
  }
}
