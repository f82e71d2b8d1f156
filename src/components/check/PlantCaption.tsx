import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type TextStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { TruncatedText } from "@/components/ui/TruncatedText";
import { useRoundVisit } from "@/contexts/RoundVisitContext";
import { formatPlantLabel, formatPlantName, type NamedPlant } from "@/domain/plantLabel";

interface PlantCaptionProps {
  plant: NamedPlant;
  /** Goes on the second line, after the plant's number in a round. */
  detail?: string;
  /** For all but the name. */
  style?: StyleProp<TextStyle>;
}

/** The plant's name and location label, on one line. A long name keeps its last word. */
export function PlantCaption({ plant, detail, style }: PlantCaptionProps): ReactElement {
  const visit = useRoundVisit();
  const positionText = visit && `Plant ${visit.plantNumber} of ${visit.plantCount}`;
  const secondLine = [positionText, detail].filter(Boolean).join(" · ");
  const textProps = { variant: "caption", color: "textSecondary" } as const;
  return (
    <>
      <View accessible aria-label={formatPlantLabel(plant)} style={styles.row}>
        <TruncatedText variant="captionStrong" text={formatPlantName(plant)} />
        {plant.locationLabel !== null && (
          <AppText {...textProps} numberOfLines={1} style={[styles.location, style]}>
            {`\u00A0· ${plant.locationLabel}`}
          </AppText>
        )}
      </View>
      {secondLine !== "" && (
        <AppText {...textProps} isCentered style={style}>
          {secondLine}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center" },
  location: { flexShrink: 0, maxWidth: "50%" },
});
