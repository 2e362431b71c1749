import { useNavigation } from '@react-navigation/native';

import type { SheetItem } from '../domain/sheets';
import { useRecordActions } from './useRecords';

/**
 * Returns a function that opens a sheet in the nearest stack. A locked sheet opens the paywall
 * instead, unless it has a note, which stays readable.
 */
export function useOpenSheet(): (sheet: SheetItem) => void {
  const navigation = useNavigation();
  const { getRecord } = useRecordActions();

  return ({ id, locked }) => {
    if (locked && !getRecord('notes', id)?.note) {
      navigation.navigate('Paywall', { lockedItem: { kind: 'sheet', id } });
    } else {
      navigation.navigate('SheetDetail', { sheetId: id });
    }
  };
}
