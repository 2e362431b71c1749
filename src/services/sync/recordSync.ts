import type { RecordRepository } from '../../db/recordRepository';
import { ApiError, hasErrorCode, isTransientError } from '../../domain/apiError';
import { isSheetNote } from '../../domain/sync/recordEntry';
import type { LearnerRecord, RecordEntry } from '../../domain/sync/recordEntry';
import {
  buildNoteRequest,
  getPulledEntries,
  prepareUpload,
  queueResend,
  resolveFailedUpload,
  resolveUpload,
  sortForUpload,
} from '../../domain/sync/transitions';
import type { Upload } from '../../domain/sync/transitions';
import type { RecordApi } from '../api/recordApi';

interface SyncContext {
  api: RecordApi;
  repository: RecordRepository;
  createId: () => string;
}

/** Returns the record that the server holds afterwards, or null if it is deleted there. */
async function sendEntry(api: RecordApi, entry: RecordEntry): Promise<LearnerRecord | null> {
  const { kind, id, record, noteBase } = entry;
  if (record === null) {
    await api.deleteRecord(kind, id);
    return null;
  }
  try {
    const body = isSheetNote(record) ? buildNoteRequest(record, noteBase) : record;
    return await api.putRecord(kind, id, body);
  } catch (error) {
    if (hasErrorCode(error, 'record_deleted')) return null;
    throw error;
  }
}

function isRecordRejection(error: unknown): boolean {
  return error instanceof ApiError && error.status !== 401 && !isTransientError(error);
}

/** Unlike a network error or a 502 to 504, a 500 can be caused by the content of one record. */
function isInternalServerError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 500;
}

async function pushEntry(context: SyncContext, { kind, id }: RecordEntry): Promise<void> {
  const { api, repository, createId } = context;
  const queuedEntry = repository.getEntry(kind, id);
  if (!queuedEntry) return;
  const entry = prepareUpload(queuedEntry);
  if (entry !== queuedEntry) repository.setEntries([entry]);
  await repository.flushWrites();

  const sent = entry.unacknowledgedNote ?? entry.record;
  const getUpload = (): Upload => ({ sent, current: repository.getEntry(kind, id) ?? entry });
  try {
    const stored = await sendEntry(api, { ...entry, record: sent });
    repository.setEntries(resolveUpload(getUpload(), stored, createId));
  } catch (error) {
    if (isRecordRejection(error)) {
      repository.setEntries([resolveFailedUpload(getUpload(), 'rejected')]);
      return;
    }
    if (isInternalServerError(error)) {
      repository.setEntries([resolveFailedUpload(getUpload(), 'pending')]);
    }
    throw error;
  }
}

async function pullChanges({ api, repository }: SyncContext): Promise<void> {
  const isReplaceable = ({ kind, id }: RecordEntry): boolean =>
    (repository.getEntry(kind, id)?.syncState ?? 'synced') === 'synced';
  let hasMore = true;
  while (hasMore) {
    const page = await api.fetchChanges(repository.getCursor());
    repository.setEntries(getPulledEntries(page).filter(isReplaceable));
    repository.setCursor(page.cursor);
    hasMore = page.hasMore;
  }
}

export function getPendingEntries(repository: RecordRepository): RecordEntry[] {
  return repository.getUnsyncedEntries().filter((entry) => entry.syncState === 'pending');
}

/**
 * Sends the pending changes, one request at a time, then pulls the server's. Changes that become
 * pending meanwhile are left for the next call. A record's 500 is thrown last, so that it blocks
 * nothing else. Calls must not overlap.
 */
export async function syncRecords(context: SyncContext): Promise<void> {
  const { repository } = context;
  let deferredError: ApiError | undefined;
  for (const entry of sortForUpload(getPendingEntries(repository))) {
    try {
      await pushEntry(context, entry);
    } catch (error) {
      if (!isInternalServerError(error)) throw error;
      deferredError = error;
    }
  }
  try {
    await pullChanges(context);
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_expired')) throw error;
    // The database was restored from a backup, so it may lack records that it had acknowledged.
    repository.setEntries(repository.getEntries().map(queueResend));
    repository.setCursor(null);
    await syncRecords(context);
  }
  if (deferredError) throw deferredError;
}
