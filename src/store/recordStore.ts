import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import { openRecordRepository } from '../db/recordRepository';
import type { RecordRepository } from '../db/recordRepository';
import type { RecordByKind } from '../domain/sync/recordEntry';
import { queueChange, queueDeletion, setBaseText } from '../domain/sync/transitions';
import type { RecordKind, SheetNote } from '../schemas/api';
import { createRecordApi } from '../services/api/recordApi';
import { getPendingEntries, syncRecords } from '../services/sync/recordSync';
import type { SessionContext } from './sessionContext';

export interface RecordActions extends Pick<RecordRepository, 'getRecord' | 'getRecords'> {
  isRejected(kind: RecordKind, id: string): boolean;
  /** Stores the record with a new `updatedAt`, and sends it in the background. */
  saveRecord<Kind extends RecordKind>(kind: Kind, record: RecordByKind[Kind]): void;
  /** Saves a note that was edited from `baseText`. The stored text becomes a conflict. */
  saveConflictingNote(note: SheetNote, baseText: string): void;
  /** A note is deleted by saving it with empty text. */
  deleteRecord(kind: Exclude<RecordKind, 'notes'>, id: string): void;
}

export interface QueueStatus {
  pendingCount: number;
  /** Changes that the server refused. They stay on the phone. */
  rejectedCount: number;
  /** True while a change exists only in memory. */
  hasStorageFailure: boolean;
}

export interface RecordState extends QueueStatus {
  isSyncing: boolean;
  /** False on a new phone until the first pull has arrived. */
  hasHistory: boolean;
  actions: RecordActions;
  requestSync: () => void;
  retryRejected: () => void;
  flushWrites: () => Promise<void>;
}

/** The store notifies on every change of a record, so `actions.getRecords` works in a selector. */
export async function openRecordStore(context: SessionContext): Promise<StoreApi<RecordState>> {
  const { userId, services, database, client, createTask } = context;
  const repository = await openRecordRepository(database, userId);
  const api = createRecordApi(client);
  const hasCursor = (): boolean => repository.getCursor() !== null;

  function getQueueStatus(): QueueStatus {
    const pendingCount = getPendingEntries(repository).length;
    return {
      pendingCount,
      rejectedCount: repository.getUnsyncedEntries().length - pendingCount,
      hasStorageFailure: repository.hasWriteFailure(),
    };
  }

  return createStore<RecordState>((set, get) => {
    repository.subscribe(() => set(getQueueStatus()));

    const requestSync = createTask(async () => {
      set({ isSyncing: true });
      try {
        await syncRecords({ api, repository, createId: services.createId });
        if (getPendingEntries(repository).length > 0) requestSync();
      } finally {
        set({ isSyncing: false, hasHistory: get().hasHistory || hasCursor() });
      }
    });

    const actions: RecordActions = {
      getRecord: repository.getRecord,
      getRecords: repository.getRecords,
      isRejected: (kind, id) => repository.getEntry(kind, id)?.syncState === 'rejected',
      saveRecord(kind, record) {
        const previous = repository.getEntry(kind, record.id);
        repository.setEntries([queueChange(kind, record, previous, services.getCurrentTime())]);
        requestSync();
      },
      saveConflictingNote(note, baseText) {
        const previous = repository.getEntry('notes', note.id);
        const entry = queueChange('notes', note, previous, services.getCurrentTime());
        repository.setEntries([setBaseText(entry, baseText)]);
        requestSync();
      },
      deleteRecord(kind, id) {
        repository.setEntries([queueDeletion(kind, id)]);
        requestSync();
      },
    };

    function retryRejected(): void {
      const rejectedEntries = repository
        .getUnsyncedEntries()
        .filter((entry) => entry.syncState === 'rejected');
      repository.setEntries(rejectedEntries.map((entry) => ({ ...entry, syncState: 'pending' })));
      requestSync();
    }

    return {
      ...getQueueStatus(),
      isSyncing: false,
      hasHistory: hasCursor(),
      actions,
      requestSync,
      retryRejected,
      flushWrites: repository.flushWrites,
    };
  });
}
