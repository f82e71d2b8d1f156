import { calculateDistanceKm } from "@/domain/distance";
import type { Coordinates } from "@/domain/geohash";
import { listTownQueries } from "@/domain/townSearch";
import { MAX_TOWN_DISTANCE_KM, type Bounds, type Town } from "@/domain/towns";
import type { SqlConnection } from "@/services/platform/sqlite";

import {
  createBoundsSelection,
  createNameSelection,
  createNearestSelection,
  MAX_RESULT_COUNT,
  selectTowns,
  WHOLE_WORDS_RANK,
  type RankedTown,
  type Selection,
} from "./townSelections";

export interface TownLookup {
  /** Resolves to null if no town lies within `MAX_TOWN_DISTANCE_KM`. */
  findNearest: (coordinates: Coordinates) => Promise<Town | null>;
  /** Resolves to the `limit` largest towns, the largest first. */
  listInBounds: (bounds: Bounds, limit: number) => Promise<Town[]>;
  /** Matches of whole words come before matches of a word's beginning, each the largest first. */
  search: (text: string) => Promise<Town[]>;
}

/** Calls `openConnection` on first use, and again on the use after a failure. */
export function createTownLookup(openConnection: () => Promise<SqlConnection>): TownLookup {
  let connection: Promise<SqlConnection> | null = null;

  async function queryTowns(selection: Selection): Promise<RankedTown[]> {
    connection ??= openConnection().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return selectTowns(await connection, selection);
  }

  return {
    findNearest: async (coordinates) => {
      const [nearest] = await queryTowns(createNearestSelection(coordinates));
      const isNear =
        nearest && calculateDistanceKm(coordinates, nearest.town) <= MAX_TOWN_DISTANCE_KM;
      return isNear ? nearest.town : null;
    },

    listInBounds: async (bounds, limit) =>
      (await queryTowns(createBoundsSelection(bounds, limit))).map(({ town }) => town),

    search: async (text) => {
      const townsById = new Map<number, Town>();
      for (const query of listTownQueries(text)) {
        const matches = await queryTowns(createNameSelection(query));
        for (const { town } of matches) townsById.set(town.id, town);
        if (matches[0]?.rank === WHOLE_WORDS_RANK) break;
      }
      return [...townsById.values()].slice(0, MAX_RESULT_COUNT);
    },
  };
}
