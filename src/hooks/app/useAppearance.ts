import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { Settings } from "@/services/settings";

import { useSetting } from "./useSettings";

/** Returns the Appearance setting, and keeps the system's own controls in step with it. */
export function useAppearance(): Settings["appearance"] {
  const { setNativeAppearance } = useServices();
  const appearance = useSetting("appearance");
  useEffect(() => setNativeAppearance(appearance), [appearance, setNativeAppearance]);
  return appearance;
}
