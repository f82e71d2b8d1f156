import { CARE_GUIDANCE, formatSingleLeafAdvice } from "@/domain/carePlan";
import { formatCheckArea } from "@/domain/checkLocationText";
import {
  getConfidenceLabel,
  getLeafSeverities,
  LEAF_HEIGHT_LABELS,
  LEAF_INDEXES,
  type LeafIndex,
} from "@/domain/checkResult";
import { getLeafSeverity } from "@/domain/journal";
import { calculateNextCheckWindow } from "@/domain/nextCheck";
import { isPastPlant } from "@/domain/pastPlants";
import type { Check, Timestamp } from "@/domain/records";

import { html, type Html } from "./html";
import type { PlantReport, ReportPhotos } from "./plantReport";
import { renderChart } from "./reportChart";
import { formatFullDate, renderBadge, renderSectionTitle } from "./reportParts";

function renderFact(label: string, value: Html | string): Html {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

function formatNextCheck(check: Check, today: Timestamp): string {
  const { firstDay, lastDay } = calculateNextCheckWindow(check, today);
  return [...new Set([firstDay, lastDay])].map(formatFullDate).join(" – ");
}

function renderFacts({ plant, checks, createdAt }: PlantReport, latestCheck: Check): Html {
  const area = checks.map(formatCheckArea).find((checkArea) => checkArea !== null) ?? null;
  return html`
    <dl class="card facts">
      ${renderFact("Latest status", renderBadge(latestCheck.status))}
      ${renderFact("Confidence", getConfidenceLabel(latestCheck.confidence))}
      ${renderFact("Checked", formatFullDate(latestCheck.checkedAt))}
      ${isPastPlant(plant) ? null : renderFact("Next check", formatNextCheck(latestCheck, createdAt))}
      ${area === null ? null : renderFact("5 km area (geohash)", area)}
    </dl>
  `;
}

function renderLeaf({ check, base64ByLeafIndex }: ReportPhotos, leafIndex: LeafIndex): Html {
  const label = `${LEAF_HEIGHT_LABELS[leafIndex]} leaf`;
  const base64 = base64ByLeafIndex.get(leafIndex);
  const photo =
    base64 === undefined
      ? html`<div class="no-photo">No photo</div>`
      : html`<img alt="${label}" src="data:image/jpeg;base64,${base64}" />`;
  return html`
    <figure>
      ${photo}
      <figcaption>${label} ${renderBadge(getLeafSeverity(check, leafIndex))}</figcaption>
    </figure>
  `;
}

function renderPhotos(photos: ReportPhotos): Html {
  return html`
    <section class="photos">
      ${renderSectionTitle("Latest photos", formatFullDate(photos.check.checkedAt))}
      <div class="columns">${LEAF_INDEXES.map((leafIndex) => renderLeaf(photos, leafIndex))}</div>
    </section>
  `;
}

function renderCarePlan(check: Check): Html {
  const { status } = check;
  const advice = formatSingleLeafAdvice(getLeafSeverities(check));
  const { title, steps } = CARE_GUIDANCE[status];
  return html`
    <section class="card">
      ${renderSectionTitle(title, "Care plan")}
      ${steps.map(
        (step, index) =>
          html`<p class="step"><b class="severity-${status}">${index + 1}</b>${step}</p>`,
      )}
      ${advice === null ? null : html`<p class="advice secondary">${advice}</p>`}
    </section>
  `;
}

/** The plant's current state. */
export function renderOverview(report: PlantReport): Html {
  const { checks, photos, leafHistory } = report;
  const [latestCheck] = checks;
  if (!latestCheck) {
    return html`
      <section class="card">
        ${renderSectionTitle("No checks yet")}
        <p class="secondary">
          Photos, a care plan and a history appear here after the first check.
        </p>
      </section>
    `;
  }
  return html`
    ${renderFacts(report, latestCheck)} ${photos && renderPhotos(photos)}
    <div class="columns">
      ${leafHistory && renderChart(leafHistory)} ${renderCarePlan(latestCheck)}
    </div>
  `;
}
