import { useServices } from "@/contexts/ServicesContext";
import { sharePlantReport } from "@/services/export/shareExports";

import { useExport } from "./useExport";

export function useSharePlantReport(plantId: string): {
  shareReport: () => void;
  isSharing: boolean;
} {
  const services = useServices();
  const { startExport, isSharing } = useExport(
    () => sharePlantReport(services, plantId),
    "Couldn't share the report.",
  );
  return { shareReport: startExport, isSharing };
}
