import { boolean, lazy, mixed, object, string, type InferType } from "yup";

import type { CheckDraft, DraftLeaf, DraftLocation } from "./checkDraft";
import { LEAF_INDEXES, type LeafIndex } from "./checkResult";
import { getFileName, toCapturePath } from "./draftPhotos";
import {
  foundLocationSchema,
  hasType,
  missingLocationSchema,
  pathSchema,
  severitySchema,
  sharedSchema,
} from "./draftSchemas";
import { isValidFix, MAX_ACCURACY_METERS } from "./locationFix";

const version1LeafSchema = object({
  severity: severitySchema,
  photoPath: pathSchema,
  captureUri: string(),
  isCaptureDone: boolean().required(),
}).required();

const version1Schema = sharedSchema.shape({
  step: mixed<LeafIndex | "review">()
    .oneOf([...LEAF_INDEXES, "review"])
    .required(),
  leaves: object({
    1: version1LeafSchema,
    2: version1LeafSchema,
    3: version1LeafSchema,
  }).required(),
  location: lazy((location) =>
    hasType(location, "found")
      ? foundLocationSchema.shape({ isApproximate: boolean().required() })
      : missingLocationSchema,
  ),
});

type Version1 = InferType<typeof version1Schema>;

/** `captureUri` names a file in the camera's cache, which `recoverPhotos` moves to this path. */
function upgradeLeaf({ severity, photoPath, captureUri }: Version1["leaves"][1]): DraftLeaf {
  return captureUri === undefined
    ? { severity, photoPath, fallbackPhotoPath: null }
    : { severity, photoPath: toCapturePath(getFileName(captureUri)), fallbackPhotoPath: photoPath };
}

/** Version 1 has no accuracy, so an approximate fix gets the largest one that counts as a fix. */
function upgradeLocation(location: Version1["location"]): DraftLocation {
  if (location.type !== "found") return location;
  const accuracyMeters = location.isApproximate ? MAX_ACCURACY_METERS : null;
  const fix = { coordinates: location.coordinates, accuracyMeters };
  return isValidFix(fix) ? { type: "found", ...fix } : { type: "noFix" };
}

/** Reads a draft that release 1.0.0 stored. Throws for an invalid one. */
export function upgradeVersion1(document: unknown): CheckDraft {
  const { step, leaves, location, ...fields } = version1Schema.validateSync(document, {
    strict: true,
  });
  const isAtCamera = step !== "review" && fields.usesCamera && !leaves[step].isCaptureDone;
  return {
    ...fields,
    step:
      step === "review"
        ? { type: "review" }
        : { type: isAtCamera ? "camera" : "rating", leafIndex: step },
    leaves: { 1: upgradeLeaf(leaves[1]), 2: upgradeLeaf(leaves[2]), 3: upgradeLeaf(leaves[3]) },
    change: null,
    location: upgradeLocation(location),
    locationRequestedAt: fields.checkedAt,
    symptoms: [],
  };
}
