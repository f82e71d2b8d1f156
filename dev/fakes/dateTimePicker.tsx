import type { ReactElement } from "react";

import { formatIsoDate, formatIsoTime } from "@/domain/localTime";
import type { DateTimePicker, InlinePickerProps } from "@/services/platform/dateTimePicker";

function InlinePicker(props: InlinePickerProps): ReactElement {
  const { mode, value, minTime, maxTime, scheme, onChange } = props;
  const fields = { date: formatIsoDate(value), time: formatIsoTime(value) };

  function handleInput(input: HTMLInputElement): void {
    if (!input.validity.valid) return;
    const edited = { ...fields, [mode]: input.value };
    // A date with a time and no offset is parsed as local. A date alone would be UTC.
    onChange(Date.parse(`${edited.date}T${edited.time}`));
  }

  return (
    <input
      type={mode}
      aria-label={mode === "date" ? "Date" : "Time"}
      required
      defaultValue={fields[mode]}
      min={mode === "date" && minTime !== undefined ? formatIsoDate(minTime) : undefined}
      max={mode === "date" && maxTime !== undefined ? formatIsoDate(maxTime) : undefined}
      onChange={({ target }) => handleInput(target)}
      style={{ colorScheme: scheme, font: "20px Inter-Regular", padding: 12, margin: 12 }}
    />
  );
}

/** The browser's own date or time input, presented as the iOS view is. */
export const browserDateTimePicker: DateTimePicker = { type: "inline", InlinePicker };
