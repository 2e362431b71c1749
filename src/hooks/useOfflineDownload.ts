import { useStore } from 'zustand';

import type { OfflineDownloadProgress } from '../store/offlineDownloadStore';
import { useLearnerSession } from './useAppRuntime';
import { usePreferences } from './usePreferences';
import { useRecordActions } from './useRecords';

export interface OfflineDownload extends OfflineDownloadProgress {
  startDownload: () => void;
}

export function useOfflineDownload(): OfflineDownload {
  const { downloadLibrary, ...progress } = useStore(useLearnerSession().offlineDownloadStore);
  const { language } = usePreferences();
  const { getRecords } = useRecordActions();

  function startDownload(): void {
    const openAttempts = getRecords('attempts').filter(({ status }) => status === 'in_progress');
    void downloadLibrary(language, openAttempts);
  }

  return { ...progress, startDownload };
}
