import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { RADII, SPACING } from "@/constants/layout";
import type { DistanceUnit } from "@/domain/distance";
import type { MapContent } from "@/domain/mapLayout";
import { calculateMapScale } from "@/domain/mapProjection";
import type { Town } from "@/domain/towns";
import { useMapView } from "@/hooks/signals/useMapView";

import { MapDrawing } from "./MapDrawing";
import { MapKey } from "./MapKey";
import { MapTapTarget } from "./MapTapTarget";
import { MapToolbar } from "./MapToolbar";

interface RegionMapProps {
  content: MapContent;
  /** The town that names the area, which the near view labels first. */
  areaTown: Town | null;
  unit: DistanceUnit;
  onSelect?: (geohash: string) => void;
}

export function RegionMap({ content, areaTown, unit, onSelect }: RegionMapProps): ReactElement {
  const { layout, projection, fontSize, zoom, setZoom } = useMapView(content, areaTown);
  const scale = calculateMapScale(projection, unit);
  const townNames = layout.labels.map(({ text }) => text).join(", ");
  return (
    <Card style={styles.card}>
      <View style={styles.map}>
        <MapTapTarget
          label={townNames === "" ? "Map without towns" : `Map of ${townNames}`}
          cells={layout.cells}
          onSelect={onSelect}
        >
          <MapDrawing layout={layout} projection={projection} scale={scale} fontSize={fontSize} />
        </MapTapTarget>
      </View>
      <View style={styles.footer}>
        <MapToolbar scale={scale} unit={unit} zoom={zoom} onZoomChange={setZoom} />
        {content.regions.length > 0 && <MapKey hasOutside={layout.hasOutside} />}
        {projection.isStretched && (
          <AppText variant="micro" color="textSecondary" style={styles.note}>
            This close to a pole, areas are drawn wider than they are. The scale holds from north to
            south.
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  map: { overflow: "hidden", borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  footer: { paddingHorizontal: SPACING.md },
  note: { marginBottom: SPACING.md },
});
