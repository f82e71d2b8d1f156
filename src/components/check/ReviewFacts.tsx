import type { ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/ui/ListRow";
import type { CheckDraft } from "@/domain/checkDraft";
import { useSetting } from "@/hooks/app/useSettings";

import { LocationRow } from "./LocationRow";

interface ReviewFactsProps {
  draft: CheckDraft;
  onAddLocation: () => void;
  onRemoveLocation: () => void;
}

/** The location that the check will have, and whether it will send a signal. */
export function ReviewFacts({
  draft,
  onAddLocation,
  onRemoveLocation,
}: ReviewFactsProps): ReactElement {
  const shareSignals = useSetting("shareSignals");
  return (
    <ListGroup>
      <LocationRow location={draft.location} onAdd={onAddLocation} onRemove={onRemoveLocation} />
      {shareSignals && draft.location.type === "found" && (
        <ListRow
          icon="radio-outline"
          title="An anonymous signal will be shared"
          subtitle="Only the area, the status and the day"
        />
      )}
    </ListGroup>
  );
}
