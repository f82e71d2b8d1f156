import type { ReactElement } from "react";

import { Severity } from "@/domain/severity";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { LeafEmblem } from "./LeafEmblem";

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = "Nothing has been lost. Try again in a moment.",
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration={<LeafEmblem icon="alert-circle" severity={Severity.Watch} size={140} />}
      title={title}
      message={message}
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
