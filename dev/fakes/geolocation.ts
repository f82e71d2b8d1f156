/**
 * In a browser, expo-location accepts a cached position of any age, which the app would refuse as
 * stale. This requests a new position each time and dates it by the page's clock, as a phone does.
 */
export function installFreshGeolocation(): void {
  const { geolocation } = navigator;
  const getPosition = geolocation.getCurrentPosition.bind(geolocation);
  geolocation.getCurrentPosition = (onSuccess, onError, options) =>
    getPosition(
      (position) => onSuccess(Object.defineProperty(position, "timestamp", { value: Date.now() })),
      onError,
      { ...options, maximumAge: 0 },
    );
}
