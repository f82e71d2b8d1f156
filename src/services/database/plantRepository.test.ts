import { createDraft, updateLeaf } from "@/domain/checkDraft";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import { createTestPhone, pairPhone, syncPhones, type TestPhone } from "@test/sync/testPhone";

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

const TOMATO = { name: "Tomato", species: "", locationLabel: "" };

describe("several plants", () => {
  const listNames = async () =>
    (await phone.plants.listGardenPlants()).map(({ name }) => name).sort();

  test("are numbered on from the stored ones", async () => {
    await createPlant(phone, { name: "Tomato 4" });

    await phone.plants.createPlant(TOMATO, 2);

    expect(await listNames()).toEqual(["Basil", "Tomato 4", "Tomato 5", "Tomato 6"]);
  });

  test("are all refused if the last name is too long", async () => {
    const values = { ...TOMATO, name: "x".repeat(58) };

    await expect(phone.plants.createPlant(values, 10)).rejects.toThrow("too long");

    expect(await listNames()).toEqual(["Basil"]);
  });

  test("are refused above 50", async () => {
    await expect(phone.plants.createPlant(TOMATO, 51)).rejects.toThrow("from 1 to 50");
  });
});

describe("a plant's own photo", () => {
  async function readCoverPhotos() {
    const paths = await phone.plants.listCoverPhotoPaths();
    return Promise.all(paths.map(phone.photoFiles.readBase64));
  }

  test("stays with five of six plants when one is deleted", async () => {
    const firstId = await phone.plants.createPlant({ ...TOMATO, photoUri: "cover" }, 6);

    await phone.plants.deletePlant(firstId);

    expect(await readCoverPhotos()).toEqual(Array(5).fill(btoa("cover")));
    expect(await phone.photoFiles.listPaths()).toHaveLength(5);
  });

  test("leaves no file when the plants cannot be stored", async () => {
    const values = { ...TOMATO, name: "", photoUri: "cover" };

    await expect(phone.plants.createPlant(values, 3)).rejects.toThrow("Give your plant a name");

    expect(await phone.photoFiles.listPaths()).toEqual([]);
  });

  test.each([
    ["new", [btoa("new")]],
    [null, []],
  ])("loses its file when photoUri becomes %s", async (photoUri, expectedContents) => {
    await phone.plants.updatePlant(plantId, { photoUri: "old" });

    await phone.plants.updatePlant(plantId, { photoUri });

    expect(await readCoverPhotos()).toEqual(expectedContents);
    expect(await phone.photoFiles.listPaths()).toHaveLength(expectedContents.length);
  });

  test("is kept by an edit of the name", async () => {
    await phone.plants.updatePlant(plantId, { photoUri: "cover" });

    await phone.plants.updatePlant(plantId, { name: "Holy basil" });

    expect(await readCoverPhotos()).toEqual([btoa("cover")]);
  });

  test("queues nothing for sync", async () => {
    await phone.runSync();

    await phone.plants.updatePlant(plantId, { photoUri: "cover" });

    expect(await getGardenPlant()).toMatchObject({ syncStatus: "synced" });
  });

  test("is deleted when another phone deletes the plant", async () => {
    await phone.plants.updatePlant(plantId, { photoUri: "cover" });
    const secondPhone = await pairPhone(phone);

    await secondPhone.plants.deletePlant(plantId);
    await syncPhones(secondPhone, phone);

    expect(await phone.photoFiles.listPaths()).toEqual([]);
  });
});

describe("a past plant", () => {
  beforeEach(() => phone.plants.updatePlant(plantId, { archiveReason: "harvested" }));

  test("reaches another phone with its reason and time", async () => {
    const archivedAt = phone.clock.getTime();

    const secondPhone = await pairPhone(phone);

    expect(await secondPhone.plants.getPlant(plantId)).toMatchObject({
      archiveReason: "harvested",
      archivedAt,
    });
  });

  test("stays one after an edit of its name", async () => {
    await phone.plants.updatePlant(plantId, { name: "Holy basil" });

    expect(await getGardenPlant()).toMatchObject({ archiveReason: "harvested" });
  });

  test("is moved back by a saved check", async () => {
    await phone.runSync();

    await createCheck(phone, plantId);

    expect(await getGardenPlant()).toMatchObject({
      archivedAt: null,
      archiveReason: null,
      syncStatus: "pending",
    });
  });
});

test("a check does not edit a current plant", async () => {
  await phone.runSync();

  await createCheck(phone, plantId);

  expect(await getGardenPlant()).toMatchObject({ syncStatus: "synced" });
});
