import { LEAF_HEIGHT_LABELS } from "@/domain/checkResult";
import {
  calculateLeafChartLayout,
  CELL_GAP,
  createTreatmentPath,
  LEAF_INDEXES_FROM_TOP,
  listSeverityPaths,
  TREATMENT_LABEL,
  type LeafChartLayout,
} from "@/domain/leafChartLayout";
import { summarizeTreatment, type LeafHistory } from "@/domain/leafHistory";
import { SEVERITIES, SEVERITY_LABELS } from "@/domain/severity";
import { formatTrend } from "@/domain/trend";

import { html, type Html } from "./html";
import { formatFullDate, renderMark, renderSectionTitle } from "./reportParts";

const AXIS_WIDTH = 44;
const PLOT_WIDTH = 280;
const ROW_HEIGHT = 24;
const FONT_SIZE = 11;
const LINE_HEIGHT = 14;

function renderGrid(layout: LeafChartLayout): Html {
  return html`
    ${LEAF_INDEXES_FROM_TOP.map((leafIndex, rowIndex) => {
      const y = rowIndex * (ROW_HEIGHT + CELL_GAP) + ROW_HEIGHT / 2;
      return html`<text x="${-AXIS_WIDTH}" y="${y}" dy="0.35em"
        >${LEAF_HEIGHT_LABELS[leafIndex]}</text
      >`;
    })}
    ${listSeverityPaths(layout).map(
      ({ severity, cellPath, markPath }) => html`
        <path class="cell severity-${severity}" d="${cellPath}" />
        <path class="mark severity-${severity}" d="${markPath}" />
      `,
    )}
    <path class="treatment" d="${createTreatmentPath(layout)}" />
  `;
}

function renderDrawing(history: LeafHistory): Html {
  const layout = calculateLeafChartLayout(history, {
    width: PLOT_WIDTH,
    rowHeight: ROW_HEIGHT,
    fontSize: FONT_SIZE,
    formatDate: formatFullDate,
  });
  const { treatmentLabel: label, dateLabels } = layout;
  const labelY = layout.height + LINE_HEIGHT - 2;
  const dateY = label && !label.fitsBetweenDates ? labelY + LINE_HEIGHT : labelY;
  const viewBox = `${-AXIS_WIDTH} 0 ${AXIS_WIDTH + PLOT_WIDTH} ${dateY + CELL_GAP}`;
  return html`
    <svg class="chart" viewBox="${viewBox}" font-size="${FONT_SIZE}">
      ${renderGrid(layout)}
      ${label && html`<text class="treatment-label" x="${label.left + label.width / 2}" y="${labelY}">${TREATMENT_LABEL}</text>`}
      <text x="0" y="${dateY}">${dateLabels[0]}</text>
      <text x="${PLOT_WIDTH}" y="${dateY}" text-anchor="end">${dateLabels[1]}</text>
    </svg>
  `;
}

export function renderChart(history: LeafHistory): Html {
  const treatment = summarizeTreatment(history, (time) => `on ${formatFullDate(time)}`);
  return html`
    <section class="card">
      ${renderSectionTitle("Leaf by leaf", formatTrend(history.trend))} ${renderDrawing(history)}
      <p class="legend secondary">
        ${SEVERITIES.map((severity) => html`<span>${renderMark(severity)}${SEVERITY_LABELS[severity]}</span>`)}
      </p>
      ${treatment && html`<p class="treatment-summary">${treatment.title}: <b>${treatment.result}</b></p>`}
    </section>
  `;
}
