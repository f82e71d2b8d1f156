import { useServices } from "@/contexts/ServicesContext";
import type { Haptics } from "@/services/platform/haptics";

export function useHaptics(): Haptics {
  return useServices().haptics;
}
