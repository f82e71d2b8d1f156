import type { ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";

/** What a recovery code brings to another phone. */
export function TransferFacts(): ReactElement {
  return (
    <>
      <SectionHeading title="What moves" />
      <ListGroup>
        <ListRow
          icon="book-outline"
          title="Plants, checks and notes"
          subtitle="Plants already on the phone are kept"
        />
        <ListRow
          icon="image-outline"
          title="Photos don't move"
          subtitle="Only a backup file brings them"
        />
        <ListRow
          icon="location-outline"
          title="Locations, only if backed up"
          subtitle="Set by Back up exact locations"
        />
      </ListGroup>
    </>
  );
}
