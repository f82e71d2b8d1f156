import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RecordCard } from "@/components/journal/RecordCard";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useToday } from "@/contexts/TodayContext";
import { formatDayAndTime } from "@/domain/dates";
import type { CareNote } from "@/domain/records";
import { capitalizeText } from "@/domain/text";

const CONFLICT_LABEL = "Kept from a note that was changed on two phones";

export const CareNoteRow = memo(function CareNoteRow({
  careNote,
}: {
  careNote: CareNote;
}): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const timeText = formatDayAndTime(careNote.performedAt, useToday());
  const { id, plantId, text, kind } = careNote;
  const origin = kind === "conflict" ? CONFLICT_LABEL : null;
  return (
    <RecordCard
      kind="careNote"
      record={careNote}
      label={`Edit note: ${[text, origin, timeText].filter(Boolean).join(", ")}`}
      retryLabel={`Retry syncing the note of ${timeText}`}
      onPress={() => navigation.navigate("CareNoteForm", { plantId, careNoteId: id })}
      caption={
        <AppText variant="caption" color="textSecondary">
          {capitalizeText(timeText)}
        </AppText>
      }
    >
      {origin && (
        <View style={styles.originRow}>
          <Icon name="git-merge-outline" color={colors.pending} size={16} />
          <AppText variant="captionStrong" color="pending" style={styles.text}>
            {origin}
          </AppText>
        </View>
      )}
      <View style={styles.textRow}>
        <AppText style={styles.text}>{text}</AppText>
        <Icon name="create-outline" color={colors.textSecondary} size={18} />
      </View>
    </RecordCard>
  );
});

const styles = StyleSheet.create({
  textRow: { flexDirection: "row", gap: SPACING.sm },
  originRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  text: { flex: 1 },
});
