import { DEMO_COORDINATES } from "./demoLocation";
import type { LaunchOptions } from "../launchOptions";

/** The demo reports a location among the in-memory server's demo signals. */
export const DEMO_LAUNCH_OPTIONS: LaunchOptions = {
  garden: "demo",
  overrideServices: () => ({
    findLocation: async () => ({
      type: "found",
      coordinates: DEMO_COORDINATES,
      accuracyMeters: 12,
    }),
  }),
};
