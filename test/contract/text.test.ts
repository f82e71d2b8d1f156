import fc from "fast-check";

import { careNoteSchema } from "@/domain/validation";

import { createCareNote, createPlant } from "../factories";
import { describeContract } from "./describeContract";
import { createTestPhone, pairPhone } from "../sync/testPhone";

describeContract(({ transport }) => {
  test.each([
    ["emoji at the length limit", "🌱".repeat(60), "🌱".repeat(60)],
    ["other scripts", "バジル ريحان तुलसी", "バジル ريحان तुलसी"],
    ["quotes and markup", `Ann's "<b>" \\u0041 %s; --`, `Ann's "<b>" \\u0041 %s; --`],
    ["digits only", "007", "007"],
    ["line breaks and control characters", " Sweet\r\nbasil\0\u0007\ud83c ", "Sweet basil"],
  ])("a name with %s reaches another phone as it was stored", async (_kind, name, expected) => {
    const phone = await createTestPhone(transport);
    const plantId = await createPlant(phone, { name });

    const otherPhone = await pairPhone(phone);

    expect(await phone.plants.getPlant(plantId)).toMatchObject({ name: expected });
    expect(await otherPhone.plants.getPlant(plantId)).toMatchObject({ name: expected });
  });

  test("every note that the app accepts reaches another phone unchanged", async () => {
    const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
    const textArbitrary = fc
      .oneof(
        fc.string({ unit: "binary" }),
        fc.string({ unit: "binary-ascii" }),
        fc.string({ unit: "grapheme" }),
        fc.string({ unit: codeUnit }),
      )
      .filter((text) => careNoteSchema.isValidSync(text));
    const phone = await createTestPhone(transport);
    const plantId = await createPlant(phone);
    for (const text of fc.sample(textArbitrary, { numRuns: 400, seed: 1 })) {
      await createCareNote(phone, plantId, text);
    }

    const restoredNotes = await (await pairPhone(phone)).careNotes.listCareNotes();

    expect(restoredNotes).toHaveLength(400);
    expect(restoredNotes).toEqual(await phone.careNotes.listCareNotes());
  });
});
