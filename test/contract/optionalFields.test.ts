import { randomUUID } from "node:crypto";

import type { Endpoints } from "@/services/api/endpoints";

import { describeContract } from "./describeContract";
import { buildCareNote, buildCheck, buildPlant, EARLIER, LATER } from "./records";

const LAST_WEEK = "2026-04-24T08:00:00.000Z";

const KINDS = [
  {
    kind: "plant",
    put: (device: Endpoints, _plantId: string, fields: object) =>
      device.putPlant(buildPlant({ species: "Ocimum", locationLabel: "Bed 1", ...fields })),
    values: { archivedAt: LAST_WEEK, archiveReason: "harvested" },
    nulls: { archivedAt: null, archiveReason: null },
    defaults: { archivedAt: null, archiveReason: null },
    tombstoneText: { name: "Deleted", species: null, locationLabel: null },
    invalidValues: [
      { archivedAt: LAST_WEEK },
      { archiveReason: "died" },
      { archivedAt: null },
      { archivedAt: LAST_WEEK, archiveReason: null },
      { archivedAt: LAST_WEEK, archiveReason: "eaten" },
      { archivedAt: "yesterday", archiveReason: "died" },
      { baseUpdatedAt: "" },
    ],
  },
  {
    kind: "check",
    put: (device: Endpoints, plantId: string, fields: object) =>
      device.putCheck(buildCheck(plantId, { note: "Aphids", ...fields })),
    values: { symptoms: ["wilting", "spots"] },
    nulls: { symptoms: null },
    defaults: { symptoms: [] },
    tombstoneText: { note: null },
    invalidValues: [
      { symptoms: ["rust"] },
      { symptoms: ["spots", "spots"] },
      { symptoms: [null] },
      { symptoms: "spots" },
      { locationGeneration: -1 },
      { locationGeneration: "1" },
    ],
  },
  {
    kind: "care note",
    put: (device: Endpoints, plantId: string, fields: object) =>
      device.putCareNote(buildCareNote(plantId, fields)),
    values: { kind: "pruning", performedAt: LAST_WEEK },
    nulls: { kind: null, performedAt: null },
    defaults: { kind: null, performedAt: EARLIER },
    tombstoneText: { text: "Deleted" },
    invalidValues: [{ kind: "singing" }, { kind: "" }, { performedAt: "2026-04-24" }],
  },
];

describeContract(({ signIn }) => {
  describe.each(KINDS)("a $kind", ({ put, values, nulls, defaults, ...kind }) => {
    let putRecord: (fields: object) => Promise<object>;

    beforeEach(async () => {
      const device = await signIn();
      const plant = await device.putPlant(buildPlant());
      const id = randomUUID();
      putRecord = (fields) => put(device, plant.id, { id, ...fields });
    });

    test("stores its optional fields", async () => {
      expect(await putRecord(values)).toMatchObject(values);
    });

    test("keeps the fields that an edit omits", async () => {
      await putRecord(values);

      expect(await putRecord({ updatedAt: LATER })).toMatchObject({ ...values, updatedAt: LATER });
    });

    test("resets the fields that an edit sends as null", async () => {
      await putRecord(values);

      expect(await putRecord({ ...nulls, updatedAt: LATER })).toMatchObject(defaults);
    });

    test("loses its stored content to a tombstone that omits the fields", async () => {
      await putRecord(values);

      expect(await putRecord({ updatedAt: LATER, deletedAt: LATER })).toMatchObject(defaults);
    });

    test("stores none of the content that a tombstone is sent with", async () => {
      const tombstone = await putRecord({ ...values, deletedAt: EARLIER });

      expect(tombstone).toMatchObject({ ...defaults, ...kind.tombstoneText });
    });

    test.each<object>(kind.invalidValues)("with %j gets 422", async (fields) => {
      await expect(putRecord(fields)).rejects.toMatchObject({ status: 422 });
    });
  });
});
