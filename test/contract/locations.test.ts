import type { CheckInput } from "@/services/api/apiTypes";
import type { Endpoints } from "@/services/api/endpoints";

import { describeContract } from "./describeContract";
import { buildCheck, buildPlant, COORDINATES, EMPTY_BATCH, LATER, NO_COORDINATES } from "./records";

describeContract(({ signIn }) => {
  let device: Endpoints;
  let check: CheckInput;

  beforeEach(async () => {
    device = await signIn();
    check = buildCheck((await device.putPlant(buildPlant())).id);
  });

  describe("filling coordinates", () => {
    test("an older version fills them and changes nothing else", async () => {
      const editedCheck = await device.putCheck({ ...check, note: "Aphids", updatedAt: LATER });

      expect(await device.putCheck({ ...check, ...COORDINATES })).toEqual({
        ...editedCheck,
        ...COORDINATES,
      });
    });

    test("a batch returns the filled check", async () => {
      await device.putCheck(check);

      const checks = [{ ...check, ...COORDINATES, baseUpdatedAt: null }];

      expect(await device.postBatch({ ...EMPTY_BATCH, checks })).toMatchObject({
        checks: [COORDINATES],
      });
    });

    test("the filled check is a change", async () => {
      await device.putCheck(check);
      const { cursor } = await device.getChanges(0);

      await device.putCheck({ ...check, ...COORDINATES });

      expect(await device.getChanges(cursor)).toMatchObject({ checks: [COORDINATES] });
    });

    test("stored coordinates are not replaced", async () => {
      await device.putCheck({ ...check, ...COORDINATES });

      expect(await device.putCheck({ ...check, lat: 0, lon: 0 })).toMatchObject(COORDINATES);
    });

    test("a tombstone is not filled", async () => {
      await device.putCheck({ ...check, updatedAt: LATER, deletedAt: LATER });

      expect(await device.putCheck({ ...check, ...COORDINATES })).toMatchObject(NO_COORDINATES);
    });
  });

  describe("after the coordinates were deleted", () => {
    beforeEach(() => device.deleteCoordinates());

    test("changes report generation 1", async () => {
      expect(await device.getChanges(0)).toMatchObject({ locationGeneration: 1 });
    });

    test.each([
      { locationGeneration: 0, expected: NO_COORDINATES },
      { locationGeneration: 1, expected: COORDINATES },
      { locationGeneration: 2, expected: COORDINATES },
      { locationGeneration: undefined, expected: COORDINATES },
    ])(
      "a new check of generation $locationGeneration stores $expected",
      async ({ locationGeneration, expected }) => {
        const storedCheck = await device.putCheck({ ...check, ...COORDINATES, locationGeneration });

        expect(storedCheck).toMatchObject(expected);
      },
    );

    test("a check of generation 0 fills none", async () => {
      await device.putCheck(check);

      const storedCheck = await device.putCheck({
        ...check,
        ...COORDINATES,
        locationGeneration: 0,
      });

      expect(storedCheck).toMatchObject(NO_COORDINATES);
    });
  });
});
