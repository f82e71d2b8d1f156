import type { CareKind } from "@/domain/careNotes";
import type { ArchiveReason } from "@/domain/records";
import type { Severity } from "@/domain/severity";
import type { Symptom } from "@/domain/symptoms";

export interface CheckSeed {
  daysAgo: number;
  leaves: [Severity, Severity, Severity];
  note?: string;
  symptoms?: Symptom[];
  hasPhotos?: boolean;
  hasLocation?: boolean;
  /** Defaults to that of a good GPS fix. */
  accuracyMeters?: number;
}

interface CareNoteSeed {
  daysAgo: number;
  text: string;
  kind?: CareKind;
}

/** A plant and its history, with times relative to the launch. */
export interface PlantSeed {
  name: string;
  species?: string;
  locationLabel?: string;
  hasCoverPhoto?: boolean;
  /** Makes it a past plant. */
  archival?: { daysAgo: number; reason: ArchiveReason };
  checks?: CheckSeed[];
  careNotes?: CareNoteSeed[];
}
