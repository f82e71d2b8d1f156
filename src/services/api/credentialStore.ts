import { millisecondsInMinute } from "date-fns/constants";
import { object, string } from "yup";

import type { JournalOperation } from "@/domain/syncSummary";
import type { Clock } from "@/services/clock";
import type { KeyValueStore } from "@/services/platform/keyValueStore";

import type { DeviceToken } from "./apiTypes";

/** An operation that may have deleted the journal from the server, and has not been settled. */
export interface Intent {
  operation: JournalOperation;
  /** The device id that this phone takes when the operation completes. */
  nextDeviceId: string;
}

export interface Credentials {
  deviceId: string;
  token: DeviceToken | null;
  intent: Intent | null;
}

export interface CredentialStore {
  /** Returns null if the item is missing or lost. Rejects while a failure may be transient. */
  readCredentials: () => Promise<Credentials | null>;
  writeCredentials: (credentials: Credentials) => Promise<void>;
}

const CREDENTIALS_KEY = "credentials";
const UNREADABLE_TIMEOUT_MS = millisecondsInMinute;

const credentialsSchema = object({
  deviceId: string().required(),
  // An item without a token only needs another sign-in.
  token: object({ accessToken: string().required(), syncEpoch: string().required() })
    .nullable()
    .default(null),
  intent: object({
    operation: string<JournalOperation>().oneOf(["erase", "restore"]).required(),
    nextDeviceId: string().required(),
  })
    .nullable()
    .default(null),
});

export function createCredentialStore(secureStore: KeyValueStore, clock: Clock): CredentialStore {
  let firstFailureTime: number | undefined;

  return {
    readCredentials: async () => {
      try {
        const item = await secureStore.getItem(CREDENTIALS_KEY);
        return item === null ? null : credentialsSchema.validateSync(JSON.parse(item));
      } catch (error) {
        // Android throws the same error for a busy keystore and for a lost key. Replacing the item
        // invalidates the recovery code, so only a failure that persists counts as a loss.
        firstFailureTime ??= clock.getTime();
        if (clock.getTime() - firstFailureTime < UNREADABLE_TIMEOUT_MS) throw error;
        return null;
      }
    },
    writeCredentials: (credentials) =>
      secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  };
}
