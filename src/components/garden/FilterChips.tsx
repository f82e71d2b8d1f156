import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { GUTTER, SPACING } from "@/constants/layout";
import type { GardenFilter } from "@/domain/garden";

interface FilterChipsProps {
  locationLabels: string[];
  filter: GardenFilter;
  onChange: (filter: GardenFilter) => void;
}

export function FilterChips({ locationLabels, filter, onChange }: FilterChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter plants"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Chip
        label="All"
        isSelected={filter.type === "all"}
        onPress={() => onChange({ type: "all" })}
      />
      <Chip
        label="Due"
        isSelected={filter.type === "due"}
        onPress={() => onChange({ type: "due" })}
      />
      {locationLabels.map((label) => (
        <Chip
          key={label}
          label={label}
          isSelected={filter.type === "location" && filter.label === label}
          onPress={() => onChange({ type: "location", label })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -GUTTER },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
