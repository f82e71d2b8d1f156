import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { ListGroup } from "./ListRow";
import { Sheet } from "./Sheet";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  icon: IconName;
}

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  isVisible: boolean;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice, which closes the sheet. */
export function OptionSheet<Value extends string>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { colors } = useTheme();

  function selectValue(value: Value): void {
    onSelect(value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map(({ value, label, icon }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={value === selectedValue}
            onPress={() => selectValue(value)}
            style={styles.option}
          >
            <IconTile name={icon} />
            <AppText variant="label" style={styles.label}>
              {label}
            </AppText>
            {value === selectedValue && (
              <Icon name="checkmark-circle" color={colors.primary} size={24} />
            )}
          </Touchable>
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: 12 },
  label: { flex: 1 },
});
