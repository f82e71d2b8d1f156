import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/contexts/TodayContext";
import { formatDraftProgress, listDraftPhotos, type CheckDraft } from "@/domain/checkDraft";
import { formatDayAndTime } from "@/domain/dates";
import { formatPlantLabel } from "@/domain/plantLabel";
import { useDiscardDraft, useDrafts } from "@/hooks/check/draftQueries";
import { usePlant } from "@/hooks/garden/plantQueries";
import { useUnfinishedRound } from "@/hooks/round/roundQueries";

/**
 * Offers to resume or discard the draft of `plantId`. Without it, offers every draft but the one
 * that the unfinished round resumes.
 */
export function DraftBanner({ plantId }: { plantId?: string }): ReactElement[] {
  const { data: drafts = [] } = useDrafts();
  const roundPlantId = useUnfinishedRound(null)?.progress.pendingPlantIds[0];
  return drafts
    .filter((draft) =>
      plantId === undefined ? draft.plantId !== roundPlantId : draft.plantId === plantId,
    )
    .map((draft) => <DraftCard key={draft.checkId} draft={draft} />);
}

function DraftCard({ draft }: { draft: CheckDraft }): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const { plantId } = draft;
  const { data: plant } = usePlant(plantId);
  const discardDraft = useDiscardDraft();
  if (!plant) return null;
  const plantLabel = formatPlantLabel(plant);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Thumbnail
          path={listDraftPhotos(draft)[0]?.path ?? null}
          severity={draft.leaves[1].severity}
          size={48}
        />
        <View style={styles.text}>
          <AppText variant="label">Unfinished check of {plantLabel}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDraftProgress(draft)} · {formatDayAndTime(draft.checkedAt, today)}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label="Discard"
          accessibilityLabel={`Discard the check of ${plantLabel}`}
          variant="secondary"
          size="small"
          onPress={() => discardDraft(draft)}
          style={styles.action}
        />
        <Button
          label="Resume"
          accessibilityLabel={`Resume the check of ${plantLabel}`}
          size="small"
          onPress={() => navigation.navigate("Check", { plantId, isResuming: true })}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1 },
});
