import { maxTime } from "date-fns/constants";
import { array, mixed, number, object, string, type Schema } from "yup";

import type { Area } from "@/domain/cells";
import type { RegionSnapshot } from "@/domain/regionSnapshot";

import { isRegionList } from "./api/responseGuards";

const prefixSchema = string()
  .matches(/^[0-9b-hjkmnp-z]{3,5}$/)
  .required();
const countSchema = number().integer().min(0).required();

const townSchema = object({
  id: number().required(),
  name: string().required(),
  division: string().nullable().defined(),
  country: string().defined(),
  population: countSchema,
  lat: number().min(-90).max(90).required(),
  lon: number().min(-180).max(180).required(),
});

const areaObjectSchema = object({
  source: string<Area["source"]>().oneOf(["device", "typed"]).required(),
  geohash: prefixSchema,
  town: townSchema.default(undefined).optional(),
}).required();

/** The groups that release 1.0.0 cached. With any other field, they are a damaged newer response. */
const groupsWithoutWeeksSchema = array(
  object({
    geohash5: prefixSchema,
    healthy: countSchema,
    watch: countSchema,
    treat: countSchema,
    critical: countSchema,
  })
    .noUnknown()
    .required(),
).required();

/** The API's own guard comes first, since yup is slow on the thousands of counts of a city. */
function isGroupList(value: unknown): value is RegionSnapshot["groups"] {
  return isRegionList(value) || groupsWithoutWeeksSchema.isValidSync(value, { strict: true });
}

// Each of these reads a JSON text.

export const areaSchema: Schema<Area> = areaObjectSchema.json();

export const areaListSchema: Schema<Area[]> = array(areaObjectSchema).json().required();

export const snapshotListSchema: Schema<RegionSnapshot[]> = array(
  object({
    geohashPrefix: prefixSchema,
    fetchedAt: number().min(0).max(maxTime).required(),
    groups: mixed(isGroupList).required(),
  }).required(),
)
  .json()
  .required();
