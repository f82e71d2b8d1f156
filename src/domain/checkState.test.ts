import { createDraft } from "./checkDraft";
import { createCheckState, reduceCheck, type CheckEvent, type CheckState } from "./checkState";

const NEW_STATE = createCheckState(createDraft("check", "plant", 0));
const EDITING_STATE: CheckState = { ...NEW_STATE, status: "editing" };

test.each([
  ["inactive", "activate", "editing"],
  ["editing", "deactivate", "inactive"],
  ["editing", "startSave", "saving"],
  ["editing", "discard", "discarded"],
  ["saving", "completeSave", "saved"],
  ["saving", "failSave", "editing"],
  ["saving", "discard", "saving"],
  ["saved", "deactivate", "saved"],
  ["saved", "discard", "saved"],
  ["discarded", "activate", "discarded"],
] as const)("a check that is %s, on %s, is %s", (status, transition, expected) => {
  const state = reduceCheck({ ...NEW_STATE, status }, { type: "statusChanged", transition });

  expect(state.status).toBe(expected);
});

test.each(["inactive", "saving", "saved", "discarded"] as const)(
  "a check that is %s takes no edit",
  (status) => {
    const edit = { type: "noteChanged", note: "Late" } as const;

    const state = reduceCheck({ ...NEW_STATE, status }, { type: "draftEdited", edit, time: 0 });

    expect(state.draft.note).toBe("");
  },
);

test("a location that arrives during a save is kept for the next attempt", () => {
  const event: CheckEvent = { type: "locationRead", location: { type: "noFix" }, requestedAt: 0 };

  const state = reduceCheck({ ...NEW_STATE, status: "saving" }, event);

  expect(state.draft.location.type).toBe("noFix");
});

test("a capture leads to its leaf's rating", () => {
  const event: CheckEvent = { type: "captureStored", leafIndex: 1, path: "capture-a.jpg" };

  expect(reduceCheck(EDITING_STATE, event).draft.step).toEqual({ type: "rating", leafIndex: 1 });
});

test("a capture that ends after its camera was left is ignored", () => {
  const edit = { type: "photosDeclined" } as const;
  const state = reduceCheck(EDITING_STATE, { type: "draftEdited", edit, time: 0 });

  expect(reduceCheck(state, { type: "captureStored", leafIndex: 1, path: "a.jpg" })).toBe(state);
});
