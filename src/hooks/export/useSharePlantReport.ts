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
    "Couldn't make the report. Free up some storage and try again.",
  );
  return { shareReport: startExport, isSharing };
}
