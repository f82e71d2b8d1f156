import { countCompletedVisits, type RoundProgress } from "./round";
import { formatCount, preventLineBreaks } from "./text";

/** Returns "Round of Bed 1" or "Your round". */
export function formatRoundName(locationLabel: string | null): string {
  return locationLabel === null ? "Your round" : `Round of ${locationLabel}`;
}

/** Returns "3 of 10 done". */
export function formatRoundProgress(progress: RoundProgress): string {
  const completedCount = countCompletedVisits(progress);
  return `${completedCount} of ${completedCount + progress.pendingPlantIds.length} done`;
}

/** A round that skipped half of its plants or more is not called done. */
export function formatRoundEnding(locationLabel: string | null, progress: RoundProgress): string {
  if (progress.skippedCount >= progress.checkedCount) return "Round ended";
  return `${locationLabel ?? "Your round"} is done`;
}

/** Returns "9 plants checked, 1 skipped". */
export function formatRoundCounts({ checkedCount, skippedCount }: RoundProgress): string {
  const checkedText = `${checkedCount === 0 ? "No plants" : formatCount(checkedCount, "plant")} checked`;
  const skippedText = preventLineBreaks(`${skippedCount} skipped`);
  return skippedCount === 0 ? checkedText : `${checkedText}, ${skippedText}`;
}
