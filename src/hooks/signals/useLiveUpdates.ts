import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { getNeighborPrefixes } from "@/domain/cells";

import { refetchSnapshot } from "./regionQueries";

export type ConnectionStatus = "connecting" | "connected" | "disconnected";

/** Holds a socket while `isEnabled`, and refetches the regions on each announced change. */
export function useLiveUpdates(geohashPrefix: string, isEnabled: boolean): ConnectionStatus {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const [status, setStatus] = useState<ConnectionStatus>("connecting");

  useEffect(() => {
    if (!isEnabled) return;
    const unsubscribe = api.subscribeToRegions(getNeighborPrefixes(geohashPrefix), {
      onChange: () => void refetchSnapshot(queryClient, geohashPrefix),
      onConnectionChange: (isConnected) => setStatus(isConnected ? "connected" : "disconnected"),
    });
    return () => {
      unsubscribe();
      setStatus("connecting");
    };
  }, [api, queryClient, geohashPrefix, isEnabled]);

  return status;
}
