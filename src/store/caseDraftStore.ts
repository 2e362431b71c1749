import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

/** What the learner has entered in a case and not yet confirmed. It outlives the screen. */
export interface CaseDraft {
  questionText: string;
  /** Questions that were sent before the history topics were available. */
  queuedQuestions: string[];
  selectedIds: string[];
}

export interface CaseDraftState {
  draftsByCaseId: Partial<Record<string, CaseDraft>>;
  getDraft: (caseId: string) => CaseDraft;
  updateDraft: (caseId: string, changes: Partial<CaseDraft>) => void;
}

export const EMPTY_DRAFT: CaseDraft = { questionText: '', queuedQuestions: [], selectedIds: [] };

export function createCaseDraftStore(): StoreApi<CaseDraftState> {
  return createStore<CaseDraftState>((set, get) => ({
    draftsByCaseId: {},
    getDraft: (caseId) => get().draftsByCaseId[caseId] ?? EMPTY_DRAFT,
    updateDraft(caseId, changes) {
      const { draftsByCaseId, getDraft } = get();
      set({ draftsByCaseId: { ...draftsByCaseId, [caseId]: { ...getDraft(caseId), ...changes } } });
    },
  }));
}
