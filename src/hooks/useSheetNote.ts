import { useRef } from 'react';

import { findBaseText } from '../domain/sync/noteEdits';
import type { SheetNote } from '../schemas/api';
import { useAppServices } from './useAppServices';
import { useRecord, useRecordActions } from './useRecords';

type NoteFields = Pick<SheetNote, 'bookmarked' | 'note' | 'conflictingNote'>;

interface SheetNoteState extends NoteFields {
  updateNote: (changes: Partial<NoteFields>) => void;
  /** Saves a text input's value without overwriting a text that was pulled at the same moment. */
  saveTypedText: (editedText: string) => void;
}

const emptyFields = { bookmarked: false, note: '', conflictingNote: null };

export function useSheetNote(sheetId: string): SheetNoteState {
  const { getCurrentTime } = useAppServices();
  const { getRecord, saveRecord, saveConflictingNote } = useRecordActions();
  const { bookmarked, note, conflictingNote } = useRecord('notes', sheetId) ?? emptyFields;
  const previousTextRef = useRef(note);

  function getStoredNote(): SheetNote {
    const updatedAt = getCurrentTime().toISOString();
    return getRecord('notes', sheetId) ?? { ...emptyFields, id: sheetId, updatedAt };
  }

  function updateNote(changes: Partial<NoteFields>): void {
    if (changes.note !== undefined) previousTextRef.current = changes.note;
    saveRecord('notes', { ...getStoredNote(), ...changes });
  }

  function saveTypedText(editedText: string): void {
    const storedNote = getStoredNote();
    const storedText = storedNote.note;
    const baseText = findBaseText({
      editedText,
      previousText: previousTextRef.current,
      storedText,
    });
    previousTextRef.current = editedText;
    if (baseText === storedText) updateNote({ note: editedText });
    else saveConflictingNote({ ...storedNote, note: editedText }, baseText);
  }

  return { bookmarked, note, conflictingNote, updateNote, saveTypedText };
}
