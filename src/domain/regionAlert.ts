import { getCellGrid } from "./cells";
import { getNewestWeek, type WeeklyCounts } from "./regionWeeks";
import {
  comparePositions,
  countAffectedChecks,
  countChecks,
  getRegionPosition,
  MIN_GROUP_SIZE,
  sumCounts,
  type RegionPosition,
  type StatusCounts,
} from "./regions";

/** A cell alone, or with its eight neighbours. */
export interface CellBlock {
  geohash: string;
  ringCount: 0 | 1;
}

/** It holds no counts, since those of a block could reveal a small group inside it. */
export interface RegionAlert {
  type: "alert";
  /** Where the alert with the most affected checks lies. */
  position: RegionPosition;
  block: CellBlock;
  /** The centre cell's own alert: the cell alone, if that is one. It can be `block` itself. */
  centerBlock: CellBlock | null;
}

/** No outcome is an all-clear: few gardens share, so a lack of reports proves nothing. */
export type WeekAssessment =
  RegionAlert | { type: "affectedGardens" | "tooFewSignals" | "inconclusive" };

interface BlockSummary {
  block: CellBlock;
  groups: WeeklyCounts[];
  counts: StatusCounts;
  gardenCount: number;
}

type LocatedAlert = BlockSummary & { focusCell: string };

/** One gardener rechecks a sick plant daily, so checks alone would raise false alerts. */
const MIN_AFFECTED_GARDEN_COUNT = 3;

export function listBlockCells({ geohash, ringCount }: CellBlock): string[] {
  const sideCellCount = 1 + 2 * ringCount;
  return getCellGrid(geohash, sideCellCount, sideCellCount).flat();
}

function summarizeBlock(block: CellBlock, groupsByCell: Map<string, WeeklyCounts>): BlockSummary {
  const groups = listBlockCells(block).flatMap((cell) => groupsByCell.get(cell) ?? []);
  return {
    block,
    groups,
    counts: sumCounts(groups.map(getNewestWeek)),
    gardenCount: groups.reduce((sum, group) => sum + group.affectedGardenCount, 0),
  };
}

function isMostlyAffected(counts: StatusCounts): boolean {
  return (
    countChecks(counts) >= MIN_GROUP_SIZE && 2 * countAffectedChecks(counts) >= countChecks(counts)
  );
}

function isAlert({ counts, gardenCount }: BlockSummary): boolean {
  return isMostlyAffected(counts) && gardenCount >= MIN_AFFECTED_GARDEN_COUNT;
}

/**
 * Returns the block's most affected cell. A small group is never chosen for its counts, which that
 * would reveal, so a block of small groups is located by its middle.
 */
function findFocusCell({ block, groups }: BlockSummary): string {
  const [focus] = groups
    .map(getNewestWeek)
    .filter(isMostlyAffected)
    .sort((first, second) => countAffectedChecks(second) - countAffectedChecks(first));
  return focus?.geohash5 ?? block.geohash;
}

function isCenteredOnFocus({ block, focusCell }: LocatedAlert): boolean {
  return focusCell === block.geohash;
}

/** Most affected checks first; then the smaller block, and the one that is centred on its focus. */
function compareAlerts(first: LocatedAlert, second: LocatedAlert): number {
  return (
    countAffectedChecks(second.counts) - countAffectedChecks(first.counts) ||
    first.block.ringCount - second.block.ringCount ||
    Number(isCenteredOnFocus(second)) - Number(isCenteredOnFocus(first))
  );
}

/** Applies the alert rule to the newest week of `groups`, as seen from `centerCell`. */
export function assessWeek(centerCell: string, groups: WeeklyCounts[]): WeekAssessment {
  const groupsByCell = new Map(groups.map((group) => [group.geohash5, group]));
  // The sort is stable, so the nearer of two equal alerts comes first.
  const alerts = groups
    .map(({ geohash5 }) => getRegionPosition(centerCell, geohash5))
    .sort(comparePositions)
    .flatMap(({ geohash }) => [
      summarizeBlock({ geohash, ringCount: 0 }, groupsByCell),
      summarizeBlock({ geohash, ringCount: 1 }, groupsByCell),
    ])
    .filter(isAlert)
    .map((alert) => ({ ...alert, focusCell: findFocusCell(alert) }))
    .sort(compareAlerts);

  const [largestAlert] = alerts;
  if (largestAlert) {
    const centerBlocks = alerts
      .map(({ block }) => block)
      .filter(({ geohash }) => geohash === centerCell)
      .sort((first, second) => first.ringCount - second.ringCount);
    return {
      type: "alert",
      position: getRegionPosition(centerCell, largestAlert.focusCell),
      block: largestAlert.block,
      centerBlock: centerBlocks[0] ?? null,
    };
  }
  const nearby = summarizeBlock({ geohash: centerCell, ringCount: 1 }, groupsByCell);
  if (nearby.gardenCount >= MIN_AFFECTED_GARDEN_COUNT) return { type: "affectedGardens" };
  return { type: countChecks(nearby.counts) < MIN_GROUP_SIZE ? "tooFewSignals" : "inconclusive" };
}

export function listOutlinedBlocks({ block, centerBlock }: RegionAlert): CellBlock[] {
  return centerBlock === null || centerBlock === block ? [block] : [block, centerBlock];
}
