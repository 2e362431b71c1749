import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../constants/theme';

// Below this window width, in points divided by the font scale, two columns clip their labels.
const MIN_TWO_COLUMN_WIDTH = 300;

interface Props {
  children: ReactNode;
}

/** Lays its children out in two equal columns, or in one under a large font. */
export function CardGrid({ children }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_TWO_COLUMN_WIDTH ? '100%' : '40%';

  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1 },
});
