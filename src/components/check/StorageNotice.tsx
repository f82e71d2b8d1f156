import type { ReactElement } from "react";
import { useStore } from "zustand";

import type { CheckFlow } from "@/hooks/check/checkFlow";
import { selectPhotoFailure, type PhotoFailure } from "@/hooks/check/checkStore";

import { ErrorNotice } from "./ErrorNotice";

const PHOTO_FAILURE_MESSAGES: Record<PhotoFailure, string> = {
  storageFull: "Storage is full, so a photo wasn't kept. You can save the check without it.",
  writeFailed: "A photo couldn't be stored. Take it again, or save the check without it.",
};

export function StorageNotice({ flow }: { flow: CheckFlow }): ReactElement | null {
  const photoFailure = useStore(flow.store, selectPhotoFailure);
  const hasDraftWriteFailed = useStore(flow.store, (state) => state.hasDraftWriteFailed);
  if (hasDraftWriteFailed) {
    return (
      <ErrorNotice message="Your progress can't be stored. Free up some storage, and keep Trefoil open until the check is saved." />
    );
  }
  return photoFailure && <ErrorNotice message={PHOTO_FAILURE_MESSAGES[photoFailure]} />;
}
