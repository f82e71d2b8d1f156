import type { ReactElement } from "react";

import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { TitleHeader } from "@/components/ui/TitleHeader";

export function SignalsScreen(): ReactElement {
  return (
    <ScrollScreen>
      <TitleHeader title="Regional signals" />
    </ScrollScreen>
  );
}
