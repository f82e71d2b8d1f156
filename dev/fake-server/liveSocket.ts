import type { WebSocket } from "ws";

import type { FakeApi } from "./fakeApi";
import { subscriptionSchema } from "./requestSchemas";

const AUTH_TIMEOUT_MS = 5000;
const UPDATE_INTERVAL_MS = 2000;
const POLICY_VIOLATION = 1008;

function streamChanges(socket: WebSocket, api: FakeApi, prefixes: string[]): void {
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

export function serveLiveSocket(socket: WebSocket, api: FakeApi): void {
  const timeoutId = setTimeout(() => socket.close(POLICY_VIOLATION), AUTH_TIMEOUT_MS);
  socket.on("close", () => clearTimeout(timeoutId));
  socket.once("message", (message: Buffer) => {
    clearTimeout(timeoutId);
    try {
      const { accessToken, prefixes } = subscriptionSchema.validateSync(message.toString());
      api.devices.authenticateToken(accessToken);
      streamChanges(socket, api, prefixes);
    } catch {
      socket.close(POLICY_VIOLATION, "Invalid subscription");
    }
  });
}
