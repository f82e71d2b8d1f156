import { createDraft, updateLeaf } from "@/domain/checkDraft";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import { respondWith } from "@test/sync/testNetwork";
import { createTestPhone, type TestPhone } from "@test/sync/testPhone";

let phone: TestPhone;
let plantId: string;

beforeEach(async () => {
  phone = await createTestPhone();
  plantId = await createPlant(phone);
});

const getGardenPlant = async () => (await phone.plants.listGardenPlants())[0];

test("text is cleaned", async () => {
  await phone.plants.updatePlant(plantId, {
    name: " Sweet\nbasil ",
    species: "",
    locationLabel: "",
  });

  expect(await phone.plants.getPlant(plantId)).toMatchObject({ name: "Sweet basil" });
});

test("an empty optional field is stored as null", async () => {
  await phone.plants.updatePlant(plantId, { name: "Basil", species: " ", locationLabel: "" });

  expect(await phone.plants.getPlant(plantId)).toMatchObject({
    species: null,
    locationLabel: null,
  });
});

test("an edit keeps the fields that it does not name", async () => {
  await phone.plants.updatePlant(plantId, { species: "Ocimum" });

  await phone.plants.updatePlant(plantId, { name: "Sweet basil" });

  expect(await phone.plants.getPlant(plantId)).toMatchObject({
    name: "Sweet basil",
    species: "Ocimum",
  });
});

test("a name that the server would refuse is not stored", async () => {
  await expect(createPlant(phone, { name: "x".repeat(61) })).rejects.toThrow("too long");
});

test("editing a deleted plant rejects", async () => {
  await phone.plants.deletePlant(plantId);

  await expect(
    phone.plants.updatePlant(plantId, { name: "Mint", species: "", locationLabel: "" }),
  ).rejects.toThrow("no live row");
});

test("record counts leave deleted records out", async () => {
  await createCheck(phone, plantId);
  await createCareNote(phone, plantId);
  await phone.checks.deleteCheck(await createCheck(phone, plantId));

  expect(await phone.plants.countPlantRecords(plantId)).toEqual({
    checkCount: 1,
    careNoteCount: 1,
  });
});

test("deleting a plant deletes its photo files and no other plant's", async () => {
  await createCheck(phone, plantId, { photos: [{ leafIndex: 1, path: "basil.jpg" }] });
  await createCheck(phone, await createPlant(phone), {
    photos: [{ leafIndex: 1, path: "mint.jpg" }],
  });

  await phone.plants.deletePlant(plantId);

  expect(await phone.photoFiles.listPaths()).toEqual(["mint.jpg"]);
  expect(await phone.leafPhotos.listAllPaths()).toEqual(["mint.jpg"]);
});

test("deleting a plant deletes its draft and the draft's files", async () => {
  await phone.photoFiles.saveFile("file:///cache/draft.jpg", "draft.jpg");
  const draft = updateLeaf(createDraft("check", plantId, 0), 1, { photoPath: "draft.jpg" });
  await phone.drafts.saveDraft(draft);

  await phone.plants.deletePlant(plantId);

  expect(await phone.drafts.listDrafts()).toEqual([]);
  expect(await phone.photoFiles.listPaths()).toEqual([]);
});

describe("the garden list", () => {
  test("a new plant has no check, photo or note", async () => {
    expect(await getGardenPlant()).toMatchObject({
      latestCheck: null,
      latestPhotoPath: null,
      latestNote: null,
    });
  });

  test("the latest check is the live one with the greatest checkedAt", async () => {
    await createCheck(phone, plantId, { checkedAt: 2000, leaves: [0, 0, 0] });
    await createCheck(phone, plantId, { checkedAt: 1000, leaves: [1, 1, 1] });
    await phone.checks.deleteCheck(await createCheck(phone, plantId, { checkedAt: 3000 }));

    expect(await getGardenPlant()).toMatchObject({ latestCheck: { status: 0, checkedAt: 2000 } });
  });

  test("the photo is the worst leaf of the latest check that has photos", async () => {
    await createCheck(phone, plantId, {
      checkedAt: 1000,
      leaves: [3, 3, 3],
      photos: [{ leafIndex: 1, path: "old.jpg" }],
    });
    await createCheck(phone, plantId, {
      checkedAt: 2000,
      leaves: [0, 2, 1],
      photos: ([1, 2, 3] as const).map((leafIndex) => ({ leafIndex, path: `${leafIndex}.jpg` })),
    });
    await createCheck(phone, plantId, { checkedAt: 3000 });

    expect(await getGardenPlant()).toMatchObject({ latestPhotoPath: "2.jpg" });
  });

  test("the note is the latest care note", async () => {
    await createCareNote(phone, plantId, "Older");
    phone.clock.shift(1);
    await createCareNote(phone, plantId, "Newer");

    expect(await getGardenPlant()).toMatchObject({ latestNote: "Newer" });
  });

  test("a pending note marks its own plant only", async () => {
    phone.clock.shift(1);
    await createPlant(phone);
    await phone.runSync();

    await createCareNote(phone, plantId);

    expect(await phone.plants.listGardenPlants()).toMatchObject([
      { overallSyncStatus: "pending" },
      { overallSyncStatus: "synced" },
    ]);
  });

  test("a failed check outranks a pending note", async () => {
    await createCheck(phone, plantId);
    phone.network.intercept("PUT /checks", respondWith(422));
    await phone.runSync();
    await createCareNote(phone, plantId);

    expect(await getGardenPlant()).toMatchObject({ overallSyncStatus: "failed" });
  });
});
