import { LEAF_INDEXES } from "./checkResult";
import { listHistoryColumns, type LeafHistory } from "./leafHistory";
import type { Timestamp } from "./records";
import { createCenteredRectangle, getRectangleCenter, type Rectangle } from "./rectangles";
import { SEVERITIES, type Severity } from "./severity";
import { createMarkPath, createRoundedRectanglePath } from "./shapePaths";

/** The rows, as the leaves stand on the plant. */
export const LEAF_INDEXES_FROM_TOP = [...LEAF_INDEXES].reverse();

export const CELL_GAP = 4;
export const MARK_SIZE = 13;
export const TREATMENT_LABEL = "Treated";
const CELL_RADIUS = 8;
const MIN_CELL_WIDTH = MARK_SIZE + 4;
/** Widens the gap that holds a treatment's line, as far as `MIN_CELL_WIDTH` allows. */
const MAX_TREATMENT_GAP = 12;
/** An upper estimate for a label, as a share of its font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

interface LeafChartOptions {
  width: number;
  rowHeight: number;
  /** Of the labels below the grid. */
  fontSize: number;
  formatDate: (time: Timestamp) => string;
}

interface TreatmentLabel {
  /** The text is centred in this span. */
  left: number;
  width: number;
  /** False if it would overlap a date, and so needs a line of its own. */
  fitsBetweenDates: boolean;
}

export interface LeafChartLayout {
  height: number;
  cells: { severity: Severity; box: Rectangle }[];
  /** One line for each gap with treatments, from left to right. */
  treatmentXs: number[];
  dateLabels: DateLabels;
  /** Stands below the last line. */
  treatmentLabel: TreatmentLabel | null;
}

type DateLabels = [startDate: string, endDate: string];

function positionTreatmentLabel(
  x: number,
  [startDate, endDate]: DateLabels,
  options: LeafChartOptions,
): TreatmentLabel {
  const estimateWidth = (text: string) => text.length * options.fontSize * CHARACTER_WIDTH_RATIO;
  const width = estimateWidth(TREATMENT_LABEL);
  const maxLeft = options.width - width;
  const left = Math.max(Math.min(x - width / 2, maxLeft), 0);
  const fitsBetweenDates =
    left >= estimateWidth(startDate) && left <= maxLeft - estimateWidth(endDate);
  return { left, width, fitsBetweenDates };
}

/** The layout of both the screen and the report: equal columns, oldest first, that fill `width`. */
export function calculateLeafChartLayout(
  history: LeafHistory,
  options: LeafChartOptions,
): LeafChartLayout {
  const { width, rowHeight, formatDate } = options;
  const columns = listHistoryColumns(history);
  const lineCount = columns.filter(({ treatmentTimes }) => treatmentTimes.length > 0).length;
  const spareWidth = width + CELL_GAP - columns.length * (MIN_CELL_WIDTH + CELL_GAP);
  const treatmentGap = Math.min(
    Math.max(spareWidth, 0) / Math.max(lineCount, 1),
    MAX_TREATMENT_GAP,
  );
  const cellWidth = MIN_CELL_WIDTH + (spareWidth - lineCount * treatmentGap) / columns.length;

  const cells: LeafChartLayout["cells"] = [];
  const treatmentXs: number[] = [];
  let x = 0;
  for (const { check, treatmentTimes } of columns) {
    for (const [rowIndex, leafIndex] of LEAF_INDEXES_FROM_TOP.entries()) {
      const box = { x, y: rowIndex * (rowHeight + CELL_GAP), width: cellWidth, height: rowHeight };
      cells.push({ severity: check[`leaf${leafIndex}`], box });
    }
    x += cellWidth + CELL_GAP;
    if (treatmentTimes.length > 0) {
      treatmentXs.push(x + (treatmentGap - CELL_GAP) / 2);
      x += treatmentGap;
    }
  }

  const [firstCheck = history.latestCheck] = history.checks;
  const dateLabels: DateLabels = [
    formatDate(firstCheck.checkedAt),
    formatDate(history.latestCheck.checkedAt),
  ];
  const lastTreatmentX = treatmentXs.at(-1);
  return {
    height: LEAF_INDEXES.length * (rowHeight + CELL_GAP),
    cells,
    treatmentXs,
    dateLabels,
    treatmentLabel:
      lastTreatmentX === undefined
        ? null
        : positionTreatmentLabel(lastTreatmentX, dateLabels, options),
  };
}

export interface SeverityPaths {
  severity: Severity;
  cellPath: string;
  markPath: string;
}

/** Returns the SVG paths of each severity that occurs in the chart. */
export function listSeverityPaths({ cells }: LeafChartLayout): SeverityPaths[] {
  const markSize = { width: MARK_SIZE, height: MARK_SIZE };
  return SEVERITIES.flatMap((severity) => {
    const boxes = cells.filter((cell) => cell.severity === severity).map(({ box }) => box);
    if (boxes.length === 0) return [];
    const markBoxes = boxes.map((box) =>
      createCenteredRectangle(getRectangleCenter(box), markSize),
    );
    return {
      severity,
      cellPath: boxes.map((box) => createRoundedRectanglePath(box, CELL_RADIUS)).join(""),
      markPath: markBoxes.map((box) => createMarkPath(severity, box)).join(""),
    };
  });
}

export function createTreatmentPath({ treatmentXs, height }: LeafChartLayout): string {
  return treatmentXs.map((x) => `M${x} 0v${height}`).join("");
}
