import { foldText } from "./search";

/** One interpretation of typed text. All of it is normalized by `normalizeTownText`. */
export interface TownQuery {
  name: string;
  /** Each must start a word of the town's division or country. */
  qualifiers: string[];
}

/** Bound the cost of pasted text. The beginning of a longer name still matches it. */
const MAX_TEXT_LENGTH = 100;
const MAX_WORD_COUNT = 8;

/** Postcodes, as in "Denver, CO 80202". */
const WORDS_WITH_DIGITS = /[^\s,]*\d[^\s,]*/g;

const EXPANSIONS = new Map([
  ["st", "saint"],
  ["sankt", "saint"],
  ["sint", "saint"],
  ["ste", "sainte"],
  ["ft", "fort"],
  ["mt", "mount"],
]);

/**
 * Returns the words of `text` in `a-z0-9`, equal for all common spellings of a name. The town
 * database stores its search columns in this form, so regenerate it after a change.
 */
export function normalizeTownText(text: string): string[] {
  const words =
    foldText(text)
      .replace(/['`ʻʼ]/g, "")
      // Keyboards without ä, ö, ü and å spell them ae, oe, ue and aa.
      .replace(/([aou])e/g, "$1")
      .replace(/aa/g, "a")
      .match(/[a-z0-9]+/g) ?? [];
  // A last word can be incomplete: "st" on the way to "Stockholm".
  return words.map((word, index) =>
    index < words.length - 1 ? (EXPANSIONS.get(word) ?? word) : word,
  );
}

/** Returns the interpretations of `text`, the most specific first. */
export function listTownQueries(text: string): TownQuery[] {
  const [words = [], ...laterParts] = foldText(text.trim().slice(0, MAX_TEXT_LENGTH))
    .replace(WORDS_WITH_DIGITS, "")
    .split(",")
    .map((part) => normalizeTownText(part).slice(0, MAX_WORD_COUNT))
    .filter((part) => part.length > 0);

  if (laterParts.length > 0) {
    const name = words.join(" ");
    // The database has no counties, so the name is also tried alone.
    return [
      { name, qualifiers: laterParts.flat() },
      { name, qualifiers: [] },
    ];
  }
  return words.map((_, qualifierCount) => ({
    name: words.slice(0, words.length - qualifierCount).join(" "),
    qualifiers: words.slice(words.length - qualifierCount),
  }));
}
