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

/** Apostrophes, zero-width characters, and the selector that a keyboard appends to an emoji. */
const IGNORED_CHARACTERS = /['\u200b-\u200f\ufe0f]/g;
/** Numbers and emoji are tokens even without a space, as in "bed2". */
const UNSPACED_TOKENS = /\d+|[\u2600-\u27bf]|[\ud83c-\ud83e][\udc00-\udfff]/g;
const TOKENS = /[^\s.,;:!?"#/()\-–—«»。、]+/g;
const LEADING_ZEROS = /^0+(?=\d)/;

/** Returns `text` in the form that `scoreTerm` takes. */
export function foldSearchText(text: string): string {
  return foldText(text).replace(IGNORED_CHARACTERS, "");
}

/** Returns the words, numbers and emoji of `foldedText`, without its punctuation. */
function splitTokens(foldedText: string): string[] {
  const spaceToken = (token: string): string => ` ${token.replace(LEADING_ZEROS, "")} `;
  return foldedText.replace(UNSPACED_TOKENS, spaceToken).match(TOKENS) ?? [];
}

/** A word and the number after it, such as "bed 2", which match within one text. One may be "". */
export interface SearchTerm {
  word: string;
  number: string;
}

function isNumber(token = ""): boolean {
  return /^\d/.test(token);
}

export function parseQuery(query: string): SearchTerm[] {
  const terms: SearchTerm[] = [];
  for (const token of splitTokens(foldSearchText(query))) {
    const previousTerm = terms.at(-1);
    if (!isNumber(token)) terms.push({ word: token, number: "" });
    else if (previousTerm?.number === "") previousTerm.number = token;
    else terms.push({ word: "", number: token });
  }
  return terms;
}

/** A word that numbers follow has only those, so that "Bed 1 row 2" is not bed 2. */
function hasNumber(tokens: readonly string[], wordIndex: number, number: string): boolean {
  let endIndex = wordIndex + 1;
  while (isNumber(tokens[endIndex])) endIndex += 1;
  const followingNumbers = tokens.slice(wordIndex + 1, endIndex);
  return (followingNumbers.length > 0 ? followingNumbers : tokens).includes(number);
}

/**
 * Returns 3 if `term` matches a whole token, 2 for the start of one, 1 for another part, and 0 for
 * no match. A number matches a whole number only.
 */
export function scoreTerm({ word, number }: SearchTerm, foldedText: string): number {
  // Most texts end here, before the slower split.
  if (!foldedText.includes(word) || !foldedText.includes(number)) return 0;
  const tokens = splitTokens(foldedText);
  if (word === "") return tokens.includes(number) ? 3 : 0;
  return tokens.reduce((bestScore, token, index) => {
    if (!token.includes(word)) return bestScore;
    if (number !== "" && !hasNumber(tokens, index, number)) return bestScore;
    if (token === word) return 3;
    return Math.max(bestScore, token.startsWith(word) ? 2 : 1);
  }, 0);
}

/** Returns whether `text` has every term of `query`, in any order. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldSearchText(text);
  return parseQuery(query).every((term) => scoreTerm(term, foldedText) > 0);
}
