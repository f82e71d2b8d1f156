import { createDraft, updateLeaf } from "./checkDraft";
import { createCheckState } from "./checkState";
import { formatMissingPhotos, formatPhotoFailure } from "./storageMessages";

const DRAFT = updateLeaf(createDraft("check", "plant", 0), 1, { photoPath: "a.jpg" });

test.each([
  [
    1,
    "writeFailed",
    "Leaf 1's new photo wasn't stored, because its file couldn't be written. The earlier one is kept.",
  ],
  [3, "storageFull", "Leaf 3 has no photo, because storage is full. Its rating still counts."],
] as const)("leaf %d with %s reads: %s", (leafIndex, failure, expected) => {
  expect(formatPhotoFailure(DRAFT, leafIndex, failure)).toBe(expected);
});

test.each([
  [{ 1: "storageFull", 2: null, 3: null }, null],
  [{ 1: null, 2: "writeFailed", 3: null }, "Check saved without a photo of leaf 2."],
  [
    { 1: null, 2: "writeFailed", 3: "storageFull" },
    "Check saved without photos of leaves 2 and 3. Storage is full.",
  ],
] as const)("a save after %j reads: %s", (photoFailures, expected) => {
  expect(formatMissingPhotos({ ...createCheckState(DRAFT), photoFailures })).toBe(expected);
});
