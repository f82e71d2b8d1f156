import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { useTheme } from "@/contexts/ThemeContext";
import type { MapCell, MapLayout } from "@/domain/mapLayout";
import { expandRectangle, type Rectangle } from "@/domain/rectangles";
import { getGroupSeverity } from "@/domain/regions";
import { SEVERITIES, type Severity } from "@/domain/severity";
import {
  createHatchPath,
  createMarkPath,
  createRoundedRectanglePath,
  MARK_STROKE_RATIO,
} from "@/domain/shapePaths";

const HATCH_SPACING = 6;

/** Leaves a gap between neighbours, and rounds the corners, in proportion to the cell. */
export function createCellPath(box: Rectangle, margin = 0): string {
  const gap = Math.min(box.width / 24, 1.5);
  return createRoundedRectanglePath(expandRectangle(box, margin - gap), box.width / 5 + margin);
}

function listCellsOfSeverity(cells: MapCell[], severity: Severity): MapCell[] {
  return cells.filter(({ region }) => getGroupSeverity(region) === severity);
}

/** One path per colour, since a city has hundreds of cells. */
export function MapCells({
  layout: { cells, marks, centerBox },
}: {
  layout: MapLayout;
}): ReactElement {
  const { colors, severityColors } = useTheme();
  const hatchPath = cells
    .filter(({ region }) => region.type === "small")
    .map(({ box }) => createHatchPath(expandRectangle(box, -1), HATCH_SPACING))
    .join("");
  return (
    <>
      <Path d={hatchPath} stroke={colors.mapHatch} />
      {SEVERITIES.map((severity) => (
        <G key={severity} fill={severityColors[severity].fill}>
          <Path
            d={listCellsOfSeverity(cells, severity)
              .map(({ box }) => createCellPath(box))
              .join("")}
            fillOpacity={0.27}
          />
          <Path
            d={marks
              .filter((mark) => mark.severity === severity)
              .map(({ box }) => createMarkPath(severity, box))
              .join("")}
            stroke={severityColors[severity].fill}
            strokeWidth={MARK_STROKE_RATIO * Math.min(centerBox.width / 2, 15)}
            strokeLinejoin="round"
          />
        </G>
      ))}
    </>
  );
}
