import { calculateStatus, countLeavesAtStatus, type LeafSeverities } from "./checkResult";
import { Severity, SEVERITY_LABELS } from "./severity";

export interface CareGuidance {
  title: string;
  steps: readonly string[];
}

export const CARE_GUIDANCE: Record<Severity, CareGuidance> = {
  [Severity.Healthy]: {
    title: "Keep doing what works",
    steps: ["Keep your routine.", "Check again in 14 days."],
  },
  [Severity.Watch]: {
    title: "Keep an eye on it",
    steps: ["Look at watering and light.", "Check again in 3–5 days."],
  },
  [Severity.Treat]: {
    title: "Act now to stop it spreading",
    steps: [
      "Isolate the plant if you can.",
      "Remove badly affected leaves.",
      "Consult local guidance before using any product.",
    ],
  },
  [Severity.Critical]: {
    title: "Protect the rest of your garden",
    steps: ["Consider removing the plant.", "Contact an extension service or a specialist."],
  },
};

/** Returns null unless a single leaf sets the status, which may then overstate the plant's state. */
export function formatSingleLeafAdvice(leaves: LeafSeverities): string | null {
  if (countLeavesAtStatus(leaves) > 1) return null;
  const status = calculateStatus(leaves);
  const purpose =
    status === Severity.Critical ? "before you remove the plant" : "to see if it has spread";
  return `Only one of the three leaves was rated ${SEVERITY_LABELS[status]}. Look at more leaves ${purpose}.`;
}

export const DISCLAIMER =
  "Trefoil is a record and planning tool. It does not replace professional agronomy, lab diagnosis, pesticide instructions or local agricultural advice.";
