import type { ReactElement } from "react";

import { ErrorState } from "@/components/ui/ErrorState";
import { ScrollScreen } from "@/components/ui/ScrollScreen";

const FAILURE_TEXTS = {
  storageFull: {
    title: "Couldn't open your journal",
    message: "Nothing has been deleted. Free up some storage on your phone, then try again.",
  },
  database: {
    title: "Couldn't open your journal",
    message: "Nothing has been deleted. Make sure Trefoil is up to date, then try again.",
  },
  render: {
    title: "Something went wrong",
    message: "Your plants, checks and notes are safe on this phone.",
  },
};

interface FailureScreenProps {
  cause: keyof typeof FAILURE_TEXTS;
  onRetry: () => void;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  return (
    <ScrollScreen>
      <ErrorState {...FAILURE_TEXTS[cause]} onRetry={onRetry} />
    </ScrollScreen>
  );
}
