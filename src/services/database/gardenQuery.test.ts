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

test("the searchable notes are the distinct live care notes and field notes, newest first", async () => {
  await createCheck(phone, plantId, { checkedAt: 1000, note: "Spots" });
  await createCheck(phone, plantId, { checkedAt: 2000, note: "Spots" });
  await createCheck(phone, plantId);
  await phone.checks.deleteCheck(await createCheck(phone, plantId, { note: "Deleted" }));
  await createCareNote(phone, plantId, "Copper spray");

  expect(await phone.plants.listPlantNotes()).toEqual([
    { plantId, text: "Copper spray" },
    { plantId, text: "Spots" },
  ]);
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
