import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { PressableCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TARGET_SIZE, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { FUTURE_DATE_LABEL } from "@/domain/futureDates";
import type { SyncStatus, Timestamp } from "@/domain/records";
import type { RecordKind } from "@/domain/syncSummary";
import { useIsDatedInFuture } from "@/hooks/journal/useIsDatedInFuture";
import { useRetryRecord } from "@/hooks/journal/useRetryRecord";
import { useFontScale } from "@/hooks/ui/useFontScale";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { SYNC_STATES } from "./syncStates";

const CARD_PADDING = 10;
const END_PADDING = 14;
const RETRY_TEXT_WIDTH = 44;

export function getThumbnailSize(isCompact: boolean): number {
  return isCompact ? 44 : 56;
}

interface RecordCardProps {
  kind: RecordKind;
  record: { id: string; syncStatus: SyncStatus };
  /** The row says so if it lies in the future, which explains why the record is listed last. */
  time: Timestamp;
  /** The future date and the sync state are appended to it, if they are shown. */
  label: string;
  retryLabel: string;
  onPress: () => void;
  thumbnail: ReactElement;
  heading?: ReactElement;
  /** Shares its line with the sync state. */
  caption: ReactElement;
  /** Stands below the caption. */
  children: ReactNode;
  /** Lies on the screen's background, with no card. */
  isPlain?: boolean;
  isSyncedStateHidden?: boolean;
}

/** A list row that shows the sync state of its record, with Retry if it has failed. */
export function RecordCard(props: RecordCardProps): ReactElement {
  const { syncStatus } = props.record;
  const hasFailed = syncStatus === "failed";
  const isStateShown = syncStatus !== "synced" || !props.isSyncedStateHidden;
  const isCompact = useIsCompact();
  // Retry lies over the last line, and a compact caption leaves no room beside it.
  const isStateLast = hasFailed || isCompact;
  const state = isStateShown && <SyncState syncStatus={syncStatus} />;
  const cardStyle = [styles.card, isCompact && styles.compactCard];
  const isDatedInFuture = useIsDatedInFuture(props.time);
  const label = [
    props.label,
    isDatedInFuture && FUTURE_DATE_LABEL,
    isStateShown && SYNC_STATES[syncStatus].label,
  ]
    .filter(Boolean)
    .join(", ");

  const content = (
    <>
      {props.thumbnail}
      <View style={styles.body}>
        {props.heading}
        <View style={styles.captionRow}>
          {props.caption}
          {!isStateLast && state}
        </View>
        {props.children}
        {isDatedInFuture && (
          <AppText variant="caption" color="error">
            {FUTURE_DATE_LABEL}
          </AppText>
        )}
        {isStateLast && state}
      </View>
    </>
  );
  return (
    <View style={props.isPlain ? styles.plainRow : styles.row}>
      {props.isPlain ? (
        <Touchable aria-label={label} onPress={() => props.onPress()} style={cardStyle}>
          {content}
        </Touchable>
      ) : (
        <PressableCard label={label} onPress={props.onPress} style={cardStyle}>
          {content}
        </PressableCard>
      )}
      {hasFailed && <RetryButton {...props} />}
    </View>
  );
}

function SyncState({ syncStatus }: { syncStatus: SyncStatus }): ReactElement {
  const { colors } = useTheme();
  const retryWidth = RETRY_TEXT_WIDTH * useFontScale();
  const { label, icon } = SYNC_STATES[syncStatus];
  const hasFailed = syncStatus === "failed";
  const color = hasFailed ? "error" : "textSecondary";
  return (
    <View style={[styles.syncState, hasFailed && { paddingRight: retryWidth }]}>
      <Icon name={icon} color={colors[color]} size={16} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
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
  plainRow: { marginTop: -SPACING.sm, marginBottom: 2 },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: CARD_PADDING,
    paddingRight: END_PADDING,
  },
  compactCard: { alignItems: "flex-start" },
  body: { flex: 1, alignSelf: "center", gap: 3 },
  captionRow: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xs },
  syncState: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, marginLeft: "auto" },
  retryButton: {
    position: "absolute",
    right: 0,
    bottom: 0,
    justifyContent: "flex-end",
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: END_PADDING,
    paddingBottom: CARD_PADDING,
  },
});
