import type { Endpoints } from "@/services/api/endpoints";

import { describeContract } from "./describeContract";
import { buildSignal, getDay } from "./signalRecords";

// Signals are shared by all devices, so each test uses a region of its own.
describeContract((server) => {
  let device: Endpoints;

  beforeEach(async () => {
    device = await server.signIn();
  });

  test("a region has a count for each status", async () => {
    for (const status of [0, 0, 1, 3]) await device.postSignal(buildSignal("u4pru", { status }));

    expect(await device.getRegions(["u4p"])).toMatchObject([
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
});
