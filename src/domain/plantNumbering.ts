import { foldText } from "./search";
import { cleanSingleLineText, countCharacters, formatCount } from "./text";
import { MAX_LENGTHS } from "./validation";

export const MAX_NEW_PLANT_COUNT = 50;

/** A longer number belongs to the name, as in the tomato "Sweet 100". */
const TYPED_FIRST_NUMBER = /^(.+) (\d{1,2})$/;
const NUMBERED_NAME = /^(.+) (\d{1,9})$/;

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

  const [, baseName = name, typedNumber = 1] = TYPED_FIRST_NUMBER.exec(name) ?? [];
  const foldedBaseName = foldText(baseName);
  let firstNumber = Number(typedNumber);
  for (const existingName of existingNames) {
    const [, existingBaseName, number] = NUMBERED_NAME.exec(foldText(existingName)) ?? [];
    if (existingBaseName === foldedBaseName)
      firstNumber = Math.max(firstNumber, Number(number) + 1);
  }
  return Array.from({ length: count }, (_, index) => `${baseName} ${firstNumber + index}`);
}

/** Returns the message for numbered `names` that exceed the limit, or undefined if they fit. */
export function getNumberingMessage(names: readonly string[]): string | undefined {
  const excessCount = Math.max(...names.map(countCharacters)) - MAX_LENGTHS.plantName;
  return excessCount > 0
    ? `With its number, this is ${formatCount(excessCount, "character")} too long.`
    : undefined;
}
