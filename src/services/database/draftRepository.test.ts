import { createDraft } from "@/domain/checkDraft";
import { createCheck, createPlant } from "@test/factories";
import { createTestPhone, type TestPhone } from "@test/sync/testPhone";

import { drafts } from "./schema";

let phone: TestPhone;
let plantId: string;

beforeEach(async () => {
  phone = await createTestPhone();
  plantId = await createPlant(phone);
});

test("a plant has one draft, the last one saved", async () => {
  await phone.drafts.saveDraft(createDraft("first", plantId, 0));
  await phone.drafts.saveDraft(createDraft("second", plantId, 0));

  expect(await phone.drafts.listDrafts()).toEqual([createDraft("second", plantId, 0)]);
});

test("edits that wait for the database share one write, of the newest draft", async () => {
  const write = jest.spyOn(phone.database, "write");
  const edits = ["a", "ap", "aph"].map((note) => ({ ...createDraft("check", plantId, 0), note }));

  await Promise.all(edits.map(phone.drafts.saveDraft));

  expect(write).toHaveBeenCalledTimes(1);
  expect(await phone.drafts.getDraft(plantId)).toMatchObject({ note: "aph" });
});

test("an edit that follows a queued deletion is stored", async () => {
  const draft = createDraft("check", plantId, 0);

  await Promise.all([
    phone.drafts.saveDraft(draft),
    phone.drafts.deleteDraft(plantId),
    phone.drafts.saveDraft({ ...draft, note: "aphids" }),
  ]);

  expect(await phone.drafts.getDraft(plantId)).toMatchObject({ note: "aphids" });
});

test("a late write does not bring back the draft of a saved check", async () => {
  const checkId = await createCheck(phone, plantId);

  await phone.drafts.saveDraft(createDraft(checkId, plantId, 0));

  expect(await phone.drafts.getDraft(plantId)).toBeNull();
});

test("a deleted plant gets no draft", async () => {
  await phone.plants.deletePlant(plantId);

  await phone.drafts.saveDraft(createDraft("check", plantId, 0));

  expect(await phone.drafts.listDrafts()).toEqual([]);
});

describe("an invalid document", () => {
  beforeEach(() =>
    phone.database.write((session) =>
      session.insert(drafts).values({ plantId, document: { version: 2, leaves: null } }),
    ),
  );

  test("reads as no draft", async () => {
    expect(await phone.drafts.getDraft(plantId)).toBeNull();
  });

  test("does not prevent the deletion of its plant", async () => {
    await phone.plants.deletePlant(plantId);

    expect(await phone.plants.listGardenPlants()).toEqual([]);
  });
});
