import { useEffect, useRef } from 'react';

import { findBaseText } from '../domain/sync/noteEdits';
import { useRecordActions } from './useRecords';
import { useSheetNote } from './useSheetNote';
import type { SheetNoteState } from './useSheetNote';

/** No keystroke on a text is reported later than this after a pull has replaced it. */
const MAX_KEYSTROKE_DELAY_MS = 5_000;

interface NoteEditorState extends SheetNoteState {
  /** Saves a text input's value without overwriting a text that was pulled at the same moment. */
  saveTypedText: (editedText: string) => void;
}

export function useNoteEditor(sheetId: string): NoteEditorState {
  const sheetNote = useSheetNote(sheetId);
  const { note } = sheetNote;
  const { getRecord, saveConflictingNote } = useRecordActions();
  const previousTextRef = useRef(note);

  useEffect(() => {
    const timer = setTimeout(() => (previousTextRef.current = note), MAX_KEYSTROKE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [note]);

  const updateNote: SheetNoteState['updateNote'] = (changes) => {
    previousTextRef.current = changes.note ?? previousTextRef.current;
    sheetNote.updateNote(changes);
  };

  function saveTypedText(editedText: string): void {
    const storedNote = getRecord('notes', sheetId);
    const storedText = storedNote?.note ?? '';
    const previousText = previousTextRef.current;
    const baseText = findBaseText({ editedText, previousText, storedText });
    if (!storedNote || baseText === storedText) return updateNote({ note: editedText });
    previousTextRef.current = editedText;
    saveConflictingNote({ ...storedNote, note: editedText }, baseText);
  }

  return { ...sheetNote, updateNote, saveTypedText };
}
