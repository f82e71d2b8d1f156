const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL_CHARACTERS = /(?![\n\t])\p{Cc}/gu;
// In a Unicode-aware pattern this class matches unpaired surrogates only.
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;
const INVISIBLE_TEXT = /^[\s\p{Cf}]*$/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const ENDING = / \S{1,10}( #\d+)?$|\S{6}$/u;
// Hermes builds a native formatter on each `toLocaleString` call.
const COUNT_FORMATTER = new Intl.NumberFormat();

/** Counts code points, as the server does. `String.length` counts UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Normalizes line breaks, removes what PostgreSQL cannot store or nobody can see, and trims. */
export function cleanMultilineText(text: string): string {
  const cleanedText = text
    .replace(LINE_BREAKS, "\n")
    .replace(LONE_SURROGATES, "")
    .replace(CONTROL_CHARACTERS, "")
    .trim();
  return INVISIBLE_TEXT.test(cleanedText) ? "" : cleanedText;
}

/** Like `cleanMultilineText`, with each run of whitespace replaced by one space. */
export function cleanSingleLineText(text: string): string {
  return cleanMultilineText(text).replace(/\s+/g, " ");
}

/** Returns "1 plant" or "2 plants" for a `noun` with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${COUNT_FORMATTER.format(count)} ${noun}${count === 1 ? "" : "s"}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Replaces each space with a no-break space. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, "\u00A0");
}

/** Returns the first letter or digit of `text` in upper case, or else its first character. */
export function getInitial(text: string): string {
  const [initial = ""] = LETTER_OR_DIGIT.exec(text) ?? Array.from(text);
  return capitalizeText(initial);
}

/** Splits off the last word with its space, or the last six characters if that word is long. */
export function splitEnding(text: string): [start: string, ending: string] {
  const index = ENDING.exec(text)?.index ?? 0;
  return [text.slice(0, index), text.slice(index)];
}
