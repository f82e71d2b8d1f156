import type { OpenSocket, SocketOptions } from "@/services/platform/socket";

/** A test acts as the server by calling `onMessage` and `onClose`. */
export interface FakeSocket extends SocketOptions {
  isClosedByApp: boolean;
}

export interface FakeSockets {
  /** Every socket that the app has opened, oldest first. */
  sockets: FakeSocket[];
  openSocket: OpenSocket;
}

export function createFakeSockets(): FakeSockets {
  const sockets: FakeSocket[] = [];
  return {
    sockets,
    openSocket: (options) => {
      const socket = { ...options, isClosedByApp: false };
      sockets.push(socket);
      return () => {
        socket.isClosedByApp = true;
      };
    },
  };
}
