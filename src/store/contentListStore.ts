import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import { getLoadFailure } from '../domain/apiError';
import type { LoadFailure } from '../domain/apiError';
import type { ContentKind } from '../domain/content';
import { createSerialQueue } from '../domain/serialQueue';
import type { EnqueueOperation } from '../domain/serialQueue';
import type { Language } from '../schemas/api';
import type { ContentList, ContentLoader } from '../services/contentLoader';
import type { SessionContext } from './sessionContext';

type ListKey = `${ContentKind}/${Language}`;

interface ListState {
  kind: ContentKind;
  language: Language;
  list?: ContentList;
  failure?: LoadFailure;
}

export interface ContentListState {
  lists: Partial<Record<ListKey, ListState>>;
  /** On the first call for a list, shows the cached copy and then revalidates it. */
  openList: (kind: ContentKind, language: Language) => Promise<void>;
  refreshList: (kind: ContentKind, language: Language) => Promise<void>;
  refreshOpenLists: () => Promise<void>;
  requestSync: () => void;
}

export function createContentListStore(
  { createTask }: SessionContext,
  loader: ContentLoader,
): StoreApi<ContentListState> {
  // Downloads of one list run in order, so that a slow response cannot replace a newer one.
  const downloadQueues: Partial<Record<ListKey, EnqueueOperation>> = {};

  return createStore<ContentListState>((set, get) => {
    function updateList(kind: ContentKind, language: Language, changes: Partial<ListState>): void {
      const key = `${kind}/${language}` as const;
      const previous = get().lists[key];
      const next = { ...previous, ...changes, kind, language };
      if (
        previous &&
        previous.list?.etag === next.list?.etag &&
        previous.failure === next.failure
      ) {
        return;
      }
      set({ lists: { ...get().lists, [key]: next } });
    }

    async function revalidateList(kind: ContentKind, language: Language): Promise<void> {
      const enqueueDownload = (downloadQueues[`${kind}/${language}`] ??= createSerialQueue());
      try {
        const list = await enqueueDownload(() => loader.downloadList(kind, language));
        updateList(kind, language, { list, failure: undefined });
      } catch (error) {
        updateList(kind, language, { failure: getLoadFailure(error) });
        throw error;
      }
    }

    async function revalidateOpenLists(): Promise<void> {
      const openLists = Object.values(get().lists);
      await Promise.all(openLists.map(({ kind, language }) => revalidateList(kind, language)));
    }

    const requestSync = createTask(revalidateOpenLists);

    function refreshList(kind: ContentKind, language: Language): Promise<void> {
      updateList(kind, language, { failure: undefined });
      return revalidateList(kind, language).catch(requestSync);
    }

    async function openList(kind: ContentKind, language: Language): Promise<void> {
      if (get().lists[`${kind}/${language}`]) return;
      updateList(kind, language, {});
      updateList(kind, language, { list: await loader.readList(kind, language) });
      await refreshList(kind, language);
    }

    return {
      lists: {},
      openList,
      refreshList,
      refreshOpenLists: () => revalidateOpenLists().catch(requestSync),
      requestSync,
    };
  });
}
