import {
  APP_NAME,
  SEVERITIES_BY_NAME,
  type CareNoteItem,
  type CheckItem,
  type LeafItem,
  type PlantItem,
} from "./backupDocument";
import { LEAF_INDEXES } from "./checkResult";
import {
  allowNull,
  createArrayGuard,
  createMemberGuard,
  createObjectGuard,
  isNumber,
  isString,
  type Predicate,
} from "./guards";
import { ARCHIVE_REASONS, CARE_NOTE_KINDS } from "./records";
import { SYMPTOMS } from "./symptoms";
import { countCharacters } from "./text";
import { MAX_LENGTHS } from "./validation";

// An item passes only if the server accepts its record, so that no import leaves a failed row.

/** In lower case, as the server returns it. Another spelling would be stored as a second row. */
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const ISO_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;
const MAX_TIME = Date.UTC(9000, 0);
/** NUL and unpaired surrogates. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

const isId: Predicate = (value) => isString(value) && UUID.test(value);

const isTime: Predicate = (value) => {
  const time = isString(value) && ISO_TIME.test(value) ? Date.parse(value) : NaN;
  return time >= 0 && time < MAX_TIME;
};

function createTextPredicate(minLength: number, maxLength: number): Predicate {
  return (value) =>
    isString(value) &&
    value.length >= minLength &&
    countCharacters(value) <= maxLength &&
    !UNSTORABLE_CHARACTER.test(value);
}

function createRangePredicate(min: number, max: number): Predicate {
  return (value) => isNumber(value) && value >= min && value <= max;
}

export const isDocumentHeader = createObjectGuard<{ app: string; formatVersion: number }>({
  app: (value) => value === APP_NAME,
  formatVersion: createRangePredicate(1, Infinity),
});

export const isDocumentBody = createObjectGuard<
  { createdAt: string } & Record<"plants" | "checks" | "careNotes", unknown[]>
>({ createdAt: isTime, plants: Array.isArray, checks: Array.isArray, careNotes: Array.isArray });

export const isPlantItem = createObjectGuard<PlantItem>({
  id: isId,
  name: createTextPredicate(1, MAX_LENGTHS.plantName),
  species: allowNull(createTextPredicate(0, MAX_LENGTHS.species)),
  locationLabel: allowNull(createTextPredicate(0, MAX_LENGTHS.locationLabel)),
  archived: allowNull(
    createObjectGuard<NonNullable<PlantItem["archived"]>>({
      at: isTime,
      reason: createMemberGuard(ARCHIVE_REASONS),
    }),
  ),
  photo: allowNull(isString),
  createdAt: isTime,
  updatedAt: isTime,
});

const isLeafList = createArrayGuard(
  createObjectGuard<LeafItem>({
    severity: createMemberGuard(Object.keys(SEVERITIES_BY_NAME)),
    photo: allowNull(isString),
  }),
);
const isSymptomList = createArrayGuard(createMemberGuard(SYMPTOMS));

export const isCheckItem = createObjectGuard<CheckItem>({
  id: isId,
  plantId: isId,
  checkedAt: isTime,
  leaves: (value) => isLeafList(value) && value.length === LEAF_INDEXES.length,
  symptoms: (value) => isSymptomList(value) && new Set(value).size === value.length,
  note: allowNull(createTextPredicate(0, MAX_LENGTHS.checkNote)),
  location: allowNull(
    createObjectGuard<NonNullable<CheckItem["location"]>>({
      lat: createRangePredicate(-90, 90),
      lon: createRangePredicate(-180, 180),
      accuracyMeters: allowNull(isNumber),
    }),
  ),
  updatedAt: isTime,
});

export const isCareNoteItem = createObjectGuard<CareNoteItem>({
  id: isId,
  plantId: isId,
  kind: allowNull(createMemberGuard(CARE_NOTE_KINDS)),
  text: createTextPredicate(1, MAX_LENGTHS.careNote),
  performedAt: isTime,
  createdAt: isTime,
  updatedAt: isTime,
});
