import type { RecordBatch } from "@/services/api/apiTypes";
import { careNotes, checks, plants } from "@/services/database/schema";

import { readServerRecords, type TestPhone } from "./testPhone";

/** A record reduced to what the simulation's edits change. */
export interface Version {
  id: string;
  /** Null for a plant. */
  plantId: string | null;
  updatedAt: number;
  /** The name or the note; null for a tombstone. */
  text: string | null;
  isConflictNote: boolean;
}

type Fields<Key extends keyof RecordBatch, Name extends keyof RecordBatch[Key][number]> = Pick<
  RecordBatch[Key][number],
  Name
> & { id: string; updatedAt: string | number; deletedAt: unknown };

/** The fields that a phone's rows and the server's records have in common. */
interface Records {
  plants: Fields<"plants", "name">[];
  checks: Fields<"checks", "plantId" | "note">[];
  careNotes: Fields<"careNotes", "plantId" | "text" | "kind">[];
}

function listVersions(records: Records): Version[] {
  return [
    ...records.plants.map((row) => ({ ...row, plantId: null, text: row.name, kind: null })),
    ...records.checks.map((row) => ({ ...row, text: row.note ?? "", kind: null })),
    ...records.careNotes,
  ]
    .map(({ id, plantId, updatedAt, deletedAt, text, kind }) => ({
      id,
      plantId,
      updatedAt: new Date(updatedAt).getTime(),
      text: deletedAt === null ? text : null,
      isConflictNote: deletedAt === null && kind === "conflict",
    }))
    .sort((first, second) => first.id.localeCompare(second.id));
}

export function readLocalVersions(phone: TestPhone): Promise<Version[]> {
  return phone.database.read(async (session) =>
    listVersions({
      plants: await session.select().from(plants),
      checks: await session.select().from(checks),
      careNotes: await session.select().from(careNotes),
    }),
  );
}

export async function readServerVersions(phone: TestPhone): Promise<Version[]> {
  return listVersions(await readServerRecords(phone));
}
