import { isPlantDue, needsAttention, sortPlants, type GardenSortOrder } from "./garden";
import { groupByLocationLabel } from "./locationLabels";
import type { PlantMatch } from "./plantSearch";
import type { GardenPlant, Timestamp } from "./records";

export interface SectionHeader {
  title: string;
  detail: string | null;
  /** Set if the section groups one location label, which is null for the plants without one. */
  location?: { label: string | null };
}

export interface GardenSection {
  header: SectionHeader | null;
  rows: PlantMatch[];
}

export type GardenItem =
  | ({ type: "header"; key: string } & SectionHeader)
  | ({
      type: "plant";
      key: string;
      isFirst: boolean;
      isLast: boolean;
      hasLocationHeader: boolean;
    } & PlantMatch);

function toRows(plants: readonly GardenPlant[]): PlantMatch[] {
  return plants.map((plant) => ({ plant }));
}

function createCountedSection(title: string, rows: PlantMatch[]): GardenSection {
  return { header: { title, detail: rows.length.toLocaleString() }, rows };
}

function groupByPriority(plants: GardenPlant[], today: Timestamp): GardenSection[] {
  const getTitle = (plant: GardenPlant): string => {
    if (plant.latestCheck === null) return "Not checked yet";
    return needsAttention(plant, today) ? "Needs attention" : "Later";
  };
  const titles = plants.map(getTitle);
  return [...new Set(titles)].map((title) =>
    createCountedSection(title, toRows(plants.filter((_, index) => titles[index] === title))),
  );
}

/** Sorts current `plants`. The orders "priority" and "place" have headers. */
export function listCurrentSections(
  plants: readonly GardenPlant[],
  sortOrder: GardenSortOrder,
  today: Timestamp,
): GardenSection[] {
  if (sortOrder === "place") {
    return groupByLocationLabel(plants).map(({ label, plants: groupPlants }) => {
      const dueCount = groupPlants.filter((plant) => isPlantDue(plant, today)).length;
      const detail = dueCount > 0 ? `${dueCount} due` : null;
      return {
        header: { title: label ?? "No place", detail, location: { label } },
        rows: toRows(sortPlants(groupPlants, sortOrder, today)),
      };
    });
  }
  const sortedPlants = sortPlants(plants, sortOrder, today);
  if (sortOrder === "priority") return groupByPriority(sortedPlants, today);
  return [{ header: null, rows: toRows(sortedPlants) }];
}

/** The orders "priority" and "place" do not apply to past plants, and sort by `archivedAt`. */
export function listPastSections(
  plants: readonly GardenPlant[],
  sortOrder: GardenSortOrder,
  today: Timestamp,
): GardenSection[] {
  const sortedPlants =
    sortOrder === "priority" || sortOrder === "place"
      ? [...plants].sort((first, second) => (second.archivedAt ?? 0) - (first.archivedAt ?? 0))
      : sortPlants(plants, sortOrder, today);
  return [{ header: null, rows: toRows(sortedPlants) }];
}

export function listMatchSections(matches: readonly PlantMatch[]): GardenSection[] {
  const noteMatches = matches.filter(({ noteExcerpt }) => noteExcerpt !== undefined);
  return [
    { header: null, rows: matches.filter(({ noteExcerpt }) => noteExcerpt === undefined) },
    createCountedSection("Found in notes", noteMatches),
  ];
}

/** Returns the items of a flat list. An empty section has none. */
export function flattenSections(sections: readonly GardenSection[]): GardenItem[] {
  return sections.flatMap(({ header, rows }, sectionIndex): GardenItem[] => {
    const plantItems = rows.map((row, index) => ({
      ...row,
      type: "plant" as const,
      key: row.plant.id,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
      hasLocationHeader: header?.location !== undefined,
    }));
    if (header === null || rows.length === 0) return plantItems;
    return [{ ...header, type: "header", key: `header-${sectionIndex}` }, ...plantItems];
  });
}
