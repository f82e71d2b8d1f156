import type {
  CareNoteRecord,
  ChangePage,
  CheckInput,
  CheckRecord,
  PlantRecord,
  RecordBatch,
  RecordBatchInput,
} from "@/services/api/apiTypes";

import { HttpError } from "./httpError";

interface VersionedRecord {
  id: string;
  /** In UTC, so that string order is time order. */
  updatedAt: string;
}

type Table<Stored> = Map<string, { record: Stored; revision: number }>;

/** The records of one device. */
export class Journal {
  private readonly plants: Table<PlantRecord> = new Map();
  private readonly checks: Table<CheckRecord> = new Map();
  private readonly careNotes: Table<CareNoteRecord> = new Map();
  private revision = 0;

  /** Each `put` method returns the stored record. */
  putPlant(plant: PlantRecord): PlantRecord {
    return this.upsertRecord(this.plants, plant);
  }

  putCheck(check: CheckInput): CheckRecord {
    this.getPlant(check.plantId);
    const storedCheck = this.checks.get(check.id)?.record;
    const isLive = check.deletedAt === null;
    return this.upsertRecord(this.checks, {
      ...check,
      lat: isLive ? (check.lat ?? storedCheck?.lat ?? null) : null,
      lon: isLive ? (check.lon ?? storedCheck?.lon ?? null) : null,
    });
  }

  putCareNote(careNote: CareNoteRecord): CareNoteRecord {
    this.getPlant(careNote.plantId);
    return this.upsertRecord(this.careNotes, careNote);
  }

  /** Returns the stored records that `batch` did not replace. Stores nothing if it throws. */
  storeBatch(batch: RecordBatchInput): RecordBatch {
    const newPlantIds = new Set(batch.plants.map(({ id }) => id));
    for (const { plantId } of [...batch.checks, ...batch.careNotes]) {
      if (!newPlantIds.has(plantId)) this.getPlant(plantId);
    }

    const previousRevision = this.revision;
    batch.plants.forEach((plant) => this.putPlant(plant));
    batch.checks.forEach((check) => this.putCheck(check));
    batch.careNotes.forEach((careNote) => this.putCareNote(careNote));

    const listKept = <Stored>(table: Table<Stored>, sentRecords: VersionedRecord[]): Stored[] =>
      [...new Set(sentRecords.map(({ id }) => table.get(id)))].flatMap((row) =>
        row && row.revision <= previousRevision ? [row.record] : [],
      );
    return {
      plants: listKept(this.plants, batch.plants),
      checks: listKept(this.checks, batch.checks),
      careNotes: listKept(this.careNotes, batch.careNotes),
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
    const parents = [...checks, ...careNotes].map(({ plantId }) => this.getPlant(plantId));
    const plants = [...new Set([...listPage(this.plants), ...parents])];
    return { plants, checks, careNotes, cursor: nextCursor, hasMore: revisions.length > limit };
  }

  clearCoordinates(): void {
    for (const row of this.checks.values()) row.record = { ...row.record, lat: null, lon: null };
  }

  private getPlant(id: string): PlantRecord {
    const row = this.plants.get(id);
    if (!row) throw new HttpError(409, "plantId does not name a stored plant");
    return row.record;
  }

  private upsertRecord<Stored extends VersionedRecord>(
    table: Table<Stored>,
    record: Stored,
  ): Stored {
    const storedRecord = table.get(record.id)?.record;
    if (storedRecord && storedRecord.updatedAt >= record.updatedAt) return storedRecord;
    this.revision += 1;
    table.set(record.id, { record, revision: this.revision });
    return record;
  }
}
