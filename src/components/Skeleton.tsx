import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Card } from './Card';
import { Row } from './Row';

interface Props {
  rowCount?: number;
}

/** The loading state: outlines of list rows that fade towards the bottom. */
export function Skeleton({ rowCount = 5 }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('common.loading')}
      style={styles.rows}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (rowCount + 1) }}>
          <Row gap="md">
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </Row>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rows: { gap: spacing.md },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: '75%',
    height: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
  },
  shortLine: { width: '45%' },
}));
