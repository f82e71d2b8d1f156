import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/contexts/ThemeContext";
import type { Severity } from "@/domain/severity";
import { createMarkPath, MARK_STROKE_RATIO } from "@/domain/shapePaths";

interface SeverityMarkProps {
  severity: Severity;
  size?: number;
  color?: string;
}

export function SeverityMark({ severity, size = 11, color }: SeverityMarkProps): ReactElement {
  const { severityColors } = useTheme();
  const fill = color ?? severityColors[severity].fill;
  return (
    <Svg width={size} height={size}>
      <Path
        d={createMarkPath(severity, { x: 0, y: 0, width: size, height: size })}
        fill={fill}
        stroke={fill}
        strokeWidth={MARK_STROKE_RATIO * size}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
