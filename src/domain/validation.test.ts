import { careNoteSchema, checkNoteSchema, plantFormSchema } from "./validation";

function validateName(name: string) {
  return plantFormSchema.validateSync({ name, species: "", locationLabel: "" }).name;
}

test("a name of 60 emoji is accepted", () => {
  expect(validateName("🌿".repeat(60))).toBe("🌿".repeat(60));
});

test("a name of 61 characters is rejected with the excess", () => {
  expect(() => validateName("a".repeat(61))).toThrow("This is 1 character too long.");
});

test("surrounding spaces do not count towards the limit", () => {
  expect(validateName(` ${"a".repeat(60)} `)).toHaveLength(60);
});

test("a name of only spaces is rejected as missing", () => {
  expect(() => validateName("   ")).toThrow("Give your plant a name.");
});

test("a check note may be empty", () => {
  expect(checkNoteSchema.validateSync(" ")).toBe("");
});

test("a care note may not be empty", () => {
  expect(() => careNoteSchema.validateSync("\n")).toThrow("Write a note, or choose what you did.");
});
