import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { useRoundVisit } from "@/contexts/RoundVisitContext";
import { useToday } from "@/contexts/TodayContext";
import type { CheckDraft } from "@/domain/checkDraft";
import { formatDayAndTime } from "@/domain/dates";
import type { NamedPlant } from "@/domain/plantLabel";
import { capitalizeText } from "@/domain/text";

import { PlantCaption } from "./PlantCaption";
import { formatStepTitle } from "./leafText";

interface ReviewHeaderProps {
  draft: CheckDraft;
  plant: NamedPlant;
}

export function ReviewHeader({ draft, plant }: ReviewHeaderProps): ReactElement {
  const today = useToday();
  const visit = useRoundVisit();
  const timeText = capitalizeText(formatDayAndTime(draft.checkedAt, today));
  const subtitle = <PlantCaption plant={plant} detail={timeText} />;
  const action = visit ? (
    <IconButton icon="close" label="Leave round" onPress={visit.leaveRound} />
  ) : undefined;
  return <NavigationHeader title={formatStepTitle(draft)} subtitle={subtitle} action={action} />;
}
