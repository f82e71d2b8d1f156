import type { ReactElement } from "react";
import { useStore } from "zustand";

import type { LeafIndex } from "@/domain/checkResult";
import { formatDraftFailure, formatPhotoFailure } from "@/domain/storageMessages";
import type { CheckFlow } from "@/hooks/check/useCheckFlow";

import { ErrorNotice } from "./ErrorNotice";

interface StorageNoticesProps {
  flow: CheckFlow;
  /** The leaves whose failures the step shows. */
  leafIndexes: readonly LeafIndex[];
}

export function StorageNotices({ flow, leafIndexes }: StorageNoticesProps): ReactElement[] {
  const { draft, draftFailure, photoFailures } = useStore(flow.store);
  const messages = [
    draftFailure && formatDraftFailure(draftFailure),
    ...leafIndexes.map((leafIndex) => {
      const failure = photoFailures[leafIndex];
      return failure && formatPhotoFailure(draft, leafIndex, failure);
    }),
  ];
  return messages.flatMap((message) =>
    message ? <ErrorNotice key={message} message={message} /> : [],
  );
}
