import { useState, type ReactElement } from "react";

import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { RegionPeriod, RegionReport } from "@/domain/regionReport";
import { usePeriodText } from "@/hooks/signals/usePeriodText";
import type { RegionsView } from "@/hooks/signals/useRegions";

import { AssessmentBanner } from "./AssessmentBanner";
import { RegionMap } from "./RegionMap";
import { SharingConsentSheet } from "./SharingConsentSheet";
import { TooFewSignalsCard } from "./TooFewSignalsCard";

const PERIOD_OPTIONS = [
  { value: "7days", label: "7 days" },
  { value: "30days", label: "30 days" },
] as const;

interface RegionOverviewProps {
  view: RegionsView;
  report: RegionReport;
  period: RegionPeriod;
  onPeriodChange: (period: RegionPeriod) => void;
  onSelect: (geohash: string) => void;
}

export function RegionOverview({
  view: { frame, areaTown },
  report,
  period,
  onPeriodChange,
  onSelect,
}: RegionOverviewProps): ReactElement {
  const { weekPhrase } = usePeriodText(report);
  // The sheet is outside the card, which a live update could remove while the sheet is open.
  const [isConsentVisible, setIsConsentVisible] = useState(false);
  return (
    <>
      <AssessmentBanner assessment={report.assessment} frame={frame} weekPhrase={weekPhrase} />
      {report.weeklyGroups && (
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={onPeriodChange}
        />
      )}
      <RegionMap content={report} areaTown={areaTown} unit={frame.unit} onSelect={onSelect} />
      {report.assessment.type === "tooFewSignals" && (
        <TooFewSignalsCard
          area={frame.area}
          weekPhrase={weekPhrase}
          onShare={() => setIsConsentVisible(true)}
        />
      )}
      <SharingConsentSheet
        isVisible={isConsentVisible}
        onClose={() => setIsConsentVisible(false)}
      />
    </>
  );
}
