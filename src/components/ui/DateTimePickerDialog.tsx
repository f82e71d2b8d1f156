import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { GUTTER } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useDateTimePicker, type PickerRequest } from "@/hooks/device/useDateTimePicker";

import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface DateTimePickerDialogProps extends PickerRequest {
  title: string;
}

/** The system's date or time picker. Mount it to open it, and unmount it in `onClose`. */
export function DateTimePickerDialog({
  title,
  ...request
}: DateTimePickerDialogProps): ReactElement | null {
  const { colors, scheme } = useTheme();
  const [time, setTime] = useState(request.value);
  const picker = useDateTimePicker(request);
  if (picker === null) return null;

  function confirmTime(): void {
    request.onSelect(time);
    request.onClose();
  }

  return (
    <Sheet title={title} isVisible onClose={request.onClose}>
      <View style={styles.picker}>
        <picker.InlinePicker
          mode={request.mode}
          value={time}
          minTime={request.minTime}
          maxTime={request.maxTime}
          scheme={scheme}
          accentColor={colors.primary}
          onChange={setTime}
        />
      </View>
      <Button label="Done" onPress={confirmTime} />
    </Sheet>
  );
}

// The iOS calendar is about 320 points wide, so on the narrowest phone it needs the gutters too.
const styles = StyleSheet.create({ picker: { alignItems: "center", marginHorizontal: -GUTTER } });
