import type { ReactElement } from "react";

import type { IconName } from "@/components/ui/Icon";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { ImportFact } from "@/domain/importMessages";

const ICONS: Record<ImportFact["type"], { icon: IconName; isError?: boolean }> = {
  addedCounts: { icon: "book-outline" },
  photoCount: { icon: "images-outline" },
  locationCount: { icon: "location-outline" },
  updatedCount: { icon: "create-outline" },
  unchangedCount: { icon: "checkmark-done-outline" },
  deletedCount: { icon: "trash-outline" },
  keptEditCount: { icon: "phone-portrait-outline" },
  missingPhotoCount: { icon: "image-outline", isError: true },
  invalidCount: { icon: "alert-circle-outline", isError: true },
};

interface ImportFactsProps {
  title: string;
  facts: ImportFact[];
}

export function ImportFacts({ title, facts }: ImportFactsProps): ReactElement | null {
  if (facts.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <ListGroup>
        {facts.map(({ type, ...text }) => (
          <ListRow key={type} {...ICONS[type]} {...text} />
        ))}
      </ListGroup>
    </>
  );
}
