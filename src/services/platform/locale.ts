import { getLocales } from "expo-localization";

import type { DistanceUnit } from "@/domain/distance";

export function getDistanceUnit(): DistanceUnit {
  const [{ measurementSystem }] = getLocales();
  return measurementSystem === "us" || measurementSystem === "uk" ? "mi" : "km";
}
