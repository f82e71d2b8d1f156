import { Severity } from "@/domain/severity";
import type { Endpoints } from "@/services/api/endpoints";

import { describeContract } from "./describeContract";
import { buildSignal, getDay } from "./signalRecords";

const { Healthy, Watch, Treat, Critical } = Severity;
const NO_SIGNALS = { healthy: 0, watch: 0, treat: 0, critical: 0 };

// Signals are shared by all devices, so each test uses a region of its own.
describeContract((server) => {
  let device: Endpoints;

  beforeEach(async () => {
    device = await server.signIn();
  });

  test("a region has its totals, four weeks from the newest, and a garden count", async () => {
    for (const status of [Healthy, Watch, Treat, Critical]) {
      await device.postSignal(buildSignal("w0000", { status, day: getDay(-7 * status) }));
    }

    expect(await device.getRegions(["w0000"])).toEqual([
      {
        geohash5: "w0000",
        healthy: 1,
        watch: 1,
        treat: 1,
        critical: 1,
        weeks: [
          { ...NO_SIGNALS, healthy: 1 },
          { ...NO_SIGNALS, watch: 1 },
          { ...NO_SIGNALS, treat: 1 },
          { ...NO_SIGNALS, critical: 1 },
        ],
        affectedGardenCount: 0,
      },
    ]);
  });

  test("the weeks end 6, 13, 20 and 27 days before today", async () => {
    for (const dayOffset of [1, 0, -6, -7, -13, -14, -20, -21, -27, -28]) {
      await device.postSignal(buildSignal("w1111", { day: getDay(dayOffset) }));
    }

    const [region] = await device.getRegions(["w1111"]);

    expect(region?.weeks.map(({ healthy }) => healthy)).toEqual([2, 2, 2, 2]);
  });

  test("daily Critical signals of one device count as one affected garden", async () => {
    for (const dayOffset of [0, -1, -2]) {
      await device.postSignal(buildSignal("w2222", { status: Critical, day: getDay(dayOffset) }));
    }

    expect(await device.getRegions(["w2222"])).toMatchObject([{ affectedGardenCount: 1 }]);
  });

  test.each([
    { cell: "w3330", status: Watch, dayOffset: 0, expectedCount: 0 },
    { cell: "w3331", status: Treat, dayOffset: -6, expectedCount: 1 },
    { cell: "w3332", status: Critical, dayOffset: -7, expectedCount: 0 },
  ])(
    "status $status on day $dayOffset counts $expectedCount affected gardens",
    async ({ cell, status, dayOffset, expectedCount }) => {
      await device.postSignal(buildSignal(cell, { status, day: getDay(dayOffset) }));

      const [region] = await device.getRegions([cell]);

      expect(region?.affectedGardenCount).toBe(expectedCount);
    },
  );

  // Ten devices set fewer than 3 of the real server's 32 bits with a probability of 5e-10.
  test("ten affected gardens count as 3", async () => {
    for (let index = 0; index < 10; index += 1) {
      await (await server.signIn()).postSignal(buildSignal("w4444", { status: Treat }));
    }

    expect(await device.getRegions(["w4444"])).toMatchObject([{ affectedGardenCount: 3 }]);
  });
});
