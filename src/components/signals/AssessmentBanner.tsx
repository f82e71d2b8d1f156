import type { ReactElement } from "react";

import type { WeekAssessment } from "@/domain/regionAlert";
import { describeAlert, formatCenterPhrase, type ReferenceFrame } from "@/domain/regionText";
import { Severity } from "@/domain/severity";

import { WarningBanner } from "./WarningBanner";

interface AssessmentBannerProps {
  assessment: WeekAssessment;
  frame: ReferenceFrame;
  weekPhrase: string;
}

export function AssessmentBanner({
  assessment,
  frame,
  weekPhrase,
}: AssessmentBannerProps): ReactElement | null {
  switch (assessment.type) {
    case "alert":
      return (
        <WarningBanner
          {...describeAlert(assessment, frame, weekPhrase)}
          icon="alert-circle"
          severity={Severity.Treat}
        />
      );
    case "affectedGardens":
      return (
        <WarningBanner
          title="Worth a look"
          message={`Several gardens in or next to ${formatCenterPhrase(frame.area)} reported Treat or Critical ${weekPhrase}.`}
          icon="eye"
          severity={Severity.Watch}
        />
      );
    case "tooFewSignals":
    case "inconclusive":
      return null;
  }
}
