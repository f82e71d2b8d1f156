import type {
  CareNoteInput,
  CareNoteRecord,
  ChangePage,
  CheckInput,
  CheckRecord,
  PlantInput,
  PlantRecord,
  RecordBatch,
  RecordBatchInput,
} from "@/services/api/apiTypes";

import { HttpError } from "./httpError";
import { buildStoredCareNote, buildStoredCheck, buildStoredPlant } from "./storedRecords";

interface Version {
  id: string;
  /** In UTC, so that string order is time order. */
  updatedAt: string;
  baseUpdatedAt?: string | null;
}

type Table<Stored> = Map<string, { record: Stored; revision: number }>;

const EMPTY_BATCH = { plants: [], checks: [], careNotes: [] };

/** Keeps the newest record of each id, and the first on a tie. */
function selectNewestVersions<Input extends Version>(inputs: Input[]): Input[] {
  const newestById = new Map<string, Input>();
  for (const input of inputs) {
    const newest = newestById.get(input.id);
    if (!newest || input.updatedAt > newest.updatedAt) newestById.set(input.id, input);
  }
  return [...newestById.values()];
}

function canReplace(
  stored: Version,
  { updatedAt, baseUpdatedAt = stored.updatedAt }: Version,
): boolean {
  return updatedAt > stored.updatedAt && baseUpdatedAt === stored.updatedAt;
}

function getRecord<Stored>(table: Table<Stored>, id: string): Stored {
  const row = table.get(id);
  if (!row) throw new Error(`no stored record has the id ${id}`);
  return row.record;
}

function countNewIds(table: Table<unknown>, inputs: Version[]): number {
  return new Set(inputs.map(({ id }) => id).filter((id) => !table.has(id))).size;
}

/** The records of one device. */
export class Journal {
  private readonly plants: Table<PlantRecord> = new Map();
  private readonly checks: Table<CheckRecord> = new Map();
  private readonly careNotes: Table<CareNoteRecord> = new Map();
  private revision = 0;
  private locationGeneration = 0;

  constructor(private readonly maxRecordCount: number) {}

  /** Each `put` method returns the stored record. */
  putPlant(plant: PlantInput): PlantRecord {
    this.storeBatch({ ...EMPTY_BATCH, plants: [plant] });
    return getRecord(this.plants, plant.id);
  }

  putCheck(check: CheckInput): CheckRecord {
    this.storeBatch({ ...EMPTY_BATCH, checks: [check] });
    return getRecord(this.checks, check.id);
  }

  putCareNote(careNote: CareNoteInput): CareNoteRecord {
    this.storeBatch({ ...EMPTY_BATCH, careNotes: [careNote] });
    return getRecord(this.careNotes, careNote.id);
  }

  /** Returns the stored records that `batch` did not replace. Stores nothing if it throws. */
  storeBatch(batch: RecordBatchInput): RecordBatch {
    this.validateBatch(batch);
    return {
      plants: this.storeRecords(this.plants, batch.plants, buildStoredPlant),
      checks: this.storeChecks(batch.checks),
      careNotes: this.storeRecords(this.careNotes, batch.careNotes, buildStoredCareNote),
    };
  }

  readChanges(cursor: number, limit: number): ChangePage {
    const revisions = [...this.plants.values(), ...this.checks.values(), ...this.careNotes.values()]
      .map(({ revision }) => revision)
      .filter((revision) => revision > cursor)
      .sort((first, second) => first - second);
    const nextCursor = revisions.slice(0, limit).at(-1) ?? cursor;

    const listPage = <Stored>(table: Table<Stored>): Stored[] =>
      [...table.values()]
        .filter(({ revision }) => revision > cursor && revision <= nextCursor)
        .map(({ record }) => record);
    const checks = listPage(this.checks);
    const careNotes = listPage(this.careNotes);
    const parents = [...checks, ...careNotes].map(({ plantId }) => getRecord(this.plants, plantId));
    const plants = [...new Set([...listPage(this.plants), ...parents])];
    const { locationGeneration } = this;
    const hasMore = revisions.length > limit;
    return { plants, checks, careNotes, cursor: nextCursor, hasMore, locationGeneration };
  }

  clearCoordinates(): void {
    this.locationGeneration += 1;
    for (const row of this.checks.values()) row.record = { ...row.record, lat: null, lon: null };
  }

  private validateBatch({ plants, checks, careNotes }: RecordBatchInput): void {
    const sentPlantIds = new Set(plants.map(({ id }) => id));
    for (const { plantId } of [...checks, ...careNotes]) {
      if (sentPlantIds.has(plantId) || this.plants.has(plantId)) continue;
      throw new HttpError(409, "plantId does not name a stored plant", "unknown_plant");
    }

    const storedCount = this.plants.size + this.checks.size + this.careNotes.size;
    const newCount =
      countNewIds(this.plants, plants) +
      countNewIds(this.checks, checks) +
      countNewIds(this.careNotes, careNotes);
    if (storedCount + newCount > this.maxRecordCount) {
      throw new HttpError(403, `the limit is ${this.maxRecordCount} records`, "record_limit");
    }
  }

  private storeChecks(sentChecks: CheckInput[]): CheckRecord[] {
    const checks = sentChecks.map((check) =>
      (check.locationGeneration ?? Infinity) < this.locationGeneration
        ? { ...check, lat: null, lon: null }
        : check,
    );
    const keptChecks = this.storeRecords(this.checks, checks, buildStoredCheck);

    for (const check of checks) {
      const stored = getRecord(this.checks, check.id);
      const { lat, lon } = buildStoredCheck(check);
      if (stored.deletedAt === null && stored.lat === null && lat !== null) {
        this.writeRecord(this.checks, { ...stored, lat, lon });
      }
    }
    return keptChecks.map(({ id }) => getRecord(this.checks, id));
  }

  private storeRecords<Input extends Version, Stored extends Version>(
    table: Table<Stored>,
    inputs: Input[],
    buildRecord: (input: Input, stored?: Stored) => Stored,
  ): Stored[] {
    const keptRecords: Stored[] = [];
    for (const input of selectNewestVersions(inputs)) {
      const stored = table.get(input.id)?.record;
      if (stored && !canReplace(stored, input)) keptRecords.push(stored);
      else this.writeRecord(table, buildRecord(input, stored));
    }
    return keptRecords;
  }

  private writeRecord<Stored extends Version>(table: Table<Stored>, record: Stored): void {
    this.revision += 1;
    table.set(record.id, { record, revision: this.revision });
  }
}
