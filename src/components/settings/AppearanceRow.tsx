import { useState, type ReactElement } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { useSetting, useUpdatePreferences } from "@/hooks/app/useSettings";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "System", icon: "phone-portrait-outline" },
  { value: "light", label: "Light", icon: "sunny-outline" },
  { value: "dark", label: "Dark", icon: "moon-outline" },
] as const;

export function AppearanceRow(): ReactElement {
  const appearance = useSetting("appearance");
  const updatePreferences = useUpdatePreferences();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast"
        title="Appearance"
        value={APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        selectedValue={appearance}
        isVisible={isSheetVisible}
        onSelect={(value) => updatePreferences({ appearance: value })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
