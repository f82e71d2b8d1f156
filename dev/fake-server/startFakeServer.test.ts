import { randomUUID } from "node:crypto";

import { createEndpoints, type Endpoints } from "@/services/api/endpoints";
import { createHttpTransport } from "@/services/api/transport";

import { FAULTS_PATH, type Faults } from "./faults";
import { startFakeServer, type FakeServer } from "./startFakeServer";

let server: FakeServer;
let endpoints: Endpoints;

beforeEach(async () => {
  server = await startFakeServer();
  endpoints = createEndpoints(createHttpTransport(server.url));
});
afterEach(() => server.close());

function putFaults(body: Faults) {
  return createHttpTransport(server.url)({ method: "PUT", url: FAULTS_PATH, body });
}

test("a status fault refuses the request without handling it", async () => {
  const deviceId = randomUUID();
  await putFaults({ status: 503 });

  await expect(endpoints.registerDevice(deviceId)).rejects.toMatchObject({ status: 503 });
  await putFaults({});
  await expect(endpoints.restoreDevice(deviceId)).rejects.toMatchObject({ status: 404 });
});

test("a dropped response comes after the request was handled", async () => {
  const deviceId = randomUUID();
  await putFaults({ dropsResponse: true });

  await expect(endpoints.registerDevice(deviceId)).rejects.toMatchObject({ status: null });
  await putFaults({});
  await expect(endpoints.restoreDevice(deviceId)).resolves.toHaveProperty("accessToken");
});

test("a delayed request can be aborted", async () => {
  await putFaults({ delayMs: 600_000 });
  const options = { signal: AbortSignal.timeout(50) };

  const request = createEndpoints(createHttpTransport(server.url), options).getChanges(0);

  await expect(request).rejects.toMatchObject({ failureCause: "unreachable" });
});
