import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { getNeighborPrefixes } from "@/domain/cells";
import type { LiveStatus } from "@/services/api/liveRegions";

import { refetchSnapshot } from "./regionQueries";

/**
 * Holds a socket while `isEnabled`, and refetches the regions on each announced change.
 * Returns the status of the socket.
 */
export function useLiveUpdates(geohashPrefix: string, isEnabled: boolean): LiveStatus {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const [status, setStatus] = useState<LiveStatus>("disconnected");

  useEffect(() => {
    if (!isEnabled) return;
    const unsubscribe = api.subscribeToRegions(getNeighborPrefixes(geohashPrefix), {
      onChange: () => void refetchSnapshot(queryClient, geohashPrefix),
      onStatusChange: setStatus,
    });
    return () => {
      unsubscribe();
      setStatus("disconnected");
    };
  }, [api, queryClient, geohashPrefix, isEnabled]);

  return status;
}
