import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Row';

interface Props {
  title: string;
  /** The figure at the trailing edge of the title. */
  summary?: { label: string; value: string };
  children: ReactNode;
}

export function StatisticCard({ title, summary, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Row wrap spaceBetween>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {summary && (
          <AppText variant="caption" color="textSecondary">
            {`${summary.label} `}
            <AppText tabular variant="captionStrong">
              {summary.value}
            </AppText>
          </AppText>
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
