import { useServices } from "@/contexts/ServicesContext";
import { isDatedInFuture } from "@/domain/futureDates";
import type { Timestamp } from "@/domain/records";

export function useIsDatedInFuture(recordTime: Timestamp): boolean {
  return isDatedInFuture(recordTime, useServices().clock.getTime());
}
