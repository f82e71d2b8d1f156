import Constants from "expo-constants";
import { Platform } from "react-native";

import {
  createPlatformServices,
  type PlatformServices,
} from "@/services/platform/platformServices";

import { API_PORT } from "./apiPort";
import { seedGarden } from "./demo/seedGarden";
import { createBrowserFakes } from "./fakes/browserFakes";
import { inertPressGuard } from "./fakes/pressGuard";
import type { LaunchOptions } from "./launchOptions";

/** The API runs on the computer that served the bundle. */
function getDevApiUrl(): string {
  const bundleHost = Constants.expoConfig?.hostUri ?? location.host;
  return `http://${new URL(`http://${bundleHost}`).hostname}:${API_PORT}`;
}

export async function createDevServices(options: LaunchOptions): Promise<PlatformServices> {
  const services = {
    ...createPlatformServices(options.apiUrl ?? getDevApiUrl()),
    ...(Platform.OS === "web" ? await createBrowserFakes() : {}),
    ...(options.skipsTransitions ? { pressGuard: inertPressGuard } : {}),
  };
  if (options.garden) await seedGarden(services, options.garden);
  return { ...services, ...options.overrideServices?.(services) };
}
