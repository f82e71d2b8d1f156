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

export const CareNoteRow = memo(function CareNoteRow({
  careNote,
}: {
  careNote: CareNote;
}): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const timeText = formatDayAndTime(careNote.createdAt, useToday());
  const { id, plantId, text } = careNote;
  return (
    <RecordCard
      kind="careNote"
      record={careNote}
      label={`Edit note: ${text}, ${timeText}`}
      retryLabel={`Retry syncing the note of ${timeText}`}
      onPress={() => navigation.navigate("CareNoteForm", { plantId, careNoteId: id })}
      caption={
        <AppText variant="caption" color="textSecondary">
          {capitalizeText(timeText)}
        </AppText>
      }
    >
      <View style={styles.textRow}>
        <AppText style={styles.text}>{text}</AppText>
        <Icon name="create-outline" color={colors.textSecondary} size={18} />
      </View>
    </RecordCard>
  );
});

const styles = StyleSheet.create({
  textRow: { flexDirection: "row", gap: SPACING.sm },
  text: { flex: 1 },
});
