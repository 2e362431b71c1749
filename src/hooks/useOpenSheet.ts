import { useNavigation } from '@react-navigation/native';

import type { SheetItem } from '../domain/sheets';
import { useRecordActions } from './useRecords';

/**
 * Returns a function that opens a sheet in the nearest stack. A locked sheet opens the paywall
 * instead, unless it has a note or a bookmark, which stay editable.
 */
export function useOpenSheet(): (sheet: SheetItem) => void {
  const navigation = useNavigation();
  const { getRecord } = useRecordActions();

  return ({ id, locked }) => {
    const record = getRecord('notes', id);
    if (locked && !record?.note && !record?.bookmarked) {
      navigation.navigate('Paywall', { lockedItem: { kind: 'sheet', id } });
    } else {
      navigation.navigate('SheetDetail', { sheetId: id });
    }
  };
}
