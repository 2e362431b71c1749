import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../hooks/useTheme';

/** A `RefreshControl` in the theme's colours. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
    />
  );
}
