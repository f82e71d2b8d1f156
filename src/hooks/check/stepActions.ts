import { getNextStep, getPreviousStep, rateLeaf, type CheckStep } from "@/domain/checkDraft";
import type { LeafIndex } from "@/domain/checkResult";
import type { Severity } from "@/domain/severity";
import type { Clock } from "@/services/clock";

import { updateDraft, type CheckStore } from "./checkStore";

export interface StepActions {
  setSeverity: (leafIndex: LeafIndex, severity: Severity) => void;
  setNote: (note: string) => void;
  completeLeaf: (leafIndex: LeafIndex) => void;
  editLeaf: (leafIndex: LeafIndex) => void;
  /** Returns false on the first step, which has none before it. */
  showPreviousStep: () => boolean;
  openCamera: () => void;
  continueWithoutCamera: () => void;
  toggleTorch: () => void;
}

export function createStepActions(store: CheckStore, clock: Clock): StepActions {
  function showStep(step: CheckStep, isEditingLeaf = false): void {
    store.setState(({ draft }) => ({ draft: { ...draft, step }, isEditingLeaf }));
  }

  return {
    setSeverity: (leafIndex, severity) =>
      updateDraft(store, (draft) => rateLeaf(draft, leafIndex, severity, clock.getTime())),

    setNote: (note) => updateDraft(store, (draft) => ({ ...draft, note })),

    completeLeaf: (leafIndex) =>
      showStep(store.getState().isEditingLeaf ? "review" : getNextStep(leafIndex)),

    editLeaf: (leafIndex) => showStep(leafIndex, true),

    showPreviousStep: () => {
      const { draft, isRetaking, isEditingLeaf } = store.getState();
      if (isRetaking) {
        store.setState({ isRetaking: false });
        return true;
      }
      const step = isEditingLeaf ? "review" : getPreviousStep(draft.step);
      if (step !== null) showStep(step);
      return step !== null;
    },

    openCamera: () => store.setState({ isRetaking: true }),

    continueWithoutCamera: () =>
      store.setState(({ draft }) => ({
        draft: { ...draft, usesCamera: false },
        isRetaking: false,
      })),

    toggleTorch: () => store.setState(({ isTorchOn }) => ({ isTorchOn: !isTorchOn })),
  };
}
