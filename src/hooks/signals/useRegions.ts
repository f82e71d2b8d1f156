import { useMemo, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useToday } from "@/contexts/TodayContext";
import { getCenterCell, getQueryPrefix, type Area } from "@/domain/cells";
import { formatDayAndTime } from "@/domain/dates";
import type { ReferenceFrame } from "@/domain/regionText";
import { listRegions, type Region } from "@/domain/regions";

import { useCachedSnapshot, useFetchedSnapshot } from "./regionQueries";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useLiveUpdates } from "./useLiveUpdates";
import { useIsOnline } from "../device/useDeviceState";

/** Why there are no regions to list. */
export type EmptyCause = "loading" | "offline" | "error" | "noSignals";

export interface RegionsView {
  frame: ReferenceFrame;
  regions: Region[];
  emptyCause: EmptyCause;
  /** A fault to report above a response that is still shown. */
  fault: "fetchFailed" | "cacheWriteFailed" | null;
  subtitle: string;
  isRefreshing: boolean;
  refetchRegions: () => void;
}

/** Lists the regions around `area`, from the server if possible and otherwise from the cache. */
export function useRegions(area: Area): RegionsView {
  const { getDistanceUnit } = useServices();
  const today = useToday();
  const isOnline = useIsOnline();
  const isEnabled = useIsScreenVisible() && isOnline;
  const geohashPrefix = getQueryPrefix(area.geohash);
  const cacheQuery = useCachedSnapshot(geohashPrefix);
  const serverQuery = useFetchedSnapshot(geohashPrefix, isEnabled);
  const isConnected = useLiveUpdates(geohashPrefix, isEnabled);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const snapshot = serverQuery.data ?? cacheQuery.data;
  const groups = snapshot?.groups;
  const regions = useMemo(
    () => (groups?.length ? listRegions(getCenterCell(area.geohash), groups) : []),
    [area.geohash, groups],
  );

  function getEmptyCause(): EmptyCause {
    if (snapshot) return "noSignals";
    if (cacheQuery.isPending) return "loading";
    if (!isOnline) return "offline";
    return serverQuery.isError ? "error" : "loading";
  }

  function getFault(): RegionsView["fault"] {
    if (snapshot && isOnline && serverQuery.isError) return "fetchFailed";
    return serverQuery.data?.isCached === false ? "cacheWriteFailed" : null;
  }

  function getSubtitle(): string {
    if (!snapshot) return "Last 30 days";
    if (isConnected && serverQuery.isSuccess) return "Last 30 days · live";
    return `Last updated ${formatDayAndTime(snapshot.fetchedAt, today)}`;
  }

  return {
    frame: { area, unit: getDistanceUnit() },
    regions,
    emptyCause: getEmptyCause(),
    fault: getFault(),
    subtitle: getSubtitle(),
    isRefreshing,
    refetchRegions: () => {
      setIsRefreshing(true);
      void serverQuery.refetch().finally(() => setIsRefreshing(false));
    },
  };
}
