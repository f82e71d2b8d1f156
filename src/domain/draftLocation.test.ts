import { createDraft, updateLeaf, type CheckDraft, type DraftLocation } from "./checkDraft";
import { applyLocation, requestLocation, resumeDraft, setRatingTime } from "./draftLocation";
import { Severity } from "./severity";

const MINUTE_MS = 60_000;
const FOUND: DraftLocation = { type: "found", coordinates: { lat: 1, lon: 2 }, accuracyMeters: 8 };
const NEW_DRAFT = createDraft("check", "plant", 0);

function createRatedDraft(location: DraftLocation): CheckDraft {
  return { ...updateLeaf(NEW_DRAFT, 1, { severity: Severity.Watch }), location };
}

test.each([
  ["found", 5, "found", FOUND],
  ["found", 6, "pending", FOUND],
  ["noFix", 6, "pending", { type: "noFix" }],
  ["expired", 1, "pending", { type: "expired" }],
  ["removed", 60, "removed", { type: "removed" }],
] as const)(
  "a %s location, at a rating %d minutes after its request, becomes %s",
  (_type, minutes, expected, location) => {
    const draft = setRatingTime(createRatedDraft(location), minutes * MINUTE_MS);

    expect(draft.location.type).toBe(expected);
  },
);

test("a slow check keeps its fix while each rating follows the last within 5 minutes", () => {
  const draft = setRatingTime(createRatedDraft(FOUND), 4 * MINUTE_MS);

  expect(setRatingTime(draft, 8 * MINUTE_MS).location).toEqual(FOUND);
});

test.each([
  ["found", 60, "found", FOUND],
  ["removed", 60, "removed", { type: "removed" }],
  ["pending", 1, "pending", { type: "pending" }],
  ["pending", 60, "expired", { type: "pending" }],
  ["noFix", 60, "expired", { type: "noFix" }],
] as const)(
  "a %s location, resumed %d minutes after the last rating, becomes %s",
  (_type, minutes, expected, location) => {
    const draft = resumeDraft(createRatedDraft(location), minutes * MINUTE_MS);

    expect(draft.location.type).toBe(expected);
  },
);

test("resuming an unrated draft requests a new fix", () => {
  expect(resumeDraft({ ...NEW_DRAFT, location: FOUND }, 1000).location.type).toBe("pending");
});

test("the result of a superseded request is ignored", () => {
  expect(applyLocation(requestLocation(NEW_DRAFT, 1000), FOUND, 0).location.type).toBe("pending");
});

test("a fix that arrives after the location was removed is ignored", () => {
  const draft = createRatedDraft({ type: "removed" });

  expect(applyLocation(draft, FOUND, 0).location.type).toBe("removed");
});
