import type { components } from "./generated/schema";

type Schemas = components["schemas"];

export type PlantInput = Schemas["PlantInput"];
export type PlantRecord = Schemas["PlantRecord"];
export type CheckInput = Schemas["CheckInput"];
export type CheckRecord = Schemas["CheckRecord"];
export type CareNoteInput = Schemas["CareNoteInput"];
export type CareNoteRecord = Schemas["CareNoteRecord"];
export type RecordBatchInput = Schemas["RecordBatchInput"];
export type RecordBatch = Schemas["RecordBatch"];
export type ChangePage = Schemas["ChangePage"];
export type DeviceToken = Schemas["DeviceToken"];
export type SignalRecord = Schemas["SignalRecord"];
export type RegionCounts = Schemas["RegionCounts"];
export type ErrorCode = Schemas["ErrorResponse"]["code"];
