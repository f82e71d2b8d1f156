import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useServices } from "@/contexts/ServicesContext";
import { createDraft, resumeDraft, type CheckDraft } from "@/domain/checkDraft";
import type { LeafIndex } from "@/domain/checkResult";

import { createCheckFlow, type CheckFlow } from "./checkFlow";
import { DRAFTS_KEY } from "./draftQueries";

/** Creates the flow of the calling screen, from `storedDraft` or else from a new draft. */
export function useCheckFlow(plantId: string, storedDraft: CheckDraft | null): CheckFlow {
  const services = useServices();
  const queryClient = useQueryClient();
  const [flow] = useState(() =>
    createCheckFlow(
      services,
      storedDraft
        ? resumeDraft(storedDraft)
        : createDraft(services.createId(), plantId, Date.now()),
    ),
  );

  useEffect(() => {
    flow.store.setState({ isClosed: false });
    return () => {
      flow.store.setState({ isClosed: true });
      void queryClient.invalidateQueries({ queryKey: DRAFTS_KEY });
    };
  }, [flow, queryClient]);

  return flow;
}

/** Returns a getter for the photo to show: the capture during compression, then the stored file. */
export function useLeafPhotoUris(flow: CheckFlow): (leafIndex: LeafIndex) => string | null {
  const { photoFiles } = useServices();
  const captures = useStore(flow.store, (state) => state.captures);
  const leaves = useStore(flow.store, (state) => state.draft.leaves);
  return (leafIndex) => {
    const capture = captures[leafIndex];
    if (capture?.type === "compressing") return capture.uri;
    const { photoPath } = leaves[leafIndex];
    return photoPath === null ? null : photoFiles.getUri(photoPath);
  };
}
