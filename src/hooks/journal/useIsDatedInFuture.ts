import { useServices } from "@/contexts/ServicesContext";
import { isDatedInFuture } from "@/domain/futureDates";
import type { Check } from "@/domain/records";

export function useIsDatedInFuture(check: Pick<Check, "checkedAt">): boolean {
  return isDatedInFuture(check, useServices().clock.getTime());
}
