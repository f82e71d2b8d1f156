import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { RADII } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useToday } from "@/contexts/TodayContext";
import { CARE_NOTE_KIND_LABELS, getCareKind, getTypedText } from "@/domain/careNotes";
import { formatDay } from "@/domain/dates";
import type { CareNote } from "@/domain/records";
import { capitalizeText, preventLineBreaks } from "@/domain/text";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { getThumbnailSize, RecordCard } from "./RecordCard";
import { CARE_NOTE_ICONS } from "./careNoteIcons";

const ICON_CIRCLE_SIZE = 36;

function KindIcon({ kind, width }: Pick<CareNote, "kind"> & { width: number }): ReactElement {
  const { colors } = useTheme();
  const [color, backgroundColor] =
    kind === "treatment"
      ? [colors.treatment, colors.treatmentContainer]
      : [colors.textSecondary, colors.neutralContainer];
  return (
    <View style={[styles.iconColumn, { width }]}>
      <View style={[styles.iconCircle, { backgroundColor }]}>
        <Icon name={kind ? CARE_NOTE_ICONS[kind] : "document-text"} color={color} size={18} />
      </View>
    </View>
  );
}

interface CareNoteRowProps {
  careNote: CareNote;
  /** For the journal: no card, and only the start of the text. */
  isBrief?: boolean;
}

export const CareNoteRow = memo(function CareNoteRow({
  careNote,
  isBrief = false,
}: CareNoteRowProps): ReactElement {
  const navigation = useNavigation();
  const thumbnailSize = getThumbnailSize(useIsCompact());
  const dayText = formatDay(careNote.performedAt, useToday());
  const careKind = getCareKind(careNote);
  const kindLabel = careNote.kind && CARE_NOTE_KIND_LABELS[careNote.kind];
  const text = getTypedText(careNote);

  return (
    <RecordCard
      kind="careNote"
      record={careNote}
      time={careNote.performedAt}
      label={`Edit note: ${[kindLabel, text, dayText].filter(Boolean).join(", ")}`}
      retryLabel={`Retry syncing the note of ${dayText}`}
      onPress={() => navigation.navigate("CareNoteForm", { plantId: careNote.plantId, careNote })}
      isPlain={isBrief}
      isSyncedStateHidden
      thumbnail={
        <KindIcon kind={careNote.kind} width={isBrief ? thumbnailSize : ICON_CIRCLE_SIZE} />
      }
      caption={
        <AppText variant="label">
          {careKind ? kindLabel : "Note"} · {preventLineBreaks(capitalizeText(dayText))}
        </AppText>
      }
    >
      {careNote.kind === "conflict" && (
        <AppText variant="captionStrong" color="textSecondary">
          {kindLabel}
        </AppText>
      )}
      {text !== "" && isBrief && (
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {text}
        </AppText>
      )}
      {text !== "" && !isBrief && <AppText>{text}</AppText>}
    </RecordCard>
  );
});

const styles = StyleSheet.create({
  iconColumn: { alignSelf: "flex-start", alignItems: "center" },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
