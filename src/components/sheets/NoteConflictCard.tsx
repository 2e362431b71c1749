import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../domain/sheets';
import type { SheetNoteState } from '../../hooks/useSheetNote';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmationSheet } from '../ConfirmationSheet';

type Props = Pick<SheetNoteState, 'note' | 'conflictingNote' | 'updateNote'>;

/** Shows the other text after two devices changed the note. Renders nothing without a conflict. */
export function NoteConflictCard({
  note,
  conflictingNote,
  updateNote,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  if (!conflictingNote) return null;
  const mergedNote = `${note}\n\n${conflictingNote}`.trim();

  function discardConflictingNote(): void {
    setIsConfirmingDiscard(false);
    updateNote({ conflictingNote: null });
  }

  return (
    <Card tone="warning">
      <AppText variant="bodyStrong" color="warning">
        {t('sheets.conflict.title')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('sheets.conflict.message')}
      </AppText>
      <Card>
        <AppText selectable>{conflictingNote}</AppText>
      </Card>
      {mergedNote.length <= MAX_NOTE_LENGTH ? (
        <Button
          icon="add"
          label={t('sheets.conflict.append')}
          onPress={() => updateNote({ note: mergedNote, conflictingNote: null })}
        />
      ) : (
        <AppText variant="caption" color="warning">
          {t('sheets.conflict.tooLong')}
        </AppText>
      )}
      <Button
        variant="text"
        label={t('sheets.conflict.discard')}
        onPress={() => setIsConfirmingDiscard(true)}
      />
      <ConfirmationSheet
        visible={isConfirmingDiscard}
        destructive
        title={t('sheets.conflict.discardTitle')}
        message={t('sheets.conflict.discardMessage')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={discardConflictingNote}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Card>
  );
}
