import type { ExpoConfig } from "expo/config";

import { version } from "../package.json";

/** This project only serves JavaScript. Native builds take their settings from ../app.config.ts. */
const config: ExpoConfig = {
  name: "Trefoil",
  slug: "trefoil",
  scheme: "trefoil",
  version,
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
};

export default config;
