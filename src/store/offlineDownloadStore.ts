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
  /** What the last download was started for. */
  scope?: { language: Language; hasPremium: boolean };
  /** Caches every list and unlocked case in `language`, and what `inProgressAttempts` need. */
  downloadLibrary: (
    language: Language,
    inProgressAttempts: readonly CaseAttempt[],
  ) => Promise<void>;
}

export function createOfflineDownloadStore(
  loader: ContentLoader,
  repository: ContentRepository,
  getHasPremium: () => boolean,
): StoreApi<OfflineDownloadState> {
  /** `topicLanguages` holds the languages whose history topics this download already has. */
  async function downloadCase(query: CaseQuery, topicLanguages: Set<Language>): Promise<void> {
    try {
      const fetched = await loader.downloadCase(query);
      if (fetched.locked) return;
      await loader.downloadMissingImages(fetched);
      // The server falls back to the case's other language, whose topics the patient then needs.
      if (topicLanguages.has(fetched.language)) return;
      await loader.downloadList('historyTopics', fetched.language);
      topicLanguages.add(fetched.language);
    } catch (error) {
      // An attempt outlives its case, and a deleted case must not stop the other downloads.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }

  async function listDownloads(
    language: Language,
    inProgressAttempts: readonly CaseAttempt[],
  ): Promise<(() => Promise<unknown>)[]> {
    const { items: cases } = await loader.downloadList('cases', language);
    const unlockedCases = cases.filter((item) => 'locked' in item && !item.locked);
    const caseQueries: CaseQuery[] = [
      ...unlockedCases.map((item) => ({ caseId: item.id, language })),
      ...inProgressAttempts.map((attempt) => ({
        caseId: attempt.caseId,
        language: attempt.language,
        version: attempt.caseVersion,
      })),
    ];
    const topicLanguages = new Set([language]);
    return [
      ...CONTENT_KINDS.map((kind) => () => loader.downloadList(kind, language)),
      ...caseQueries.map((query) => () => downloadCase(query, topicLanguages)),
    ];
  }

  return createStore<OfflineDownloadState>((set, get) => ({
    status: 'idle',
    completedCount: 0,
    totalCount: 0,
    async downloadLibrary(language, inProgressAttempts) {
      if (get().status === 'running') return;
      const scope = { language, hasPremium: getHasPremium() };
      set({ status: 'running', completedCount: 0, totalCount: 0, scope });
      const initialFailedWriteCount = repository.getFailedWriteCount();
      try {
        const downloads = await listDownloads(language, inProgressAttempts);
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
