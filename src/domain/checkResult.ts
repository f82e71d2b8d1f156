import type { Severity } from "./severity";

export type LeafIndex = 1 | 2 | 3;
export const LEAF_INDEXES: readonly LeafIndex[] = [1, 2, 3];

/** The height on the plant from which a check asks for each leaf. */
export const LEAF_HEIGHT_LABELS: Record<LeafIndex, string> = { 1: "Low", 2: "Middle", 3: "Top" };

export type LeafSeverities = readonly [Severity, Severity, Severity];

export type ConfidenceLabel = "Low" | "Medium" | "High";

/** Returns the highest severity in `leaves`. */
export function calculateStatus(leaves: LeafSeverities): Severity {
  return leaves.reduce((highest, severity) => (severity > highest ? severity : highest));
}

export function countLeavesAtStatus(leaves: LeafSeverities): number {
  const status = calculateStatus(leaves);
  return leaves.filter((severity) => severity === status).length;
}

/** Returns the share of `leaves` whose severity equals the status: 0.33, 0.67 or 1. */
export function calculateConfidence(leaves: LeafSeverities): number {
  return Math.round((countLeavesAtStatus(leaves) / leaves.length) * 100) / 100;
}

export function getConfidenceLabel(confidence: number): ConfidenceLabel {
  if (confidence === 1) return "High";
  return confidence > 0.5 ? "Medium" : "Low";
}

export function getLeafSeverities(
  check: Record<"leaf1" | "leaf2" | "leaf3", Severity>,
): LeafSeverities {
  return [check.leaf1, check.leaf2, check.leaf3];
}
