import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { CaseDraft } from '../store/caseDraftStore';
import { useLearnerSession } from './useAppRuntime';

interface CaseDraftActions {
  getDraft: () => CaseDraft;
  updateDraft: (changes: Partial<CaseDraft>) => void;
}

/** Subscribes to one field, so that a keystroke renders only the composer. */
export function useCaseDraftField<Field extends keyof CaseDraft>(
  caseId: string,
  field: Field,
): CaseDraft[Field] {
  return useStore(useLearnerSession().caseDraftStore, ({ getDraft }) => getDraft(caseId)[field]);
}

export function useCaseDraftActions(caseId: string): CaseDraftActions {
  const { caseDraftStore } = useLearnerSession();
  return useMemo(
    () => ({
      getDraft: () => caseDraftStore.getState().getDraft(caseId),
      updateDraft: (changes) => caseDraftStore.getState().updateDraft(caseId, changes),
    }),
    [caseDraftStore, caseId],
  );
}
