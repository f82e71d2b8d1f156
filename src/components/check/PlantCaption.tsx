import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type TextStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useRoundVisit } from "@/contexts/RoundVisitContext";
import { formatPlantLabel, formatPlantName, type NamedPlant } from "@/domain/plantLabel";

interface PlantCaptionProps {
  plant: NamedPlant;
  style?: StyleProp<TextStyle>;
}

/** The plant's name and where it grows, on one line. A round adds the plant's number below. */
export function PlantCaption({ plant, style }: PlantCaptionProps): ReactElement {
  const visit = useRoundVisit();
  const textProps = { variant: "caption", color: "textSecondary", numberOfLines: 1 } as const;
  const positionText = visit && `Plant ${visit.plantNumber} of ${visit.plantCount}`;
  return (
    <View
      accessible
      aria-label={[formatPlantLabel(plant), positionText].filter(Boolean).join(", ")}
    >
      <View style={styles.row}>
        <AppText {...textProps} style={style}>
          {formatPlantName(plant)}
        </AppText>
        {plant.locationLabel !== null && (
          <AppText {...textProps} style={[styles.location, style]}>
            {`\u00A0· ${plant.locationLabel}`}
          </AppText>
        )}
      </View>
      {positionText !== null && (
        <AppText {...textProps} isCentered style={style}>
          {positionText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center" },
  location: { flexShrink: 0, maxWidth: "60%" },
});
