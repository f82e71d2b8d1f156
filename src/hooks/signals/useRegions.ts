import { useMemo, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useToday, useUtcDayIndex } from "@/contexts/TodayContext";
import { getCenterCell, getQueryPrefix, type Area } from "@/domain/cells";
import { formatDayAndTime } from "@/domain/dates";
import { createRegionReport, type RegionPeriod, type RegionReport } from "@/domain/regionReport";
import type { ReferenceFrame } from "@/domain/regionText";
import type { Town } from "@/domain/towns";

import { countFailuresSinceSuccess, useCachedSnapshot, useFetchedSnapshot } from "./regionQueries";
import { useCellTown } from "./useCellName";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useLiveUpdates } from "./useLiveUpdates";
import { useIsOnline } from "../device/useDeviceState";

/** Why there is no report. */
export type EmptyCause = "loading" | "offline" | "error";

/** A fault to show above a report. */
export type RegionFault = "fetchFailed" | "cacheWriteFailed" | "socketLimit";

export interface RegionsView {
  frame: ReferenceFrame;
  areaTown: Town | null;
  report: RegionReport | null;
  emptyCause: EmptyCause;
  fault: RegionFault | null;
  subtitle: string;
  isRefetching: boolean;
  refetchRegions: () => void;
}

/** Reports on the regions around `area`, from the server if possible and otherwise from the cache. */
export function useRegions(area: Area, period: RegionPeriod): RegionsView {
  const { getDistanceUnit } = useServices();
  const today = useToday();
  const todayIndex = useUtcDayIndex();
  const isOnline = useIsOnline();
  const isEnabled = useIsScreenVisible() && isOnline;
  const centerCell = getCenterCell(area.geohash);
  const geohashPrefix = getQueryPrefix(area.geohash);
  const areaTown = useCellTown(centerCell, area);
  const cacheQuery = useCachedSnapshot(centerCell);
  const serverQuery = useFetchedSnapshot(geohashPrefix, isEnabled);
  const liveStatus = useLiveUpdates(geohashPrefix, isEnabled);
  const [isRefetching, setIsRefetching] = useState(false);

  const hasFailed = isOnline && countFailuresSinceSuccess(serverQuery) > 0;
  const snapshot = serverQuery.data ?? cacheQuery.data;
  const report = useMemo(
    () => (snapshot ? createRegionReport(snapshot, centerCell, period, todayIndex) : null),
    [snapshot, centerCell, period, todayIndex],
  );

  function getEmptyCause(): EmptyCause {
    if (cacheQuery.isPending) return "loading";
    if (!isOnline) return "offline";
    return hasFailed && !isRefetching ? "error" : "loading";
  }

  function getFault(): RegionFault | null {
    if (report === null) return null;
    if (hasFailed) return "fetchFailed";
    if (serverQuery.data?.isCached === false) return "cacheWriteFailed";
    return liveStatus === "socketLimit" ? "socketLimit" : null;
  }

  function getSubtitle(): string {
    const areaText = `Around ${areaTown === undefined ? "…" : (areaTown?.name ?? area.geohash)}`;
    if (report === null) return areaText;
    const isLive = liveStatus === "live" && serverQuery.isSuccess && report.age === "current";
    if (isLive) return `${areaText} · live`;
    return `${areaText}\nLast updated ${formatDayAndTime(report.fetchedAt, today)}`;
  }

  return {
    frame: { area, unit: getDistanceUnit() },
    areaTown: areaTown ?? null,
    report,
    emptyCause: getEmptyCause(),
    fault: getFault(),
    subtitle: getSubtitle(),
    isRefetching,
    refetchRegions: () => {
      setIsRefetching(true);
      void serverQuery.refetch().finally(() => setIsRefetching(false));
    },
  };
}
