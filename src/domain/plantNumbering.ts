import { foldText } from "./search";
import { cleanSingleLineText, countCharacters, formatCount } from "./text";
import { MAX_LENGTHS } from "./validation";

export const MAX_NEW_PLANT_COUNT = 50;

/** A higher typed number belongs to the name, as in the tomato "Sweet 100". */
const MAX_TYPED_NUMBER = 99;
/** A higher number is a year, as in "Tomato 2026". */
const MAX_EXISTING_NUMBER = 999;

const NUMBERED_NAME = /^(.+) #?(\d+)$/;
/** Matches "Tomato2", but not the variety codes "F1" and "B52". */
const UNSPACED_NUMBER = /([^\s\d#]{3})(\d+)$/;

/** Returns "Tomato" and 2 for "Tomato 2", or null unless `name` ends with a number up to `maxNumber`. */
function splitNumber(name: string, maxNumber: number): { baseName: string; number: number } | null {
  const [, baseName, digits] = NUMBERED_NAME.exec(name.replace(UNSPACED_NUMBER, "$1 $2")) ?? [];
  const number = Number(digits);
  return baseName !== undefined && number <= maxNumber ? { baseName, number } : null;
}

/**
 * Returns the names of `count` new plants. One keeps `typedName`. Several are numbered from the
 * number that `typedName` ends with, or from 1, and after the highest one in `existingNames`.
 */
export function listNewPlantNames(
  typedName: string,
  count: number,
  existingNames: readonly string[],
): string[] {
  const name = cleanSingleLineText(typedName);
  if (count === 1) return [name];

  const { baseName = name, number = 1 } = splitNumber(name, MAX_TYPED_NUMBER) ?? {};
  const nextNumbers = existingNames
    .flatMap((existingName) => splitNumber(existingName, MAX_EXISTING_NUMBER) ?? [])
    .filter((existing) => foldText(existing.baseName) === foldText(baseName))
    .map((existing) => existing.number + 1);
  const firstNumber = Math.max(number, ...nextNumbers);
  return Array.from({ length: count }, (_, index) => `${baseName} ${firstNumber + index}`);
}

/** Returns the message for numbered `names` that exceed the limit, or undefined if they fit. */
export function getNumberingMessage(names: readonly string[]): string | undefined {
  const excessCount = Math.max(...names.map(countCharacters)) - MAX_LENGTHS.plantName;
  return excessCount > 0
    ? `With its number, this is ${formatCount(excessCount, "character")} too long.`
    : undefined;
}
