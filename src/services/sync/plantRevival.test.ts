import { createDraft } from "@/domain/checkDraft";
import { createLargeGarden } from "@dev/demo/createLargeGarden";
import { createCareNote, createCheck, createPlant } from "@test/factories";
import { dropRequest, respondWith } from "@test/sync/testNetwork";
import {
  createTestPhone,
  pairPhone,
  readServerRecords,
  resetServer,
  syncPhones,
  type TestPhone,
} from "@test/sync/testPhone";

let deletingPhone: TestPhone;
let fieldPhone: TestPhone;
let plantId: string;
let oldCheckId: string;

beforeEach(async () => {
  deletingPhone = await createTestPhone();
  plantId = await createPlant(deletingPhone, { species: "Ocimum" });
  oldCheckId = await createCheck(deletingPhone, plantId);
  fieldPhone = await pairPhone(deletingPhone);
  await deletingPhone.plants.deletePlant(plantId);
});

describe.each(["deleting", "field"])(
  "when the %s phone syncs first, unseen field work",
  (firstPhone) => {
    let phones: TestPhone[];
    let checkId: string;

    beforeEach(async () => {
      checkId = await createCheck(fieldPhone, plantId, {
        photos: [{ leafIndex: 1, path: "leaf.jpg" }],
      });
      await createCareNote(fieldPhone, plantId, "Sprayed");
      phones =
        firstPhone === "deleting" ? [deletingPhone, fieldPhone] : [fieldPhone, deletingPhone];
      await syncPhones(...phones, ...phones);
    });

    test("brings its plant back on both phones", async () => {
      for (const phone of phones) {
        expect(await phone.plants.listGardenPlants()).toMatchObject([
          { name: "Basil", species: "Ocimum", latestNote: "Sprayed", overallSyncStatus: "synced" },
        ]);
      }
    });

    test("is all that survives of the plant's checks", async () => {
      for (const phone of phones) {
        expect(await phone.checks.listAllChecks()).toMatchObject([{ id: checkId }]);
      }
    });

    test("keeps its photos", async () => {
      expect(await fieldPhone.checks.getCheck(checkId)).toMatchObject({
        photos: [{ path: "leaf.jpg" }],
      });
      expect(await fieldPhone.photoFiles.listPaths()).toEqual(["leaf.jpg"]);
    });

    test("gives the deleting phone a notice", async () => {
      expect(await deletingPhone.syncNotices.listNotices()).toEqual([
        { type: "plantRevived", plantNames: ["Basil"] },
      ]);
    });
  },
);

test("a revived plant stays deleted after a second deletion", async () => {
  await createCheck(fieldPhone, plantId);
  await syncPhones(deletingPhone, fieldPhone, deletingPhone);

  await deletingPhone.plants.deletePlant(plantId);
  await syncPhones(deletingPhone, fieldPhone, deletingPhone);

  expect(await fieldPhone.plants.listGardenPlants()).toEqual([]);
});

test("a revived plant keeps its draft", async () => {
  await createCheck(fieldPhone, plantId);
  await fieldPhone.drafts.saveDraft(createDraft(fieldPhone.createId(), plantId, 0));

  await syncPhones(deletingPhone, fieldPhone);

  expect(await fieldPhone.drafts.listDrafts()).toHaveLength(1);
});

test("a plant without unseen work is deleted with its draft", async () => {
  await fieldPhone.drafts.saveDraft(createDraft(fieldPhone.createId(), plantId, 0));

  await syncPhones(deletingPhone, fieldPhone);

  expect(await fieldPhone.plants.listGardenPlants()).toEqual([]);
  expect(await fieldPhone.drafts.listDrafts()).toEqual([]);
});

test("a plant's tombstone is sent after its children's", async () => {
  deletingPhone.network.requests.length = 0;

  await deletingPhone.runSync();

  expect(deletingPhone.network.listRoutes("PUT")).toEqual([
    `PUT /checks/${oldCheckId}`,
    `PUT /plants/${plantId}`,
  ]);
});

test("a plant's tombstone waits while a child's is refused", async () => {
  deletingPhone.network.intercept("PUT /checks", respondWith(422));

  await deletingPhone.runSync();

  expect((await readServerRecords(deletingPhone)).plants).toMatchObject([{ deletedAt: null }]);
});

test("a server reset, which makes every row pending, revives nothing", async () => {
  await resetServer(deletingPhone);

  await syncPhones(deletingPhone, fieldPhone, deletingPhone);

  expect(await fieldPhone.plants.listGardenPlants()).toEqual([]);
});

test("a page that ends before the children's tombstones revives nothing", async () => {
  const [largePlantId = ""] = await createLargeGarden(deletingPhone, {
    plantCount: 1,
    checksPerPlant: 600,
  });
  await syncPhones(deletingPhone, fieldPhone);
  await deletingPhone.plants.deletePlant(largePlantId);
  await deletingPhone.runSync();
  fieldPhone.network.intercept("GET", (forwardRequest) => forwardRequest(), 1);
  fieldPhone.network.intercept("GET", dropRequest, 1);

  await syncPhones(fieldPhone, fieldPhone);

  expect(await fieldPhone.plants.listGardenPlants()).toEqual([]);
});
