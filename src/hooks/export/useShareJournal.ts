import { useServices } from "@/contexts/ServicesContext";
import { shareJournalWorkbook } from "@/services/export/shareExports";

import { useExport } from "./useExport";

export function useShareJournal(): { shareJournal: () => void; isSharing: boolean } {
  const services = useServices();
  const { startExport, isSharing } = useExport(
    () => shareJournalWorkbook(services),
    "Couldn't share the spreadsheet.",
  );
  return { shareJournal: startExport, isSharing };
}
