import {
  createDraft,
  getDraftSeverities,
  hasDraftInput,
  listDraftPhotos,
  updateLeaf,
} from "./checkDraft";
import { Severity } from "./severity";

const EMPTY_DRAFT = createDraft("check", "plant", 1000);
const RATED_DRAFT = updateLeaf(EMPTY_DRAFT, 1, { severity: Severity.Healthy });

test.each([
  ["declined photos", { ...EMPTY_DRAFT, usesCamera: false }, false],
  ["a photo", updateLeaf(EMPTY_DRAFT, 1, { photoPath: "a.jpg" }), true],
  ["a Healthy rating", RATED_DRAFT, true],
])("hasDraftInput with only %s", (_input, draft, expected) => {
  expect(hasDraftInput(draft)).toBe(expected);
});

test("a photo is listed with the index of its leaf", () => {
  const draft = updateLeaf(EMPTY_DRAFT, 3, { photoPath: "c.jpg" });

  expect(listDraftPhotos(draft)).toEqual([{ leafIndex: 3, path: "c.jpg" }]);
});

test("the severities of a draft with an unrated leaf cannot be read", () => {
  expect(() => getDraftSeverities(RATED_DRAFT)).toThrow("must each have a severity");
});
