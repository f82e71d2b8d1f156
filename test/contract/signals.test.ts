import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import { WebSocket } from "ws";

import { formatUtcDay } from "@/domain/signal";
import type { SignalRecord } from "@/services/api/apiTypes";
import type { Endpoints } from "@/services/api/endpoints";

import { describeContract } from "./describeContract";
import { createFakePlatform } from "../fakes/fakePlatform";
import { createTestPhone, resetServer } from "../sync/testPhone";

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

function buildSignal(geohash5: string, overrides = {}): SignalRecord {
  return { id: randomUUID(), geohash5, status: 0, day: getDay(0), ...overrides };
}

function getDay(dayOffset: number) {
  return formatUtcDay(Date.now() + dayOffset * 86_400_000);
}

// Signals are shared by all devices, so each test uses a region of its own.
describeContract((server) => {
  let device: Endpoints;

  beforeEach(async () => {
    device = await server.signIn();
  });

  test("a region has a count for each status", async () => {
    for (const status of [0, 0, 1, 3]) await device.postSignal(buildSignal("u4pru", { status }));

    expect(await device.getRegions(["u4p"])).toEqual([
      { geohash5: "u4pru", healthy: 2, watch: 1, treat: 0, critical: 1 },
    ]);
  });

  test("a repeated id is counted once", async () => {
    const signal = buildSignal("bbbbb");
    await device.postSignal(signal);
    await device.postSignal(signal);

    expect(await device.getRegions(["bbbbb"])).toMatchObject([{ healthy: 1 }]);
  });

  test("overlapping prefixes list a region once", async () => {
    await device.postSignal(buildSignal("ccccc"));

    expect(await device.getRegions(["ccc", "cccc"])).toMatchObject([{ healthy: 1 }]);
  });

  test("the window is today and the 29 days before it", async () => {
    for (const dayOffset of [-30, -29, 0, 1]) {
      await device.postSignal(buildSignal("ddddd", { day: getDay(dayOffset) }));
    }

    expect(await device.getRegions(["ddd"])).toMatchObject([{ healthy: 2 }]);
  });

  test.each([{ day: "2999-01-01" }, { geohash5: "U4PRU" }, { geohash5: "u4pruyd" }, { status: 4 }])(
    "a signal with %j gets 422",
    async (overrides) => {
      const request = device.postSignal(buildSignal("eeeee", overrides));

      await expect(request).rejects.toMatchObject({ status: 422 });
    },
  );

  test.each([[[]], [["u4"]], [["u4pruy"]], [["u4a"]], [Array<string>(10).fill("u4p")]])(
    "the prefixes %j get 422",
    async (prefixes) => {
      await expect(device.getRegions(prefixes)).rejects.toMatchObject({ status: 422 });
    },
  );

  describe("live updates", () => {
    const createPhone = () =>
      createTestPhone(server.transport, { ...createFakePlatform(), apiUrl: server.url });

    test("a subscriber hears of another device's signal", async () => {
      const events = new EventEmitter();
      const unsubscribe = (await createPhone()).api.subscribeToRegions(["fff"], {
        onChange: () => events.emit("change"),
      });
      await once(events, "change");

      const nextChange = once(events, "change");
      await device.postSignal(buildSignal("fffff"));

      await expect(nextChange).resolves.toEqual([]);
      unsubscribe();
    });

    test("a subscriber with a rejected token signs in again", async () => {
      const phone = await createPhone();
      await phone.runSync();
      await resetServer(phone);

      const events = new EventEmitter();
      const unsubscribe = phone.api.subscribeToRegions(["ggg"], {
        onChange: () => {},
        onConnectionChange: (isConnected) => events.emit("connection", isConnected),
      });

      expect(await once(events, "connection")).toEqual([true]);
      unsubscribe();
    });
  });
});
