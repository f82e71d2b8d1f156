import type { Severity } from "@/domain/severity";

import { COLORS, SEVERITY_COLORS, type Colors, type SeverityColors } from "./colors";

export interface Theme {
  scheme: "light" | "dark";
  colors: Colors;
  severityColors: Record<Severity, SeverityColors>;
}

export const THEMES: Record<Theme["scheme"], Theme> = {
  light: { scheme: "light", colors: COLORS.light, severityColors: SEVERITY_COLORS.light },
  dark: { scheme: "dark", colors: COLORS.dark, severityColors: SEVERITY_COLORS.dark },
};
