import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { SyncNoticeList } from "@/components/notices/SyncNoticeList";
import { EmptyState } from "@/components/ui/EmptyState";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { formatRecordCounts } from "@/domain/syncMessages";
import type { AcceptedRestore } from "@/domain/syncSummary";
import { useServerCounts } from "@/hooks/settings/syncQueries";

/** Shown once the download is complete. An interrupted one was completed by a later run. */
export function RestoreResult({ outcome }: { outcome: AcceptedRestore }): ReactElement {
  const navigation = useNavigation();
  const serverCounts = useServerCounts().data;
  const counts = outcome.type === "restored" ? outcome.counts : serverCounts;
  const contents = counts ? `It has ${formatRecordCounts(counts)}. ` : "";
  return (
    <>
      <EmptyState
        illustration={<LeafEmblem icon="checkmark-circle" />}
        title="Your journal is back"
        message={`${contents}The code you entered is now this phone's code too.`}
      />
      <SyncNoticeList types={["serverLocations"]} />
      <ListGroup>
        <ListRow
          icon="images-outline"
          title="Bring the photos too"
          subtitle="If you have a backup file"
          onPress={() => navigation.navigate("OpenBackup")}
        />
      </ListGroup>
    </>
  );
}
