import { getCellCenter } from "./cells";
import { MAX_MARK_SIZE, type MapContent } from "./mapLayout";
import { projectPoint, type MapProjection } from "./mapProjection";
import { createCenteredRectangle, isInsideCanvas } from "./rectangles";
import { getGroupSeverity } from "./regions";

export type MapZoom = "near" | "wide";

/** Returns "wide" if the near view would miss the alert, or all of the largest kind of group. */
export function selectInitialZoom(
  { regions, alert }: MapContent,
  nearProjection: MapProjection,
): MapZoom {
  function isInNearView({ geohash }: { geohash: string }): boolean {
    const point = projectPoint(nearProjection, getCellCenter(geohash));
    const markSize = { width: MAX_MARK_SIZE, height: MAX_MARK_SIZE };
    return isInsideCanvas(createCenteredRectangle(point, markSize), nearProjection.size);
  }

  if (alert) return isInNearView(alert.position) ? "near" : "wide";
  const markedRegions = regions.filter((region) => getGroupSeverity(region) !== null);
  const smallRegions = regions.filter(({ type }) => type === "small");
  const leadingRegions = markedRegions.length > 0 ? markedRegions : smallRegions;
  return leadingRegions.length === 0 || leadingRegions.some(isInNearView) ? "near" : "wide";
}
