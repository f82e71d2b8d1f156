import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { OfferSlot } from "@/components/offers/OfferSlot";
import { Card } from "@/components/ui/Card";
import { ErrorCard } from "@/components/ui/ErrorCard";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SeverityBar } from "@/components/ui/SeverityBar";
import { SeverityLegend } from "@/components/ui/SeverityLegend";
import { Skeleton } from "@/components/ui/Skeleton";
import { SPACING } from "@/constants/layout";
import type { GardenPlant } from "@/domain/records";
import { summarizeRound } from "@/domain/roundSummary";
import { useRoundChecks } from "@/hooks/round/roundQueries";

import { RoundChangeRow } from "./RoundChangeRow";

interface RoundResultsProps {
  plants: GardenPlant[];
  showsLocations: boolean;
}

export function RoundResults({ plants, showsLocations }: RoundResultsProps): ReactElement {
  const { data: checks, isError, refetch } = useRoundChecks();
  if (checks === undefined) {
    return isError ? (
      <ErrorCard
        title="Couldn't load the results"
        message="Your checks are saved."
        onRetry={() => void refetch()}
      />
    ) : (
      <Skeleton label="Loading the results" heights={[64, 180]} />
    );
  }

  const { statusCounts, changes, hasComparison } = summarizeRound(checks, plants);
  const offerCheck = checks.find(({ geohash }) => geohash !== null) ?? checks[0];
  return (
    <>
      <Card style={styles.counts}>
        <SeverityBar counts={statusCounts} />
        <SeverityLegend counts={statusCounts} />
      </Card>
      <SectionHeading title="What changed" />
      <ListGroup>
        {changes.map((change) => (
          <RoundChangeRow key={change.plant.id} change={change} showsLocation={showsLocations} />
        ))}
        {changes.length === 0 && (
          <ListRow
            icon="leaf-outline"
            title={hasComparison ? "Nothing got better or worse" : "Nothing to compare yet"}
            subtitle={
              hasComparison
                ? "Compared with each plant's last check"
                : "Changes show from a plant's second check"
            }
          />
        )}
      </ListGroup>
      {offerCheck && <OfferSlot savedCheckId={offerCheck.checkId} />}
    </>
  );
}

const styles = StyleSheet.create({ counts: { gap: SPACING.md } });
