import { formatJournalFileName, formatReportFileName } from "@/domain/exportFileName";
import { formatJournalCsv, getCsvDelimiter } from "@/domain/journalCsv";
import type { AppServices } from "@/services/appServices";

import { readPlantReport } from "./plantReport";
import { renderReport } from "./reportDocument";

export async function sharePlantReport(services: AppServices, plantId: string): Promise<void> {
  const report = await readPlantReport(services, plantId);
  const fileName = formatReportFileName(report.plant.name, report.createdAt);
  await services.fileSharing.sharePdf(fileName, renderReport(report));
}

export async function shareJournalCsv(services: AppServices): Promise<void> {
  const journal = {
    plants: await services.plants.listGardenPlants(),
    checks: await services.checks.listAllChecks(),
    careNotes: await services.careNotes.listCareNotes(),
  };
  const csv = formatJournalCsv(journal, getCsvDelimiter());
  await services.fileSharing.shareCsv(formatJournalFileName(services.clock.getTime()), csv);
}
