import { object, string } from "yup";

import type { Clock } from "@/services/clock";
import type { ReportError } from "@/services/platform/errorLog";
import type { OpenSocket } from "@/services/platform/socket";

import { ApiError } from "./apiError";
import type { DeviceToken } from "./apiTypes";
import type { Authenticator } from "./authenticator";

/** On "socketLimit", the server refused the socket because this journal has too many open. */
export type LiveStatus = "live" | "disconnected" | "socketLimit";

export interface RegionListeners {
  /** Also called on each connection, since changes before it were not announced. */
  onChange: () => void;
  onStatusChange?: (status: LiveStatus) => void;
}

export interface LiveContext {
  apiUrl: string;
  authenticator: Authenticator;
  clock: Clock;
  openSocket: OpenSocket;
  reportError: ReportError;
}

/** The close code for a rejected token. */
const POLICY_VIOLATION = 1008;
/** The close code for both the socket limit and a database outage. */
const TRY_AGAIN_LATER = 1013;
const SOCKET_LIMIT_REASON = "Too many sockets";

/** Slightly more than two of the server's heartbeat intervals. */
const IDLE_TIMEOUT_MS = 45_000;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

const heartbeatSchema = object({ type: string().required().oneOf(["heartbeat"]) }).json();

/** Keeps a socket open, reconnecting with backoff, until the returned function is called. */
export function subscribeToRegions(
  { apiUrl, authenticator, clock, openSocket, reportError }: LiveContext,
  prefixes: string[],
  listeners: RegionListeners,
): () => void {
  let isSubscribed = true;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let closeSocket = (): void => {};
  let cancelTimer = (): void => {};

  /** At most one timer runs: the idle timeout of the socket, or the delay before the next one. */
  function restartTimer(callback: () => void, delayMs: number): void {
    cancelTimer();
    cancelTimer = clock.startTimer(callback, delayMs);
  }

  function handleMessage(text: string): void {
    reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
    listeners.onStatusChange?.("live");
    if (!heartbeatSchema.isValidSync(text)) listeners.onChange();
  }

  /** Resolves with the status that follows the socket, or rejects with 401 for a rejected token. */
  function receiveUntilClosed({ accessToken }: DeviceToken): Promise<LiveStatus> {
    return new Promise((resolve, reject) => {
      if (!isSubscribed) return resolve("disconnected");

      function handleIdleTimeout(): void {
        // A frozen server would not complete the closing handshake, so this does not wait for it.
        closeSocket();
        resolve("disconnected");
      }

      restartTimer(handleIdleTimeout, IDLE_TIMEOUT_MS);
      closeSocket = openSocket({
        url: `${apiUrl.replace(/^http/, "ws")}/signals/live`,
        firstMessage: JSON.stringify({ accessToken, prefixes, heartbeat: true }),
        onMessage: (text) => {
          restartTimer(handleIdleTimeout, IDLE_TIMEOUT_MS);
          handleMessage(text);
        },
        onClose: ({ code, reason }) => {
          if (code === POLICY_VIOLATION) return reject(new ApiError("token was rejected", 401));
          const isAtLimit = code === TRY_AGAIN_LATER && reason === SOCKET_LIMIT_REASON;
          resolve(isAtLimit ? "socketLimit" : "disconnected");
        },
      });
    });
  }

  function scheduleReconnect(status: LiveStatus): void {
    if (!isSubscribed) return;
    restartTimer(connectSocket, reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    listeners.onStatusChange?.(status);
  }

  function connectSocket(): void {
    authenticator.authorize(receiveUntilClosed).then(scheduleReconnect, (error: unknown) => {
      reportError("subscribeToRegions", error);
      scheduleReconnect("disconnected");
    });
  }

  connectSocket();
  return () => {
    isSubscribed = false;
    cancelTimer();
    closeSocket();
  };
}
