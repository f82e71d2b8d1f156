import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Footnote } from "@/components/ui/Footnote";
import { Sheet } from "@/components/ui/Sheet";
import {
  formatHighSeverityShare,
  SIGNALS_EXPLANATION,
  type ReferenceFrame,
} from "@/domain/regionText";
import { MIN_GROUP_SIZE, type Region } from "@/domain/regions";

import { RegionCard } from "./RegionCard";

const UNCOUNTED_MESSAGES = {
  small: `Counts under ${MIN_GROUP_SIZE} stay hidden, so that no gardener is singled out.`,
  empty: "Nobody has shared a check from here.",
};

interface RegionSheetProps {
  region: Region;
  frame: ReferenceFrame;
  isVisible: boolean;
  onClose: () => void;
}

export function RegionSheet({ region, frame, isVisible, onClose }: RegionSheetProps): ReactElement {
  return (
    <Sheet title="In the last 30 days" isVisible={isVisible} onClose={onClose}>
      <RegionCard region={region} frame={frame} />
      <AppText>
        {region.type === "counted"
          ? formatHighSeverityShare(region)
          : UNCOUNTED_MESSAGES[region.type]}
      </AppText>
      <Footnote text={SIGNALS_EXPLANATION} />
    </Sheet>
  );
}
