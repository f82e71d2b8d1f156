import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useServices } from "@/contexts/ServicesContext";
import { createDraft, resumeDraft, type CheckDraft } from "@/domain/checkDraft";
import type { LeafIndex } from "@/domain/checkResult";

import { createCheckFlow, type CheckFlow } from "./checkFlow";
import { invalidateResources } from "../app/journalQueries";

/** Creates the flow of the calling screen, from `storedDraft` or else from a new draft. */
export function useCheckFlow(
  plantId: string,
  storedDraft: CheckDraft | null,
  isPlantDeleted: boolean,
): CheckFlow {
  const services = useServices();
  const queryClient = useQueryClient();
  const [flow] = useState(() =>
    createCheckFlow(
      services,
      storedDraft
        ? resumeDraft(storedDraft)
        : createDraft(services.createId(), plantId, services.clock.getTime()),
    ),
  );

  useEffect(() => {
    flow.store.setState({ isClosed: isPlantDeleted });
    return () => {
      flow.store.setState({ isClosed: true });
      invalidateResources(queryClient, "drafts");
    };
  }, [flow, isPlantDeleted, queryClient]);

  useEffect(() => flow.resumeCaptures(), [flow]);

  return flow;
}

/** Returns a getter for the photo to show: the capture during compression, then the stored file. */
export function useLeafPhotoUris(flow: CheckFlow): (leafIndex: LeafIndex) => string | null {
  const { photoFiles } = useServices();
  const leaves = useStore(flow.store, (state) => state.draft.leaves);
  return (leafIndex) => {
    const { captureUri, photoPath } = leaves[leafIndex];
    if (captureUri !== undefined) return captureUri;
    return photoPath === null ? null : photoFiles.getUri(photoPath);
  };
}
