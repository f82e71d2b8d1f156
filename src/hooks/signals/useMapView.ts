import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";

import { GUTTER } from "@/constants/layout";
import { TYPOGRAPHY } from "@/constants/typography";
import { calculateMapLayout, type MapContent, type MapLayout } from "@/domain/mapLayout";
import {
  createNearProjection,
  fitProjection,
  getVisibleBounds,
  type MapProjection,
} from "@/domain/mapProjection";
import { selectInitialZoom, type MapZoom } from "@/domain/mapZoom";
import type { Town } from "@/domain/towns";

import { useTownsInBounds } from "../towns/townQueries";
import { useFontScale } from "../ui/useFontScale";

interface MapView {
  layout: MapLayout;
  projection: MapProjection;
  fontSize: number;
  zoom: MapZoom;
  setZoom: (zoom: MapZoom) => void;
}

const HEIGHT_RATIO = 0.84;
const MAX_HEIGHT = 400;
/** The map cannot grow with the text size. The list repeats its content at full size. */
const MAX_LABEL_FONT_SCALE = 1.3;
/** Most of a city's largest districts lie too close together to be labelled. */
const TOWN_CANDIDATE_COUNT = 80;

/** Until the user zooms, the zoom follows the content, so that a new alert is never out of view. */
export function useMapView(content: MapContent, areaTown: Town | null): MapView {
  const width = useWindowDimensions().width - 2 * GUTTER;
  const fontSize = TYPOGRAPHY.micro.fontSize * Math.min(useFontScale(), MAX_LABEL_FONT_SCALE);
  const [chosenZoom, setZoom] = useState<MapZoom | null>(null);

  const { zoom, projection } = useMemo(() => {
    const size = { width, height: Math.min(Math.round(HEIGHT_RATIO * width), MAX_HEIGHT) };
    const nearProjection = createNearProjection(content.centerCell, size);
    const zoom = chosenZoom ?? selectInitialZoom(content, nearProjection);
    const projection = zoom === "near" ? nearProjection : fitProjection(content.queryBounds, size);
    return { zoom, projection };
  }, [content, width, chosenZoom]);

  const towns = useTownsInBounds(getVisibleBounds(projection), TOWN_CANDIDATE_COUNT).data;
  const layout = useMemo(() => {
    // Zoomed out, a village's name would push out that of the city beside it.
    const firstTowns = areaTown && zoom === "near" ? [areaTown] : [];
    const otherTowns = (towns ?? []).filter(({ id }) => id !== firstTowns[0]?.id);
    const rankedTowns = [...firstTowns, ...otherTowns];
    return calculateMapLayout(content, projection, rankedTowns, fontSize);
  }, [content, zoom, projection, towns, areaTown, fontSize]);

  return { layout, projection, fontSize, zoom, setZoom };
}
