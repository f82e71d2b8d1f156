import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DraftBanner } from "@/components/check/DraftBanner";
import { SyncNoticeList } from "@/components/notices/SyncNoticeList";
import { ErrorCard } from "@/components/ui/ErrorCard";
import { IconButton } from "@/components/ui/IconButton";
import { TitleHeader } from "@/components/ui/TitleHeader";
import { SPACING } from "@/constants/layout";
import { listCurrentPlants } from "@/domain/pastPlants";
import type { GardenPlant } from "@/domain/records";
import { formatCount } from "@/domain/text";
import { useGardenPlants } from "@/hooks/garden/plantQueries";
import type { GardenView } from "@/hooks/garden/useGardenView";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useIsCompact } from "@/hooks/ui/useIsCompact";
import { usePressGuard } from "@/hooks/ui/usePressGuard";

import { FilterChips } from "./FilterChips";
import { SearchField } from "./SearchField";
import { SortButton } from "./SortButton";
import { SummaryCard } from "./SummaryCard";

interface GardenHeaderProps {
  plants: readonly GardenPlant[];
  view: GardenView;
}

function formatSubtitle({ plants, view }: GardenHeaderProps): string {
  const visibleCount = view.items.filter(({ type }) => type === "plant").length;
  if (view.query?.trim()) return `${formatCount(visibleCount, "plant")} found`;
  if (view.query === null && view.filter.type === "past")
    return formatCount(visibleCount, "past plant");
  const currentCount = listCurrentPlants(plants).length;
  const totalText = formatCount(currentCount, "plant");
  return visibleCount < currentCount ? `${visibleCount} of ${totalText}` : totalText;
}

export function GardenHeader({ plants, view }: GardenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { isRefetchError, refetch } = useGardenPlants();
  const { query, setQuery, selectedLocationLabel } = view;
  const subtitle = formatSubtitle({ plants, view });
  useAnnouncement(query?.trim() ? subtitle : null);
  // Add plant takes the position of Close search.
  usePressGuard(query === null ? null : "search");
  const actions =
    query === null ? (
      <>
        <IconButton icon="search" label="Search" onPress={() => setQuery("")} />
        <SortButton />
        <IconButton
          icon="add"
          label="Add plant"
          variant="primary"
          onPress={() =>
            navigation.navigate("PlantForm", { locationLabel: selectedLocationLabel ?? "" })
          }
        />
      </>
    ) : (
      <IconButton icon="close" label="Close search" onPress={() => setQuery(null)} />
    );

  return (
    <View style={[styles.header, view.items[0]?.type !== "header" && styles.spacedHeader]}>
      <TitleHeader
        title="My garden"
        isTitleReduced={useIsCompact()}
        subtitle={subtitle}
        actions={actions}
      />
      {isRefetchError && (
        <ErrorCard title="Couldn't refresh your garden" onRetry={() => void refetch()} />
      )}
      {query === null ? (
        <>
          <SyncNoticeList />
          <DraftBanner />
          <SummaryCard plants={plants} view={view} />
          <FilterChips view={view} />
        </>
      ) : (
        <>
          <SearchField query={query} onChange={setQuery} />
          {view.notesQuery.isError && (
            <ErrorCard
              title="Couldn't search your notes"
              onRetry={() => void view.notesQuery.refetch()}
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10 },
  spacedHeader: { paddingBottom: SPACING.md },
});
