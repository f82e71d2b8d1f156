import { LEAF_HEIGHT_LABELS, LEAF_INDEXES } from "./checkResult";
import type { Check, Timestamp } from "./records";
import { SEVERITY_LABELS } from "./severity";
import { formatAffectedLeaves, type Ratings, type Trend } from "./trend";

/** More columns would be narrower than their marks on a small phone. */
export const MAX_HISTORY_CHECK_COUNT = 8;

export type HistoryCheck = Ratings & Pick<Check, "checkedAt">;

/** A plant's latest checks, of which there are at least two, and its treatments. */
export interface LeafHistory {
  /** Oldest first. */
  checks: HistoryCheck[];
  latestCheck: HistoryCheck;
  /** From the check before `latestCheck` to it. */
  trend: Trend;
  /** Oldest first. */
  treatmentTimes: Timestamp[];
  /** The latest treatment that lies between two checks, which can predate `checks`. */
  checkedTreatment: { performedAt: Timestamp; previousCheck: HistoryCheck } | null;
}

export interface HistoryColumn {
  check: HistoryCheck;
  /** The treatments from this check until the next one. */
  treatmentTimes: Timestamp[];
}

/** Oldest first. */
export function listHistoryColumns(history: LeafHistory): HistoryColumn[] {
  const { checks } = history;
  return checks.map((check, index) => {
    const endTime = checks[index + 1]?.checkedAt ?? Infinity;
    return {
      check,
      treatmentTimes: history.treatmentTimes.filter(
        (time) => time >= check.checkedAt && time < endTime,
      ),
    };
  });
}

/** Returns a day as it stands inside a sentence: "today" or "on 15 June". */
type FormatDay = (time: Timestamp) => string;

export interface TreatmentSummary {
  /** "Since treatment on 15 June" */
  title: string;
  /** "3 affected leaves, now 1" */
  result: string;
}

/** States what was seen before and after, and no cause. Null without a treatment to report. */
export function summarizeTreatment(
  { checkedTreatment, latestCheck, treatmentTimes }: LeafHistory,
  formatDay: FormatDay,
): TreatmentSummary | null {
  if (checkedTreatment !== null) {
    return {
      title: `Since treatment ${formatDay(checkedTreatment.performedAt)}`,
      result: formatAffectedLeaves(checkedTreatment.previousCheck, latestCheck),
    };
  }
  const latestTime = treatmentTimes.at(-1);
  if (latestTime === undefined || latestTime < latestCheck.checkedAt) return null;
  return { title: `Treated ${formatDay(latestTime)}`, result: "not checked since" };
}

/** The chart as text, for screen readers. */
export function describeLeafHistory(history: LeafHistory, formatDay: FormatDay): string {
  const sentences = listHistoryColumns(history).flatMap(({ check, treatmentTimes }) => {
    const leaves = LEAF_INDEXES.map(
      (leafIndex) =>
        `${LEAF_HEIGHT_LABELS[leafIndex].toLowerCase()} ${SEVERITY_LABELS[check[`leaf${leafIndex}`]]}`,
    );
    return [
      `Checked ${formatDay(check.checkedAt)}: ${leaves.join(", ")}.`,
      ...new Set(treatmentTimes.map((time) => `Treated ${formatDay(time)}.`)),
    ];
  });
  return sentences.join(" ");
}
