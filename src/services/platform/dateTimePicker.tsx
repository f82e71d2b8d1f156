import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ComponentType, ReactElement } from "react";
import { Platform } from "react-native";

import type { Timestamp } from "@/domain/records";

/** A picker shows `value` in the system's time zone, and changes only its date or only its time. */
export interface PickerOptions {
  mode: "date" | "time";
  value: Timestamp;
  minTime?: Timestamp;
  maxTime?: Timestamp;
}

export interface InlinePickerProps extends PickerOptions {
  scheme: "light" | "dark";
  accentColor: string;
  onChange: (time: Timestamp) => void;
}

/** Android has a dialog of its own. iOS has a view, which the app presents. */
export type DateTimePicker =
  | {
      type: "dialog";
      /** Resolves to null if the user dismisses the dialog. */
      openDialog: (options: PickerOptions) => Promise<Timestamp | null>;
    }
  | { type: "inline"; InlinePicker: ComponentType<InlinePickerProps> };

function toNativeOptions({ mode, value, minTime, maxTime }: PickerOptions) {
  const minimumDate = minTime === undefined ? undefined : new Date(minTime);
  const maximumDate = maxTime === undefined ? undefined : new Date(maxTime);
  return { mode, value: new Date(value), minimumDate, maximumDate };
}

function openDialog(options: PickerOptions): Promise<Timestamp | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...toNativeOptions(options),
      onValueChange: (_event, date) => resolve(date.getTime()),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function InlinePicker(props: InlinePickerProps): ReactElement {
  return (
    <NativePicker
      {...toNativeOptions(props)}
      display={props.mode === "date" ? "inline" : "spinner"}
      themeVariant={props.scheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(date.getTime())}
    />
  );
}

export const nativeDateTimePicker: DateTimePicker =
  Platform.OS === "android" ? { type: "dialog", openDialog } : { type: "inline", InlinePicker };
