import { Mutex } from "async-mutex";

import type { Clock } from "@/services/clock";
import type { PlatformServices } from "@/services/platform/platformServices";

import { hasStatus } from "./apiError";
import type { DeviceSession } from "./apiTypes";
import { createCredentialStore, type Credentials } from "./credentialStore";
import { createEndpoints } from "./endpoints";
import type { Transport } from "./transport";

export interface Authenticator {
  getDeviceId: () => Promise<string>;
  /** Calls `request` signed in. After a 401, signs in again and calls it once more. */
  authorize: <Result>(request: (session: DeviceSession) => Promise<Result>) => Promise<Result>;
  replaceCredentials: (credentials: Credentials) => Promise<void>;
}

export function createAuthenticator(
  { secureStore, createId }: Pick<PlatformServices, "secureStore" | "createId">,
  clock: Clock,
  transport: Transport,
): Authenticator {
  const { readCredentials, writeCredentials } = createCredentialStore(secureStore, clock);
  const mutex = new Mutex();
  let credentials: Credentials | null = null;

  async function saveCredentials(newCredentials: Credentials): Promise<Credentials> {
    await writeCredentials(newCredentials);
    credentials = newCredentials;
    return newCredentials;
  }

  async function loadCredentials(): Promise<Credentials> {
    credentials ??= await readCredentials();
    return credentials ?? saveCredentials({ deviceId: createId(), session: null });
  }

  /** A caller whose `rejectedSession` another caller has already replaced gets the replacement. */
  function getSession(rejectedSession?: DeviceSession): Promise<DeviceSession> {
    return mutex.runExclusive(async () => {
      const { deviceId, session } = await loadCredentials();
      if (session && session !== rejectedSession) return session;
      const newSession = await createEndpoints(transport).registerDevice(deviceId);
      await saveCredentials({ deviceId, session: newSession });
      return newSession;
    });
  }

  return {
    getDeviceId: async () => (credentials ?? (await mutex.runExclusive(loadCredentials))).deviceId,

    authorize: async (request) => {
      const session = await getSession();
      try {
        return await request(session);
      } catch (error) {
        if (!hasStatus(error, 401)) throw error;
        return request(await getSession(session));
      }
    },

    replaceCredentials: async (newCredentials) => {
      await mutex.runExclusive(() => saveCredentials(newCredentials));
    },
  };
}
