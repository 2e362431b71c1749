import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { QueueStatus, RecordState } from '../store/recordStore';
import { useLearnerSession } from './useAppRuntime';

export interface SyncStatus extends QueueStatus, Pick<RecordState, 'isSyncing'> {
  isOnline: boolean;
  /** Syncs everything, and sends the rejected changes again. */
  syncNow: () => void;
}

export function useSyncStatus(): SyncStatus {
  const { connectivityStore, recordStore, requestFullSync } = useLearnerSession();
  const { isOnline } = useStore(connectivityStore);
  const recordStatus = useStore(
    recordStore,
    useShallow(({ isSyncing, pendingCount, rejectedCount, hasStorageFailure }) => ({
      isSyncing,
      pendingCount,
      rejectedCount,
      hasStorageFailure,
    })),
  );

  function syncNow(): void {
    recordStore.getState().retryRejected();
    requestFullSync();
  }

  return { ...recordStatus, isOnline, syncNow };
}
