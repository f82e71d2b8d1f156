import { Mutex } from "async-mutex";

import type { Clock } from "@/services/clock";
import type { PlatformServices } from "@/services/platform/platformServices";

import { hasStatus } from "./apiError";
import type { DeviceToken } from "./apiTypes";
import { createCredentialStore, type Credentials, type Intent } from "./credentialStore";
import { createEndpoints } from "./endpoints";
import type { Transport } from "./transport";

export interface Authenticator {
  getDeviceId: () => Promise<string>;
  /** Calls `request` signed in. After a 401, signs in again and calls it once more. */
  authorize: <Result>(request: (token: DeviceToken) => Promise<Result>) => Promise<Result>;
  getIntent: () => Promise<Intent | null>;
  updateCredentials: (changes: Partial<Credentials>) => Promise<void>;
}

interface AuthenticatorDependencies extends Pick<PlatformServices, "secureStore" | "createId"> {
  clock: Clock;
  transport: Transport;
  /** Awaited before a new device id is stored, so that a kill cannot hide the replacement. */
  onMissingCredentials?: () => Promise<void>;
}

export function createAuthenticator(dependencies: AuthenticatorDependencies): Authenticator {
  const { secureStore, createId, clock, transport, onMissingCredentials } = dependencies;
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
    if (credentials) return credentials;
    await onMissingCredentials?.();
    return saveCredentials({ deviceId: createId(), token: null, intent: null });
  }

  /** Loaded credentials are returned without waiting for a sign-in, which holds the mutex. */
  async function getCredentials(): Promise<Credentials> {
    return credentials ?? mutex.runExclusive(loadCredentials);
  }

  /** A caller whose `rejectedToken` another caller has already replaced gets the replacement. */
  function getToken(rejectedToken?: DeviceToken): Promise<DeviceToken> {
    return mutex.runExclusive(async () => {
      const { deviceId, token, intent } = await loadCredentials();
      if (token && token !== rejectedToken) return token;
      const newToken = await createEndpoints(transport).registerDevice(deviceId);
      await saveCredentials({ deviceId, token: newToken, intent });
      return newToken;
    });
  }

  return {
    getDeviceId: async () => (await getCredentials()).deviceId,
    getIntent: async () => (await getCredentials()).intent,

    authorize: async (request) => {
      const token = await getToken();
      try {
        return await request(token);
      } catch (error) {
        if (!hasStatus(error, 401)) throw error;
        return request(await getToken(token));
      }
    },

    updateCredentials: (changes) =>
      mutex.runExclusive(async () => {
        await saveCredentials({ ...(await loadCredentials()), ...changes });
      }),
  };
}
