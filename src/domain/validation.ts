import { object, string, ValidationError, type InferType, type StringSchema } from "yup";

import { cleanMultilineText, cleanSingleLineText, countCharacters, formatCount } from "./text";

/** Maximum lengths in code points. The server enforces the same values. */
export const MAX_LENGTHS = {
  plantName: 60,
  species: 80,
  locationLabel: 60,
  checkNote: 500,
  careNote: 1000,
} as const;

function createTextSchema(
  cleanText: (text: string) => string,
  maxLength: number,
): StringSchema<string> {
  return string()
    .defined()
    .transform(cleanText)
    .test("maxLength", (text, context) => {
      const excessCount = countCharacters(text) - maxLength;
      return (
        excessCount <= 0 ||
        context.createError({
          message: `This is ${formatCount(excessCount, "character")} too long.`,
        })
      );
    });
}

export const plantFormSchema = object({
  name: createTextSchema(cleanSingleLineText, MAX_LENGTHS.plantName).required(
    "Give your plant a name.",
  ),
  species: createTextSchema(cleanSingleLineText, MAX_LENGTHS.species),
  locationLabel: createTextSchema(cleanSingleLineText, MAX_LENGTHS.locationLabel),
});

/** An empty string stands for an omitted optional field. */
export type PlantFormValues = InferType<typeof plantFormSchema>;

export const checkNoteSchema = createTextSchema(cleanMultilineText, MAX_LENGTHS.checkNote);

/** Returns the message for an invalid `note`, or undefined for a valid one. */
export function getCheckNoteError(note: string): string | undefined {
  try {
    checkNoteSchema.validateSync(note);
    return undefined;
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
}

export const careNoteSchema = createTextSchema(cleanMultilineText, MAX_LENGTHS.careNote).required(
  "Write something first.",
);
