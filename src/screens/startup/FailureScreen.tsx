import type { ReactElement } from "react";

import { ErrorState } from "@/components/ui/ErrorState";
import { ScrollScreen } from "@/components/ui/ScrollScreen";

const FAILURE_TEXTS = {
  database: {
    title: "Couldn't open your journal",
    message:
      "Nothing has been deleted. Make sure your phone has free space and Trefoil is up to date, then try again.",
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
