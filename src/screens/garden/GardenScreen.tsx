import type { ReactElement } from "react";

import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { TitleHeader } from "@/components/ui/TitleHeader";

export function GardenScreen(): ReactElement {
  return (
    <ScrollScreen>
      <TitleHeader title="My garden" />
    </ScrollScreen>
  );
}
