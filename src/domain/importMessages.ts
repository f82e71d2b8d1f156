import type { ImportSummary } from "./importPlan";
import { formatRecordCounts } from "./syncMessages";
import { formatCount } from "./text";

/** A line of an import's summary. Its words suit the preview and the result alike. */
export interface ImportFact {
  type: keyof ImportSummary;
  title: string;
  subtitle: string;
}

type CountKey = Exclude<keyof ImportSummary, "addedCounts">;

function formatEntryCount(count: number): string {
  return `${count.toLocaleString()} ${count === 1 ? "entry" : "entries"}`;
}

const FORMATTERS: Record<CountKey, (count: number) => Omit<ImportFact, "type">> = {
  photoCount: (count) => ({
    title: formatCount(count, "photo"),
    subtitle: "Each with its check or plant",
  }),
  locationCount: (count) => ({
    title: formatCount(count, "location"),
    subtitle: "For checks that came without one",
  }),
  updatedCount: (count) => ({
    title: formatCount(count, "newer edit"),
    subtitle: "In place of this phone's older version",
  }),
  unchangedCount: (count) => ({
    title: `${formatEntryCount(count)} already here`,
    subtitle: "Nothing is added twice",
  }),
  deletedCount: (count) => ({
    title: `${formatEntryCount(count)} deleted since`,
    subtitle: "What you deleted stays deleted",
  }),
  keptEditCount: (count) => ({
    title: `${formatCount(count, "note")} also edited here`,
    subtitle: "This phone's text isn't synced yet, so it stays",
  }),
  missingPhotoCount: (count) => ({
    title: `${formatCount(count, "photo")} missing`,
    subtitle: "Damaged, or not in the file",
  }),
  invalidCount: (count) => ({
    title: `${formatEntryCount(count)} unreadable`,
    subtitle: "Damaged in the file",
  }),
};

function listFacts(summary: ImportSummary, keys: CountKey[]): ImportFact[] {
  return keys
    .filter((key) => summary[key] > 0)
    .map((key) => ({ type: key, ...FORMATTERS[key](summary[key]) }));
}

/** Empty if the import changes nothing. */
export function listAdditions(summary: ImportSummary): ImportFact[] {
  const facts = listFacts(summary, ["photoCount", "locationCount", "updatedCount"]);
  if (Object.values(summary.addedCounts).every((count) => count === 0)) return facts;
  const title = formatRecordCounts(summary.addedCounts);
  return [{ type: "addedCounts", title, subtitle: "New to this phone" }, ...facts];
}

export function listOmissions(summary: ImportSummary): ImportFact[] {
  return listFacts(summary, [
    "unchangedCount",
    "deletedCount",
    "keptEditCount",
    "missingPhotoCount",
    "invalidCount",
  ]);
}
