import { formatDateWithYear } from "@/domain/dates";
import type { Timestamp } from "@/domain/records";
import { SEVERITY_LABELS, type Severity } from "@/domain/severity";
import { createMarkPath } from "@/domain/shapePaths";

import { html, type Html } from "./html";

/** A report is read long after it is made, so every date has its year. */
export function formatFullDate(time: Timestamp): string {
  return formatDateWithYear(time);
}

export function renderBadge(severity: Severity): Html {
  return html`<span class="badge severity-${severity}">${SEVERITY_LABELS[severity]}</span>`;
}

/** The severity's shape, which a page printed without colour keeps. */
export function renderMark(severity: Severity): Html {
  const path = createMarkPath(severity, { x: 0, y: 0, width: 12, height: 12 });
  return html`<svg class="inline-mark" viewBox="0 0 12 12">
    <path class="mark severity-${severity}" d="${path}" />
  </svg>`;
}

/** Keeps the line breaks of `text`, and lays it out in the direction of its own script. */
export function renderUserText(text: string): Html {
  return html`<div class="user-text" dir="auto">${text}</div>`;
}

export function renderSectionTitle(title: string, caption: string | null = null): Html {
  return html`<h2>${title}<small>${caption}</small></h2>`;
}
