import { Mutex } from "async-mutex";
import { object, string } from "yup";

import type { PlatformServices } from "@/services/platform/platformServices";

import { hasStatus } from "./apiError";
import type { DeviceSession } from "./apiTypes";
import { createEndpoints } from "./endpoints";
import type { Transport } from "./transport";

interface Credentials {
  deviceId: string;
  session: DeviceSession | null;
}

export interface Authenticator {
  getDeviceId: () => Promise<string>;
  /** Calls `request` signed in. After a 401, signs in again and calls it once more. */
  authorize: <Result>(request: (session: DeviceSession) => Promise<Result>) => Promise<Result>;
  replaceCredentials: (credentials: Credentials) => Promise<void>;
}

const CREDENTIALS_KEY = "credentials";

const credentialsSchema = object({
  deviceId: string().required(),
  session: object({ accessToken: string().required(), syncEpoch: string().required() }).nullable(),
});

export function createAuthenticator(
  { secureStore, createId }: Pick<PlatformServices, "secureStore" | "createId">,
  transport: Transport,
): Authenticator {
  const mutex = new Mutex();
  let credentials: Credentials | null = null;

  async function readCredentials(): Promise<Credentials | null> {
    try {
      const item = await secureStore.getItem(CREDENTIALS_KEY);
      return item === null ? null : credentialsSchema.validateSync(JSON.parse(item));
    } catch {
      // A system backup can restore the item without its key. The phone then gets a new identity,
      // and the new epoch makes sync upload the whole journal again.
      return null;
    }
  }

  async function saveCredentials(newCredentials: Credentials): Promise<Credentials> {
    await secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(newCredentials));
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
