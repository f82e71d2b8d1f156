import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type TextStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { formatPlantLabel, type NamedPlant } from "@/domain/plantLabel";

interface PlantCaptionProps {
  plant: NamedPlant;
  style?: StyleProp<TextStyle>;
}

/** The plant's name and where it grows, on one line. A long name is cut first. */
export function PlantCaption({ plant, style }: PlantCaptionProps): ReactElement {
  const textProps = { variant: "caption", color: "textSecondary", numberOfLines: 1 } as const;
  return (
    <View accessible aria-label={formatPlantLabel(plant)} style={styles.row}>
      <AppText {...textProps} style={style}>
        {plant.name}
      </AppText>
      {plant.locationLabel !== null && (
        <AppText {...textProps} style={[styles.location, style]}>
          {`\u00A0· ${plant.locationLabel}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center" },
  location: { flexShrink: 0, maxWidth: "60%" },
});
