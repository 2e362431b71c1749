import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { LoadFailure } from '../domain/apiError';
import type { ContentByKind, ContentKind } from '../domain/content';
import { isUnlockedPremiumItem, lockPremiumItems } from '../domain/premiumAccess';
import type { Language } from '../schemas/api';
import { selectIsPremiumLocked } from '../store/entitlementStore';
import { useLearnerSession } from './useAppRuntime';
import { usePreferences } from './usePreferences';

export type ContentStatus = 'loading' | 'ready' | LoadFailure;

export interface ContentListResult<Item> {
  items: readonly Item[];
  /** 'ready' whenever there is a cached list, even if its revalidation failed. */
  status: ContentStatus;
  isRefreshing: boolean;
  refreshContent: () => void;
}

export function useContentList<Kind extends ContentKind>(
  kind: Kind,
  requestedLanguage?: Language,
): ContentListResult<ContentByKind[Kind]> {
  const { contentListStore, entitlementStore } = useLearnerSession();
  const preferences = usePreferences();
  const language = requestedLanguage ?? preferences.language;
  const { list, failure } =
    useStore(contentListStore, (state) => state.lists[`${kind}/${language}`]) ?? {};
  // Only a list that was cached during a subscription has items left to lock.
  const shouldLock = useStore(
    entitlementStore,
    (state) => selectIsPremiumLocked(state) && (list?.items ?? []).some(isUnlockedPremiumItem),
  );
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    void contentListStore.getState().openList(kind, language);
  }, [contentListStore, kind, language]);

  const items = useMemo(() => {
    const cachedItems = list?.items ?? [];
    return shouldLock ? lockPremiumItems(cachedItems) : cachedItems;
  }, [list, shouldLock]);

  const refreshContent = useCallback(async () => {
    setIsRefreshing(true);
    entitlementStore.getState().requestSync();
    await contentListStore.getState().refreshList(kind, language);
    setIsRefreshing(false);
  }, [contentListStore, entitlementStore, kind, language]);

  return {
    items: items as readonly ContentByKind[Kind][],
    status: list ? 'ready' : (failure ?? 'loading'),
    isRefreshing,
    refreshContent,
  };
}
