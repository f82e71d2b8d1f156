import type { RecordBatch } from "@/services/api/apiTypes";
import { createAuthenticator } from "@/services/api/authenticator";
import { createEndpoints, type Endpoints } from "@/services/api/endpoints";
import type { Transport } from "@/services/api/transport";
import { createAppServices, type AppServices } from "@/services/appServices";
import { signals } from "@/services/database/schema";
import { FakeApi } from "@dev/fake-server/fakeApi";

import { createTestClock, type TestClock } from "./testClock";
import { createNetwork, type Network } from "./testNetwork";
import { createFakePlatform, type FakePlatform } from "../fakes/fakePlatform";

/** Calls `api` without a socket. */
export function createFakeTransport(api = new FakeApi()): Transport {
  return async (request) => api.handleRequest(request);
}

export interface TestPhone extends AppServices {
  platform: FakePlatform;
  clock: TestClock;
  network: Network;
  server: Transport;
  /** Runs sync as a trigger does, without re-queuing anything, and waits for it. */
  runSync: () => Promise<void>;
  /** Advances the clock, and waits for the run that its timers start. */
  advanceTime: (durationMs: number) => Promise<void>;
}

/** An online phone with the real services and real SQLite. Its triggers are not started. */
export async function createTestPhone(
  server = createFakeTransport(),
  platform = createFakePlatform(),
  clock = createTestClock(),
): Promise<TestPhone> {
  platform.isOnline.setValue(true);
  const network = createNetwork(server);
  platform.transport = network.transport;
  const services = await createAppServices(platform, clock);
  return {
    ...services,
    platform,
    clock,
    network,
    server,
    runSync: () => {
      services.sync.requestSync();
      return services.sync.waitUntilIdle();
    },
    advanceTime: (durationMs) => {
      clock.advance(durationMs);
      return services.sync.waitUntilIdle();
    },
  };
}

/** Returns a new app instance on the same storage. */
export async function restartApp(phone: TestPhone): Promise<TestPhone> {
  await phone.close();
  return createTestPhone(phone.server, phone.platform, phone.clock);
}

/** Returns a second phone that has restored the journal of `phone`. */
export async function pairPhone(phone: TestPhone): Promise<TestPhone> {
  await phone.runSync();
  const secondPhone = await createTestPhone(
    phone.server,
    createFakePlatform(),
    createTestClock(phone.clock.getTime()),
  );
  const { type } = await secondPhone.restore.restoreJournal(await phone.restore.getRecoveryCode());
  if (type !== "restored") throw new Error(`restoreJournal returned ${type}`);
  await secondPhone.sync.waitUntilIdle();
  return secondPhone;
}

/** Runs sync on each phone in turn. */
export async function syncPhones(...phones: TestPhone[]): Promise<void> {
  for (const phone of phones) await phone.runSync();
}

export function countUnsentSignals({ database }: Pick<AppServices, "database">): Promise<number> {
  return database.read(async (session) => session.$count(signals));
}

/** Calls the server as the device of `phone`, without its interceptors and without changing it. */
function callServer<Result>(
  { platform, clock, server }: TestPhone,
  request: (endpoints: Endpoints) => Promise<Result>,
): Promise<Result> {
  const secureStore = { ...platform.secureStore, setItem: async () => {} };
  const authenticator = createAuthenticator({ ...platform, secureStore, clock, transport: server });
  return authenticator.authorize(({ accessToken }) =>
    request(createEndpoints(server, { accessToken })),
  );
}

/** Deleting the device loses its rows and its epoch, as a new server database would. */
export function resetServer(phone: TestPhone): Promise<void> {
  return callServer(phone, (endpoints) => endpoints.deleteDevice());
}

export function readServerRecords(phone: TestPhone): Promise<RecordBatch> {
  return callServer(phone, async (endpoints) => {
    const pages = [await endpoints.getChanges(0)];
    for (let page = pages[0]; page?.hasMore; page = pages.at(-1)) {
      pages.push(await endpoints.getChanges(page.cursor));
    }
    const plantsById = new Map(
      pages.flatMap((page) => page.plants).map((plant) => [plant.id, plant]),
    );
    return {
      plants: [...plantsById.values()],
      checks: pages.flatMap((page) => page.checks),
      careNotes: pages.flatMap((page) => page.careNotes),
    };
  });
}
