import { distance } from 'fastest-levenshtein';

interface NoteEdit {
  editedText: string;
  /** The text that the editor last saved, or opened with. */
  previousText: string;
  storedText: string;
}

/**
 * Returns the text that an edit started from. A native input can report a keystroke made on
 * `previousText` after a sync has stored another phone's text, and the event does not say which of
 * the two it changed.
 */
export function findBaseText({ editedText, previousText, storedText }: NoteEdit): string {
  if (storedText === previousText || editedText === previousText) return storedText;
  const isCloserToStored = distance(editedText, storedText) < distance(editedText, previousText);
  return isCloserToStored ? storedText : previousText;
}
