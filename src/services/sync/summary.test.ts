import { createCareNote, createCheck, createPlant } from "@test/factories";
import { respondWith } from "@test/sync/testNetwork";
import { createTestPhone } from "@test/sync/testPhone";

test("pending checks are counted apart from other changes, deletions included", async () => {
  const phone = await createTestPhone();
  const plantId = await createPlant(phone);
  await createCheck(phone, plantId);
  await createCareNote(phone, plantId);
  await phone.checks.deleteCheck(await createCheck(phone, plantId));

  expect(await phone.sync.getSummary()).toEqual({
    pendingCheckCount: 1,
    otherPendingCount: 3,
    failureCount: 0,
    failures: [],
  });
});

test("a failed deletion is listed under its plant's name", async () => {
  const phone = await createTestPhone();
  await createPlant(phone, { name: "Mint" });
  const id = await createCareNote(phone, await createPlant(phone, { name: "Sage" }));
  await phone.careNotes.deleteCareNote(id);
  phone.network.intercept("PUT /care-notes", respondWith(422));

  await phone.runSync();

  expect((await phone.sync.getSummary()).failures).toEqual([
    {
      kind: "careNote",
      id,
      name: "Sage",
      locationLabel: null,
      isDeletion: true,
      cause: "rejected",
    },
  ]);
});

test("the checks that fail with their plant are counted as failed", async () => {
  const phone = await createTestPhone();
  await createCheck(phone, await createPlant(phone));
  phone.network.intercept("PUT /plants", respondWith(422));

  await phone.runSync();

  expect(await phone.sync.getSummary()).toMatchObject({
    pendingCheckCount: 0,
    failureCount: 2,
    failures: [{ kind: "plant" }, { kind: "check", name: "Basil", cause: "rejected" }],
  });
});
