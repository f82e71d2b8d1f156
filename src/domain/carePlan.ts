import { Severity } from "./severity";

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

export const DISCLAIMER =
  "Trefoil is a record and planning tool. It does not replace professional agronomy, lab diagnosis, pesticide instructions or local agricultural advice.";
