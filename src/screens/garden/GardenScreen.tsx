import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { EmptyGarden } from "@/components/garden/EmptyGarden";
import { GardenList } from "@/components/garden/GardenList";
import { RestoreProgress } from "@/components/notices/RestoreProgress";
import { SyncNoticeList } from "@/components/notices/SyncNoticeList";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Skeleton } from "@/components/ui/Skeleton";
import { TitleHeader } from "@/components/ui/TitleHeader";
import { useGardenPlants } from "@/hooks/garden/plantQueries";
import { usePlantFormRecovery } from "@/hooks/garden/usePlantFormRecovery";
import { useStoredRound } from "@/hooks/round/roundQueries";
import { useSyncNotice, useSyncNotices } from "@/hooks/settings/syncQueries";
import type { TabParamList } from "@/navigation/paramLists";

/** A garden whose plants are still being downloaded is not empty. */
function EmptyGardenContent(): ReactElement {
  const { isPending } = useSyncNotices();
  const download = useSyncNotice("unfinishedRestore");
  if (download) return <RestoreProgress counts={download.counts} />;
  return (
    <>
      <SyncNoticeList />
      {!isPending && <EmptyGarden />}
    </>
  );
}

export function GardenScreen({
  route,
}: BottomTabScreenProps<TabParamList, "Garden">): ReactElement {
  const { data: plants, status, refetch } = useGardenPlants();
  // Read beside the plants, so that the top card appears with its resume row.
  useStoredRound();
  usePlantFormRecovery(plants !== undefined);

  if (plants !== undefined && plants.length > 0) {
    return (
      <Screen>
        <GardenList plants={plants} request={route.params} />
      </Screen>
    );
  }
  return (
    <ScrollScreen>
      <TitleHeader title="My garden" />
      {status === "pending" && <Skeleton label="Loading plants" heights={[130, 40, 260]} />}
      {status === "error" && (
        <ErrorState title="Couldn't load your garden" onRetry={() => void refetch()} />
      )}
      {status === "success" && <EmptyGardenContent />}
    </ScrollScreen>
  );
}
