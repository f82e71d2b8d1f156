import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useServices } from "@/contexts/ServicesContext";
import { saveSettings, type Settings } from "@/services/settings";

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settings, (settings) => settings[key]);
}

/** The privacy switches are left out, because changing them has side effects on the queue. */
type Preferences = Omit<Settings, "shareSignals" | "backUpLocations">;

/** A change that cannot be stored is reverted, and the user is told. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { settings } = useServices();
  return useMutation({
    mutationKey: ["savePreferences"],
    mutationFn: (changes: Partial<Preferences>) => saveSettings(settings, changes),
    meta: { failureMessage: "Couldn't save your choice." },
  }).mutate;
}
