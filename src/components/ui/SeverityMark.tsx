import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/contexts/ThemeContext";
import { Severity } from "@/domain/severity";

/** Circle, square, diamond and triangle, so that colour never carries a severity alone. */
const SHAPE_PATHS: Record<Severity, string> = {
  [Severity.Healthy]: "M6 1.6a4.4 4.4 0 1 0 0 8.8a4.4 4.4 0 1 0 0-8.8Z",
  [Severity.Watch]: "M2.2 2.2h7.6v7.6H2.2Z",
  [Severity.Treat]: "M6 1L11 6L6 11L1 6Z",
  [Severity.Critical]: "M6 1.6L11 10.2H1Z",
};

interface SeverityMarkProps {
  severity: Severity;
  size?: number;
  color?: string;
}

export function SeverityMark({ severity, size = 11, color }: SeverityMarkProps): ReactElement {
  const { severityColors } = useTheme();
  const fill = color ?? severityColors[severity].fill;
  return (
    <Svg width={size} height={size} viewBox="0 0 12 12">
      <Path
        d={SHAPE_PATHS[severity]}
        fill={fill}
        stroke={fill}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
