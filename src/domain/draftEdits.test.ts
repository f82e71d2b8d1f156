import { createDraft, getDraftSeverities, type CheckDraft } from "./checkDraft";
import { canRateAllHealthy, editDraft, showRating, type DraftEdit } from "./draftEdits";
import { Severity } from "./severity";

const { Healthy, Treat, Critical } = Severity;
const NEW_DRAFT = createDraft("check", "plant", 1000);
const NEXT: DraftEdit = { type: "leafCompleted" };
const BACK: DraftEdit = { type: "stepReverted" };
const NO_PHOTOS: DraftEdit = { type: "photosDeclined" };
const RETAKE: DraftEdit = { type: "retakeStarted" };

function rateLeaf(severity: Severity): DraftEdit {
  return { type: "leafRated", severity };
}

function applyEdits(draft: CheckDraft, edits: DraftEdit[], time = 2000): CheckDraft {
  return edits.reduce((current, edit) => editDraft(current, edit, time), draft);
}

const REVIEWED_DRAFT = applyEdits(NEW_DRAFT, [{ type: "allRatedHealthy" }]);

test("the leaf after a rated one starts at the camera", () => {
  const draft = applyEdits(showRating(NEW_DRAFT, 1), [rateLeaf(Treat), NEXT]);

  expect(draft.step).toEqual({ type: "camera", leafIndex: 2 });
});

test("an unrated leaf cannot be completed", () => {
  expect(applyEdits(NEW_DRAFT, [NO_PHOTOS, NEXT]).step).toEqual({ type: "rating", leafIndex: 1 });
});

test("the last rating sets the time of the check", () => {
  const draft = applyEdits(NEW_DRAFT, [NO_PHOTOS, rateLeaf(Treat), NEXT]);

  expect(applyEdits(draft, [rateLeaf(Healthy)], 9000).checkedAt).toBe(9000);
});

describe("No photos", () => {
  test("holds for the next leaf", () => {
    const draft = applyEdits(NEW_DRAFT, [NO_PHOTOS, rateLeaf(Treat), NEXT]);

    expect(draft.step).toEqual({ type: "rating", leafIndex: 2 });
  });

  test("leaves the camera available to one leaf", () => {
    expect(applyEdits(NEW_DRAFT, [NO_PHOTOS, RETAKE]).step.type).toBe("retake");
  });

  test("is not chosen by leaving a retake", () => {
    expect(applyEdits(showRating(NEW_DRAFT, 1), [RETAKE, NO_PHOTOS]).usesCamera).toBe(true);
  });
});

describe("All three look healthy", () => {
  test("rates each leaf Healthy", () => {
    expect(getDraftSeverities(REVIEWED_DRAFT)).toEqual([Healthy, Healthy, Healthy]);
  });

  test("leads to the review", () => {
    expect(REVIEWED_DRAFT.step).toEqual({ type: "review" });
  });

  test.each([
    ["on leaf 2", [NO_PHOTOS, rateLeaf(Healthy), NEXT]],
    ["while leaf 2 is rated Treat", [NO_PHOTOS, rateLeaf(Healthy), NEXT, rateLeaf(Treat), BACK]],
  ])("is not offered %s", (_situation, edits) => {
    expect(canRateAllHealthy(applyEdits(NEW_DRAFT, edits))).toBe(false);
  });
});

describe("a leaf changed from the review", () => {
  const changedDraft = applyEdits(
    REVIEWED_DRAFT,
    [{ type: "leafChangeStarted", leafIndex: 1 }, rateLeaf(Critical)],
    9000,
  );

  test("returns to the review with its new severity on Done", () => {
    expect(applyEdits(changedDraft, [NEXT])).toMatchObject({
      step: { type: "review" },
      leaves: { 1: { severity: Critical } },
    });
  });

  test("dates the check on Done", () => {
    expect(applyEdits(changedDraft, [NEXT], 9500).checkedAt).toBe(9500);
  });

  test("leaves the draft as it was on Back", () => {
    expect(applyEdits(changedDraft, [BACK])).toEqual(REVIEWED_DRAFT);
  });

  test("keeps the check's time if it was only looked at", () => {
    const edits: DraftEdit[] = [{ type: "leafChangeStarted", leafIndex: 1 }, NEXT];

    expect(applyEdits(REVIEWED_DRAFT, edits, 9000).checkedAt).toBe(2000);
  });
});

test.each([
  [
    ["webbing", "yellowing"],
    ["yellowing", "webbing"],
  ],
  [["spots", "holes", "spots"], ["holes"]],
] as const)("toggling %j selects %j", (symptoms, expected) => {
  const edits = symptoms.map((symptom): DraftEdit => ({ type: "symptomToggled", symptom }));

  expect(applyEdits(REVIEWED_DRAFT, edits).symptoms).toEqual(expected);
});
