import type { WebSocket } from "ws";

import type { FakeApi } from "./fakeApi";
import { subscriptionSchema } from "./requestSchemas";

const AUTH_TIMEOUT_MS = 5000;
const UPDATE_INTERVAL_MS = 2000;
const HEARTBEAT_INTERVAL_MS = 20_000;
const MAX_SOCKETS_PER_DEVICE = 10;
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

function sendChanges(socket: WebSocket, api: FakeApi, prefixes: string[]): void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let nextSendTime = 0;

  function sendChange(): void {
    timeoutId = undefined;
    nextSendTime = Date.now() + UPDATE_INTERVAL_MS;
    socket.send(JSON.stringify({ type: "regionsChanged" }));
  }

  const unsubscribe = api.signals.subscribe((geohash5) => {
    if (!prefixes.some((prefix) => geohash5.startsWith(prefix))) return;
    timeoutId ??= setTimeout(sendChange, Math.max(nextSendTime - Date.now(), 0));
  });
  socket.on("close", () => {
    unsubscribe();
    clearTimeout(timeoutId);
  });
  socket.send(JSON.stringify({ type: "subscribed" }));
}

function sendHeartbeats(socket: WebSocket): void {
  const message = JSON.stringify({ type: "heartbeat" });
  const intervalId = setInterval(() => socket.send(message), HEARTBEAT_INTERVAL_MS);
  socket.on("close", () => clearInterval(intervalId));
}

/** Unlike the real server, it does not pace the notifications of different sockets. */
export function createLiveSocketHandler(api: FakeApi): (socket: WebSocket) => void {
  const deviceIdsBySocket = new Map<WebSocket, string>();

  function startSubscription(socket: WebSocket, message: string): void {
    const { accessToken, prefixes, heartbeat } = subscriptionSchema.validateSync(message);
    const { id } = api.devices.authenticateToken(accessToken);
    const socketCount = [...deviceIdsBySocket.values()].filter((value) => value === id).length;
    if (socketCount >= MAX_SOCKETS_PER_DEVICE) {
      return socket.close(TRY_AGAIN_LATER, "Too many sockets");
    }
    deviceIdsBySocket.set(socket, id);
    sendChanges(socket, api, prefixes);
    if (heartbeat) sendHeartbeats(socket);
  }

  return (socket) => {
    const timeoutId = setTimeout(() => socket.close(POLICY_VIOLATION), AUTH_TIMEOUT_MS);
    socket.on("close", () => {
      clearTimeout(timeoutId);
      deviceIdsBySocket.delete(socket);
    });
    socket.once("message", (message: Buffer) => {
      clearTimeout(timeoutId);
      try {
        startSubscription(socket, message.toString());
      } catch {
        socket.close(POLICY_VIOLATION, "Invalid subscription");
      }
    });
  };
}
