import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getScoreTone, spacing, type Tone } from '../../constants/theme';
import type { Accuracy } from '../../domain/progress/answerStatistics';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

interface Props {
  label: string;
  accuracy: Accuracy;
  /** Defaults to the tone of the accuracy. */
  tone?: Tone;
}

export function AccuracyRow({ label, accuracy, tone }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { correctCount, answerCount, ratio } = accuracy;
  const spokenScore = t('practice.results.score', { count: correctCount, total: answerCount });
  return (
    <View style={styles.row}>
      <Row aria-hidden>
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText tabular variant="caption" color="textMuted">
          {`${correctCount}/${answerCount}`}
        </AppText>
        <AppText tabular variant="captionStrong" style={styles.percent}>
          {formatPercent(ratio)}
        </AppText>
      </Row>
      <ProgressBar
        progress={ratio}
        tone={tone ?? getScoreTone(ratio)}
        label={`${label}, ${spokenScore}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  label: { flex: 1 },
  percent: { minWidth: 44, textAlign: 'right' },
});
