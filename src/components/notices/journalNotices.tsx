import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { formatRevival } from "@/domain/syncMessages";
import type { JournalOperation, RecordCounts } from "@/domain/syncSummary";
import { useEraseAllData } from "@/hooks/settings/useEraseAllData";
import {
  useDismissNotice,
  useKeepJournal,
  useRetryRestore,
} from "@/hooks/settings/useNoticeActions";
import { useRestoreProgress } from "@/hooks/settings/useRestoreProgress";

import { NoticeCard } from "./NoticeCard";

export function UnknownResultNotice({ operation }: { operation: JournalOperation }): ReactElement {
  const eraseAllData = useEraseAllData();
  const retryRestore = useRetryRestore();
  const keepJournal = useKeepJournal();
  return (
    <NoticeCard
      icon="help-circle-outline"
      isError
      title={`The result of the ${operation} is unknown`}
      message="The server may have deleted its copy of this phone's journal. Sync is paused until you try again, or keep the journal that's on this phone."
      mainAction={
        operation === "erase"
          ? { label: "Erase again", onPress: eraseAllData }
          : { label: "Restore again", onPress: retryRestore }
      }
      otherAction={{ label: "Keep journal", onPress: keepJournal }}
    />
  );
}

export function UnfinishedRestoreNotice({ counts }: { counts: RecordCounts }): ReactElement {
  const { button, ...text } = useRestoreProgress(counts);
  return <NoticeCard icon="cloud-download-outline" {...text} mainAction={button} />;
}

export function CredentialsLostNotice(): ReactElement {
  const navigation = useNavigation();
  const dismissNotice = useDismissNotice("credentialsLost");
  return (
    <NoticeCard
      icon="key-outline"
      isError
      title="This phone has a new recovery code"
      message="The old one was lost, or stayed on your previous phone. Your journal is safe and still syncs, but the old code and phones that use it get nothing new. Enter the old code to go back to it, or save the new one from Backup in Settings."
      mainAction={{ label: "Enter old code", onPress: () => navigation.navigate("RestoreJournal") }}
      otherAction={{ label: "Dismiss", onPress: dismissNotice }}
    />
  );
}

export function PlantRevivedNotice({ plantNames }: { plantNames: string[] }): ReactElement {
  const dismissNotice = useDismissNotice("plantRevived");
  return (
    <NoticeCard
      icon="leaf-outline"
      {...formatRevival(plantNames)}
      mainAction={{ label: "Got it", onPress: dismissNotice }}
    />
  );
}
