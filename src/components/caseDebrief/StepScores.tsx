import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getScoreTone, spacing } from '../../constants/theme';
import { MAIN_STEPS, type MainStep } from '../../domain/cases/flow';
import {
  getTotalScore,
  MAX_STEP_SCORES,
  sumStepScores,
  type Penalties,
} from '../../domain/cases/scoring';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import type { ScoreByStep } from '../../schemas/api';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

const NAME_WIDTH = 104;
const POINTS_WIDTH = 48;

interface Props {
  scoreByStep: ScoreByStep;
  /** Undefined while the case is unavailable. */
  penalties?: Penalties;
}

function formatPoints(points: number): string {
  return String(points).replace('-', '−');
}

export function StepScores({ scoreByStep, penalties }: Props): ReactElement {
  const { t } = useTranslation();
  const { overBudget = 0, wrongActions = 0 } = penalties ?? {};
  const sum = sumStepScores(scoreByStep);
  const total = getTotalScore(scoreByStep);
  return (
    <>
      {MAIN_STEPS.map((step) => (
        <Fragment key={step}>
          <StepScoreRow step={step} score={scoreByStep[step] ?? 0} />
          {step === 'investigation' && overBudget > 0 && (
            <PenaltyRow indented label={t('debrief.score.overBudget')} points={-overBudget} />
          )}
          {step === 'management' && wrongActions > 0 && (
            <PenaltyRow
              indented
              label={t('debrief.score.wrongActions', { count: wrongActions })}
              points={-wrongActions}
            />
          )}
        </Fragment>
      ))}
      {!!scoreByStep.event && (
        <PenaltyRow label={t('debrief.score.events')} points={scoreByStep.event} />
      )}
      {sum !== total && (
        <AppText variant="caption" color="textMuted">
          {t(`debrief.score.${sum > total ? 'capped' : 'floored'}`, {
            sum: formatPoints(sum),
            total,
          })}
        </AppText>
      )}
    </>
  );
}

function StepScoreRow({ step, score }: { step: MainStep; score: number }): ReactElement {
  const { t } = useTranslation();
  const label = t(`player.steps.${step}`);
  const max = MAX_STEP_SCORES[step];
  const { isNarrow } = useScaledWindow();
  const { fontScale } = useWindowDimensions();
  return (
    <Row
      accessible
      wrap
      aria-label={t('debrief.score.spoken', { label, score, max })}
      style={styles.step}
    >
      <AppText
        variant="caption"
        color="textSecondary"
        style={{ minWidth: isNarrow ? '100%' : NAME_WIDTH * fontScale }}
      >
        {label}
      </AppText>
      <ProgressBar
        label={label}
        progress={score / max}
        tone={getScoreTone(score / max)}
        style={styles.bar}
      />
      <AppText
        tabular
        variant="captionStrong"
        style={[styles.points, { minWidth: POINTS_WIDTH * fontScale }]}
      >
        {formatPoints(score)}
        <AppText variant="captionStrong" color="textMuted">{`/${max}`}</AppText>
      </AppText>
    </Row>
  );
}

interface PenaltyRowProps {
  label: string;
  points: number;
  /** Set for a penalty that the step above it already includes. */
  indented?: boolean;
}

function PenaltyRow({ label, points, indented }: PenaltyRowProps): ReactElement {
  return (
    <Row accessible spaceBetween style={indented ? styles.includedPenalty : styles.step}>
      <AppText
        variant="caption"
        color={indented ? 'textMuted' : 'textSecondary'}
        style={styles.penaltyName}
      >
        {label}
      </AppText>
      <AppText tabular variant="captionStrong" color="danger">
        {formatPoints(points)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { marginTop: spacing.xs },
  bar: { flexGrow: 1, minWidth: spacing.xxl },
  points: { textAlign: 'right' },
  includedPenalty: { marginTop: -spacing.xs, paddingLeft: spacing.md },
  penaltyName: { flexShrink: 1 },
});
