import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { PermissionStatus } from "@/services/platform/permissions";
import { raceWithTimeout } from "@/services/timeout";

export interface PermissionControl {
  /** Undefined during the first read, and "undetermined" if that fails, so that the user can ask. */
  status: PermissionStatus | undefined;
  /** Never rejects. */
  request: () => Promise<PermissionStatus>;
  openSettings: () => void;
}

const READ_TIMEOUT_MS = 10_000;

/** Reads the status again on each return to the foreground, such as from the system settings. */
export function usePermission(
  name: "cameraPermission" | "locationPermission" | "notificationPermission",
): PermissionControl {
  const services = useServices();
  const queryClient = useQueryClient();
  const queryKey = ["permission", name];
  const { data, errorUpdateCount } = useQuery({
    queryKey,
    queryFn: () => raceWithTimeout(services[name].getStatus(), READ_TIMEOUT_MS, services.clock),
  });
  // Unlike `isError`, the count stays while the read is repeated.
  const status = data ?? (errorUpdateCount > 0 ? "undetermined" : undefined);
  const requestMutation = useMutation({
    mutationKey: ["requestPermission"],
    mutationFn: () => services[name].request(),
    onSuccess: async (requestedStatus) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, requestedStatus);
    },
    meta: { failureMessage: "Couldn't ask for the permission." },
  });
  const settingsMutation = useMutation({
    mutationKey: ["openSystemSettings"],
    mutationFn: () => services.openSystemSettings(),
    meta: { failureMessage: "Couldn't open your phone's settings." },
  });

  return {
    status,
    // The mutation cache has reported and shown a failure.
    request: () => requestMutation.mutateAsync().catch(() => status ?? "undetermined"),
    openSettings: () => settingsMutation.mutate(),
  };
}
