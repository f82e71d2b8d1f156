import * as Location from "expo-location";

import type { PositionSource } from "./location";

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // By default Android reports a position only after 50 m of movement, however much better it is.
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

export const expoPositionSource: PositionSource = {
  areServicesEnabled: () => Location.hasServicesEnabledAsync(),
  getLastKnownPosition: () => Location.getLastKnownPositionAsync(),
  watchPosition: (onPosition) => Location.watchPositionAsync(WATCH_OPTIONS, onPosition),
};
