import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { fontFamilies, spacing } from '../../constants/theme';
import { MAX_TOTAL_SCORE } from '../../domain/cases/scoring';
import type { CaseStatistics } from '../../domain/progress/caseStatistics';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { StatisticCard } from './StatisticCard';

const MAX_POINT_COUNT = 20;
const CHART_HEIGHT = 150;

interface Props {
  statistics: CaseStatistics;
}

export function ScoreTrendCard({ statistics: { scores, averageScore } }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <StatisticCard
      title={t('progress.scores.title')}
      summary={{ label: t('progress.scores.average'), value: String(averageScore) }}
    >
      {scores.length > 1 ? (
        <ScoreChart scores={scores.slice(-MAX_POINT_COUNT)} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t('progress.scores.singleScore')}
        </AppText>
      )}
    </StatisticCard>
  );
}

function ScoreChart({ scores }: { scores: number[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.scores.spoken', { scores: scores.join(', ') })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <View aria-hidden>
          <LineChart
            data={scores.map((score, index) => ({ index, score }))}
            xKey="index"
            yKey="score"
            width={width}
            height={CHART_HEIGHT}
            yDomain={[0, MAX_TOTAL_SCORE]}
            labelStrategy="hide"
            showHorizontalGridLines
            area
            areaFill={{ fromColor: colors.brandFill, toColor: colors.brandFill, fromOpacity: 0.35 }}
            dots={{ fill: colors.brand, stroke: colors.brand, radius: 3 }}
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
              grid: colors.border,
              axis: colors.border,
              mutedText: colors.textMuted,
              series: [colors.brand],
              typography: { fontFamily: fontFamilies.regular },
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chart has its own inner padding.
  chart: { height: CHART_HEIGHT, margin: -spacing.sm, marginRight: -spacing.md },
});
