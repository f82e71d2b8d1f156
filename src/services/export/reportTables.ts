import { CARE_NOTE_KIND_LABELS, getTypedText, hasTimeOfDay } from "@/domain/careNotes";
import {
  getConfidenceLabel,
  getLeafSeverities,
  LEAF_HEIGHT_LABELS,
  LEAF_INDEXES,
} from "@/domain/checkResult";
import { formatTime } from "@/domain/dates";
import { FUTURE_DATE_LABEL, isDatedInFuture } from "@/domain/futureDates";
import type { CareNote, Check, Timestamp } from "@/domain/records";
import { SEVERITY_LABELS, type Severity } from "@/domain/severity";
import { formatSymptoms } from "@/domain/symptomLabels";
import { formatCount } from "@/domain/text";

import { html, type Html } from "./html";
import type { PlantReport } from "./plantReport";
import {
  formatFullDate,
  renderBadge,
  renderMark,
  renderSectionTitle,
  renderUserText,
} from "./reportParts";

function renderTimeCell(time: Timestamp, reportTime: Timestamp, hasTime = true): Html {
  const timeText = hasTime ? formatTime(time) : null;
  const warning = isDatedInFuture(time, reportTime) ? html`<div>${FUTURE_DATE_LABEL}</div>` : null;
  return html`<td class="time"><b>${formatFullDate(time)}</b> ${timeText}${warning}</td>`;
}

function renderLeafCell(severity: Severity): Html {
  return html`<td>${renderMark(severity)}${SEVERITY_LABELS[severity]}</td>`;
}

function renderDetailRow(content: Html): Html {
  return html`<tr>
    <td></td>
    <td class="check-note" colspan="5">${content}</td>
  </tr>`;
}

function renderCheck(check: Check, reportTime: Timestamp): Html {
  const { symptoms, note } = check;
  return html`
    <tbody>
      <tr>
        ${renderTimeCell(check.checkedAt, reportTime)}
        <td>${renderBadge(check.status)}</td>
        ${getLeafSeverities(check).map(renderLeafCell)}
        <td>${getConfidenceLabel(check.confidence)}</td>
      </tr>
      ${symptoms.length === 0 ? null : renderDetailRow(html`<b>Seen:</b> ${formatSymptoms(symptoms)}`)}
      ${note === null ? null : renderDetailRow(renderUserText(note))}
    </tbody>
  `;
}

export function renderHistory({ checks, createdAt }: PlantReport): Html | null {
  if (checks.length === 0) return null;
  return html`
    <div class="table-title">
      ${renderSectionTitle("History", formatCount(checks.length, "check"))}
      <p class="secondary">
        The grower rates three leaves by eye. The status is the worst of them, and the confidence
        says how many agree with it: one is Low, two Medium, three High.
      </p>
    </div>
    <table>
      <thead>
        <tr>
          <th class="time">Date</th>
          <th>Status</th>
          ${LEAF_INDEXES.map((leafIndex) => html`<th>${LEAF_HEIGHT_LABELS[leafIndex]} leaf</th>`)}
          <th>Confidence</th>
        </tr>
      </thead>
      ${checks.map((check) => renderCheck(check, createdAt))}
    </table>
  `;
}

function renderCareNote(careNote: CareNote, reportTime: Timestamp): Html {
  const kindLabel = careNote.kind && html`<b>${CARE_NOTE_KIND_LABELS[careNote.kind]}</b>`;
  return html`<tbody>
    <tr>
      ${renderTimeCell(careNote.performedAt, reportTime, hasTimeOfDay(careNote))}
      <td>${kindLabel}${renderUserText(getTypedText(careNote))}</td>
    </tr>
  </tbody>`;
}

export function renderCareNotes({ careNotes, createdAt }: PlantReport): Html | null {
  if (careNotes.length === 0) return null;
  return html`
    <div class="table-title">
      ${renderSectionTitle("Care notes", formatCount(careNotes.length, "note"))}
    </div>
    <table>
      ${careNotes.map((careNote) => renderCareNote(careNote, createdAt))}
    </table>
  `;
}
