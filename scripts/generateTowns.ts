import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { TOWN_DATABASE_PATH } from "./paths";
import { buildTownDatabase } from "./towns/buildTownDatabase";
import { listGeoNamesTowns } from "./towns/listGeoNamesTowns";

mkdirSync(path.dirname(TOWN_DATABASE_PATH), { recursive: true });
writeFileSync(TOWN_DATABASE_PATH, buildTownDatabase(listGeoNamesTowns()));
