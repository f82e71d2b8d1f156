import {
  createDraft,
  getDraftSeverities,
  hasDraftInput,
  listDraftPhotos,
  rateLeaf,
  resumeDraft,
  updateLeaf,
} from "./checkDraft";
import { Severity } from "./severity";

const EMPTY_DRAFT = createDraft("check", "plant", 1000);
const RATED_DRAFT = rateLeaf(EMPTY_DRAFT, 1, Severity.Healthy, 2000);
const FOUND = { type: "found", coordinates: { lat: 0, lon: 0 }, isApproximate: false } as const;

test("the first rating sets the time of the check, and later ones keep it", () => {
  expect(rateLeaf(RATED_DRAFT, 2, Severity.Treat, 9000).checkedAt).toBe(2000);
});

test.each([
  ["a skipped photo", updateLeaf(EMPTY_DRAFT, 1), false],
  ["a photo", updateLeaf(EMPTY_DRAFT, 1, { photoPath: "a.jpg" }), true],
  ["a capture", updateLeaf(EMPTY_DRAFT, 1, { captureUri: "file:///a.jpg" }), true],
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

test.each([FOUND, { type: "removed" } as const])("resuming keeps a $type location", (location) => {
  expect(resumeDraft({ ...RATED_DRAFT, location }).location).toEqual(location);
});

test.each(["pending", "noPermission", "servicesDisabled", "noFix"] as const)(
  "resuming a rated draft whose location is %s starts no new fix",
  (type) => {
    expect(resumeDraft({ ...RATED_DRAFT, location: { type } }).location.type).toBe("expired");
  },
);

test("resuming an unrated draft replaces its location with a new fix", () => {
  expect(resumeDraft({ ...EMPTY_DRAFT, location: FOUND }).location.type).toBe("pending");
});
