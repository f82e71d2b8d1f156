import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";

import { createHttpTransport } from "./transport";

let server: Server;

async function sendRequest(listener: RequestListener, timeoutMs?: number) {
  server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  const address = server.address();
  if (typeof address !== "object" || address === null) throw new Error("server has no TCP address");
  return createHttpTransport(
    `http://127.0.0.1:${address.port}`,
    timeoutMs,
  )({ method: "GET", url: "/" });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test("a server that never responds gives the cause timeout", async () => {
  await expect(sendRequest(() => {}, 1)).rejects.toMatchObject({ failureCause: "timeout" });
});

test("a closed connection gives the cause unreachable", async () => {
  await expect(sendRequest((request) => request.destroy())).rejects.toMatchObject({
    failureCause: "unreachable",
  });
});
