import { DeviceEventEmitter, TurboModuleRegistry, type TurboModule } from "react-native";

import { openWebSocket } from "./socket";

// React Native's own WebSocket class runs here, on the mock of its native module.
Object.assign(globalThis, {
  WebSocket: jest.requireActual<{ default: unknown }>("react-native/Libraries/WebSocket/WebSocket")
    .default,
});

interface MockSocketModule extends TurboModule {
  connect: jest.Mock<void, [url: string, protocols: unknown, options: unknown, id: number]>;
  send: jest.Mock;
  close: jest.Mock;
}

const nativeModule = TurboModuleRegistry.getEnforcing<MockSocketModule>("WebSocketModule");
const onMessage = jest.fn();
const onClose = jest.fn();

beforeEach(() => jest.clearAllMocks());

function openSocket() {
  const closeSocket = openWebSocket({
    url: "wss://a.test",
    firstMessage: "hi",
    onMessage,
    onClose,
  });
  const id = nativeModule.connect.mock.lastCall?.[3];
  const emitEvent = (name: string, fields = {}) => DeviceEventEmitter.emit(name, { id, ...fields });
  return { closeSocket, emitEvent };
}

test("the first message is sent when the socket opens", () => {
  openSocket().emitEvent("websocketOpen");

  expect(nativeModule.send).toHaveBeenCalledWith("hi", expect.any(Number));
});

test("a closure by the server reports its code and reason", () => {
  openSocket().emitEvent("websocketClosed", { code: 1013, reason: "Too many sockets" });

  expect(onClose.mock.calls).toEqual([[{ code: 1013, reason: "Too many sockets" }]]);
});

test("a failed connection is reported as a closure", () => {
  openSocket().emitEvent("websocketFailed", { message: "refused" });

  expect(onClose.mock.calls).toEqual([[{ code: 1006, reason: "refused" }]]);
});

test("a socket that opens after it was closed is closed again, without the first message", () => {
  const { closeSocket, emitEvent } = openSocket();
  closeSocket();

  emitEvent("websocketOpen");

  expect(nativeModule.close).toHaveBeenCalledTimes(2);
  expect(nativeModule.send).not.toHaveBeenCalled();
});

test("a closed socket calls no listener", () => {
  const { closeSocket, emitEvent } = openSocket();
  emitEvent("websocketOpen");
  closeSocket();

  emitEvent("websocketMessage", { type: "text", data: "late" });
  emitEvent("websocketClosed", { code: 1000, reason: "" });

  expect(onMessage).not.toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});
