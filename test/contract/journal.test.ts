import { randomUUID } from "node:crypto";

import type { PlantRecord } from "@/services/api/apiTypes";
import { createEndpoints, type Endpoints } from "@/services/api/endpoints";

import { describeContract } from "./describeContract";
import {
  buildCareNote,
  buildCheck,
  buildPlant,
  COORDINATES,
  EARLIER,
  EMPTY_BATCH,
  LATER,
  NO_COORDINATES,
} from "./records";

describeContract(({ transport, signIn }) => {
  let device: Endpoints;
  let plant: PlantRecord;

  beforeEach(async () => {
    device = await signIn();
    plant = await device.putPlant(buildPlant());
  });

  test("each PUT returns the stored record", async () => {
    const [check, careNote] = [buildCheck(plant.id), buildCareNote(plant.id)];

    expect(plant).toEqual(buildPlant({ id: plant.id, archivedAt: null, archiveReason: null }));
    expect(await device.putCheck(check)).toEqual({ ...check, ...NO_COORDINATES, symptoms: [] });
    expect(await device.putCareNote(careNote)).toEqual({
      ...careNote,
      kind: null,
      performedAt: EARLIER,
    });
  });

  test.each([
    { age: "a newer", updatedAt: LATER, name: "Mint" },
    { age: "an equal", updatedAt: EARLIER, name: "Basil" },
    { age: "an older", updatedAt: "2026-05-01T08:00:00.000Z", name: "Basil" },
  ])("after $age version named Mint, the stored name is $name", async ({ updatedAt, name }) => {
    expect(await device.putPlant({ ...plant, name: "Mint", updatedAt })).toMatchObject({ name });
  });

  test("times come back in UTC", async () => {
    const storedPlant = await device.putPlant(
      buildPlant({ createdAt: "2026-05-01T10:00:00+02:00" }),
    );

    expect(storedPlant.createdAt).toBe("2026-05-01T08:00:00.000Z");
  });

  test("unknown fields are not stored", async () => {
    const storedCheck = await device.putCheck(buildCheck(plant.id, { geohash: "u4pruyd" }));

    expect(storedCheck).not.toHaveProperty("geohash");
  });

  test("a child of an unknown plant gets 409", async () => {
    await expect(device.putCheck(buildCheck(randomUUID()))).rejects.toMatchObject({ status: 409 });
    await expect(device.putCareNote(buildCareNote(randomUUID()))).rejects.toMatchObject({
      status: 409,
    });
  });

  test.each([
    { name: "" },
    { name: "x".repeat(61) },
    { name: "a\0b" },
    { name: "\ud83c" },
    { name: 7 },
    { species: "x".repeat(81) },
    { updatedAt: "2026-05-01T08:00:00" },
    { updatedAt: "1969-12-31T23:59:59Z" },
    { deletedAt: undefined },
  ])("a plant with %j gets 422", async (overrides) => {
    await expect(device.putPlant(buildPlant(overrides))).rejects.toMatchObject({ status: 422 });
  });

  test.each([
    { status: 1 },
    { confidence: 1 },
    { leaf1: 4 },
    { lat: 1 },
    { lat: 91, lon: 0 },
    { note: "x".repeat(501) },
  ])("an invalid check gets 422 (case %#)", async (overrides) => {
    const request = device.putCheck(buildCheck(plant.id, overrides));

    await expect(request).rejects.toMatchObject({ status: 422 });
  });

  test("a body id that differs from the path gets 422", async () => {
    const { accessToken } = await createEndpoints(transport).registerDevice(randomUUID());
    const url = `/plants/${randomUUID()}`;

    expect(await transport({ method: "PUT", url, body: plant, accessToken })).toMatchObject({
      status: 422,
    });
  });

  test.each([
    { change: "an edit without coordinates keeps", deletedAt: null, expected: COORDINATES },
    { change: "a tombstone clears", deletedAt: LATER, expected: NO_COORDINATES },
  ])("$change the stored coordinates", async ({ deletedAt, expected }) => {
    const check = buildCheck(plant.id);
    await device.putCheck({ ...check, ...COORDINATES });

    expect(await device.putCheck({ ...check, updatedAt: LATER, deletedAt })).toMatchObject(
      expected,
    );
  });

  test("deleting coordinates clears them from every check", async () => {
    await device.putCheck(buildCheck(plant.id, COORDINATES));

    await device.deleteCoordinates();

    expect(await device.getChanges(0)).toMatchObject({ checks: [NO_COORDINATES] });
  });

  test("a batch returns only the stored records that it did not replace", async () => {
    const newPlant = buildPlant();
    const plants = [{ ...plant, name: "Mint" }, newPlant];

    const keptRecords = await device.postBatch({
      plants,
      checks: [buildCheck(newPlant.id)],
      careNotes: [],
    });

    expect(keptRecords).toEqual({ ...EMPTY_BATCH, plants: [plant] });
  });

  test("of two records with one id in a batch, the newer counts", async () => {
    const id = randomUUID();
    const careNotes = [
      buildCareNote(plant.id, { id, text: "Newer", updatedAt: LATER }),
      buildCareNote(plant.id, { id, text: "Older" }),
    ];

    await device.postBatch({ ...EMPTY_BATCH, careNotes });

    expect(await device.getChanges(0)).toMatchObject({ careNotes: [{ text: "Newer" }] });
  });

  test("a batch with an unknown plant gets 409 and stores nothing", async () => {
    const batch = { plants: [buildPlant()], checks: [buildCheck(randomUUID())], careNotes: [] };

    await expect(device.postBatch(batch)).rejects.toMatchObject({ status: 409 });
    expect(await device.getChanges(0)).toMatchObject({ plants: [plant] });
  });

  test("a batch of 501 records gets 422", async () => {
    const checks = Array.from({ length: 500 }, () => buildCheck(plant.id));

    await expect(
      device.postBatch({ plants: [plant], checks, careNotes: [] }),
    ).rejects.toMatchObject({
      status: 422,
    });
  });

  test("changes after the last cursor are empty, and the cursor stays", async () => {
    const { cursor } = await device.getChanges(0);

    expect(await device.getChanges(cursor)).toEqual({
      ...EMPTY_BATCH,
      cursor,
      hasMore: false,
      locationGeneration: 0,
    });
  });

  test("changes come in pages of 500, each with the plants of its children", async () => {
    const checks = Array.from({ length: 500 }, () => buildCheck(plant.id));
    await device.postBatch({ ...EMPTY_BATCH, checks });

    const firstPage = await device.getChanges(0);
    const secondPage = await device.getChanges(firstPage.cursor);

    expect([firstPage.checks.length, secondPage.checks.length]).toEqual([499, 1]);
    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect(secondPage.plants).toEqual([plant]);
  });
});
