import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { LeafIndex } from "@/domain/checkResult";
import type { ArchiveReason, CareNoteKind, SyncStatus } from "@/domain/records";
import type { Severity } from "@/domain/severity";
import type { Symptom } from "@/domain/symptoms";
import type { FailureCause, StoredNoticeType } from "@/domain/syncSummary";
import { MAX_TRANSFER_SIZE } from "@/domain/transferSize";

const defineSeverity = () => integer().$type<Severity>().notNull();

const definePlantId = () =>
  text()
    .notNull()
    .references(() => plants.id);

const defineCheckId = () =>
  text()
    .notNull()
    .references(() => checks.id);

const defineBackoffColumns = () => ({
  syncAttempts: integer().notNull().default(0),
  nextAttemptAt: integer(),
  lastError: text().$type<FailureCause>(),
});

const defineSyncColumns = () => ({
  updatedAt: integer().notNull(),
  deletedAt: integer(),
  syncStatus: text().$type<SyncStatus>().notNull().default("pending"),
  /** The `updatedAt` of the server's version when it was last seen; null if none has been. */
  serverUpdatedAt: integer(),
  ...defineBackoffColumns(),
});

/**
 * The texts that this phone's edits have replaced since it last adopted another phone's version.
 * Null if there was no such edit. A text from the server that is listed here is no conflict.
 */
const defineReplacedTexts = () => text({ mode: "json" }).$type<string[]>();

export const plants = sqliteTable(
  "plants",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    species: text(),
    locationLabel: text(),
    archivedAt: integer(),
    archiveReason: text().$type<ArchiveReason>(),
    coverPhotoPath: text(),
    createdAt: integer().notNull(),
    ...defineSyncColumns(),
  },
  (table) => [index("plants_by_sync_status").on(table.syncStatus)],
);

export const checks = sqliteTable(
  "checks",
  {
    id: text().primaryKey(),
    plantId: definePlantId(),
    leaf1: defineSeverity(),
    leaf2: defineSeverity(),
    leaf3: defineSeverity(),
    status: defineSeverity(),
    confidence: real().notNull(),
    checkedAt: integer().notNull(),
    lat: real(),
    lon: real(),
    geohash: text(),
    accuracyMeters: real(),
    symptoms: text({ mode: "json" }).$type<Symptom[]>().notNull().default([]),
    note: text(),
    replacedTexts: defineReplacedTexts(),
    ...defineSyncColumns(),
  },
  (table) => [
    index("checks_by_plant").on(table.plantId, table.deletedAt, table.checkedAt, table.id),
    index("checks_by_sync_status").on(table.syncStatus, table.plantId),
  ],
);

export const careNotes = sqliteTable(
  "care_notes",
  {
    id: text().primaryKey(),
    plantId: definePlantId(),
    text: text().notNull(),
    replacedTexts: defineReplacedTexts(),
    kind: text().$type<CareNoteKind>(),
    performedAt: integer().notNull(),
    createdAt: integer().notNull(),
    ...defineSyncColumns(),
  },
  (table) => [
    index("care_notes_by_plant").on(table.plantId, table.deletedAt, table.performedAt, table.id),
    index("care_notes_by_sync_status").on(table.syncStatus, table.plantId),
  ],
);

export const leafPhotos = sqliteTable(
  "leaf_photos",
  {
    checkId: defineCheckId(),
    leafIndex: integer().$type<LeafIndex>().notNull(),
    path: text().notNull(),
    // Copies of immutable check columns, so that one index seek finds a plant's latest photo.
    plantId: definePlantId(),
    checkedAt: integer().notNull(),
    severity: defineSeverity(),
  },
  (table) => [
    primaryKey({ columns: [table.checkId, table.leafIndex] }),
    index("leaf_photos_by_plant").on(table.plantId, table.checkedAt, table.severity),
  ],
);

export const drafts = sqliteTable("drafts", {
  plantId: definePlantId().primaryKey(),
  /** Read it through `parseDraftDocument`. */
  document: text({ mode: "json" }).notNull(),
});

/** Has one row while a round is unfinished, and none otherwise. */
export const rounds = sqliteTable("rounds", {
  id: integer().primaryKey(),
  locationLabel: text(),
  startedAt: integer().notNull(),
});

/** The plants of that round. */
export const roundVisits = sqliteTable("round_visits", {
  plantId: definePlantId().primaryKey(),
  visitIndex: integer().notNull(),
  /** The plant's latest check that this phone saved since the round started. */
  checkId: text().references(() => checks.id),
  isSkipped: integer({ mode: "boolean" }).notNull().default(false),
});

/** Signals not yet sent. `checkId` stays on the phone. */
export const signals = sqliteTable("signals", {
  id: text().primaryKey(),
  checkId: defineCheckId(),
  geohash5: text().notNull(),
  status: defineSeverity(),
  day: text().notNull(),
  ...defineBackoffColumns(),
});

/** Has one row while `DELETE /checks/coordinates` is queued, and none otherwise. */
export const coordinateDeletions = sqliteTable("coordinate_deletions", {
  id: integer().primaryKey(),
  ...defineBackoffColumns(),
});

/** Has at most one row: the position in the server's copy of the journal. */
export const checkpoints = sqliteTable("checkpoints", {
  id: integer().primaryKey(),
  syncEpoch: text().notNull(),
  cursor: integer().notNull(),
  /** True from the acceptance of a recovery code until the last page is downloaded. */
  isRestoring: integer({ mode: "boolean" }).notNull(),
  /** The number of removals of the server's coordinates. Null from this phone's own until a pull. */
  locationGeneration: integer(),
  /** The number of records per request, which a timeout lowers. */
  batchSize: integer().notNull().default(MAX_TRANSFER_SIZE),
  pageSize: integer().notNull().default(MAX_TRANSFER_SIZE),
});

/** What sync has to tell the user. A row stays until it is dismissed or answered. */
export const notices = sqliteTable(
  "notices",
  {
    type: text().$type<StoredNoticeType>().notNull(),
    /** Empty unless the notice is about a plant. */
    plantId: text().notNull().default(""),
  },
  (table) => [primaryKey({ columns: [table.type, table.plantId] })],
);
