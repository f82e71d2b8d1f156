export interface SocketClosure {
  code: number;
  reason: string;
}

export interface SocketOptions {
  url: string;
  /** Sent as soon as the socket is open. */
  firstMessage: string;
  onMessage: (text: string) => void;
  /** Also called if the connection fails. */
  onClose: (closure: SocketClosure) => void;
}

/** Returns the function that closes the socket. No listener is called after that. */
export type OpenSocket = (options: SocketOptions) => () => void;

export const openWebSocket: OpenSocket = ({ url, firstMessage, onMessage, onClose }) => {
  const socket = new WebSocket(url);
  socket.onopen = () => socket.send(firstMessage);
  socket.onmessage = ({ data }) => onMessage(String(data));
  socket.onclose = ({ code, reason }) => onClose({ code, reason });
  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    // Android ignores close() on a socket that is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
};
