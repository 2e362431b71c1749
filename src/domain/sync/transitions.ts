import type { ChangePage, RecordKind, SheetNote, SheetNoteRequest } from '../../schemas/api';
import { getFinishTime, isSheetNote, RECORD_KINDS } from './recordEntry';
import type { LearnerRecord, NoteTexts, RecordEntry } from './recordEntry';

function getNoteTexts(record: LearnerRecord | null): NoteTexts | undefined {
  if (!isSheetNote(record)) return undefined;
  return { note: record.note, conflictingNote: record.conflictingNote };
}

function createSyncedEntry(
  kind: RecordKind,
  id: string,
  record: LearnerRecord | null,
): RecordEntry {
  return { kind, id, record, syncState: 'synced' };
}

/** Queues a change. `updatedAt` always advances, also after the clock was set back. */
export function queueChange(
  kind: RecordKind,
  record: LearnerRecord,
  previous: RecordEntry | undefined,
  now: Date,
): RecordEntry {
  const previousTimeMs = previous?.record ? Date.parse(previous.record.updatedAt) : 0;
  const updatedAt = new Date(Math.max(now.getTime(), previousTimeMs + 1)).toISOString();
  const noteBase =
    previous?.syncState === 'synced' ? getNoteTexts(previous.record) : previous?.noteBase;
  return {
    kind,
    id: record.id,
    record: { ...record, updatedAt },
    syncState: 'pending',
    noteBase,
    unacknowledgedNote: previous?.unacknowledgedNote,
  };
}

/** Names the text that a queued note's edit started from, so that the server keeps any other. */
export function setBaseText(entry: RecordEntry, baseText: string): RecordEntry {
  return { ...entry, noteBase: { conflictingNote: null, ...entry.noteBase, note: baseText } };
}

export function queueDeletion(kind: RecordKind, id: string): RecordEntry {
  return { kind, id, record: null, syncState: 'pending' };
}

/** Queues an entry for a restored server, which may never have seen a note's base text. */
export function queueResend({ kind, id, record }: RecordEntry): RecordEntry {
  return { kind, id, record, syncState: 'pending' };
}

/** In-progress attempts go last, so that the abandonment before a restart arrives first. */
export function sortForUpload(entries: readonly RecordEntry[]): RecordEntry[] {
  const isInProgress = ({ record }: RecordEntry): boolean =>
    record !== null && 'status' in record && record.status === 'in_progress';
  return [...entries.filter((entry) => !isInProgress(entry)), ...entries.filter(isInProgress)];
}

export function buildNoteRequest(note: SheetNote, base: NoteTexts | undefined): SheetNoteRequest {
  return {
    bookmarked: note.bookmarked,
    note: note.note,
    baseNote: base?.note ?? '',
    dismissedNote: note.conflictingNote === null ? (base?.conflictingNote ?? null) : null,
    updatedAt: note.updatedAt,
  };
}

function isFinishedDifferently(sent: LearnerRecord, stored: LearnerRecord): boolean {
  const finishTime = getFinishTime(sent);
  if (finishTime === null) return false;
  return finishTime !== getFinishTime(stored) || sent.updatedAt !== stored.updatedAt;
}

/** Returns the entry to store before an upload. */
export function prepareUpload(entry: RecordEntry): RecordEntry {
  if (!isSheetNote(entry.record) || entry.unacknowledgedNote) return entry;
  return { ...entry, unacknowledgedNote: entry.record };
}

export interface Upload {
  /** Null for a deletion. */
  sent: LearnerRecord | null;
  /** The entry on the phone when the response arrived. */
  current: RecordEntry;
}

function hasChangedSince({ sent, current }: Upload): boolean {
  return current.record?.updatedAt !== sent?.updatedAt;
}

/**
 * Returns the entries to store once the server has accepted an upload. `stored` is the record that
 * the server then holds, or null if it is deleted there.
 */
export function resolveUpload(
  upload: Upload,
  stored: LearnerRecord | null,
  createId: () => string,
): RecordEntry[] {
  const { sent, current } = upload;
  if (hasChangedSince(upload)) {
    return [{ ...current, noteBase: getNoteTexts(sent), unacknowledgedNote: undefined }];
  }

  const syncedEntry = createSyncedEntry(current.kind, current.id, stored);
  if (sent && stored && isFinishedDifferently(sent, stored)) {
    // Another phone finished it first. This phone's result becomes a record of its own.
    const id = createId();
    return [{ ...current, id, record: { ...sent, id } }, syncedEntry];
  }
  return [syncedEntry];
}

/** Returns the entry to store after an upload that the server did not apply. */
export function resolveFailedUpload(
  upload: Upload,
  syncState: 'pending' | 'rejected',
): RecordEntry {
  return {
    ...upload.current,
    syncState: hasChangedSince(upload) ? 'pending' : syncState,
    unacknowledgedNote: undefined,
  };
}

export function getPulledEntries(page: ChangePage): RecordEntry[] {
  return [
    ...RECORD_KINDS.flatMap((kind) =>
      page[kind].map((record) => createSyncedEntry(kind, record.id, record)),
    ),
    ...page.deletions.map(({ kind, id }) => createSyncedEntry(kind, id, null)),
  ];
}
