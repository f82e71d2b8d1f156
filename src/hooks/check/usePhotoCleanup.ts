import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { deleteOrphanedPhotos } from "@/services/orphanedPhotos";

/** Runs once per launch. After a failure the files stay until the next launch. */
export function usePhotoCleanup(): void {
  const services = useServices();
  const { mutate } = useMutation({
    mutationKey: ["deleteOrphanedPhotos"],
    mutationFn: deleteOrphanedPhotos,
  });
  useEffect(() => mutate(services), [mutate, services]);
}
