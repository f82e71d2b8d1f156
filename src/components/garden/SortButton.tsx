import { useState, type ReactElement } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { OptionSheet, type Option } from "@/components/ui/OptionSheet";
import type { GardenSortOrder } from "@/domain/garden";
import { useSetting, useUpdatePreferences } from "@/hooks/app/useSettings";

const SORT_OPTIONS: Option<GardenSortOrder>[] = [
  { value: "priority", label: "Priority", icon: "alarm-outline" },
  { value: "place", label: "Place", icon: "location-outline" },
  { value: "name", label: "Name", icon: "text-outline" },
  { value: "lastCheck", label: "Last check", icon: "time-outline" },
];

export function SortButton(): ReactElement {
  const sortOrder = useSetting("gardenSortOrder");
  const updatePreferences = useUpdatePreferences();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="swap-vertical"
        label="Sort plants"
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title="Sort by"
        options={SORT_OPTIONS}
        selectedValue={sortOrder}
        isVisible={isSheetVisible}
        onSelect={(gardenSortOrder) => updatePreferences({ gardenSortOrder })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
