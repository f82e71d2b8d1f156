import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { getCellGrid, getCenterCell } from "@/domain/cells";
import type { ReferenceFrame } from "@/domain/regionText";
import type { Region } from "@/domain/regions";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { EmptyCell, RegionCell } from "./MapCell";
import { MapLegend } from "./MapLegend";
import { RegionSheet } from "./RegionSheet";

const ROW_COUNT = 5;

interface CellMapProps {
  regions: Region[];
  frame: ReferenceFrame;
}

/** The cells around the area, north up. Each cell is at least 44 wide. */
export function CellMap({ regions, frame }: CellMapProps): ReactElement {
  const columnCount = useIsCompact() ? 5 : 7;
  // The geohash outlives `isVisible`, so the sheet keeps its content while it fades out.
  const [sheet, setSheet] = useState({ geohash: "", isVisible: false });
  const grid = getCellGrid(getCenterCell(frame.area.geohash), ROW_COUNT, columnCount);
  const regionsByGeohash = new Map(regions.map((region) => [region.geohash, region]));
  const selectedRegion = regionsByGeohash.get(sheet.geohash);

  function renderCell(geohash: string): ReactElement {
    const region = regionsByGeohash.get(geohash);
    return (
      <View key={geohash} style={styles.slot}>
        {region ? (
          <RegionCell
            region={region}
            frame={frame}
            onPress={() => setSheet({ geohash, isVisible: true })}
          />
        ) : (
          <EmptyCell />
        )}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      {grid.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(renderCell)}
        </View>
      ))}
      <MapLegend frame={frame} />
      {selectedRegion && (
        <RegionSheet
          region={selectedRegion}
          frame={frame}
          isVisible={sheet.isVisible}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  row: { flexDirection: "row" },
  slot: { flex: 1, aspectRatio: 1 },
});
