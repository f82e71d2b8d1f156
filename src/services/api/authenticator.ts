import { Mutex } from "async-mutex";

import type { Clock } from "@/services/clock";
import type { PlatformServices } from "@/services/platform/platformServices";

import { hasStatus } from "./apiError";
import type { DeviceToken } from "./apiTypes";
import { createCredentialStore, type Credentials } from "./credentialStore";
import { createEndpoints } from "./endpoints";
import type { Transport } from "./transport";

export interface Authenticator {
  getDeviceId: () => Promise<string>;
  /** Calls `request` signed in. After a 401, signs in again and calls it once more. */
  authorize: <Result>(request: (token: DeviceToken) => Promise<Result>) => Promise<Result>;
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
    return credentials ?? saveCredentials({ deviceId: createId(), token: null });
  }

  /** A caller whose `rejectedToken` another caller has already replaced gets the replacement. */
  function getToken(rejectedToken?: DeviceToken): Promise<DeviceToken> {
    return mutex.runExclusive(async () => {
      const { deviceId, token } = await loadCredentials();
      if (token && token !== rejectedToken) return token;
      const newToken = await createEndpoints(transport).registerDevice(deviceId);
      await saveCredentials({ deviceId, token: newToken });
      return newToken;
    });
  }

  return {
    getDeviceId: async () => (credentials ?? (await mutex.runExclusive(loadCredentials))).deviceId,

    authorize: async (request) => {
      const token = await getToken();
      try {
        return await request(token);
      } catch (error) {
        if (!hasStatus(error, 401)) throw error;
        return request(await getToken(token));
      }
    },

    replaceCredentials: async (newCredentials) => {
      await mutex.runExclusive(() => saveCredentials(newCredentials));
    },
  };
}
