import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import type { ContentRepository } from '../db/contentRepository';
import { getLoadFailure, hasErrorCode } from '../domain/apiError';
import type { LoadFailure } from '../domain/apiError';
import { CONTENT_KINDS } from '../domain/content';
import type { CaseQuery } from '../domain/content';
import type { CaseAttempt, Language } from '../schemas/api';
import type { ContentLoader } from '../services/contentLoader';

export interface OfflineDownloadProgress {
  status: 'idle' | 'running' | 'done' | LoadFailure;
  completedCount: number;
  totalCount: number;
}

export interface OfflineDownloadState extends OfflineDownloadProgress {
  /** Caches every list and unlocked case in `language`, and what `openAttempts` need to resume. */
  downloadLibrary: (language: Language, openAttempts: readonly CaseAttempt[]) => Promise<void>;
}

export function createOfflineDownloadStore(
  loader: ContentLoader,
  repository: ContentRepository,
): StoreApi<OfflineDownloadState> {
  async function downloadCaseWithImages(query: CaseQuery): Promise<void> {
    try {
      const fetched = await loader.downloadCase(query);
      if (!fetched.locked) await loader.downloadMissingImages(fetched);
    } catch (error) {
      // An attempt outlives its case, and a deleted case must not stop the other downloads.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }

  async function listDownloads(
    language: Language,
    openAttempts: readonly CaseAttempt[],
  ): Promise<(() => Promise<unknown>)[]> {
    const { items: cases } = await loader.downloadList('cases', language);
    const unlockedCases = cases.filter((item) => 'locked' in item && !item.locked);
    return [
      ...CONTENT_KINDS.map((kind) => () => loader.downloadList(kind, language)),
      ...unlockedCases.map((item) => () => downloadCaseWithImages({ caseId: item.id, language })),
      ...openAttempts.map((attempt) => async () => {
        await loader.downloadList('historyTopics', attempt.language);
        await downloadCaseWithImages({
          caseId: attempt.caseId,
          language: attempt.language,
          version: attempt.caseVersion,
        });
      }),
    ];
  }

  return createStore<OfflineDownloadState>((set, get) => ({
    status: 'idle',
    completedCount: 0,
    totalCount: 0,
    async downloadLibrary(language, openAttempts) {
      if (get().status === 'running') return;
      set({ status: 'running', completedCount: 0, totalCount: 0 });
      const initialFailedWriteCount = repository.getFailedWriteCount();
      try {
        const downloads = await listDownloads(language, openAttempts);
        set({ totalCount: downloads.length });
        for (const runDownload of downloads) {
          await runDownload();
          set({ completedCount: get().completedCount + 1 });
        }
        const isStored = repository.getFailedWriteCount() === initialFailedWriteCount;
        set({ status: isStored ? 'done' : 'error' });
      } catch (error) {
        set({ status: getLoadFailure(error) });
      }
    },
  }));
}
