import { compareNaturally } from "./naturalOrder";
import { isPastPlant } from "./pastPlants";
import { formatPlantName } from "./plantLabel";
import type { GardenPlant } from "./records";
import { foldSearchText, matchesQuery, parseQuery, scoreTerm, type SearchTerm } from "./search";

/** The text of a care note, or of a check's field note. */
export interface PlantNote {
  plantId: string;
  text: string;
}

export interface PlantMatch {
  plant: GardenPlant;
  /** Set if the plant matches only with one of its notes: that note, from the matching word on. */
  noteExcerpt?: string;
}

export type NoteIndex = ReadonlyMap<string, { text: string; foldedText: string }[]>;

const FIELD_WEIGHTS = { name: 3, locationLabel: 2, species: 1.5 };

/** Groups `notes` by plant id, and folds each text once instead of on each keystroke. */
export function indexNotes(notes: readonly PlantNote[]): NoteIndex {
  const index = new Map<string, { text: string; foldedText: string }[]>();
  for (const { plantId, text } of notes) {
    const entries = index.get(plantId) ?? [];
    entries.push({ text, foldedText: foldSearchText(text) });
    index.set(plantId, entries);
  }
  return index;
}

function createExcerpt(text: string, { word, number }: SearchTerm): string {
  const words = text.split(/\s+/);
  const matchIndex = words.findIndex((candidate) => matchesQuery(candidate, word || number));
  const startIndex = Math.max(matchIndex - 2, 0);
  return (startIndex > 0 ? "…" : "") + words.slice(startIndex).join(" ");
}

function matchPlant(
  plant: GardenPlant,
  terms: SearchTerm[],
  noteIndex: NoteIndex,
): (PlantMatch & { score: number }) | null {
  const name = foldSearchText(formatPlantName(plant));
  const locationLabel = foldSearchText(plant.locationLabel ?? "");
  const species = foldSearchText(plant.species ?? "");
  const scores = terms.map((term) =>
    Math.max(
      FIELD_WEIGHTS.name * scoreTerm(term, name),
      FIELD_WEIGHTS.locationLabel * scoreTerm(term, locationLabel),
      FIELD_WEIGHTS.species * scoreTerm(term, species),
    ),
  );
  // Of "Kale 5" and "Red kale 5", the query "kale 5" is the whole name of the first.
  const nameBonus = parseQuery(name).length === terms.length ? 0.1 : 0;
  const score = scores.reduce((sum, termScore) => sum + termScore, nameBonus);
  const missingTerms = terms.filter((_, index) => scores[index] === 0);
  if (missingTerms[0] === undefined) return { plant, score };

  const note = noteIndex
    .get(plant.id)
    ?.find(({ foldedText }) => missingTerms.every((term) => scoreTerm(term, foldedText) > 0));
  return note ? { plant, score, noteExcerpt: createExcerpt(note.text, missingTerms[0]) } : null;
}

/**
 * Returns the plants that have every term of `query` in their name, location label or species, or
 * in one of their notes. The best match is first; among equal ones, past plants are last.
 */
export function searchPlants(
  plants: readonly GardenPlant[],
  noteIndex: NoteIndex,
  query: string,
): PlantMatch[] {
  const terms = parseQuery(query);
  return plants
    .flatMap((plant) => matchPlant(plant, terms, noteIndex) ?? [])
    .sort(
      (first, second) =>
        second.score - first.score ||
        Number(isPastPlant(first.plant)) - Number(isPastPlant(second.plant)) ||
        compareNaturally(first.plant.name, second.plant.name),
    );
}
