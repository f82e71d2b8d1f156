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

type TextSchema = StringSchema<string>;

/** The message for each invalid field, in the order of the fields on screen. */
export type FormErrors<Values> = Partial<Record<keyof Values, string>>;

function createTextSchema(cleanText: (text: string) => string, maxLength: number): TextSchema {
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

export const PLANT_FIELD_SCHEMAS = {
  name: createTextSchema(cleanSingleLineText, MAX_LENGTHS.plantName).required(
    "Give your plant a name.",
  ),
  species: createTextSchema(cleanSingleLineText, MAX_LENGTHS.species),
  locationLabel: createTextSchema(cleanSingleLineText, MAX_LENGTHS.locationLabel),
};

export const plantFormSchema = object(PLANT_FIELD_SCHEMAS);

/** An empty string stands for an omitted optional field. */
export type PlantFormValues = InferType<typeof plantFormSchema>;

export const checkNoteSchema = createTextSchema(cleanMultilineText, MAX_LENGTHS.checkNote);

/** The text of a care note that has a kind. */
export const optionalCareNoteSchema = createTextSchema(cleanMultilineText, MAX_LENGTHS.careNote);

export const careNoteSchema = optionalCareNoteSchema.required(
  "Write a note, or choose what you did.",
);

/** Returns the message for an invalid `text`, or undefined for a valid one. */
export function getValidationMessage(schema: TextSchema, text: string): string | undefined {
  try {
    schema.validateSync(text);
    return undefined;
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
}
