import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useRoundVisit } from "@/contexts/RoundVisitContext";
import { useServices } from "@/contexts/ServicesContext";
import { createDraft, type CheckDraft } from "@/domain/checkDraft";
import { resumeDraft } from "@/domain/draftLocation";
import { createCheckFlow, type CheckFlow } from "@/services/check/checkFlow";

import { invalidateResources } from "../app/journalQueries";

export type { CheckFlow };

/** Creates one flow per mount, from `storedDraft` or else from a new draft. */
export function useCheckFlow(
  plantId: string,
  storedDraft: CheckDraft | null,
  isActive: boolean,
): CheckFlow {
  const services = useServices();
  const queryClient = useQueryClient();
  const isInRound = useRoundVisit() !== null;
  const [flow] = useState(() => {
    const time = services.clock.getTime();
    const draft = storedDraft
      ? resumeDraft(storedDraft, time)
      : createDraft(services.createId(), plantId, time);
    return createCheckFlow(services, draft, { isInRound });
  });

  useEffect(() => {
    if (!isActive) return;
    flow.activate();
    return () => {
      flow.deactivate();
      invalidateResources(queryClient, "drafts");
    };
  }, [flow, isActive, queryClient]);

  return flow;
}
