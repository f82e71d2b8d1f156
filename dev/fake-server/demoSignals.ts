import { neighbor } from "ngeohash";

import { encodeGeohash, getRegionGeohash } from "@/domain/geohash";

import type { FakeApi } from "./fakeApi";
import type { SignalSeed } from "./signalStore";
import { DEMO_COORDINATES } from "../demo/demoLocation";

const DEMO_CELL = getRegionGeohash(encodeGeohash(DEMO_COORDINATES));

/** `north` and `east` are offsets from the center, in cells. */
type DemoSeed = Omit<SignalSeed, "geohash5"> & { north: number; east: number };

const DEMO_SEEDS: DemoSeed[] = [
  // An outbreak to the north-east, which began last week.
  { north: 1, east: 2, daysAgo: 1, counts: [0, 0, 6, 2], gardenCount: 4 },
  { north: 1, east: 2, daysAgo: 9, counts: [0, 2, 1, 0] },
  { north: 1, east: 2, daysAgo: 16, counts: [1, 1, 0, 0] },
  { north: 1, east: 2, daysAgo: 23, counts: [1, 0, 0, 0] },
  { north: 2, east: 2, daysAgo: 2, counts: [0, 0, 1, 4], gardenCount: 2 },
  { north: 2, east: 2, daysAgo: 10, counts: [0, 1, 0, 0] },
  { north: 1, east: 3, daysAgo: 3, counts: [0, 1, 3, 0], gardenCount: 2 },
  { north: 1, east: 3, daysAgo: 15, counts: [1, 1, 1, 0] },
  { north: 0, east: 1, daysAgo: 2, counts: [1, 3, 1, 0] },
  { north: 0, east: 1, daysAgo: 12, counts: [2, 3, 0, 0] },

  // The center, and quiet cells. The one to the south has recovered from an outbreak.
  { north: 0, east: 0, daysAgo: 2, counts: [3, 1, 0, 0] },
  { north: 0, east: 0, daysAgo: 11, counts: [1, 1, 0, 1] },
  { north: 0, east: 0, daysAgo: 24, counts: [1, 0, 0, 0] },
  { north: 0, east: -2, daysAgo: 4, counts: [4, 0, 0, 0] },
  { north: 0, east: -2, daysAgo: 18, counts: [5, 1, 0, 0] },
  { north: -1, east: -3, daysAgo: 13, counts: [4, 1, 0, 0] },
  { north: -2, east: 1, daysAgo: 1, counts: [9, 1, 0, 0] },
  { north: -2, east: 1, daysAgo: 8, counts: [6, 2, 0, 0] },
  { north: -2, east: 1, daysAgo: 17, counts: [3, 2, 2, 0] },
  { north: -2, east: 1, daysAgo: 25, counts: [1, 1, 3, 1] },

  // 15 to 25 km from the center.
  { north: 4, east: -1, daysAgo: 3, counts: [4, 2, 0, 0] },
  { north: 1, east: -6, daysAgo: 9, counts: [3, 4, 0, 0] },
  { north: -3, east: -5, daysAgo: 5, counts: [5, 0, 1, 0] },
  { north: -3, east: 0, daysAgo: 19, counts: [7, 1, 0, 0] },

  // Fewer than 3.
  { north: 2, east: -2, daysAgo: 5, counts: [1, 1, 0, 0] },
  { north: -1, east: 0, daysAgo: 20, counts: [2, 0, 0, 0] },
  { north: -1, east: 3, daysAgo: 6, counts: [0, 0, 1, 0] },
];

export function addDemoSignals(api: FakeApi, centerCell = DEMO_CELL): void {
  for (const { north, east, ...seed } of DEMO_SEEDS) {
    api.signals.addSignals({ ...seed, geohash5: neighbor(centerCell, [north, east]) });
  }
}
