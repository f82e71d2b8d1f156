import type { SQL } from "drizzle-orm";

import type { RecordKind } from "@/domain/syncSummary";
import type { RecordBatch, RecordBatchInput } from "@/services/api/apiTypes";
import type { Endpoints } from "@/services/api/endpoints";
import type { TextVersion } from "@/services/database/conflictNotes";
import type { Session } from "@/services/database/database";
import { careNotes, checks, plants } from "@/services/database/schema";

import {
  formatCareNote,
  formatCheck,
  formatPlant,
  parseCareNote,
  parseCheck,
  parsePlant,
} from "./recordMapping";

interface Tables {
  plants: typeof plants;
  checks: typeof checks;
  careNotes: typeof careNotes;
}

/** The name of a record kind's list in a batch or a page. */
export type BatchKey = keyof RecordBatch;

export type RowOf<Key extends BatchKey> = { [K in BatchKey]: Tables[K]["$inferSelect"] }[Key];
export type ParsedOf<Key extends BatchKey> = { [K in BatchKey]: Tables[K]["$inferInsert"] }[Key];
type InputOf<Key extends BatchKey> = { [K in BatchKey]: RecordBatchInput[K][number] }[Key];
type RecordOf<Key extends BatchKey> = { [K in BatchKey]: RecordBatch[K][number] }[Key];

// The API's batches as mapped types, which TypeScript can index with a generic key.
export type InputBatch = { [Key in BatchKey]: InputOf<Key>[] };
export type StoredBatch = { [Key in BatchKey]: RecordOf<Key>[] };

interface RecordKindDefinition<Key extends BatchKey> {
  key: Key;
  kind: RecordKind;
  table: Tables[BatchKey];
  selectRows: (session: Session, condition: SQL | undefined) => Promise<RowOf<Key>[]>;
  formatRow: (row: RowOf<Key>, locationGeneration: number | null) => InputOf<Key>;
  parseRecord: (record: RecordOf<Key>) => ParsedOf<Key>;
  putRecord: (endpoints: Endpoints, input: InputOf<Key>) => Promise<RecordOf<Key>>;
  /** Null for a kind without a text that a conflict must keep. */
  getTextVersion: ((row: ParsedOf<Key>) => TextVersion) | null;
}

/** Every synced kind, parents first. A kind that the API gains fails to compile until it is here. */
export const RECORD_KINDS: { [Key in BatchKey]: RecordKindDefinition<Key> } = {
  plants: {
    key: "plants",
    kind: "plant",
    table: plants,
    selectRows: (session, condition) => session.select().from(plants).where(condition),
    formatRow: formatPlant,
    parseRecord: parsePlant,
    putRecord: (endpoints, input) => endpoints.putPlant(input),
    getTextVersion: null,
  },
  checks: {
    key: "checks",
    kind: "check",
    table: checks,
    selectRows: (session, condition) => session.select().from(checks).where(condition),
    formatRow: formatCheck,
    parseRecord: parseCheck,
    putRecord: (endpoints, input) => endpoints.putCheck(input),
    getTextVersion: (row) => ({
      ...row,
      text: row.deletedAt === null ? (row.note ?? "") : "",
      performedAt: row.checkedAt,
    }),
  },
  careNotes: {
    key: "careNotes",
    kind: "careNote",
    table: careNotes,
    selectRows: (session, condition) => session.select().from(careNotes).where(condition),
    formatRow: formatCareNote,
    parseRecord: parseCareNote,
    putRecord: (endpoints, input) => endpoints.putCareNote(input),
    getTextVersion: (row) => ({ ...row, text: row.deletedAt === null ? row.text : "" }),
  },
};

export const BATCH_KEYS = Object.values(RECORD_KINDS).map(({ key }) => key);
export const RECORD_TABLES = Object.values(RECORD_KINDS).map(({ table }) => table);
export const CHILD_TABLES = RECORD_TABLES.filter((table) => "plantId" in table);

export function createEmptyBatch(): Record<BatchKey, never[]> {
  return { plants: [], checks: [], careNotes: [] };
}
