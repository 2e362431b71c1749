import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Row';

interface Props {
  figures: readonly { label: string; value: string; color: ColorName }[];
}

/** A row of small cards, each with one figure above its label. */
export function FigureRow({ figures }: Props): ReactElement {
  return (
    <Row wrap>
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
          <AppText centered variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 0,
    padding: spacing.xs,
    minWidth: '20%',
    minHeight: 68,
    justifyContent: 'center',
  },
});
