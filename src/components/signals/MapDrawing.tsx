import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { useTheme } from "@/contexts/ThemeContext";
import type { MapLayout } from "@/domain/mapLayout";
import type { MapProjection, MapScale } from "@/domain/mapProjection";
import { expandRectangle, getRectangleCenter } from "@/domain/rectangles";
import { Severity } from "@/domain/severity";
import { createGridPath, createRoundedPolygonPath } from "@/domain/shapePaths";
import { listUnionOutlines } from "@/domain/unionOutline";

import { createCellPath, MapCells } from "./MapCells";
import { MapTowns } from "./MapTowns";

/** The radii of the rings around the centre, in lengths of the scale bar. */
const RING_MULTIPLES = [1, 2];
/** Keeps an alert's outline clear of the centre cell's own. */
const ALERT_MARGIN = 2;

interface MapDrawingProps {
  layout: MapLayout;
  projection: MapProjection;
  scale: MapScale;
  fontSize: number;
}

export function MapDrawing({ layout, projection, scale, fontSize }: MapDrawingProps): ReactElement {
  const { colors, severityColors } = useTheme();
  const { queryBox, hasOutside, centerBox, alertBoxes } = layout;
  const center = getRectangleCenter(centerBox);
  const alertPath = listUnionOutlines(alertBoxes.map((box) => expandRectangle(box, ALERT_MARGIN)))
    .map((corners) => createRoundedPolygonPath(corners, centerBox.width / 4 + 2 * ALERT_MARGIN))
    .join("");
  return (
    <Svg {...projection.size}>
      <Rect {...projection.size} fill={hasOutside ? colors.mapOutside : colors.mapLand} />
      <Rect {...queryBox} fill={colors.mapLand} />
      <Path d={createGridPath(queryBox, centerBox)} stroke={colors.mapGrid} />
      {!projection.isStretched &&
        RING_MULTIPLES.map((multiple) => (
          <Circle
            key={multiple}
            cx={center.x}
            cy={center.y}
            r={multiple * scale.length}
            fill="none"
            stroke={colors.mapHatch}
            strokeDasharray="1 5"
            strokeLinecap="round"
          />
        ))}
      <MapCells layout={layout} />
      <Path d={createCellPath(centerBox)} fill="none" stroke={colors.text} strokeWidth={2} />
      <Path
        d={alertPath}
        fill="none"
        stroke={severityColors[Severity.Treat].fill}
        strokeWidth={2}
        strokeDasharray="6 4"
      />
      <MapTowns layout={layout} fontSize={fontSize} />
    </Svg>
  );
}
