import { useNavigation } from '@react-navigation/native';

import type { LockedSheet, Sheet } from '../schemas/api';

/** Returns a function that opens a sheet in the nearest stack, or the paywall if it is locked. */
export function useOpenSheet(): (sheet: Sheet | LockedSheet) => void {
  const navigation = useNavigation();
  return ({ id, locked }) => {
    if (locked) navigation.navigate('Paywall', { lockedItem: { kind: 'sheet', id } });
    else navigation.navigate('SheetDetail', { sheetId: id });
  };
}
