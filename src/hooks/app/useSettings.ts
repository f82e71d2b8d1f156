import { useStore } from "zustand";

import { useServices } from "@/contexts/ServicesContext";
import type { Settings } from "@/services/settings";

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settings, (settings) => settings[key]);
}

/** The privacy switches are left out, because changing them has side effects on the queue. */
type Preferences = Omit<Settings, "shareSignals" | "backUpLocations">;

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { settings } = useServices();
  return (changes) => settings.setState(changes);
}
