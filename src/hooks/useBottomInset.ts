import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../constants/theme';

/** Returns the height that the raised tab or the home indicator covers at the screen's bottom. */
export function useBottomInset(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isInsideTabs ? sizes.raisedTabOverlap : insets.bottom;
}
