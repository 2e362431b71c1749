import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getMeanDurationSeconds, type PracticeRun } from '../../domain/practice/run';
import { getAccuracy } from '../../domain/progress/answerStatistics';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ScoreRing } from '../ScoreRing';

// Under a large font, the texts wrap below the ring.
const MIN_TEXT_WIDTH = 130;

interface Props {
  run: PracticeRun;
}

export function RunScoreCard({ run }: Props): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { formatPercent } = useFormatters();
  const { correctCount, answerCount, ratio } = getAccuracy(run.answers);
  const spokenScore = t('practice.results.score', { count: correctCount, total: answerCount });

  return (
    <Card prominent style={styles.card}>
      <ScoreRing score={correctCount} maxScore={answerCount} label={spokenScore} />
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText role="heading" variant="title">
          {t('practice.percentCorrect', { percent: formatPercent(ratio) })}
        </AppText>
        {run.mode === 'flash' && (
          <Badge
            tone="warning"
            icon="timer"
            label={t('practice.results.meanTime', { seconds: getMeanDurationSeconds(run.answers) })}
          />
        )}
        <AppText variant="caption" color="textSecondary">
          {t(ratio === 1 ? 'practice.results.noMistake' : 'practice.results.reviewLater')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.lg,
  },
  texts: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: spacing.sm },
});
