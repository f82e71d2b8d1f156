import { SEVERITIES } from "@/domain/severity";

import type {
  CareNoteRecord,
  ChangePage,
  CheckRecord,
  DeviceToken,
  PlantRecord,
  RecordBatch,
  RegionCounts,
} from "./apiTypes";

// Plain type guards instead of yup, which is too slow for the hundreds of pages of a restore.

export type Guard<Value> = (value: unknown) => value is Value;
type Predicate = (value: unknown) => boolean;

const isString: Predicate = (value) => typeof value === "string";
const isBoolean: Predicate = (value) => typeof value === "boolean";
const isNumber: Predicate = Number.isFinite;
const isSeverity: Predicate = (value) => SEVERITIES.some((severity) => severity === value);
const isDateTime: Predicate = (value) => typeof value === "string" && !isNaN(Date.parse(value));

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

function allowNull(predicate: Predicate): Predicate {
  return (value) => value === null || predicate(value);
}

function createArrayGuard<Item>(isItem: Guard<Item>): Guard<Item[]> {
  return (value): value is Item[] => Array.isArray(value) && value.every(isItem);
}

/** `fields` needs a predicate for every key, so a new field in the API fails to compile. */
function createObjectGuard<Value>(fields: Record<keyof Value, Predicate>): Guard<Value> {
  const entries = Object.entries<Predicate>(fields);
  return (value): value is Value =>
    isObject(value) && entries.every(([key, predicate]) => predicate(value[key]));
}

/** Every error response of the API has a `detail`. Those about a body's format have no `code`. */
export const isErrorBody = createObjectGuard<{ detail: unknown; code?: string }>({
  detail: (value) => value !== undefined,
  code: (value) => value === undefined || isString(value),
});

const RECORD_FIELDS = { id: isString, updatedAt: isDateTime, deletedAt: allowNull(isDateTime) };

export const isPlantRecord = createObjectGuard<PlantRecord>({
  ...RECORD_FIELDS,
  name: isString,
  species: allowNull(isString),
  locationLabel: allowNull(isString),
  archivedAt: allowNull(isDateTime),
  archiveReason: allowNull(isString),
  createdAt: isDateTime,
});

export const isCheckRecord = createObjectGuard<CheckRecord>({
  ...RECORD_FIELDS,
  plantId: isString,
  leaf1: isSeverity,
  leaf2: isSeverity,
  leaf3: isSeverity,
  status: isSeverity,
  confidence: isNumber,
  checkedAt: isDateTime,
  lat: allowNull(isNumber),
  lon: allowNull(isNumber),
  note: allowNull(isString),
  symptoms: Array.isArray,
});

export const isCareNoteRecord = createObjectGuard<CareNoteRecord>({
  ...RECORD_FIELDS,
  plantId: isString,
  text: isString,
  kind: allowNull(isString),
  performedAt: isDateTime,
  createdAt: isDateTime,
});

const BATCH_FIELDS = {
  plants: createArrayGuard(isPlantRecord),
  checks: createArrayGuard(isCheckRecord),
  careNotes: createArrayGuard(isCareNoteRecord),
};

export const isRecordBatch = createObjectGuard<RecordBatch>(BATCH_FIELDS);

export const isChangePage = createObjectGuard<ChangePage>({
  ...BATCH_FIELDS,
  cursor: isNumber,
  hasMore: isBoolean,
  locationGeneration: isNumber,
});

export const isDeviceToken = createObjectGuard<DeviceToken>({
  accessToken: isString,
  syncEpoch: isString,
});

const WEEK_COUNT = 4;
const COUNT_FIELDS = { healthy: isNumber, watch: isNumber, treat: isNumber, critical: isNumber };

const isWeekList = createArrayGuard(createObjectGuard<RegionCounts["weeks"][number]>(COUNT_FIELDS));

export const isRegionList = createArrayGuard(
  createObjectGuard<RegionCounts>({
    ...COUNT_FIELDS,
    geohash5: isString,
    weeks: (value) => isWeekList(value) && value.length === WEEK_COUNT,
    affectedGardenCount: isNumber,
  }),
);
