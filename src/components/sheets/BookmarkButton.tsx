import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheetNote } from '../../hooks/useSheetNote';
import { playHaptic } from '../haptics';
import { IconButton } from '../IconButton';

interface Props {
  sheetId: string;
}

export function BookmarkButton({ sheetId }: Props): ReactElement {
  const { t } = useTranslation();
  const { bookmarked, updateNote } = useSheetNote(sheetId);

  function toggleBookmark(): void {
    playHaptic('selection');
    updateNote({ bookmarked: !bookmarked });
  }

  return (
    <IconButton
      variant={bookmarked ? 'active' : 'outlined'}
      icon={bookmarked ? 'bookmark' : 'bookmark-outline'}
      label={t(bookmarked ? 'sheets.removeBookmark' : 'sheets.addBookmark')}
      onPress={toggleBookmark}
    />
  );
}
