const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;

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
  return text
    .normalize("NFKD")
    .replace(COMBINING_ACCENTS, "")
    .toLowerCase()
    .replace(NON_ASCII_CHARACTERS, (character) => PLAIN_EQUIVALENTS[character] ?? character);
}

/** A word and the number after it, such as "bed 2", which match within one text. One may be "". */
export interface SearchTerm {
  word: string;
  /** Without leading zeros. */
  number: string;
}

const QUERY_SEPARATORS = /[,;#()-]/g;
const QUERY_TERMS = /([^\s\d]+)\s*(\d*)|(\d+)/g;
const NUMBERS = /\d+/g;
const LETTER = /\p{L}/u;

function trimZeros(number: string): string {
  return number.replace(/^0+(?=\d)/, "");
}

export function parseQuery(query: string): SearchTerm[] {
  const matches = foldText(query).replace(QUERY_SEPARATORS, " ").matchAll(QUERY_TERMS);
  return Array.from(matches, ([, word = "", followingNumber, loneNumber]) => ({
    word,
    number: trimZeros(followingNumber ?? loneNumber ?? ""),
  }));
}

/**
 * Returns 3 if `term` matches a whole word of `foldedText`, 2 for the start of a word, 1 for
 * another part, and 0 for no match. A number matches a whole number only.
 */
export function scoreTerm({ word, number }: SearchTerm, foldedText: string): number {
  if (!foldedText.includes(word)) return 0;
  if (number !== "" && !foldedText.match(NUMBERS)?.map(trimZeros).includes(number)) return 0;
  if (word === "") return 3;

  let score = 1;
  for (
    let index = foldedText.indexOf(word);
    index >= 0;
    index = foldedText.indexOf(word, index + 1)
  ) {
    if (LETTER.test(foldedText.charAt(index - 1))) continue;
    if (!LETTER.test(foldedText.charAt(index + word.length))) return 3;
    score = 2;
  }
  return score;
}

/** Returns whether `text` has every term of `query`, in any order. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return parseQuery(query).every((term) => scoreTerm(term, foldedText) > 0);
}
