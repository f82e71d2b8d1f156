import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { useTheme } from "@/contexts/ThemeContext";
import type { LocationStatus } from "@/hooks/signals/useSignalsArea";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { getLocationText } from "./locationText";

interface DeviceAreaRowProps {
  status: LocationStatus;
  onLocate: () => void;
  onOpenSettings: () => void;
}

export function DeviceAreaRow({
  status,
  onLocate,
  onOpenSettings,
}: DeviceAreaRowProps): ReactElement {
  const { colors } = useTheme();
  const { title, message, faultIcon } = getLocationText(status);
  const fault = faultIcon && `${title}. ${message}`;
  useAnnouncement(fault ?? null, { isSilentOnMount: true });
  return (
    <ListGroup>
      {status === "locating" ? (
        <ListRow
          icon="navigate-outline"
          title={title}
          accessory={<ActivityIndicator color={colors.primary} aria-hidden />}
        />
      ) : (
        <ListRow
          icon="navigate-outline"
          title="Use my location"
          subtitle={fault}
          onPress={status === "blocked" ? onOpenSettings : onLocate}
        />
      )}
    </ListGroup>
  );
}
