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
  return { kind, id: record.id, record: { ...record, updatedAt }, syncState: 'pending', noteBase };
}

export function queueDeletion(kind: RecordKind, id: string): RecordEntry {
  return { kind, id, record: null, syncState: 'pending' };
}

/** Queues an entry for a restored server, which may never have seen a note's base text. */
export function queueResend(entry: RecordEntry): RecordEntry {
  return { ...entry, syncState: 'pending', noteBase: undefined };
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

interface Upload {
  sent: RecordEntry;
  /** The entry on the phone when the response arrived. */
  current: RecordEntry;
  /** The record on the server after the upload. Null if it is deleted there. */
  stored: LearnerRecord | null;
}

/** Returns the entries to store once the server has answered an upload. */
export function resolveUpload(
  { sent, current, stored }: Upload,
  createId: () => string,
): RecordEntry[] {
  if (current !== sent) return [{ ...current, noteBase: getNoteTexts(sent.record) }];

  const syncedEntry = createSyncedEntry(sent.kind, sent.id, stored);
  if (sent.record && stored && isFinishedDifferently(sent.record, stored)) {
    // Another phone finished it first. This phone's result becomes a record of its own.
    const id = createId();
    return [{ ...sent, id, record: { ...sent.record, id } }, syncedEntry];
  }
  return [syncedEntry];
}

export function getPulledEntries(page: ChangePage): RecordEntry[] {
  return [
    ...RECORD_KINDS.flatMap((kind) =>
      page[kind].map((record) => createSyncedEntry(kind, record.id, record)),
    ),
    ...page.deletions.map(({ kind, id }) => createSyncedEntry(kind, id, null)),
  ];
}
