import type { PositionSource } from "@/services/platform/location";

/**
 * In a browser, expo-location files a watch under another id than its callback, and loses its
 * positions. This also dates each position by the page's clock, as a phone does.
 */
export const browserPositionSource: PositionSource = {
  areServicesEnabled: async () => true,
  getLastKnownPosition: async () => null,
  watchPosition: async (onPosition) => {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) => onPosition({ coords, timestamp: Date.now() }),
      null,
      // While another watch is open, a browser that has not moved would report nothing.
      { maximumAge: Infinity },
    );
    return { remove: () => navigator.geolocation.clearWatch(watchId) };
  },
};
