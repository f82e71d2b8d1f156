import type { ReactElement } from "react";

import { RecoveryCodeCard } from "@/components/settings/RecoveryCodeCard";
import { ScreenIntro } from "@/components/settings/ScreenIntro";
import { SyncCard } from "@/components/settings/SyncCard";
import { TransferFacts } from "@/components/settings/TransferFacts";
import { ErrorState } from "@/components/ui/ErrorState";
import { Footnote } from "@/components/ui/Footnote";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Skeleton } from "@/components/ui/Skeleton";
import { countUnsyncedChanges } from "@/domain/syncMessages";
import { useRecoveryCode, useSyncSummary } from "@/hooks/settings/syncQueries";

export function RecoveryCodeScreen(): ReactElement {
  const { data: code, status, refetch } = useRecoveryCode();
  const { data: summary } = useSyncSummary();
  const header = <NavigationHeader title="Recovery code" />;

  if (status === "error") {
    return (
      <ScrollScreen header={header}>
        <ErrorState title="Couldn't read your code" onRetry={() => void refetch()} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <ScreenIntro
        icon="key"
        text="Enter this code on a new phone to get your journal back. Keep a copy somewhere safe."
      />
      {code === undefined ? (
        <Skeleton label="Loading your code" heights={[176]} />
      ) : (
        <RecoveryCodeCard code={code} />
      )}
      <Footnote text="Anyone with this code can read, change and erase your journal." />
      {summary && countUnsyncedChanges(summary) > 0 && (
        <>
          <SectionHeading title="Sync before you switch phones" />
          <SyncCard summary={summary} />
        </>
      )}
      <TransferFacts />
    </ScrollScreen>
  );
}
