import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import { getLoadFailure, hasErrorCode } from '../domain/apiError';
import type { LoadFailure } from '../domain/apiError';
import { mergeCaseCopies, selectCaseCopy } from '../domain/content';
import type { CaseQuery } from '../domain/content';
import type { CaseDetail } from '../schemas/api';
import type { ContentLoader } from '../services/contentLoader';
import type { SessionContext } from './sessionContext';

export type CaseFailure = LoadFailure | 'locked' | 'missing';

export interface CaseDetailState {
  copiesByCaseId: Partial<Record<string, readonly CaseDetail[]>>;
  failuresByQueryKey: Partial<Record<string, CaseFailure>>;
  /** Shows the cached copies, then downloads what the query still needs, images included. */
  openCase: (query: CaseQuery) => Promise<void>;
  /** Retries the downloads that failed. */
  requestSync: () => void;
}

export function getQueryKey({ caseId, language, version }: CaseQuery): string {
  return `${caseId}/${language}/${version ?? 'latest'}`;
}

export function createCaseDetailStore(
  { createTask }: SessionContext,
  loader: ContentLoader,
): StoreApi<CaseDetailState> {
  const queriesToRetry = new Map<string, CaseQuery>();

  return createStore<CaseDetailState>((set, get) => {
    const getCopies = (caseId: string): readonly CaseDetail[] => get().copiesByCaseId[caseId] ?? [];

    function setCopies(caseId: string, copies: readonly CaseDetail[]): void {
      set({ copiesByCaseId: { ...get().copiesByCaseId, [caseId]: copies } });
    }

    function setFailure(query: CaseQuery, failure: CaseFailure | undefined): void {
      set({ failuresByQueryKey: { ...get().failuresByQueryKey, [getQueryKey(query)]: failure } });
    }

    async function downloadCase(query: CaseQuery): Promise<void> {
      // A published version never changes, so a cached one needs no request.
      const cachedCopy =
        query.version === undefined ? undefined : selectCaseCopy(getCopies(query.caseId), query);
      const copy = cachedCopy ?? (await loader.downloadCase(query));
      setCopies(query.caseId, mergeCaseCopies(getCopies(query.caseId), copy));
      setFailure(query, copy.locked ? 'locked' : undefined);
      if (!copy.locked) await loader.downloadMissingImages(copy);
    }

    async function revalidateCase(query: CaseQuery): Promise<void> {
      queriesToRetry.delete(getQueryKey(query));
      try {
        await downloadCase(query);
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) return setFailure(query, 'missing');
        setFailure(query, getLoadFailure(error));
        queriesToRetry.set(getQueryKey(query), query);
        throw error;
      }
    }

    const requestSync = createTask(() =>
      Promise.all([...queriesToRetry.values()].map(revalidateCase)),
    );

    async function openCase(query: CaseQuery): Promise<void> {
      setFailure(query, undefined);
      // The offline download adds copies to storage only; full storage leaves them in memory only.
      const storedCopies = await loader.readCaseCopies(query.caseId);
      setCopies(query.caseId, getCopies(query.caseId).reduceRight(mergeCaseCopies, storedCopies));
      await revalidateCase(query).catch(requestSync);
    }

    return { copiesByCaseId: {}, failuresByQueryKey: {}, openCase, requestSync };
  });
}
