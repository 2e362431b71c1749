import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { useScaledWindow } from '../hooks/useScaledWindow';

interface Props {
  children: ReactNode;
}

/** Lays its children out in two equal columns, or in one under a large font. */
export function CardGrid({ children }: Props): ReactElement {
  const flexBasis = useScaledWindow().isNarrow ? '100%' : '40%';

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
