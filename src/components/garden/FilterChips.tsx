import type { ReactElement } from "react";
import { shallow } from "zustand/shallow";

import { ChipRow } from "@/components/ui/ChipRow";
import type { GardenFilter } from "@/domain/garden";
import type { GardenView } from "@/hooks/garden/useGardenView";

const LABELS = { all: "All", due: "Due", past: "Past plants" };

function getLabel(filter: GardenFilter): string {
  return filter.type === "location" ? filter.label : LABELS[filter.type];
}

export function FilterChips({ view }: { view: GardenView }): ReactElement {
  const chips = view.filters.map((filter) => ({
    key: `${filter.type} ${getLabel(filter)}`,
    label: getLabel(filter),
    isSelected: shallow(filter, view.filter),
    onPress: () => view.setFilter(filter),
  }));
  return <ChipRow label="Filter plants" chips={chips} />;
}
