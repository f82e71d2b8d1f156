import { boolean, mixed, number, object, string } from "yup";

import { MISSING_LOCATION_TYPES } from "./checkDraft";
import { SEVERITIES, type Severity } from "./severity";

// The parts of a stored draft that every version of the document shares.

export function hasType(value: unknown, type: string): boolean {
  return object({ type: string().oneOf([type]).required() })
    .required()
    .isValidSync(value);
}

export const severitySchema = mixed<Severity>().oneOf(SEVERITIES).nullable().defined();
export const pathSchema = string().nullable().defined();
export const missingLocationSchema = object({
  type: string().oneOf(MISSING_LOCATION_TYPES).required(),
}).required();
export const foundLocationSchema = object({
  type: string<"found">().required(),
  coordinates: object({
    lat: number().min(-90).max(90).required(),
    lon: number().min(-180).max(180).required(),
  }).required(),
}).required();
export const sharedSchema = object({
  checkId: string().required(),
  plantId: string().required(),
  usesCamera: boolean().required(),
  checkedAt: number().required(),
  note: string().defined(),
}).required();
