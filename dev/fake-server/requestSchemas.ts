import {
  array,
  boolean,
  mixed,
  number,
  object,
  string,
  type ObjectSchema,
  type StringSchema,
} from "yup";

import { calculateConfidence, calculateStatus, getLeafSeverities } from "@/domain/checkResult";
import { ARCHIVE_REASONS, CARE_NOTE_KINDS } from "@/domain/records";
import { SEVERITIES, type Severity } from "@/domain/severity";
import { SYMPTOMS } from "@/domain/symptoms";
import { countCharacters } from "@/domain/text";
import { MAX_TRANSFER_SIZE } from "@/domain/transferSize";
import { MAX_LENGTHS } from "@/domain/validation";
import type {
  CareNoteInput,
  CheckInput,
  PlantInput,
  RecordBatchInput,
  SignalRecord,
} from "@/services/api/apiTypes";

const DATE_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;
const MAX_TIME = Date.UTC(9001, 0);
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/u;

const uuidSchema = string()
  .required()
  .matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i);

const severitySchema = mixed<Severity>().required().oneOf(SEVERITIES);

/** Converts a valid time to UTC. An invalid one becomes "", which the test refuses. */
const timeSchema = string()
  .defined()
  .transform((value: string) => {
    const time = DATE_TIME.test(value) ? Date.parse(value) : NaN;
    return time >= 0 && time < MAX_TIME ? new Date(time).toISOString() : value && "";
  })
  .min(1, "${path} must be an ISO 8601 time with an offset, in the years 1970 to 9000");

function createTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .strict()
    .defined()
    .test({
      message: `\${path} must be storable text of at most ${maxLength} code points`,
      skipAbsent: true,
      test: (text) => countCharacters(text) <= maxLength && !UNSTORABLE_CHARACTERS.test(text),
    });
}

const RECORD_FIELDS = {
  id: uuidSchema,
  updatedAt: timeSchema,
  deletedAt: timeSchema.nullable(),
  baseUpdatedAt: timeSchema.notRequired(),
};

export const credentialsSchema = object({ deviceId: uuidSchema });

export const plantSchema: ObjectSchema<PlantInput> = object({
  ...RECORD_FIELDS,
  name: createTextSchema(MAX_LENGTHS.plantName).min(1),
  species: createTextSchema(MAX_LENGTHS.species).nullable(),
  locationLabel: createTextSchema(MAX_LENGTHS.locationLabel).nullable(),
  createdAt: timeSchema,
  archivedAt: timeSchema.notRequired(),
  archiveReason: string().oneOf(ARCHIVE_REASONS).nullable(),
}).test(
  "archive",
  "archivedAt and archiveReason must be both set, null or omitted",
  ({ archivedAt, archiveReason }) => typeof archivedAt === typeof archiveReason,
);

export const checkSchema: ObjectSchema<CheckInput> = object({
  ...RECORD_FIELDS,
  plantId: uuidSchema,
  leaf1: severitySchema,
  leaf2: severitySchema,
  leaf3: severitySchema,
  status: severitySchema,
  confidence: number().strict().required(),
  checkedAt: timeSchema,
  lat: number().strict().min(-90).max(90).nullable(),
  lon: number().strict().min(-180).max(180).nullable(),
  note: createTextSchema(MAX_LENGTHS.checkNote).nullable(),
  symptoms: array(string().required().oneOf(SYMPTOMS))
    .strict()
    .nullable()
    .test(
      "unique",
      "symptoms must not repeat a value",
      (list) => !list || new Set(list).size === list.length,
    ),
  locationGeneration: number().strict().integer().min(0).nullable(),
})
  .test("result", "status and confidence must agree with the leaves", (check) => {
    const leaves = getLeafSeverities(check);
    return (
      check.status === calculateStatus(leaves) && check.confidence === calculateConfidence(leaves)
    );
  })
  .test(
    "coordinates",
    "lat and lon must be sent together",
    ({ lat, lon }) => (typeof lat === "number") === (typeof lon === "number"),
  );

export const careNoteSchema: ObjectSchema<CareNoteInput> = object({
  ...RECORD_FIELDS,
  plantId: uuidSchema,
  text: createTextSchema(MAX_LENGTHS.careNote).min(1),
  createdAt: timeSchema,
  kind: string().oneOf(CARE_NOTE_KINDS).nullable(),
  performedAt: timeSchema.notRequired(),
});

export const batchSchema: ObjectSchema<RecordBatchInput> = object({
  plants: array(plantSchema).required(),
  checks: array(checkSchema).required(),
  careNotes: array(careNoteSchema).required(),
}).test(
  "size",
  `a batch must have at most ${MAX_TRANSFER_SIZE} records`,
  (batch) => Object.values(batch).flat().length <= MAX_TRANSFER_SIZE,
);

export const changesQuerySchema = object({
  cursor: number().integer().min(0).default(0),
  limit: number().integer().min(1).max(MAX_TRANSFER_SIZE).default(MAX_TRANSFER_SIZE),
});

export const signalSchema: ObjectSchema<SignalRecord> = object({
  id: uuidSchema,
  geohash5: string()
    .required()
    .matches(/^[\db-hjkmnp-z]{5}$/),
  status: severitySchema,
  day: string()
    .required()
    .matches(/^\d{4}-\d\d-\d\d$/),
});

export const prefixesSchema = array(
  string()
    .required()
    .matches(/^[\db-hjkmnp-z]{3,5}$/),
)
  .required()
  .min(1)
  .max(9);

export const subscriptionSchema = object({
  accessToken: string().required(),
  prefixes: prefixesSchema,
  heartbeat: boolean(),
}).json();
