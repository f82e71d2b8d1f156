import type { ReactElement } from "react";

import { Button } from "./Button";
import { ListGroup, ListRow } from "./ListRow";

interface ErrorCardProps {
  title: string;
  message?: string;
  onRetry?: () => void;
}

/** Reports a problem above content that stays on screen. `ErrorState` replaces the content. */
export function ErrorCard({ title, message, onRetry }: ErrorCardProps): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon="alert-circle-outline"
        title={title}
        subtitle={message}
        isError
        accessory={
          onRetry && <Button label="Retry" variant="secondary" size="small" onPress={onRetry} />
        }
      />
    </ListGroup>
  );
}
