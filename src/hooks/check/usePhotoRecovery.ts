import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { recoverPhotos } from "@/services/check/recoverPhotos";

import { invalidateResources } from "../app/journalQueries";

/** Runs once per launch. After a failure the files stay as they are until the next launch. */
export function usePhotoRecovery(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: ["recoverPhotos"],
    mutationFn: recoverPhotos,
    onSuccess: (hasChangedChecks) => {
      if (hasChangedChecks) invalidateResources(queryClient, "checks");
    },
  });
  useEffect(() => mutate(services), [mutate, services]);
}
