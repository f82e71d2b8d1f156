import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { getNeighborPrefixes } from "@/domain/cells";

import { refetchSnapshot } from "./regionQueries";

/**
 * Holds a socket while `isEnabled`, and refetches the regions on each announced change.
 * Returns whether the socket is connected.
 */
export function useLiveUpdates(geohashPrefix: string, isEnabled: boolean): boolean {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => {
    if (!isEnabled) return;
    const unsubscribe = api.subscribeToRegions(getNeighborPrefixes(geohashPrefix), {
      onChange: () => void refetchSnapshot(queryClient, geohashPrefix),
      onStatusChange: (status) => setIsConnected(status === "live"),
    });
    return () => {
      unsubscribe();
      setIsConnected(false);
    };
  }, [api, queryClient, geohashPrefix, isEnabled]);

  return isConnected;
}
