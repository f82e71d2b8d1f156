import { EventEmitter, once } from "node:events";
import { WebSocket } from "ws";

import { openWebSocket } from "@/services/platform/socket";

import { describeContract } from "./describeContract";
import { buildSignal } from "./signalRecords";
import { createFakePlatform } from "../fakes/fakePlatform";
import { createTestPhone, resetServer, type TestPhone } from "../sync/testPhone";

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

describeContract((server) => {
  let phone: TestPhone;
  const unsubscribeCallbacks: (() => void)[] = [];

  beforeEach(async () => {
    const platform = { ...createFakePlatform(), apiUrl: server.url, openSocket: openWebSocket };
    phone = await createTestPhone(server.transport, platform);
  });
  afterEach(() => unsubscribeCallbacks.splice(0).forEach((unsubscribe) => unsubscribe()));

  /** Returns an emitter of "change" and "status" events. */
  function subscribe(prefix: string) {
    const events = new EventEmitter();
    const unsubscribe = phone.api.subscribeToRegions([prefix], {
      onChange: () => events.emit("change"),
      onStatusChange: (status) => events.emit("status", status),
    });
    unsubscribeCallbacks.push(unsubscribe);
    return events;
  }

  test("a subscriber is notified of another device's signal", async () => {
    const otherDevice = await server.signIn();
    const events = subscribe("fff");
    await once(events, "change");

    const nextChange = once(events, "change");
    await otherDevice.postSignal(buildSignal("fffff"));

    await expect(nextChange).resolves.toEqual([]);
  });

  test("a subscriber with a rejected token signs in again", async () => {
    await phone.runSync();
    await resetServer(phone);

    expect(await once(subscribe("ggg"), "status")).toEqual(["live"]);
  });

  test("the eleventh socket of a device gets the status socketLimit", async () => {
    const statuses: unknown[] = [];
    for (let index = 0; index < 11; index += 1) {
      statuses.push(await once(subscribe("hhh"), "status"));
    }

    expect(statuses.flat()).toEqual([...Array<string>(10).fill("live"), "socketLimit"]);
  });
});
