import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "@/components/ui/Button";
import type { CheckFlow } from "@/hooks/check/useCheckFlow";
import { useHaptics } from "@/hooks/device/useHaptics";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

interface AllHealthyButtonProps {
  flow: CheckFlow;
  variant?: "secondary" | "text";
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AllHealthyButton({
  flow,
  variant = "secondary",
  isDisabled,
  style,
}: AllHealthyButtonProps): ReactElement {
  const haptics = useHaptics();
  const isCompact = useIsCompact();
  return (
    <Button
      label="All three look healthy"
      icon={isCompact ? undefined : "checkmark-done"}
      variant={variant}
      size={isCompact || variant === "text" ? "small" : "large"}
      isDisabled={isDisabled}
      onPress={() => {
        haptics.playSelection();
        flow.editDraft({ type: "allRatedHealthy" });
      }}
      style={style}
    />
  );
}
