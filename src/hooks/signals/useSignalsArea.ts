import { useQuery, useQueryClient } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";

import { useServices } from "@/contexts/ServicesContext";
import type { Area } from "@/domain/cells";
import { encodeGeohash, getRegionGeohash } from "@/domain/geohash";
import type { LocationResult } from "@/services/platform/location";
import type { PermissionStatus } from "@/services/platform/permissions";

import { useIsScreenVisible } from "./useIsScreenVisible";
import { usePermission } from "../device/usePermission";
import { showErrorToast } from "../ui/toast";

export type LocationStatus = PermissionStatus | LocationResult["type"] | "locating";

export interface SignalsArea {
  isLoading: boolean;
  area: Area | null;
  locationStatus: LocationStatus;
  /** Asks for the permission if necessary, and resolves to whether a fix arrived. */
  selectDeviceArea: () => Promise<boolean>;
  selectTypedArea: (area: Area) => void;
  /** Starts a new fix if the area follows the device. */
  refreshLocation: () => void;
  openSettings: () => void;
}

const AREA_KEY = ["signals", "area"];
const LOCATION_KEY = ["signals", "location"];
const FIX_LIFETIME_MS = 5 * millisecondsInMinute;

/** The area follows the device until the user types one. Coordinates are never kept. */
export function useSignalsArea(): SignalsArea {
  const { regionCache, findLocation, reportError } = useServices();
  const queryClient = useQueryClient();
  const permission = usePermission("locationPermission");
  const isVisible = useIsScreenVisible();
  const { data: area = null, isPending } = useQuery({
    queryKey: AREA_KEY,
    queryFn: regionCache.getArea,
    staleTime: Infinity,
  });

  function saveArea(newArea: Area, generation?: number): void {
    queryClient.setQueryData(AREA_KEY, newArea);
    regionCache.saveArea(newArea, generation).catch((error) => {
      reportError("saveArea", error);
      showErrorToast("Couldn't remember this area.");
    });
  }

  const isGranted = permission.status === "granted";
  const followsDevice = isGranted && !isPending && area?.source !== "typed";
  const locationQuery = useQuery({
    queryKey: LOCATION_KEY,
    queryFn: async ({ signal }) => {
      const generation = regionCache.getGeneration();
      const result = await findLocation();
      if (result.type === "found" && !signal.aborted) {
        const geohash = getRegionGeohash(encodeGeohash(result.coordinates));
        saveArea({ source: "device", geohash }, generation);
      }
      return result.type;
    },
    enabled: isVisible && followsDevice,
    staleTime: ({ state }) => (state.data === "found" ? FIX_LIFETIME_MS : 0),
  });

  async function requestFix(): Promise<boolean> {
    const { data } = await locationQuery.refetch({ cancelRefetch: false });
    return data === "found";
  }

  function getLocationStatus(): LocationStatus {
    if (!isGranted) return permission.status ?? "undetermined";
    return locationQuery.isFetching ? "locating" : (locationQuery.data ?? "granted");
  }

  return {
    isLoading: isPending || permission.status === undefined,
    area,
    locationStatus: getLocationStatus(),
    selectDeviceArea: async () => (await permission.request()) === "granted" && requestFix(),
    selectTypedArea: (typedArea) => {
      // A fix that arrives later must not replace the typed area.
      void queryClient.cancelQueries({ queryKey: LOCATION_KEY });
      saveArea(typedArea);
    },
    refreshLocation: () => {
      if (followsDevice) void requestFix();
    },
    openSettings: permission.openSettings,
  };
}
