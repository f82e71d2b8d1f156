import {
  allowNull,
  createArrayGuard,
  createMemberGuard,
  createObjectGuard,
  isBoolean,
  isNumber,
  isString,
  type Predicate,
} from "@/domain/guards";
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

const isSeverity = createMemberGuard(SEVERITIES);
const isDateTime: Predicate = (value) => isString(value) && !isNaN(Date.parse(value));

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
