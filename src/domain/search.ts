const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Characters that Unicode does not decompose, and the quotes that phone keyboards substitute. */
const PLAIN_EQUIVALENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ə: "a",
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

/**
 * Returns a function that lists the items whose text contains every word of a query, in any order.
 * Each text is folded once, not on each keystroke.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const entries = items.map((item) => ({ item, foldedText: foldText(getText(item)) }));
  return (query) => {
    const words = foldText(query).split(/\s+/);
    return entries
      .filter(({ foldedText }) => words.every((word) => foldedText.includes(word)))
      .map(({ item }) => item);
  };
}
