import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DraftBanner } from "@/components/check/DraftBanner";
import { SyncNoticeList } from "@/components/notices/SyncNoticeList";
import { ErrorCard } from "@/components/ui/ErrorCard";
import { IconButton } from "@/components/ui/IconButton";
import { TitleHeader } from "@/components/ui/TitleHeader";
import { SPACING } from "@/constants/layout";
import { formatCount } from "@/domain/text";
import { useGardenPlants } from "@/hooks/garden/plantQueries";
import type { GardenView } from "@/hooks/garden/useGardenView";

import { FilterChips } from "./FilterChips";
import { SearchField } from "./SearchField";
import { SortButton } from "./SortButton";
import { SummaryCard } from "./SummaryCard";

interface GardenHeaderProps {
  plantCount: number;
  view: GardenView;
}

export function GardenHeader({ plantCount, view }: GardenHeaderProps): ReactElement {
  const { summary, query, setQuery, visiblePlants } = view;
  const { isRefetchError, refetch } = useGardenPlants();
  const totalText = formatCount(plantCount, "plant");
  const isFiltered = visiblePlants.length < plantCount;
  const searchButton =
    query === null ? (
      <IconButton icon="search" label="Search" onPress={() => setQuery("")} />
    ) : (
      <IconButton icon="close" label="Close search" onPress={() => setQuery(null)} />
    );

  return (
    <View style={styles.header}>
      <TitleHeader
        title="My garden"
        subtitle={isFiltered ? `${visiblePlants.length} of ${totalText}` : totalText}
        actions={
          <>
            <SortButton />
            {searchButton}
          </>
        }
      />
      {isRefetchError && (
        <ErrorCard title="Couldn't refresh your garden" onRetry={() => void refetch()} />
      )}
      {query !== null && <SearchField query={query} onChange={setQuery} />}
      {query === null && <SyncNoticeList />}
      {query === null && <DraftBanner />}
      {query === null && summary && <SummaryCard summary={summary} />}
      <FilterChips
        locationLabels={view.locationLabels}
        filter={view.filter}
        onChange={view.setFilter}
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: 10 } });
