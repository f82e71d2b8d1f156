import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";

import license from "../../../assets/fonts/OFL.txt";

/** Removes the rules and the fixed line width of a plain text file. Upper-case headings keep their line. */
function reflowText(text: string): string {
  return text
    .replace(/^-+$/gm, "")
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph.replace(/^([A-Z &]+\r?\n)|\s+/g, (_, heading?: string) => heading ?? " "),
    )
    .join("\n\n");
}

export function FontLicenseScreen(): ReactElement {
  return (
    <ScrollScreen header={<NavigationHeader title="Font licence" subtitle="Inter" />}>
      <Card>
        <AppText selectable>{reflowText(license)}</AppText>
      </Card>
    </ScrollScreen>
  );
}
