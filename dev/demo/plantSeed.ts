import type { Severity } from "@/domain/severity";

export interface CheckSeed {
  daysAgo: number;
  leaves: [Severity, Severity, Severity];
  note?: string;
  hasPhotos?: boolean;
  hasLocation?: boolean;
}

interface CareNoteSeed {
  daysAgo: number;
  text: string;
}

/** A plant and its history, with times relative to the launch. */
export interface PlantSeed {
  name: string;
  species?: string;
  locationLabel?: string;
  checks?: CheckSeed[];
  careNotes?: CareNoteSeed[];
}
