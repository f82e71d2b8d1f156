import { randomUUID } from "node:crypto";

import { createEndpoints, type Endpoints } from "@/services/api/endpoints";
import { createHttpTransport, type Transport } from "@/services/api/transport";
import { startFakeServer } from "@dev/fake-server/startFakeServer";

interface ContractServer {
  url: string;
  transport: Transport;
  /** Registers a device, by default a new one. */
  signIn: (deviceId?: string) => Promise<Endpoints>;
}

const SERVERS = [
  {
    name: "real server",
    // All test files share it, so each test uses devices and cells of its own.
    start: async () => ({ url: String(process.env.SHARED_SERVER_URL), stop: async () => {} }),
  },
  {
    name: "in-memory server",
    start: async () => {
      const { url, close } = await startFakeServer();
      return { url, stop: close };
    },
  },
];

/** Defines the tests once for each server. `server.url` is set before the first test runs. */
export function describeContract(defineTests: (server: ContractServer) => void): void {
  describe.each(SERVERS)("$name", ({ start }) => {
    const server: ContractServer = {
      url: "",
      transport: (request) => createHttpTransport(server.url)(request),
      signIn: async (deviceId = randomUUID()) => {
        const { accessToken } = await createEndpoints(server.transport).registerDevice(deviceId);
        return createEndpoints(server.transport, { accessToken });
      },
    };
    let stopServer: () => Promise<void>;

    beforeAll(async () => {
      ({ url: server.url, stop: stopServer } = await start());
    });
    afterAll(() => stopServer());
    defineTests(server);
  });
}
