import { COLORS, FOREST_GRADIENT, OVERLAY_COLORS, SEVERITY_COLORS } from "@/constants/colors";
import { PAGE_MARGIN } from "@/constants/print";
import { SEVERITIES } from "@/domain/severity";

const colors = COLORS.light;

const SEVERITY_RULES = SEVERITIES.map((severity) => {
  const { fill, text, container } = SEVERITY_COLORS.light[severity];
  return `.severity-${severity} { --fill: ${fill}; --text: ${text}; --container: ${container}; }`;
}).join("\n");

// Only iOS supports -webkit-touch-callout. It takes its margins as a print option, so the @page rule
// is hidden from it: a WebKit that implements the rule could apply both.
export const REPORT_STYLES = `
${SEVERITY_RULES}
@supports not (-webkit-touch-callout: none) { @page { margin: ${PAGE_MARGIN}pt; @bottom-right { content: counter(page) " / " counter(pages); font: 10px sans-serif; color: ${colors.textSecondary}; } } }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 12px/1.45 -apple-system, Roboto, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
body > * + * { margin-top: 14px; }
b { font-weight: 600; }
h2 { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; gap: 0 12px; margin-bottom: 8px; font-size: 15px; font-weight: 600; }
h2 small { flex: none; font-size: 11px; font-weight: 400; }
h2 small, dt, th, .secondary, .time, .check-note, .disclaimer { color: ${colors.textSecondary}; }

header { display: flex; align-items: center; gap: 24px; padding: 22px 24px; border-radius: 20px; color: ${OVERLAY_COLORS.text}; background: linear-gradient(135deg, ${FOREST_GRADIENT.join(", ")}); }
h1 { margin: 2px 0; font-size: 30px; line-height: 1.15; letter-spacing: -0.02em; }
.header-text { flex: 1; min-width: 0; }
.eyebrow, .details { color: ${OVERLAY_COLORS.textSecondary}; }
.details { font-size: 14px; }
.details span + span::before { content: " · "; }
.brand { flex: none; font-weight: 600; text-align: center; }
.brand svg { display: block; width: 58px; height: 58px; margin-bottom: 4px; padding: 4px; border-radius: 16px; background: ${colors.background}; }

.card { padding: 14px 16px; border: 1px solid ${colors.border}; border-radius: 16px; }
.columns { display: flex; gap: 14px; }
.columns > * { flex: 1; min-width: 0; }
.card, .columns, .photos, .disclaimer, tbody { break-inside: avoid; }
.facts { display: flex; justify-content: space-between; gap: 16px; }
dt { font-size: 11px; }
dd { margin-top: 2px; font-size: 14px; font-weight: 600; line-height: 22px; }
.badge { display: inline-block; padding: 0 10px; border-radius: 11px; font-size: 11px; font-weight: 600; line-height: 20px; color: var(--text); background: var(--container); }
img, .no-photo { display: block; width: 100%; border-radius: 14px; }
.no-photo { padding: calc(66.7% - 9px) 0; text-align: center; color: ${colors.textSecondary}; background: ${colors.background}; }
figcaption { display: flex; justify-content: space-between; align-items: center; padding: 6px 2px 0; font-weight: 600; }
.step { display: flex; gap: 8px; margin-top: 8px; font-size: 13px; line-height: 20px; }
.step b { flex: none; width: 20px; height: 20px; border-radius: 10px; font-size: 11px; text-align: center; color: var(--text); background: var(--container); }
.advice { margin-top: 10px; }
.disclaimer { padding: 10px 16px; border-radius: 12px; font-size: 11px; background: ${colors.background}; }

.chart { display: block; width: 100%; overflow: visible; }
.chart text { fill: ${colors.textSecondary}; }
.chart .cell { fill: var(--container); }
.chart .treatment { stroke: ${colors.treatment}; stroke-width: 2; stroke-dasharray: 4 3; }
.chart .treatment-label { fill: ${colors.treatment}; font-weight: 600; text-anchor: middle; }
.mark { fill: var(--fill); stroke: var(--fill); stroke-width: 1.6; stroke-linejoin: round; }
.inline-mark { width: 10px; height: 10px; margin-right: 5px; vertical-align: -1px; }
.legend { display: flex; gap: 14px; margin-top: 6px; font-size: 11px; }
.treatment-summary b { display: inline-block; }
.treatment-summary { margin-top: 8px; padding-top: 8px; border-top: 1px solid ${colors.border}; }

.table-title { margin-top: 22px; break-inside: avoid; break-after: avoid; }
table { width: 100%; margin-top: 8px; border-collapse: collapse; table-layout: fixed; }
tbody { border-top: 1px solid ${colors.border}; }
th, td { padding: 5px 0; text-align: left; vertical-align: baseline; }
th { font-size: 11px; font-weight: 600; }
.time { width: 165px; }
.time b { margin-right: 4px; color: ${colors.text}; }
.check-note { padding-top: 0; }
.user-text { white-space: pre-wrap; }
`;
