import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { moduleIcons } from '../../constants/icons';
import { getAccuracy, getSpecialtyAccuracies } from '../../domain/progress/answerStatistics';
import { getCaseStatistics } from '../../domain/progress/caseStatistics';
import { useFormatters } from '../../hooks/useFormatters';
import type { StudyOverview } from '../../hooks/useStudyOverview';
import { FigureRow } from '../FigureRow';
import { ListRow } from '../ListRow';
import { AccuracyRow } from './AccuracyRow';
import { CalibrationCard } from './CalibrationCard';
import { ScoreTrendCard } from './ScoreTrendCard';
import { StatisticCard } from './StatisticCard';

const moduleNames = ['cases', 'flash', 'sheets', 'quiz'] as const;

interface Props {
  overview: StudyOverview;
}

export function ProgressFigures({ overview }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { attempts, flash, quiz, bookmarkCount } = overview;
  const statistics = useMemo(() => getCaseStatistics(attempts), [attempts]);
  const accuracies = useMemo(() => getSpecialtyAccuracies(quiz.answers), [quiz.answers]);
  const weakestStep = statistics?.weakestStep;
  const counts = {
    cases: statistics?.scores.length ?? 0,
    flash: flash.answers.length,
    sheets: bookmarkCount,
    quiz: quiz.answers.length,
  };

  return (
    <>
      <FigureRow
        figures={moduleNames.map((moduleName) => ({
          label: t(`progress.counts.${moduleName}`),
          value: String(counts[moduleName]),
          color: moduleIcons[moduleName].tone,
        }))}
      />
      {statistics && <ScoreTrendCard statistics={statistics} />}
      {weakestStep && (
        <ListRow
          icon="trending-down"
          tone="warning"
          title={t('progress.weakestStep.title', { step: t(`player.steps.${weakestStep.step}`) })}
          subtitle={t('progress.weakestStep.share', { percent: formatPercent(weakestStep.ratio) })}
        />
      )}
      {accuracies.length > 0 && (
        <StatisticCard
          title={t('progress.accuracy.title')}
          summary={{
            label: t('progress.accuracy.overall'),
            value: formatPercent(getAccuracy(quiz.answers).ratio),
          }}
        >
          {accuracies.map((accuracy) => (
            <AccuracyRow
              key={accuracy.specialty}
              label={t(`common.specialties.${accuracy.specialty}`)}
              accuracy={accuracy}
            />
          ))}
        </StatisticCard>
      )}
      {statistics && <CalibrationCard calibration={statistics.calibration} />}
    </>
  );
}
