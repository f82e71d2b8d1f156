import { useServices } from "@/contexts/ServicesContext";
import type { DistanceUnit } from "@/domain/distance";

export function useDistanceUnit(): DistanceUnit {
  return useServices().getDistanceUnit();
}
