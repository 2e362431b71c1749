import type {
  CaseAttempt,
  FlashSession,
  QuizAttempt,
  RecordKind,
  SheetNote,
} from '../../schemas/api';

export interface RecordByKind {
  attempts: CaseAttempt;
  flashSessions: FlashSession;
  quizAttempts: QuizAttempt;
  notes: SheetNote;
}

export type LearnerRecord = RecordByKind[RecordKind];

export const RECORD_KINDS: readonly RecordKind[] = [
  'attempts',
  'flashSessions',
  'quizAttempts',
  'notes',
];

export type NoteTexts = Pick<SheetNote, 'note' | 'conflictingNote'>;

/** A record with its sync state. Both are stored as one value, so a kill cannot separate them. */
export interface RecordEntry {
  kind: RecordKind;
  id: string;
  /** Null for a deletion. */
  record: LearnerRecord | null;
  syncState: 'synced' | 'pending' | 'rejected';
  /** For an unsynced note, the server's texts that the learner's edits started from. */
  noteBase?: NoteTexts;
  /**
   * The version of a note that was sent without a response. The server may hold it, so it is sent
   * again before any later edit, whose base text would otherwise be unknown.
   */
  unacknowledgedNote?: SheetNote;
}

export function isSheetNote(record: LearnerRecord | null): record is SheetNote {
  return record !== null && 'note' in record;
}

/** When the attempt or session was finished. Null while it is open, and for a note. */
export function getFinishTime(record: LearnerRecord): string | null {
  if (isSheetNote(record)) return null;
  return 'completedAt' in record ? record.completedAt : record.finishedAt;
}
