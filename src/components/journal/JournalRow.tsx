import { replaceEqualDeep } from "@tanstack/react-query";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SectionHeading } from "@/components/ui/SectionHeading";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/contexts/TodayContext";
import { formatMonth } from "@/domain/dates";
import type { JournalItem } from "@/domain/journal";
import type { Timestamp } from "@/domain/records";
import { capitalizeText } from "@/domain/text";

import { CareNoteRow } from "./CareNoteRow";
import { CheckRow } from "./CheckRow";

interface JournalRowProps {
  item: JournalItem;
}

function MonthHeading({ time }: { time: Timestamp }): ReactElement {
  return (
    <View style={styles.monthHeading}>
      <SectionHeading title={capitalizeText(formatMonth(time, useToday()))} />
    </View>
  );
}

/** react-query keeps an entry's identity only at the same index, and a new check shifts them all. */
function areItemsEqual(previous: JournalRowProps, next: JournalRowProps): boolean {
  return replaceEqualDeep(previous.item, next.item) === previous.item;
}

export const JournalRow = memo(function JournalRow({ item }: JournalRowProps): ReactElement {
  switch (item.type) {
    case "month":
      return <MonthHeading time={item.time} />;
    case "check":
      return <CheckRow check={item.check} />;
    case "careNote":
      return <CareNoteRow careNote={item.careNote} isBrief />;
  }
}, areItemsEqual);

const styles = StyleSheet.create({ monthHeading: { paddingBottom: SPACING.sm } });
