import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { CardGrid } from './CardGrid';

interface Props {
  figures: readonly { label: string; value: string; color: ColorName }[];
}

/** A row of small cards, each with one figure above its label. */
export function FigureRow({ figures }: Props): ReactElement {
  return (
    <CardGrid columnCount={figures.length} gap="sm">
      {figures.map(({ label, value, color }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          style={styles.card}
        >
          <AppText tabular centered variant="title" color={color}>
            {value}
          </AppText>
          <AppText
            centered
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </AppText>
        </Card>
      ))}
    </CardGrid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: spacing.xxs, minHeight: 68, justifyContent: 'center' },
});
