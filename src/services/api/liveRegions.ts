import type { Clock } from "@/services/clock";

import { ApiError } from "./apiError";
import type { DeviceToken } from "./apiTypes";
import type { Authenticator } from "./authenticator";

export interface RegionListeners {
  /** Also called on each connection, since changes before it were not announced. */
  onChange: () => void;
  onConnectionChange?: (isConnected: boolean) => void;
}

export interface LiveContext {
  apiUrl: string;
  authenticator: Authenticator;
  clock: Clock;
}

/** The close code for a rejected token. */
const POLICY_VIOLATION = 1008;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Holds a socket open, reconnecting with backoff, until the returned function is called. */
export function subscribeToRegions(
  { apiUrl, authenticator, clock }: LiveContext,
  prefixes: string[],
  listeners: RegionListeners,
): () => void {
  let isSubscribed = true;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let releaseResource = (): void => {};

  /** Settles when the socket closes. */
  function holdSocket({ accessToken }: DeviceToken): Promise<void> {
    return new Promise((resolve, reject) => {
      if (!isSubscribed) return resolve();
      const socket = new WebSocket(`${apiUrl.replace(/^http/, "ws")}/signals/live`);
      releaseResource = () => socket.close();
      socket.onopen = () => {
        // Android ignores close() on a socket that is still connecting.
        if (isSubscribed) socket.send(JSON.stringify({ accessToken, prefixes }));
        else socket.close();
      };
      // Both message types, "subscribed" and "regionsChanged", call for a refetch.
      socket.onmessage = () => {
        if (!isSubscribed) return;
        reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
        listeners.onConnectionChange?.(true);
        listeners.onChange();
      };
      socket.onerror = () => reject(new ApiError("socket failed"));
      socket.onclose = ({ code }) =>
        code === POLICY_VIOLATION ? reject(new ApiError("token was rejected", 401)) : resolve();
    });
  }

  function scheduleReconnect(): void {
    if (!isSubscribed) return;
    listeners.onConnectionChange?.(false);
    releaseResource = clock.startTimer(connectSocket, reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function connectSocket(): void {
    authenticator.authorize(holdSocket).then(scheduleReconnect, scheduleReconnect);
  }

  connectSocket();
  return () => {
    isSubscribed = false;
    releaseResource();
  };
}
