import type { IconName } from "@/components/ui/Icon";
import type { LocationStatus } from "@/hooks/signals/useSignalsArea";

interface LocationText {
  title: string;
  message: string;
  buttonLabel: string;
  faultIcon?: IconName;
}

const DEFAULT_TEXT: LocationText = {
  title: "See what is happening nearby",
  message: "Trefoil looks up a wide area around you, never your exact spot.",
  buttonLabel: "Use my location",
};

const TEXT_BY_STATUS: Partial<Record<LocationStatus, LocationText>> = {
  locating: { ...DEFAULT_TEXT, title: "Finding your area", buttonLabel: "Locating…" },
  denied: { ...DEFAULT_TEXT, title: "Location wasn't allowed", faultIcon: "lock-closed" },
  blocked: {
    title: "Location isn't allowed",
    message: "Allow it for Trefoil in your phone's settings, or search for a town.",
    buttonLabel: "Open settings",
    faultIcon: "lock-closed",
  },
  servicesDisabled: {
    title: "Location is switched off",
    message: "Switch it on in your phone's settings, or search for a town.",
    buttonLabel: "Try again",
    faultIcon: "power",
  },
  noFix: {
    title: "Couldn't find your location",
    message: "It may work better outdoors. You can also search for a town.",
    buttonLabel: "Try again",
    faultIcon: "locate",
  },
};

export function getLocationText(status: LocationStatus): LocationText {
  return TEXT_BY_STATUS[status] ?? DEFAULT_TEXT;
}
