import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { sizes } from '../../constants/theme';
import { MAX_NOTE_LENGTH } from '../../domain/sheets';
import { useFormatters } from '../../hooks/useFormatters';
import { useNoteEditor } from '../../hooks/useNoteEditor';
import { AppText } from '../AppText';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { IconButton } from '../IconButton';
import { InputBox } from '../InputBox';
import { OfflineBanner } from '../OfflineBanner';
import { Row } from '../Row';
import { SaveFailureNotices } from '../SaveFailureNotices';
import { NoteConflictCard } from './NoteConflictCard';
import { SheetSection } from './SheetSection';

interface Props {
  sheetId: string;
  inputRef?: Ref<TextInput>;
}

/**
 * Holds no draft: every keystroke is saved to the record, which marks it pending, and a pull never
 * overwrites a pending record.
 */
export function NoteEditor({ sheetId, inputRef }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { note, conflictingNote, updateNote, saveTypedText } = useNoteEditor(sheetId);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isAtLimit = note.length >= MAX_NOTE_LENGTH;
  const statusColor = isAtLimit ? 'warning' : 'textMuted';

  function deleteNote(): void {
    setIsConfirmingDeletion(false);
    updateNote({ note: '' });
  }

  return (
    <SheetSection icon="create" tone="warning" title={t('sheets.note.title')}>
      <InputBox
        ref={inputRef}
        multiline
        aria-label={t('sheets.note.title')}
        placeholder={t('sheets.note.placeholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={saveTypedText}
        style={styles.input}
      />
      <Row style={styles.statusRow}>
        <AppText variant="caption" color={statusColor} style={styles.status}>
          {t(isAtLimit ? 'sheets.note.limitReached' : 'sheets.note.autosave')}
        </AppText>
        <AppText variant="caption" color={statusColor} tabular>
          {t('sheets.note.length', {
            length: formatNumber(note.length),
            limit: formatNumber(MAX_NOTE_LENGTH),
          })}
        </AppText>
        {note !== '' && (
          <IconButton
            icon="trash-outline"
            label={t('sheets.note.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </Row>
      <SaveFailureNotices />
      <OfflineBanner />
      <NoteConflictCard note={note} conflictingNote={conflictingNote} updateNote={updateNote} />
      <ConfirmationSheet
        visible={isConfirmingDeletion}
        destructive
        title={t('sheets.note.deleteTitle')}
        message={t('sheets.note.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={deleteNote}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </SheetSection>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 120, verticalAlign: 'top' },
  statusRow: { minHeight: sizes.touchTarget },
  status: { flex: 1 },
});
