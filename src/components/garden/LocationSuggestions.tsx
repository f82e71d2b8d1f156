import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { SPACING } from "@/constants/layout";
import { areLabelsEqual, listLocationLabels } from "@/domain/garden";
import { createSearch } from "@/domain/search";
import { useGardenPlants } from "@/hooks/garden/plantQueries";

const MAX_SUGGESTION_COUNT = 8;

interface LocationSuggestionsProps {
  value: string;
  onSelect: (label: string) => void;
}

/** Offers the labels already in use. Text that is not one of them narrows the list. */
export function LocationSuggestions({ value, onSelect }: LocationSuggestionsProps): ReactElement {
  const plants = useGardenPlants().data;
  const labels = useMemo(() => listLocationLabels(plants ?? []), [plants]);
  const selectedLabel = labels.find((label) => areLabelsEqual(label, value.trim()));
  const matchingLabels = selectedLabel === undefined ? createSearch(labels, String)(value) : labels;
  const suggestions = matchingLabels.filter(
    (label, index) => index < MAX_SUGGESTION_COUNT || label === selectedLabel,
  );
  return (
    <View role="radiogroup" aria-label="Places in your garden" style={styles.chips}>
      {suggestions.map((label) => (
        <Chip
          key={label}
          label={label}
          isSelected={label === selectedLabel}
          onPress={() => onSelect(label === selectedLabel ? "" : label)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
