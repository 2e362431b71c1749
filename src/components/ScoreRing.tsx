import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fontScaleLimits, getScoreTone } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { ProgressRing } from './ProgressRing';

interface Props {
  score: number;
  maxScore: number;
  /** Spoken label, which is also announced when the ring appears. */
  label: string;
}

/** The headline result of a case, a flash session or a quiz. */
export function ScoreRing({ score, maxScore, label }: Props): ReactElement {
  const { t } = useTranslation();
  const ratio = score / Math.max(maxScore, 1);
  useAnnouncement(label);
  return (
    <ProgressRing
      label={label}
      progress={ratio}
      tone={getScoreTone(ratio)}
      size={104}
      strokeWidth={9}
    >
      <AppText tabular variant="hero" allowFontScaling={false}>
        {score}
      </AppText>
      <AppText variant="badge" color="textMuted" maxFontSizeMultiplier={fontScaleLimits.fixedArea}>
        {t('debrief.score.outOf', { max: maxScore })}
      </AppText>
    </ProgressRing>
  );
}
