import { calculateChartPoints } from "@/domain/healthChart";
import type { Check } from "@/domain/records";
import { SEVERITIES, SEVERITY_LABELS, Severity } from "@/domain/severity";

import { html, type Html } from "./html";
import { formatFullDate, renderSectionTitle } from "./reportParts";

const PLOT = { left: 62, right: 332, top: 10, rowHeight: 24 };
const DATE_BASELINE = 106;

function getY(severity: Severity): number {
  return PLOT.top + (Severity.Critical - severity) * PLOT.rowHeight;
}

function renderGridLine(severity: Severity): Html {
  const y = getY(severity);
  return html`
    <text x="0" y="${y + 4}">${SEVERITY_LABELS[severity]}</text>
    <line x1="${PLOT.left - 8}" x2="${PLOT.right + 8}" y1="${y}" y2="${y}" />
  `;
}

/** `checks` is newest first. Returns null for fewer than two. */
export function renderChart(checks: Check[]): Html | null {
  const points = calculateChartPoints(checks).map((point) => ({
    ...point,
    x: PLOT.left + point.x * (PLOT.right - PLOT.left),
    y: getY(point.status),
  }));
  const [oldest] = points;
  const newest = points.at(-1);
  if (!oldest || !newest || oldest === newest) return null;

  const caption = checks.length > points.length ? `Last ${points.length} checks` : null;
  return html`
    <section class="card">
      ${renderSectionTitle("Health over time", caption)}
      <svg class="chart" viewBox="0 0 340 110">
        ${SEVERITIES.map(renderGridLine)}
        <polyline points="${points.map(({ x, y }) => `${x},${y}`).join(" ")}" />
        ${points.map(
          ({ status, x, y }) =>
            html`<circle class="severity-${status}" cx="${x}" cy="${y}" r="5" />`,
        )}
        <text x="${PLOT.left - 8}" y="${DATE_BASELINE}">${formatFullDate(oldest.checkedAt)}</text>
        <text x="${PLOT.right + 8}" y="${DATE_BASELINE}" text-anchor="end">
          ${formatFullDate(newest.checkedAt)}
        </text>
      </svg>
    </section>
  `;
}
