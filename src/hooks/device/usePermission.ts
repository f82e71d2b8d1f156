import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { PermissionStatus } from "@/services/platform/permissions";

export interface PermissionControl {
  /** Undefined until the first read completes. */
  status: PermissionStatus | undefined;
  request: () => Promise<PermissionStatus>;
  openSettings: () => void;
}

/** Reads the status again on each return to the foreground, such as from the system settings. */
export function usePermission(name: "cameraPermission" | "locationPermission"): PermissionControl {
  const services = useServices();
  const queryClient = useQueryClient();
  const queryKey = ["permission", name];
  const { data: status } = useQuery({ queryKey, queryFn: services[name].getStatus });
  const settingsMutation = useMutation({
    mutationKey: ["openSystemSettings"],
    mutationFn: () => services.openSystemSettings(),
    meta: { failureMessage: "Couldn't open your phone's settings." },
  });

  async function request(): Promise<PermissionStatus> {
    const requestedStatus = await services[name].request();
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, requestedStatus);
    return requestedStatus;
  }

  return { status, request, openSettings: () => settingsMutation.mutate() };
}
