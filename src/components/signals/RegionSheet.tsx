import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Sheet } from "@/components/ui/Sheet";
import type { RegionReport } from "@/domain/regionReport";
import {
  describeGroup,
  formatRegionPosition,
  SIGNALS_EXPLANATION,
  type ReferenceFrame,
} from "@/domain/regionText";
import { createVisibleGroup, getRegionPosition, MIN_GROUP_SIZE, NO_COUNTS } from "@/domain/regions";
import { useCellName } from "@/hooks/signals/useCellName";
import { usePeriodText } from "@/hooks/signals/usePeriodText";

import { GroupSummary } from "./GroupSummary";
import { WeekChart } from "./WeekChart";

interface RegionSheetProps {
  geohash: string;
  report: RegionReport;
  frame: ReferenceFrame;
  isVisible: boolean;
  onClose: () => void;
}

/** Shows the whole history of one cell, whichever period the map shows. */
export function RegionSheet({
  geohash,
  report,
  frame,
  isVisible,
  onClose,
}: RegionSheetProps): ReactElement {
  const periodText = usePeriodText(report);
  const name = useCellName(geohash, frame.area) ?? geohash;
  const position = formatRegionPosition(getRegionPosition(report.centerCell, geohash), frame);
  const counts = report.groups.find(({ geohash5 }) => geohash5 === geohash) ?? NO_COUNTS;
  const weeklyCounts = report.weeklyGroups?.find(({ geohash5 }) => geohash5 === geohash);
  const group = createVisibleGroup(counts);
  return (
    <Sheet
      title={name}
      subtitle={name === geohash ? position : `${position} · ${geohash}`}
      isVisible={isVisible}
      onClose={onClose}
    >
      {weeklyCounts && group.type === "counted" && (
        <WeekChart group={weeklyCounts} fetchedAt={report.fetchedAt} periodText={periodText} />
      )}
      <Card
        accessible
        role="group"
        aria-label={`${periodText.totalTitle}, ${describeGroup(group)}`}
      >
        <GroupSummary title={periodText.totalTitle} group={group} />
      </Card>
      {group.type === "small" && (
        <AppText>
          Counts under {MIN_GROUP_SIZE} stay hidden. That makes it harder to tell who checked, but
          not impossible.
        </AppText>
      )}
      <Footnote text={SIGNALS_EXPLANATION} />
    </Sheet>
  );
}
