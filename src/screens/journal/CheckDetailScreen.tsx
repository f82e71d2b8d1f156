import type { ReactElement } from "react";

import { PlantCaption } from "@/components/check/PlantCaption";
import { CheckFacts } from "@/components/journal/CheckFacts";
import { CheckResultCard } from "@/components/journal/CheckResultCard";
import { LeafComparison } from "@/components/journal/LeafComparison";
import { ObservationCard } from "@/components/journal/ObservationCard";
import { UnavailableRecord } from "@/components/journal/UnavailableRecord";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useToday } from "@/contexts/TodayContext";
import { getLeafSeverities } from "@/domain/checkResult";
import { formatDayAndTime } from "@/domain/dates";
import { capitalizeText } from "@/domain/text";
import { usePlant } from "@/hooks/garden/plantQueries";
import { useCheckDetail } from "@/hooks/journal/checkQueries";
import { useDeleteRecord } from "@/hooks/journal/useDeleteRecord";
import type { RootScreenProps } from "@/navigation/paramLists";

export function CheckDetailScreen({
  route,
  navigation,
}: RootScreenProps<"CheckDetail">): ReactElement {
  const { checkId } = route.params;
  const today = useToday();
  const query = useCheckDetail(checkId);
  const plant = usePlant(query.data?.check.plantId).data;
  const deleteCheck = useDeleteRecord("check", () => navigation.goBack());
  if (!query.data) return <UnavailableRecord noun="check" query={query} />;

  const { check, previousCheck } = query.data;
  const title = capitalizeText(formatDayAndTime(check.checkedAt, today));
  return (
    <ScrollScreen
      header={
        <NavigationHeader
          title={title}
          subtitle={plant ? <PlantCaption plant={plant} /> : undefined}
        />
      }
    >
      <CheckResultCard
        leaves={getLeafSeverities(check)}
        previousStatus={previousCheck?.status ?? null}
      />
      <LeafComparison check={check} previousCheck={previousCheck} />
      <ObservationCard check={check} />
      <CheckFacts check={check} />
      <Footnote text="Ratings can't be changed. To correct one, delete this check and run a new one." />
      <Button
        label="Delete check"
        icon="trash-outline"
        variant="dangerText"
        onPress={() => deleteCheck(checkId)}
      />
    </ScrollScreen>
  );
}
