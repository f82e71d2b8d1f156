import type { ReactElement } from "react";

import { BackupFileCard } from "@/components/backup/BackupFileCard";
import { ErrorCard } from "@/components/ui/ErrorCard";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Skeleton } from "@/components/ui/Skeleton";
import { useBackupContents } from "@/hooks/backup/useMakeBackup";
import type { RootScreenProps } from "@/navigation/paramLists";

function BackupFileSection(): ReactElement {
  const { data: contents, isError, refetch } = useBackupContents();
  if (contents) return <BackupFileCard contents={contents} />;
  if (isError) {
    return <ErrorCard title="Couldn't read your journal" onRetry={() => void refetch()} />;
  }
  return <Skeleton label="Measuring your journal" heights={[186]} />;
}

export function BackupScreen({ navigation }: RootScreenProps<"Backup">): ReactElement {
  return (
    <ScrollScreen header={<NavigationHeader title="Backup" />}>
      <BackupFileSection />
      <ListGroup>
        <ListRow
          icon="key-outline"
          title="Recovery code"
          subtitle="Brings back plants, checks and notes"
          onPress={() => navigation.navigate("RecoveryCode")}
        />
      </ListGroup>
      <SectionHeading title="From another phone" />
      <ListGroup>
        <ListRow
          icon="folder-open-outline"
          title="Open a backup file"
          subtitle="Adds to what is here"
          onPress={() => navigation.navigate("OpenBackup")}
        />
        <ListRow
          icon="keypad-outline"
          title="Enter a recovery code"
          onPress={() => navigation.navigate("RestoreJournal")}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
