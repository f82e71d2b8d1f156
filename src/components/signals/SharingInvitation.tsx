import type { ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { useSetting } from "@/hooks/app/useSettings";

/** Shown while sharing is off. */
export function SharingInvitation({ onPress }: { onPress: () => void }): ReactElement | null {
  if (useSetting("shareSignals")) return null;
  return (
    <ListGroup>
      <ListRow
        icon="people"
        title="Help gardeners near you"
        subtitle="Share anonymous signals"
        onPress={onPress}
      />
    </ListGroup>
  );
}
