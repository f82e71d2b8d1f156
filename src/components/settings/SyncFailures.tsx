import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import type { IconName } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SPACING } from "@/constants/layout";
import { formatPlantLabel } from "@/domain/plantLabel";
import { FAILURE_MESSAGES, formatFailedRecord } from "@/domain/syncMessages";
import type { RecordKind, SyncFailure, SyncSummary } from "@/domain/syncSummary";
import { useRetryRecord } from "@/hooks/journal/useRetryRecord";
import { useSyncNow } from "@/hooks/settings/syncQueries";

import { ButtonRow } from "./ButtonRow";

const COLLAPSED_ROW_COUNT = 3;

const RECORD_ICONS: Record<RecordKind, IconName> = {
  plant: "leaf-outline",
  check: "camera-outline",
  careNote: "document-text-outline",
};

function FailureRow({ failure }: { failure: SyncFailure }): ReactElement {
  const retryRecord = useRetryRecord(failure.kind, failure.id);
  const record = formatFailedRecord(failure);
  const name = formatPlantLabel(failure) || "A deleted plant";
  return (
    <ButtonRow
      icon={failure.isDeletion ? "trash-outline" : RECORD_ICONS[failure.kind]}
      isError
      title={name}
      subtitle={`${record} · ${FAILURE_MESSAGES[failure.cause]}`}
      button={{
        label: "Retry",
        accessibilityLabel: `Retry ${record.toLowerCase()}, ${name}`,
        variant: "secondary",
        onPress: retryRecord,
      }}
    />
  );
}

export function SyncFailures({ summary }: { summary: SyncSummary }): ReactElement {
  const { failures, failureCount } = summary;
  const { syncNow } = useSyncNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFailures = isExpanded ? failures : failures.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = failureCount - visibleFailures.length;

  return (
    <>
      <View style={styles.header}>
        <SectionHeading title={`Couldn't sync (${failureCount.toLocaleString()})`} />
        <Button label="Retry all" variant="text" size="small" onPress={syncNow} />
      </View>
      <ListGroup>
        {visibleFailures.map((failure) => (
          <FailureRow key={failure.id} failure={failure} />
        ))}
        {!isExpanded && hiddenCount > 0 && (
          <Button
            label="Show more"
            variant="text"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      {isExpanded && hiddenCount > 0 && (
        <Footnote text={`And ${hiddenCount.toLocaleString()} more. Retry all sends them too.`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    flexWrap: "wrap",
    columnGap: SPACING.md,
    marginVertical: -SPACING.sm,
  },
});
