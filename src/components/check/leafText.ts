import type { CheckDraft } from "@/domain/checkDraft";
import { LEAF_INDEXES, type LeafIndex } from "@/domain/checkResult";
import { Severity } from "@/domain/severity";

export const LEAF_PROMPTS: Record<LeafIndex, string> = {
  1: "Pick a leaf from low down",
  2: "Pick a leaf from the middle",
  3: "Pick a leaf from the top",
};

export const SEVERITY_SUMMARIES: Record<Severity, string> = {
  [Severity.Healthy]: "No marks",
  [Severity.Watch]: "Up to a tenth marked",
  [Severity.Treat]: "Up to half marked",
  [Severity.Critical]: "Over half, or dying",
};

export function formatStepTitle({ step, change }: CheckDraft): string {
  if (step.type === "review") return "Review check";
  return change === null
    ? `Leaf ${step.leafIndex} of ${LEAF_INDEXES.length}`
    : `Change leaf ${step.leafIndex}`;
}
