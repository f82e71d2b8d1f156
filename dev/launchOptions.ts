import type { PlatformServices } from "@/services/platform/platformServices";

import type { PlantSeed } from "./demo/plantSeed";

export interface LaunchOptions {
  apiUrl?: string;
  /** Stored at the first launch only. "beds" has 60 plants in six beds, and "large" has 500. */
  garden?: "demo" | "beds" | "large" | PlantSeed[];
  /** Lets presses through during transitions, so that a test does not wait for each one. */
  skipsTransitions?: boolean;
  overrideServices?: (services: PlatformServices) => Partial<PlatformServices>;
}

declare global {
  /** Browser tests set this before the bundle loads. */
  var trefoilLaunchOptions: LaunchOptions | undefined;
}
