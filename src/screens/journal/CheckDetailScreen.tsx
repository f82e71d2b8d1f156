import type { ReactElement } from "react";

import { LeafTiles } from "@/components/check/LeafTiles";
import { ResultCard } from "@/components/check/ResultCard";
import { CheckFacts } from "@/components/journal/CheckFacts";
import { CheckNoteCard } from "@/components/journal/CheckNoteCard";
import { LeafComparison } from "@/components/journal/LeafComparison";
import { UnavailableRecord } from "@/components/journal/UnavailableRecord";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useToday } from "@/contexts/TodayContext";
import { getLeafSeverities } from "@/domain/checkResult";
import { formatDayAndTime } from "@/domain/dates";
import { capitalizeText } from "@/domain/text";
import { usePlant } from "@/hooks/garden/plantQueries";
import { useCheckDetail } from "@/hooks/journal/checkQueries";
import { useDeleteRecord } from "@/hooks/journal/useDeleteRecord";
import { useLeafTiles } from "@/hooks/journal/useLeafTiles";
import type { RootScreenProps } from "@/navigation/paramLists";

export function CheckDetailScreen({
  route,
  navigation,
}: RootScreenProps<"CheckDetail">): ReactElement {
  const { checkId } = route.params;
  const today = useToday();
  const query = useCheckDetail(checkId);
  const plant = usePlant(query.data?.check.plantId).data;
  const leafTiles = useLeafTiles(query.data?.check);
  const deleteCheck = useDeleteRecord("check", () => navigation.goBack());
  if (!query.data) return <UnavailableRecord noun="check" query={query} />;

  const { check, previousCheck } = query.data;
  const title = capitalizeText(formatDayAndTime(check.checkedAt, today));
  return (
    <ScrollScreen header={<NavigationHeader title={title} />}>
      <ResultCard plantName={plant?.name ?? ""} leaves={getLeafSeverities(check)} />
      <LeafTiles
        leaves={leafTiles}
        actionLabel="View"
        onSelect={(leafIndex) => navigation.navigate("PhotoViewer", { checkId, leafIndex })}
      />
      <CheckNoteCard check={check} />
      <CheckFacts check={check} />
      {previousCheck && (
        <>
          <SectionHeading title="Compare with the previous check" />
          <LeafComparison check={check} previousCheck={previousCheck} />
        </>
      )}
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
