import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { DateTimePickerDialog } from "@/components/ui/DateTimePickerDialog";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/contexts/TodayContext";
import { getMidday } from "@/domain/careNotes";
import { formatDate } from "@/domain/dates";
import { countCalendarDays, getStartOfDay } from "@/domain/localTime";
import type { Timestamp } from "@/domain/records";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

/** Without a limit, the calendars offer years before 1970, which a note cannot store. */
const MAX_AGE_IN_DAYS = 3650;

interface DayPickerProps {
  /** Midday of the chosen day, as is the argument of `onChange`. */
  value: Timestamp;
  onChange: (day: Timestamp) => void;
}

/** Chooses today or an earlier day. */
export function DayPicker({ value, onChange }: DayPickerProps): ReactElement {
  const today = useToday();
  const isCompact = useIsCompact();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const ageInDays = countCalendarDays(value, today);
  const isOtherDay = ageInDays !== 0 && ageInDays !== 1;
  const selectDay = (time: Timestamp): void => onChange(getMidday(time));

  return (
    <View style={styles.picker}>
      <AppText variant="label">When</AppText>
      <View role="radiogroup" aria-label="When" style={styles.options}>
        <Chip label="Today" isSelected={ageInDays === 0} onPress={() => selectDay(today)} />
        <Chip
          label="Yesterday"
          isSelected={ageInDays === 1}
          onPress={() => selectDay(getStartOfDay(today, -1))}
        />
        <Chip
          label={isOtherDay ? formatDate(value, today) : "Earlier"}
          icon={isCompact ? undefined : "calendar-outline"}
          isSelected={isOtherDay}
          onPress={() => setIsCalendarOpen(true)}
        />
      </View>
      {isCalendarOpen && (
        <DateTimePickerDialog
          mode="date"
          title="When did you do it?"
          value={ageInDays > 1 ? value : getMidday(getStartOfDay(today, -2))}
          minTime={getStartOfDay(today, -MAX_AGE_IN_DAYS)}
          maxTime={getStartOfDay(today, 1) - 1}
          onSelect={selectDay}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs },
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, rowGap: SPACING.xs },
});
