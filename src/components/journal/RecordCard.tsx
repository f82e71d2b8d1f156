import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { PressableCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TARGET_SIZE, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import type { SyncStatus } from "@/domain/records";
import type { RecordKind } from "@/domain/syncSummary";
import { useRetryRecord } from "@/hooks/journal/useRetryRecord";
import { useFontScale } from "@/hooks/ui/useFontScale";

import { SYNC_STATES } from "./syncStates";

const BODY_PADDING = 14;
const RETRY_TEXT_WIDTH = 44;

interface RecordCardProps {
  kind: RecordKind;
  record: { id: string; syncStatus: SyncStatus };
  /** The sync state is appended to it. */
  label: string;
  retryLabel: string;
  onPress: () => void;
  thumbnail?: ReactElement;
  /** Shares the last line with the sync state. */
  caption: ReactElement;
  children: ReactNode;
}

/** A list row that shows the sync state of its record, with Retry if it has failed. */
export function RecordCard(props: RecordCardProps): ReactElement {
  const { record, thumbnail } = props;
  const { colors } = useTheme();
  const retryWidth = RETRY_TEXT_WIDTH * useFontScale();
  const { label, icon } = SYNC_STATES[record.syncStatus];
  const hasFailed = record.syncStatus === "failed";
  const color = hasFailed ? "error" : "textSecondary";

  return (
    <View style={styles.row}>
      <PressableCard label={`${props.label}, ${label}`} onPress={props.onPress} style={styles.card}>
        {thumbnail && <View style={styles.thumbnail}>{thumbnail}</View>}
        <View style={styles.body}>
          {props.children}
          <View style={styles.captionRow}>
            {props.caption}
            <View style={[styles.syncState, hasFailed && { paddingRight: retryWidth }]}>
              <Icon name={icon} color={colors[color]} size={16} />
              <AppText variant="caption" color={color}>
                {label}
              </AppText>
            </View>
          </View>
        </View>
      </PressableCard>
      {hasFailed && <RetryButton {...props} />}
    </View>
  );
}

/** Lies over the card as its sibling, because VoiceOver cannot reach a nested control. */
function RetryButton({ kind, record, retryLabel }: RecordCardProps): ReactElement {
  const retryRecord = useRetryRecord(kind, record.id);
  return (
    <Touchable aria-label={retryLabel} onPress={retryRecord} style={styles.retryButton}>
      <AppText variant="captionStrong" color="primary">
        Retry
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: 10 },
  card: { flexDirection: "row", padding: 0 },
  thumbnail: { padding: 10, paddingRight: 0 },
  body: { flex: 1, justifyContent: "space-between", gap: SPACING.xs, padding: BODY_PADDING },
  captionRow: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  syncState: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, marginLeft: "auto" },
  retryButton: {
    position: "absolute",
    right: 0,
    bottom: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: BODY_PADDING,
  },
});
