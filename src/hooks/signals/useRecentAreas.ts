import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { Area } from "@/domain/cells";

/** Reads the list once per visit, so that its rows stay in place under a second tap. */
export function useRecentAreas(): Area[] {
  const { regionCache } = useServices();
  const { data = [] } = useQuery({
    queryKey: ["signals", "recentAreas"],
    queryFn: regionCache.listRecentAreas,
    gcTime: 0,
  });
  return data;
}
