import type { CareNoteRecord } from "@/services/api/apiTypes";
import type { Endpoints } from "@/services/api/endpoints";

import { describeContract } from "./describeContract";
import { buildCareNote, buildPlant, EARLIER, EMPTY_BATCH, LATER } from "./records";

const EARLIEST = "2026-05-01T08:00:00.000Z";

describeContract(({ signIn }) => {
  let device: Endpoints;
  let note: CareNoteRecord;

  beforeEach(async () => {
    device = await signIn();
    const plant = await device.putPlant(buildPlant());
    note = await device.putCareNote(buildCareNote(plant.id));
  });

  test("an edit based on the stored version replaces it", async () => {
    const edit = { ...note, text: "Prune", updatedAt: LATER };

    expect(await device.putCareNote({ ...edit, baseUpdatedAt: EARLIER })).toEqual(edit);
  });

  test.each([EARLIEST, LATER, null])(
    "an edit based on %s returns the stored version unchanged",
    async (baseUpdatedAt) => {
      const edit = { ...note, text: "Prune", updatedAt: LATER, baseUpdatedAt };

      expect(await device.putCareNote(edit)).toEqual(note);
    },
  );

  test("a matching base does not let an older version win", async () => {
    const edit = { ...note, text: "Prune", updatedAt: EARLIEST, baseUpdatedAt: EARLIER };

    expect(await device.putCareNote(edit)).toEqual(note);
  });

  test.each([EARLIEST, null])("a new record based on %s is stored", async (baseUpdatedAt) => {
    const newNote = buildCareNote(note.plantId);

    expect(await device.putCareNote({ ...newNote, baseUpdatedAt })).toMatchObject(newNote);
  });

  test("a batch returns only the record whose base does not match", async () => {
    const conflictingEdit = { ...note, updatedAt: LATER, baseUpdatedAt: EARLIEST };
    const careNotes = [conflictingEdit, buildCareNote(note.plantId)];

    expect(await device.postBatch({ ...EMPTY_BATCH, careNotes })).toEqual({
      ...EMPTY_BATCH,
      careNotes: [note],
    });
  });
});
