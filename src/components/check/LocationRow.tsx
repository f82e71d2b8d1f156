import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { useTheme } from "@/contexts/ThemeContext";
import type { DraftLocation } from "@/domain/checkDraft";
import { encodeGeohash, getRegionGeohash } from "@/domain/geohash";
import { formatAccuracy, type LocationFix } from "@/domain/locationFix";
import { useSetting } from "@/hooks/app/useSettings";
import { useDistanceUnit } from "@/hooks/device/useDistanceUnit";
import { useNearestTown } from "@/hooks/towns/townQueries";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

type MissingLocationType = Exclude<DraftLocation["type"], "found" | "pending">;

const MISSING_LOCATION_TEXT: Record<MissingLocationType, { reason: string; action: string }> = {
  noPermission: { reason: "Location is off for Trefoil", action: "Turn on" },
  servicesDisabled: { reason: "Location services are off on this phone", action: "Try again" },
  noFix: { reason: "Your position couldn't be found", action: "Try again" },
  removed: { reason: "Removed from this check", action: "Use this spot" },
  expired: { reason: "None was added when you rated these leaves", action: "Use this spot" },
};

interface LocationRowProps {
  location: DraftLocation;
  onAdd: () => void;
  onRemove: () => void;
}

export function LocationRow({ location, onAdd, onRemove }: LocationRowProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();

  if (location.type === "pending") {
    return (
      <ListRow
        icon="location-outline"
        title="Finding location"
        subtitle="Save now to go without it"
        accessory={<ActivityIndicator color={colors.primary} aria-hidden />}
      />
    );
  }
  if (location.type === "found") return <FixRow fix={location} onRemove={onRemove} />;
  const { reason, action } = MISSING_LOCATION_TEXT[location.type];
  return (
    <ListRow
      icon="location-outline"
      title="No location"
      subtitle={reason}
      accessory={
        <Button
          label={action}
          variant="text"
          size="small"
          onPress={onAdd}
          style={isCompact && styles.stackedAction}
        />
      }
    />
  );
}

function FixRow({ fix, onRemove }: { fix: LocationFix; onRemove: () => void }): ReactElement {
  const backUpLocations = useSetting("backUpLocations");
  const distanceUnit = useDistanceUnit();
  const { data: town } = useNearestTown(fix.coordinates);
  const area = town
    ? `Near ${town.name}`
    : `Area ${getRegionGeohash(encodeGeohash(fix.coordinates))}`;
  const summary = [area, formatAccuracy(fix.accuracyMeters, distanceUnit)]
    .filter(Boolean)
    .join(" · ");
  return (
    <ListRow
      icon="location-outline"
      title="Location added"
      subtitle={backUpLocations ? `${summary}\nIt will be backed up to the server` : summary}
      accessory={
        <IconButton icon="close" label="Remove location" variant="plain" onPress={onRemove} />
      }
    />
  );
}

const styles = StyleSheet.create({
  stackedAction: { flexBasis: "100%", justifyContent: "flex-start", paddingHorizontal: 0 },
});
