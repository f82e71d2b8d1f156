/** Returns an error in the shape with which an Expo native module rejects. */
export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}
