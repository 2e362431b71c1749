import type { SheetNote } from '../schemas/api';
import { useAppServices } from './useAppServices';
import { useRecord, useRecordActions } from './useRecords';

type NoteFields = Pick<SheetNote, 'bookmarked' | 'note' | 'conflictingNote'>;

export interface SheetNoteState extends NoteFields {
  updateNote: (changes: Partial<NoteFields>) => void;
}

const emptyFields = { bookmarked: false, note: '', conflictingNote: null };

export function useSheetNote(sheetId: string): SheetNoteState {
  const { getCurrentTime } = useAppServices();
  const { getRecord, saveRecord } = useRecordActions();
  const { bookmarked, note, conflictingNote } = useRecord('notes', sheetId) ?? emptyFields;

  function updateNote(changes: Partial<NoteFields>): void {
    const record = getRecord('notes', sheetId) ?? {
      ...emptyFields,
      id: sheetId,
      updatedAt: getCurrentTime().toISOString(),
    };
    saveRecord('notes', { ...record, ...changes });
  }

  return { bookmarked, note, conflictingNote, updateNote };
}
