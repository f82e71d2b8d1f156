import type { SqlConnection } from "@/services/platform/sqlite";

import { openNodeConnection } from "./nodeConnection";
import { buildTownDatabase } from "../../scripts/towns/buildTownDatabase";

/** Name, division, country, population, latitude and longitude, from GeoNames. */
const TOWNS: [string, string | null, string, number, number, number][] = [
  ["St. Louis", "Missouri", "United States", 315685, 38.62727, -90.19789],
  ["Paris", "Texas", "United States", 24782, 33.66094, -95.55551],
  ["Paris", "Île-de-France", "France", 2138551, 48.85341, 2.3488],
  ["Bern", "Bern", "Switzerland", 121631, 46.94809, 7.44744],
  ["Denver", "Colorado", "United States", 682545, 39.73915, -104.9847],
  ["Kidlington", "England", "United Kingdom", 15829, 51.82166, -1.2886],
  ["São Paulo", "São Paulo", "Brazil", 10021295, -23.5475, -46.63611],
  ["Tromsø", null, "Norway", 52436, 69.6489, 18.95508],
  ["Skagen", "North Denmark", "Denmark", 9747, 57.72093, 10.58394],
  ["Oxford", "England", "United Kingdom", 171380, 51.75222, -1.25596],
  ["Longyearbyen", "Svalbard", "Svalbard & Jan Mayen", 2060, 78.22334, 15.64689],
];

export async function openTestTownConnection(): Promise<SqlConnection> {
  const towns = TOWNS.map(([name, division, country, population, lat, lon], id) => ({
    id,
    name,
    division,
    country,
    population,
    lat,
    lon,
  }));
  return openNodeConnection(buildTownDatabase(towns));
}
