/** Returns the API's address, which Expo inlines into the bundle at build time. */
export function getApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== "string") {
    throw new Error("EXPO_PUBLIC_API_URL is not set. For development, run `npm run dev`.");
  }
  return apiUrl;
}
