import type { ReactElement } from "react";

import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { TitleHeader } from "@/components/ui/TitleHeader";

export function SettingsScreen(): ReactElement {
  return (
    <ScrollScreen>
      <TitleHeader title="Settings" />
    </ScrollScreen>
  );
}
