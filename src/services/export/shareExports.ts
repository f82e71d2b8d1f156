import { formatJournalFileName, formatReportFileName } from "@/domain/exportFileName";
import { listSheetRows } from "@/domain/journalSheet";
import { formatPlantName } from "@/domain/plantLabel";
import type { AppServices } from "@/services/appServices";

import { createJournalWorkbook } from "./journalWorkbook";
import { readPlantReport } from "./plantReport";
import { renderReport } from "./reportDocument";

export async function sharePlantReport(services: AppServices, plantId: string): Promise<void> {
  const report = await readPlantReport(services, plantId);
  const fileName = formatReportFileName(formatPlantName(report.plant), report.createdAt);
  await services.fileSharing.sharePdf(fileName, renderReport(report));
}

export async function shareJournalWorkbook(services: AppServices): Promise<void> {
  const journal = {
    plants: await services.plants.listGardenPlants(),
    checks: await services.checks.listAllChecks(),
    careNotes: await services.careNotes.listCareNotes(),
  };
  const workbook = await createJournalWorkbook(listSheetRows(journal));
  await services.fileSharing.shareXlsx(formatJournalFileName(services.clock.getTime()), workbook);
}
