import type { ReactElement } from "react";

import { Footnote } from "@/components/ui/Footnote";

export function LocationBackupNote(): ReactElement {
  return (
    <Footnote text="The journal you restored had exact locations, so their backup was turned on." />
  );
}
