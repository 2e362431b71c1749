import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_CALIBRATION_ATTEMPT_COUNT, type Calibration } from '../../domain/progress/calibration';
import { AppText } from '../AppText';
import { StepBar } from '../StepBar';
import { AccuracyRow } from './AccuracyRow';
import { StatisticCard } from './StatisticCard';

interface Props {
  calibration: Calibration;
}

export function CalibrationCard({ calibration }: Props): ReactElement {
  const { t } = useTranslation();
  const { attemptCount, levels, verdict } = calibration;
  const total = MIN_CALIBRATION_ATTEMPT_COUNT;

  if (!verdict) {
    return (
      <StatisticCard title={t('progress.calibration.title')}>
        <StepBar
          segments={Array.from({ length: total }, (_, index) =>
            index < attemptCount ? 'brand' : null,
          )}
          label={t('practice.fraction', { value: attemptCount, total })}
        />
        <AppText variant="caption" color="textSecondary">
          {t('progress.calibration.pending', { count: total - attemptCount })}
        </AppText>
      </StatisticCard>
    );
  }
  return (
    <StatisticCard title={t('progress.calibration.title')}>
      <AppText variant="bodyStrong" color={verdict === 'calibrated' ? 'success' : 'warning'}>
        {t(`progress.calibration.${verdict}`)}
      </AppText>
      {levels.map((level) => (
        <AccuracyRow
          key={level.confidence}
          label={t(`player.diagnosis.confidence.${level.confidence}`)}
          accuracy={level}
          tone="brand"
        />
      ))}
      <AppText variant="caption" color="textMuted">
        {t('progress.calibration.method')}
      </AppText>
    </StatisticCard>
  );
}
