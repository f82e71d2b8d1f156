import { array, boolean, lazy, mixed, number, object, string, ValidationError } from "yup";

import { countRatedLeaves, LEAF_STEP_TYPES, type CheckDraft } from "./checkDraft";
import { LEAF_INDEXES, type LeafIndex } from "./checkResult";
import {
  foundLocationSchema,
  hasType,
  missingLocationSchema,
  pathSchema,
  severitySchema,
  sharedSchema,
} from "./draftSchemas";
import { upgradeVersion1 } from "./draftVersion1";
import { SYMPTOMS } from "./symptoms";

/** The documents of release 1.0.0 have no `version`, and count as version 1. */
const VERSION = 2;

const leafSchema = object({
  severity: severitySchema,
  photoPath: pathSchema,
  fallbackPhotoPath: pathSchema,
}).required();

const documentSchema = sharedSchema.shape({
  version: number().oneOf([VERSION]).required(),
  step: lazy((step) =>
    hasType(step, "review")
      ? object({ type: string<"review">().required() })
      : object({
          type: string().oneOf(LEAF_STEP_TYPES).required(),
          leafIndex: mixed<LeafIndex>().oneOf(LEAF_INDEXES).required(),
        }).required(),
  ),
  leaves: object({ 1: leafSchema, 2: leafSchema, 3: leafSchema }).required(),
  change: object({ originalLeaf: leafSchema, isRated: boolean().required() }).nullable().defined(),
  location: lazy((location) =>
    hasType(location, "found")
      ? foundLocationSchema.shape({ accuracyMeters: number().nullable().defined() })
      : missingLocationSchema,
  ),
  locationRequestedAt: number().required(),
  symptoms: array(string().oneOf(SYMPTOMS).required()).required(),
});

export function toDraftDocument(draft: CheckDraft): object {
  return { version: VERSION, ...draft };
}

function parseCurrentVersion(document: unknown): CheckDraft {
  const { version, ...draft } = documentSchema.validateSync(document, { strict: true });
  return draft;
}

/** A draft that has reached the review has a severity for each leaf. */
function isConsistent(draft: CheckDraft): boolean {
  const hasReachedReview = draft.step.type === "review" || draft.change !== null;
  return !hasReachedReview || countRatedLeaves(draft) === LEAF_INDEXES.length;
}

/** Upgrades a document of an earlier version. Returns null for an invalid one. */
export function parseDraftDocument(document: unknown): CheckDraft | null {
  const isVersioned = typeof document === "object" && document !== null && "version" in document;
  try {
    const draft = isVersioned ? parseCurrentVersion(document) : upgradeVersion1(document);
    return isConsistent(draft) ? draft : null;
  } catch (error) {
    if (error instanceof ValidationError) return null;
    throw error;
  }
}
