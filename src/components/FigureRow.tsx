import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type ColorName } from '../constants/theme';
import { useScaledWindow } from '../hooks/useScaledWindow';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Row';

// With less of the window's width for each card, a label would wrap.
const MIN_COLUMN_WIDTH = 92;

interface Props {
  figures: readonly { label: string; value: string; color: ColorName }[];
}

/** Equal cards, each with one figure above its label: in one row, or else two a row. */
export function FigureRow({ figures }: Props): ReactElement {
  const { width } = useScaledWindow();
  const flexBasis = width / figures.length < MIN_COLUMN_WIDTH ? '40%' : '20%';
  return (
    <Row wrap>
      {figures.map(({ label, value, color }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          style={[styles.card, { flexBasis }]}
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
    padding: spacing.xxs,
    minHeight: 68,
    justifyContent: 'center',
  },
});
