import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  wrap?: boolean;
  /** Pushes the first and last children to the edges. */
  spaceBetween?: boolean;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = 'sm', wrap, spaceBetween, style, ...viewProps }: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: spacing[gap] },
        wrap && styles.wrap,
        spaceBetween && styles.spaceBetween,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spaceBetween: { justifyContent: 'space-between' },
});
