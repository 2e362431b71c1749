import { findFocusedRoute } from '@react-navigation/native';

import type { LockedItem, ScreenProps } from './types';

type PaywallNavigation = ScreenProps<'Paywall'>['navigation'];

function getPreviousRouteName(navigation: PaywallNavigation): string | undefined {
  const { routes, index } = navigation.getState();
  return findFocusedRoute({ routes, index: index - 1 })?.name;
}

/** Leaves the paywall for `item`, whose screen may already be open under it in its locked state. */
export function openUnlockedItem(navigation: PaywallNavigation, item?: LockedItem): void {
  if (item?.kind === 'case') {
    // popTo replaces the paywall when the stack has no player for this case.
    navigation.popTo('CasePlayer', { caseId: item.id });
  } else if (item?.kind === 'sheet' && getPreviousRouteName(navigation) !== 'SheetDetail') {
    navigation.replace('SheetDetail', { sheetId: item.id });
  } else {
    navigation.goBack();
  }
}
