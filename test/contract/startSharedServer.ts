import { startApiServer, type ApiServer } from "../../scripts/startApiServer";

declare global {
  /** Jest hands a value from its global setup to its global teardown only as a global. */
  var sharedServer: ApiServer;
}

export default async function startSharedServer(): Promise<void> {
  globalThis.sharedServer = await startApiServer();
  process.env.SHARED_SERVER_URL = globalThis.sharedServer.url;
}
