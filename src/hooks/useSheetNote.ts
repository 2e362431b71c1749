import type { SheetNote } from '../schemas/api';
import { useRecord, useRecordActions } from './useRecords';

type NoteFields = Pick<SheetNote, 'bookmarked' | 'note' | 'conflictingNote'>;

interface SheetNoteState extends NoteFields {
  updateNote: (changes: Partial<NoteFields>) => void;
}

const emptyFields: NoteFields = { bookmarked: false, note: '', conflictingNote: null };

export function useSheetNote(sheetId: string): SheetNoteState {
  const { getRecord, saveRecord } = useRecordActions();
  const { bookmarked, note, conflictingNote } = useRecord('notes', sheetId) ?? emptyFields;

  function updateNote(changes: Partial<NoteFields>): void {
    saveRecord('notes', {
      id: sheetId,
      ...emptyFields,
      ...getRecord('notes', sheetId),
      ...changes,
    });
  }

  return { bookmarked, note, conflictingNote, updateNote };
}
