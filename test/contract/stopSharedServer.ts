export default function stopSharedServer(): Promise<void> {
  return globalThis.sharedServer.stop();
}
