import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { selectCaseCopy } from '../domain/content';
import type { CaseQuery } from '../domain/content';
import type { CaseDetail } from '../schemas/api';
import { getQueryKey } from '../store/caseDetailStore';
import type { CaseFailure } from '../store/caseDetailStore';
import { selectIsPremiumLocked } from '../store/entitlementStore';
import { useLearnerSession } from './useAppRuntime';

export type CaseDetailResult = { retryLoading: () => void } & (
  | { status: 'ready'; clinicalCase: CaseDetail }
  | { status: 'loading' | CaseFailure; clinicalCase?: undefined }
);

/** Without a version, a cached copy shows at once and the latest replaces it when it arrives. */
export function useCaseDetail(query: CaseQuery): CaseDetailResult {
  const { caseId, language, version } = query;
  const { caseDetailStore, entitlementStore } = useLearnerSession();
  const isPremiumLocked = useStore(entitlementStore, selectIsPremiumLocked);
  const clinicalCase = useStore(caseDetailStore, (state) =>
    selectCaseCopy(state.copiesByCaseId[caseId] ?? [], query),
  );
  const failure = useStore(
    caseDetailStore,
    (state) => state.failuresByQueryKey[getQueryKey(query)],
  );

  const retryLoading = useCallback(() => {
    void caseDetailStore.getState().openCase({ caseId, language, version });
  }, [caseDetailStore, caseId, language, version]);

  // A purchase changes the server's answer, so the case is requested again.
  useEffect(() => retryLoading(), [retryLoading, isPremiumLocked]);

  if (!clinicalCase) return { status: failure ?? 'loading', retryLoading };
  if (clinicalCase.premium && isPremiumLocked) return { status: 'locked', retryLoading };
  // A withdrawn case takes no new attempt, but an attempt on it keeps its cached version.
  if (failure === 'missing' && version === undefined) return { status: 'missing', retryLoading };
  return { status: 'ready', clinicalCase, retryLoading };
}
