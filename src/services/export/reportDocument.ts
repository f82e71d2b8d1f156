import { DISCLAIMER } from "@/domain/carePlan";
import { ARCHIVE_REASON_LABELS } from "@/domain/pastPlants";
import { formatPlantName } from "@/domain/plantLabel";

import { html, type Html } from "./html";
import type { PlantReport } from "./plantReport";
import { renderOverview } from "./reportOverview";
import { formatFullDate } from "./reportParts";
import { REPORT_STYLES } from "./reportStyles";
import { renderCareNotes, renderHistory } from "./reportTables";
import logo from "../../../assets/illustrations/logo.svg";

function renderHeader({ plant, createdAt }: PlantReport): Html {
  const { species, locationLabel, archivedAt, archiveReason } = plant;
  const archival =
    archivedAt === null || archiveReason === null
      ? null
      : `${ARCHIVE_REASON_LABELS[archiveReason]} on ${formatFullDate(archivedAt)}`;
  const details = [species, locationLabel, archival].filter((detail) => detail !== null);
  return html`
    <header>
      <div class="header-text">
        <p class="eyebrow">Plant health report · ${formatFullDate(createdAt)}</p>
        <h1><bdi>${formatPlantName(plant)}</bdi></h1>
        <p class="details">${details.map((detail) => html`<span><bdi>${detail}</bdi></span>`)}</p>
      </div>
      <div class="brand">${{ markup: logo }}Trefoil</div>
    </header>
  `;
}

/** Returns a self-contained HTML document. The disclaimer precedes the tables, on the first page. */
export function renderReport(report: PlantReport): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${formatPlantName(report.plant)} report</title>
        ${{ markup: `<style>${REPORT_STYLES}</style>` }}
      </head>
      <body>
        ${renderHeader(report)} ${renderOverview(report)}
        <p class="disclaimer">${DISCLAIMER}</p>
        ${renderCareNotes(report)} ${renderHistory(report)}
      </body>
    </html>`.markup;
}
