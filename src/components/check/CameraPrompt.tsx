import type { ReactElement, ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import type { PermissionControl } from "@/hooks/device/usePermission";

import { PromptLayout } from "./PromptLayout";

const PHOTO_EXPLANATION =
  "Photos help you see how a leaf changes, and they stay on this phone. You can also rate each leaf without one.";
const UNAVAILABLE_EXPLANATION =
  "Another app may be using it, or this phone may not have one. You can still rate each leaf.";

interface CameraPromptProps {
  obstacle: "undetermined" | "denied" | "blocked" | "unavailable";
  header: ReactElement;
  shortcut: ReactNode;
  declineLabel: string;
  permission: PermissionControl;
  onRetry: () => void;
  onDecline: () => void;
}

/** Explains why the camera is not running, and offers the alternatives. */
export function CameraPrompt({
  obstacle,
  header,
  shortcut,
  declineLabel,
  permission,
  onRetry,
  onDecline,
}: CameraPromptProps): ReactElement {
  const requestPermission = () => void permission.request();
  const settingsPrompt = {
    title: "The camera is off for Trefoil",
    label: "Open settings",
    onPress: permission.openSettings,
  };
  const { title, ...action } = {
    undetermined: {
      title: "Photograph each leaf",
      label: "Use the camera",
      onPress: requestPermission,
    },
    denied: settingsPrompt,
    blocked: settingsPrompt,
    unavailable: { title: "No camera is available", label: "Try again", onPress: onRetry },
  }[obstacle];

  return (
    <PromptLayout
      header={header}
      icon="camera"
      title={title}
      message={obstacle === "unavailable" ? UNAVAILABLE_EXPLANATION : PHOTO_EXPLANATION}
      inlineActions={
        <>
          {obstacle === "denied" && (
            <Button label="Ask me again" variant="text" size="small" onPress={requestPermission} />
          )}
          {shortcut}
        </>
      }
    >
      <Button {...action} />
      <Button label={declineLabel} variant="secondary" onPress={onDecline} />
    </PromptLayout>
  );
}
