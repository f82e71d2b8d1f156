import { useEffect, useEffectEvent, type ComponentType } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { Timestamp } from "@/domain/records";
import type { InlinePickerProps, PickerOptions } from "@/services/platform/dateTimePicker";

import { showErrorToast } from "../ui/toast";

export interface PickerRequest extends PickerOptions {
  onSelect: (time: Timestamp) => void;
  /** Called after `onSelect`, and also if the user picks nothing. */
  onClose: () => void;
}

/** Opens the system's dialog on mount and returns null, or returns the view to present instead. */
export function useDateTimePicker(request: PickerRequest): {
  InlinePicker: ComponentType<InlinePickerProps>;
} | null {
  const { dateTimePicker, reportError } = useServices();

  const openDialog = useEffectEvent(async () => {
    if (dateTimePicker.type !== "dialog") return;
    try {
      const time = await dateTimePicker.openDialog(request);
      if (time !== null) request.onSelect(time);
    } catch (error) {
      reportError("openDateTimePicker", error);
      showErrorToast(`Couldn't open the ${request.mode} picker. Try again.`);
    }
    request.onClose();
  });
  useEffect(() => void openDialog(), []);

  return dateTimePicker.type === "inline" ? dateTimePicker : null;
}
