import { useMemo, type ReactElement } from "react";

import { ChipRow } from "@/components/ui/ChipRow";
import { areLabelsEqual } from "@/domain/garden";
import { listLocationLabels } from "@/domain/locationLabels";
import { matchesQuery } from "@/domain/search";
import { useGardenPlants } from "@/hooks/garden/plantQueries";

interface LocationSuggestionsProps {
  value: string;
  onSelect: (label: string) => void;
}

/** Offers the labels already in use. Text that is not one of them narrows the list. */
export function LocationSuggestions({
  value,
  onSelect,
}: LocationSuggestionsProps): ReactElement | null {
  const plants = useGardenPlants().data;
  const labels = useMemo(() => listLocationLabels(plants ?? []), [plants]);
  const selectedLabel = labels.find((label) => areLabelsEqual(label, value.trim()));
  const chips = labels
    .filter((label) => selectedLabel !== undefined || matchesQuery(label, value))
    .map((label) => ({
      key: `location ${label}`,
      label,
      isSelected: label === selectedLabel,
      onPress: () => onSelect(label === selectedLabel ? "" : label),
    }));
  return chips.length > 0 ? <ChipRow label="Places in your garden" chips={chips} /> : null;
}
