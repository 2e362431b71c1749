import { useStore } from 'zustand';

import type { OfflineDownloadProgress } from '../store/offlineDownloadStore';
import { useLearnerSession } from './useAppRuntime';
import { usePreferences } from './usePreferences';
import { usePremiumAccess } from './usePremiumAccess';
import { useRecordActions } from './useRecords';

export interface OfflineDownload extends OfflineDownloadProgress {
  startDownload: () => void;
}

export function useOfflineDownload(): OfflineDownload {
  const { downloadLibrary, scope, ...progress } = useStore(
    useLearnerSession().offlineDownloadStore,
  );
  const { language } = usePreferences();
  const { hasPremium } = usePremiumAccess();
  const { getRecords } = useRecordActions();

  function startDownload(): void {
    const inProgressAttempts = getRecords('attempts').filter(
      ({ status }) => status === 'in_progress',
    );
    void downloadLibrary(language, inProgressAttempts);
  }

  const isCurrent = scope?.language === language && scope.hasPremium === hasPremium;
  const status = progress.status === 'done' && !isCurrent ? 'idle' : progress.status;
  return { ...progress, status, startDownload };
}
