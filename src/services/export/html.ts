/** Trusted markup, which `html` inserts without escaping. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | Html[] | string | number | null;

function formatValue(value: HtmlValue): string {
  if (value === null) return "";
  if (Array.isArray(value)) return value.map(formatValue).join("");
  if (typeof value === "object") return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every string in `values`, so that user text cannot become markup. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = strings.map((string, index) => string + formatValue(values[index] ?? null));
  return { markup: parts.join("") };
}
