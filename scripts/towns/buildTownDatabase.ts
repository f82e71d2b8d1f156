import Database from "better-sqlite3";

import { normalizeTownText } from "@/domain/townSearch";
import type { Town } from "@/domain/towns";
import { UNITS_PER_DEGREE } from "@/services/towns/townSelections";

export interface TownRecord extends Town {
  /** Other names that find the town. */
  aliases?: string;
  /** Other names and abbreviations of its division and country. */
  divisionAliases?: string;
}

/** Rows are clustered by latitude, so a query by position reads one narrow band. */
const SCHEMA = `
  CREATE TABLE divisions (
    id INTEGER PRIMARY KEY,
    name TEXT,
    country TEXT NOT NULL,
    search_text TEXT NOT NULL
  );
  CREATE TABLE towns (
    lat INTEGER,
    lon INTEGER,
    id INTEGER,
    search_name TEXT NOT NULL,
    name TEXT NOT NULL,
    division_id INTEGER NOT NULL,
    population INTEGER NOT NULL,
    PRIMARY KEY (lat, lon, id)
  ) WITHOUT ROWID`;

function createSearchText(...texts: (string | null | undefined)[]): string {
  return ` ${texts.flatMap((text) => normalizeTownText(text ?? "")).join(" ")} `;
}

/** Returns the bytes of a SQLite file that holds `towns`. */
export function buildTownDatabase(towns: readonly TownRecord[]): Buffer {
  const database = new Database(":memory:").exec(SCHEMA);
  const insertDivision = database.prepare("INSERT INTO divisions VALUES (NULL, ?, ?, ?)");
  const insertTown = database.prepare("INSERT INTO towns VALUES (?, ?, ?, ?, ?, ?, ?)");
  const divisionIds = new Map<string, number | bigint>();

  function getDivisionId({ division, country, divisionAliases }: TownRecord): number | bigint {
    const key = `${division}/${country}`;
    const id =
      divisionIds.get(key) ??
      insertDivision.run(division, country, createSearchText(division, country, divisionAliases))
        .lastInsertRowid;
    divisionIds.set(key, id);
    return id;
  }

  database.transaction(() => {
    for (const town of towns) {
      insertTown.run(
        Math.round(town.lat * UNITS_PER_DEGREE),
        Math.round(town.lon * UNITS_PER_DEGREE),
        town.id,
        createSearchText(town.name, town.aliases),
        town.name,
        getDivisionId(town),
        town.population,
      );
    }
  })();
  const bytes = database.exec("VACUUM").serialize();
  database.close();
  return bytes;
}
