const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Characters that Unicode does not decompose, and the quotes that phone keyboards substitute. */
const PLAIN_EQUIVALENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ł: "l",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};

/** Returns `text` in lower case and without accents, for comparison only. */
export function foldText(text: string): string {
  const unaccentedText = text.normalize("NFKD").replace(COMBINING_ACCENTS, "").toLowerCase();
  return Array.from(unaccentedText, (character) => PLAIN_EQUIVALENTS[character] ?? character).join(
    "",
  );
}

/** Returns whether `text` contains every word of `query`, in any order. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
