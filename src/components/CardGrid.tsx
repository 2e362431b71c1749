import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../constants/theme';

// Below this window width, in points divided by the font scale, the labels no longer fit.
const MIN_SCALED_WINDOW_WIDTH = 300;

interface Props {
  /** Halved under a large font. */
  columnCount: number;
  gap?: keyof typeof spacing;
  children: ReactNode;
}

/** Lays its children out in columns of equal width. */
export function CardGrid({ columnCount, gap = 'md', children }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SCALED_WINDOW_WIDTH;
  const fittedColumnCount = isNarrow ? Math.floor(columnCount / 2) : columnCount;
  const padding = spacing[gap] / 2;
  const flexBasis = `${Math.floor(100 / fittedColumnCount) - 1}%` as const;

  return (
    <View style={[styles.grid, { margin: -padding }]}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { flexBasis, padding }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Its basis is just under its share and it grows, so that pixel rounding cannot wrap a row.
  cell: { flexGrow: 1 },
});
