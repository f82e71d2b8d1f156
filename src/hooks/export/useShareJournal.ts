import { useServices } from "@/contexts/ServicesContext";
import { shareJournalCsv } from "@/services/export/shareExports";

import { useExport } from "./useExport";

export function useShareJournal(): { shareJournal: () => void; isSharing: boolean } {
  const services = useServices();
  const { startExport, isSharing } = useExport(
    () => shareJournalCsv(services),
    "Couldn't make the spreadsheet. Free up some storage and try again.",
  );
  return { shareJournal: startExport, isSharing };
}
