import { createDraft } from "@/domain/checkDraft";
import { createCheck, createPlant } from "@test/factories";
import { countUnsentSignals, createTestPhone, type TestPhone } from "@test/sync/testPhone";

let phone: TestPhone;
let plantId: string;

beforeEach(async () => {
  phone = await createTestPhone();
  plantId = await createPlant(phone);
});

test("a saved check is pending, with its status, confidence and geohash", async () => {
  const coordinates = { lat: 57.64911, lon: 10.40744 };
  const id = await createCheck(phone, plantId, { leaves: [0, 2, 1], coordinates });

  expect(await phone.checks.getCheck(id)).toMatchObject({
    status: 2,
    confidence: 0.33,
    geohash: "u4pruyd",
    syncStatus: "pending",
  });
});

test("saving one id twice stores one check and one signal", async () => {
  await phone.privacy.setShareSignals(true);
  const check = { id: "check", coordinates: { lat: 0, lon: 0 } };

  await Promise.all([createCheck(phone, plantId, check), createCheck(phone, plantId, check)]);

  expect(await phone.checks.listAllChecks()).toHaveLength(1);
  expect(await countUnsentSignals(phone)).toBe(1);
});

test("saving deletes the plant's draft", async () => {
  await phone.drafts.saveDraft(createDraft("check", plantId, 0));

  await createCheck(phone, plantId, { id: "check" });

  expect(await phone.drafts.getDraft(plantId)).toBeNull();
});

test("a save that fails midway stores no check and keeps the draft", async () => {
  await phone.drafts.saveDraft(createDraft("check", plantId, 0));
  const photo = { leafIndex: 1, path: "leaf.jpg" } as const;

  await expect(createCheck(phone, plantId, { photos: [photo, photo] })).rejects.toThrow();

  expect(await phone.checks.listAllChecks()).toEqual([]);
  expect(await phone.drafts.listDrafts()).toHaveLength(1);
});

test("editing the note makes a synced check pending", async () => {
  const id = await createCheck(phone, plantId);
  await phone.runSync();

  await phone.checks.updateCheckNote(id, " Aphids ");

  expect(await phone.checks.getCheck(id)).toMatchObject({ note: "Aphids", syncStatus: "pending" });
});

test("deleting a check deletes its photos", async () => {
  const id = await createCheck(phone, plantId, { photos: [{ leafIndex: 1, path: "leaf.jpg" }] });

  await phone.checks.deleteCheck(id);

  expect(await phone.checks.getCheck(id)).toBeNull();
  expect(await phone.photoFiles.listPaths()).toEqual([]);
});

test("checks are listed newest first", async () => {
  await createCheck(phone, plantId, { id: "a", checkedAt: 2 });
  await createCheck(phone, plantId, { id: "b", checkedAt: 1 });

  expect(await phone.checks.listAllChecks(plantId)).toMatchObject([{ id: "a" }, { id: "b" }]);
});

test("the previous check is the same plant's nearest live one", async () => {
  const previousId = await createCheck(phone, plantId, { checkedAt: 1 });
  await phone.checks.deleteCheck(await createCheck(phone, plantId, { checkedAt: 2 }));
  await createCheck(phone, await createPlant(phone), { checkedAt: 3 });
  const id = await createCheck(phone, plantId, { checkedAt: 4 });

  expect(await phone.checks.getPreviousCheck({ id, plantId, checkedAt: 4 })).toMatchObject({
    id: previousId,
  });
});
