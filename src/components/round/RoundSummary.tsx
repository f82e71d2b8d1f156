import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Illustration } from "@/components/ui/Illustration";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import type { GardenPlant } from "@/domain/records";
import type { RoundProgress } from "@/domain/round";
import { formatRoundCounts, formatRoundEnding } from "@/domain/roundText";
import { formatCount } from "@/domain/text";
import { useDeleteRound } from "@/hooks/round/roundQueries";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { RoundResults } from "./RoundResults";

/** A longer title takes smaller type, so that the results stay in view. */
const MAX_TITLE_LENGTH = 32;

interface RoundSummaryProps {
  locationLabel: string | null;
  progress: RoundProgress;
  plants: GardenPlant[];
  onRevisit: () => void;
}

/** The end of a round. Closing it deletes the round, and a kill does not. */
export function RoundSummary(props: RoundSummaryProps): ReactElement {
  const { locationLabel, progress, plants, onRevisit } = props;
  const navigation = useNavigation();
  const { colors } = useTheme();
  const deleteRound = useDeleteRound("deleteRound");
  const emblemSize = useIsCompact() ? 72 : 120;
  const title = formatRoundEnding(locationLabel, progress);
  const countsText = formatRoundCounts(progress);
  useAnnouncement(`${title}. ${countsText}`);
  useEffect(
    () => navigation.addListener("beforeRemove", () => deleteRound()),
    [navigation, deleteRound],
  );

  const emblemStyle = { width: emblemSize, backgroundColor: colors.primaryContainer };
  return (
    <ScrollScreen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <View style={[styles.header, progress.checkedCount === 0 && styles.centeredHeader]}>
        <View style={[styles.emblem, emblemStyle]}>
          <Illustration name="logo" size={emblemSize} />
        </View>
        <AppText
          variant={title.length > MAX_TITLE_LENGTH ? "heading" : "title"}
          role="heading"
          isCentered
        >
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {countsText}
        </AppText>
      </View>
      {progress.checkedCount > 0 && (
        <RoundResults plants={plants} showsLocations={locationLabel === null} />
      )}
      {progress.skippedCount > 0 && (
        <Button
          label={`Check ${formatCount(progress.skippedCount, "skipped plant")}`}
          variant="text"
          size="small"
          onPress={onRevisit}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: 2, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  centeredHeader: { flexGrow: 1, justifyContent: "center" },
  emblem: { marginBottom: SPACING.sm, borderRadius: RADII.pill },
});
